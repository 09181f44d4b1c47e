import { includesPhrase } from './words.js';

// About twice the 45 words that the prompt allows.
const MAX_LINE_LENGTH = 600;

// A chat template can supply the opening tag, and the token limit can cut off the closing one.
const THINK_BLOCK_PATTERN = /<think>.*?(<\/think>|$)|^(?!.*<think>).*<\/think>/gis;
const LEARNER_TURN_PATTERN = /\n\s*(learner|caller|user):.*/is;
const SPEAKER_LABEL_PATTERN = /^([^:(]+)(\([^)]*\))?:\s/;
const ENCLOSED_SPAN_PATTERN = /\*[^*]+\*|\([^)]+\)|\[[^\]]+\]/g;
const STAGE_ACTION_PATTERN =
	/^.(\w+ ){0,2}(sigh|laugh|chuckl|paus|smil|cough|nod|frown|shrug|lean|clears? (\w+ )?throat)(e|s|es|ing|ding|ging)?\b/i;
// A span in lower case that is outside any sentence.
const DETACHED_SPAN_PATTERN = /(?<=^|[.!?…] )(\*[a-z][^*]*\*|\([a-z][^)]*\)|\[[a-z][^\]]*\])(?= [A-Z]|$)/g;
const EMOJI_PATTERN = /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u200D|\uFE0F/gu;
// "48.000" and "1.250,50", but not the decimals in "0.125", "3.125%" and "1.250 million".
const DOT_GROUPED_NUMBER_PATTERN =
	/(?<![\d.,])[1-9]\d{0,2}(\.\d{3})+(,\d{1,2})?(?!\d| ?(%|percent|[mb]illion))/g;
const DECIMAL_COMMA_PATTERN = /(?<=\d),(?=\d{1,2}\b)/g;

function collapseWhitespace(text) {
	return text
		.replace(/\s+/g, ' ')
		.replace(/ (?=[.,!?](\s|$))/g, '')
		.trim();
}

function removeSpeakerLabel(text, { counterpartName, counterpartRole }) {
	const speakerNames = `${counterpartName} ${counterpartRole} counterpart assistant AI`;
	return text.replace(SPEAKER_LABEL_PATTERN, (label, name) =>
		includesPhrase(speakerNames, name) ? '' : label
	);
}

/** Keeps the words of any other enclosed span: "that is *not* enough", "ten euros (plus VAT)". */
function removeStageDirections(text) {
	return text
		.replace(DETACHED_SPAN_PATTERN, '')
		.replace(ENCLOSED_SPAN_PATTERN, (span) => (STAGE_ACTION_PATTERN.test(span) ? '' : span))
		.replace(/[*[\]]/g, '');
}

function convertNumberSeparators(text) {
	return text
		.replace(DOT_GROUPED_NUMBER_PATTERN, (number) => number.replaceAll('.', ','))
		.replace(DECIMAL_COMMA_PATTERN, '.');
}

function truncateAtSentence(text) {
	return text.length <= MAX_LINE_LENGTH ? text : text.slice(0, MAX_LINE_LENGTH).replace(/(.*[.!?]) .*/, '$1');
}

/** Returns what a speech synthesizer should read of the model's `rawText`, which can be nothing. */
export function cleanSpokenLine(rawText, scenario) {
	const plainText = rawText
		.replace(THINK_BLOCK_PATTERN, ' ')
		.replace(/\*\*|[_`]|^\s*(#+|[-•]) /gm, '')
		.replace(LEARNER_TURN_PATTERN, '')
		.replace(EMOJI_PATTERN, ' ');
	const speech = removeStageDirections(removeSpeakerLabel(collapseWhitespace(plainText), scenario));
	return truncateAtSentence(
		convertNumberSeparators(collapseWhitespace(speech)).replace(/^["“]([^"“”]*)["”]$/, '$1')
	);
}
