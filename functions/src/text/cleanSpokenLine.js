import { splitWords } from './words.js';

// About twice the 45 words that the prompt allows.
const MAX_LINE_LENGTH = 600;

// A chat template can supply the opening tag, and the token limit can cut off the closing one.
const THINK_BLOCK_PATTERN = /<think(ing)?>.*?(<\/think(ing)?>|$)|^(?!.*<think(ing)?>).*<\/think(ing)?>/gis;
const MARKUP_PATTERN = /<[/|]?[a-z][^<>]*>|\*\*|~~|[_`]|^\s*(#+|[-•>]) /gm;
const LEARNER_TURN_PATTERN = /(?<=[\n.!?])\s*(learner|caller|user):.*/is;
const SPEAKER_LABEL_PATTERN = /^([^:(\n]+)(\([^)]*\))?:/gm;
const GENERIC_SPEAKER_NAMES = 'Mr Mrs Ms Dr counterpart buyer customer client assistant AI';
const STAGE_ACTION = 'sigh|laugh|chuckle|pause|smile|cough|nod|frown|shrug|lean|exhale|hesitate|scoff|groan';
const STAGE_DIRECTION_PATTERNS = [
	/\[[^\]]+\]/g,
	// A span between sentences that is no sentence itself. One capitalized word can be emphasis: "*Maybe* I can".
	/(?<=^|[.!?…] )[*(]([a-z]|[A-Z]\w* )[^*().!?]*[*)](?= +[A-Z]|\s*$)/g,
	// Inside a sentence, "*pauses*" is a direction and "*pause*" is emphasis.
	new RegExp(String.raw`\*(\w+ly )?((${STAGE_ACTION})s|clears (\w+ )?throat)\b[^*]*\*`, 'gi'),
	new RegExp(String.raw`(\(|(?<=^|[.!?…] )\*)(\w+ )?(${STAGE_ACTION})(s|ing)?\b[^*()]*[*)]`, 'gi'),
];
const EMOJI_PATTERN =
	/\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u200D|\uFE0F|\u20E3/gu;
// "48.000" and "1.250,50", but not the decimals in "0.125", "3.125%" and "1.250 million".
const DOT_GROUPED_NUMBER_PATTERN =
	/(?<![\d.,])[1-9]\d{0,2}(\.\d{3})+(,\d{1,2})?(?!\d| ?(%|percent|[mb]illion))/g;
// "2,5", but not the list "1,2,3".
const DECIMAL_COMMA_PATTERN = /(?<=\d)(?<!,\d{1,2}),(?=\d{1,2}\b(?!,\d))/g;

function collapseWhitespace(text) {
	return text
		.replace(/\s+/g, ' ')
		.replace(/ (?=[.,!?](\s|$))/g, '')
		.trim();
}

function removeSpeakerLabels(text, { counterpartName, counterpartRole, company }) {
	const speakerWords = splitWords(
		`${counterpartName} ${counterpartRole} ${company} ${GENERIC_SPEAKER_NAMES}`
	);
	return text.replace(SPEAKER_LABEL_PATTERN, (label, name) =>
		splitWords(name).every((word) => speakerWords.includes(word)) ? '' : label
	);
}

/** Keeps the words of any other enclosed span: "that is *not* enough", "ten euros (plus VAT)". */
function removeStageDirections(text) {
	return STAGE_DIRECTION_PATTERNS.reduce(
		(speech, pattern) => collapseWhitespace(speech).replace(pattern, ''),
		text
	).replaceAll('*', '');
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
		.replace(MARKUP_PATTERN, '')
		.replace(LEARNER_TURN_PATTERN, '')
		.replace(EMOJI_PATTERN, ' ');
	const speech = removeStageDirections(removeSpeakerLabels(plainText, scenario));
	return truncateAtSentence(
		convertNumberSeparators(collapseWhitespace(speech)).replace(/^["“]([^"“”]*)["”]$/, '$1')
	);
}
