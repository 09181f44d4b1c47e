import { MISTAKE_PATTERNS } from '../../../constants/mistakePatterns.js';
import { isSamePhrase } from '../../../functions/src/text/words.js';
import { MISTAKE_RULES } from './mistakeRules.js';
import { GLOSSARY, LEARNER_SENTENCES } from './phrasebook.js';
import { capitalizeText, isItalian, splitSentences } from './sentences.js';

// Words that the learner withdrew with "sorry" or "I mean", and then any opening words.
const OPENING_WORDS_PATTERN =
	/^(.+, (sorry|I mean), )?((ehm|um|uh|allora|well|yes|no|okay|ok|so|but|and|sorry),? )*/i;
// What to say in place of an Italian sentence that the phrasebook lacks.
const UNKNOWN_SENTENCE = ['Sorry, let me say that in English.', 'Scusa, lo ridico in inglese.'];

const GLOSSARY_RULES = GLOSSARY.map(([english, italian]) => [
	new RegExp(`\\b(an? )?${italian}\\b`, 'i'),
	(match, article) => (article ? `${/^[aeiou]/.test(english) ? 'an' : 'a'} ${english}` : english),
	capitalizeText(italian),
	`«${capitalizeText(italian)}» in inglese si dice «${english}».`,
]);

const RULES = Object.entries({ italianWord: GLOSSARY_RULES, ...MISTAKE_RULES }).flatMap(
	([patternId, rules]) => {
		const { category, lesson } = MISTAKE_PATTERNS[patternId];
		return rules.map(([pattern, replacement, intentIt, explanationIt = lesson]) => ({
			pattern,
			replacement,
			fields: { intentIt, explanationIt, category, patternId },
		}));
	}
);

function buildItalianMistake(sentence) {
	const [native, intentIt] =
		LEARNER_SENTENCES.find(([, italian]) => isSamePhrase(italian, sentence)) ?? UNKNOWN_SENTENCE;
	return {
		said: sentence,
		native,
		intentIt,
		explanationIt: 'L’hai detto in italiano: chi ti ascolta non lo capisce.',
		category: 'vocabulary',
		patternId: 'italianWord',
	};
}

/** Quotes all of `sentence` when the phrasebook has its Italian meaning, and otherwise only the matched words. */
function buildMistake(sentence, { pattern, replacement, fields }) {
	const correctedSentence = sentence.replace(pattern, replacement);
	const knownSentence = LEARNER_SENTENCES.find(([english]) => isSamePhrase(english, correctedSentence));
	if (knownSentence) {
		const [native, intentIt] = knownSentence;
		return { ...fields, said: sentence, native, intentIt };
	}
	const { 0: said, index } = sentence.match(pattern);
	const nativeLength = said.length + correctedSentence.length - sentence.length;
	const native = correctedSentence.slice(index, index + nativeLength);
	return { ...fields, said, native: said === capitalizeText(said) ? capitalizeText(native) : native };
}

/** Returns the `mistakes` in `sentence`, and `correctedText`. Words that one rule corrected match no later rule. */
function reviewSentence(sentence) {
	if (isItalian(sentence)) {
		return { mistakes: [buildItalianMistake(sentence)], correctedText: sentence };
	}
	const mistakes = [];
	let correctedText = sentence;
	for (const rule of RULES) {
		if (rule.pattern.test(sentence) && rule.pattern.test(correctedText)) {
			mistakes.push(buildMistake(sentence, rule));
			correctedText = correctedText.replace(rule.pattern, rule.replacement);
		}
	}
	return { mistakes, correctedText };
}

function reviewText(text) {
	return splitSentences(text).map((sentence) => reviewSentence(sentence.replace(OPENING_WORDS_PATTERN, '')));
}

function getHarmRank({ patternId }) {
	return RULES.findIndex(({ fields }) => fields.patternId === patternId);
}

/** Returns the mistakes in `lines`, most harmful first. */
export function findMistakes(lines) {
	return lines
		.flatMap(reviewText)
		.flatMap(({ mistakes }) => mistakes)
		.sort((first, second) => getHarmRank(first) - getHarmRank(second));
}

export function correctMistakes(text) {
	return reviewText(text)
		.map(({ correctedText }) => correctedText)
		.join(' ');
}
