import { splitWords } from '../../../functions/src/text/words.js';

// Frequent Italian words that are neither English words nor fillers.
const ITALIAN_WORD_PATTERN =
	/^(il|lo|la|le|gli|un|una|di|del|della|dal|dai|al|con|che|non|mi|ti|ci|vi|ma|se|è|ho|ha|sì|più|sono|siamo|mio|cosa|anche|perché|però|quest[oa]|[nv]ostr[oaie]|posso|puoi|devo|vorrei|\w+iamo|molto|troppo|va|bene|certo|grazie|buongiorno|scus[ai]|dispiace|capito|prezzo|sconto|dipende|aspetta|attimo|momento|adesso|domani|quanto|quando|fare)$/;
const MIN_ITALIAN_WORD_SHARE = 0.3;

export function splitSentences(text) {
	return text.split(/(?<=[.!?])\s+/);
}

export function capitalizeText(text) {
	return text.replace(/^./u, (letter) => letter.toUpperCase());
}

/** A capitalized word inside a sentence is a name, as in "Marco Di Stefano". */
export function isItalian(text) {
	const words = splitWords(text.replace(/(?<=\p{L} )\p{Lu}\p{Ll}+/gu, ''));
	const italianWordCount = words.filter((word) => ITALIAN_WORD_PATTERN.test(word)).length;
	return (
		italianWordCount >= Math.min(2, words.length) && italianWordCount / words.length >= MIN_ITALIAN_WORD_SHARE
	);
}

export function isNegated(text) {
	return /\b(not|never|cannot)\b|n['’]t\b/i.test(text);
}

/** `line` is [english, italian], and each text can hold `{value}`. Returns the English. */
export function formatLine([english], value) {
	return english.replace('{value}', () => value);
}

/** Returns the match of `text` against `template`. Its group 1 is the text in place of `{value}`. */
export function matchTemplate(template, text) {
	return text.match(new RegExp(`^${template.replace(/[.?]/g, '\\$&').replace('{value}', '(.+)')}$`));
}

export function listLines(transcript, speaker) {
	return transcript.filter((turn) => turn.speaker === speaker).map(({ text }) => text);
}
