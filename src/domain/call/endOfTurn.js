import { findFillers } from '../text/fillers.js';
import { isTranscribed, joinSegmentTexts, mayHaveWords, MIN_SILENCE_MS } from './userTurn.js';

const UNFINISHED_SENTENCE_EXTENSION_MS = 1500;

const AUXILIARIES = 'is are was were be have has will would can could should must';

// Function words that need a continuation. Those that often end a sentence ("it", "you", "that") are excluded.
const FUNCTION_WORDS = new Set(
	Object.values({
		determiners: 'a an the my your our their its every',
		conjunctions: 'and or but so because if when while whether although unless than as which',
		prepositions: 'of to for with from in on at by about into between without',
		subjectPronouns: "i we they he she i'm we're you're they're it's that's there's i'll we'll i'd we'd",
		auxiliaries: AUXILIARIES,
		adverbs: 'just quite very',
	}).flatMap((words) => words.split(' '))
);

const SUBJECT_AND_AUXILIARY = `(i|we|you|they|he|she|it|there) (${AUXILIARIES.replaceAll(' ', '|')})`;

// Sentences that are complete although they end in a function word.
const COMPLETE_ENDING_PATTERNS = [
	// "Yes, we can", "as soon as we can"
	new RegExp(`\\b(yes|yeah|sure|of course|certainly|absolutely|as \\w+ as),? ${SUBJECT_AND_AUXILIARY}[.!]?$`),
	// "I'll do what I can."
	new RegExp(`\\b${SUBJECT_AND_AUXILIARY}[.!]$`),
	/\b(think|hope|guess|suppose|believe|say|afraid|or) so[.!]?$/,
	/\b(and so|go|move|carry|hold|hang) on[.!]?$/,
	/\b(love|happy|glad) to[.!]$/,
	// "What are you looking for?"
	/\?$/,
];

// A sentence that has only begun: "I see. Well,"
const OPENER_PATTERN = /[.!?] (well|actually|basically|however)[.,]?$/;

// One or two words with no full stop are the start of a turn ("Our price"), unless they are a stock answer or a figure.
const FRAGMENT_PATTERN = /^(\S+ )?[^\s.!]+$/;
const SHORT_ANSWER_PATTERNS = [
	/^(yes|yeah|no|not|ok|okay|sure|right|exactly|absolutely|certainly|of course|agreed|deal|i see|(i|we) agree)\b/,
	/^((sounds|that's|very) )?(good|fine|great|perfect)\b/,
	/^(hello|hi|thanks|thank you|sorry|bye|goodbye)\b/,
	/\d|percent/,
];

// Transcribers write an ellipsis or a dash after a truncated sentence or word.
const TRUNCATION_PATTERN = /(\.{3}|[…–—-])$/;

function isOpeningFragment(sentence) {
	return FRAGMENT_PATTERN.test(sentence) && !SHORT_ANSWER_PATTERNS.some((pattern) => pattern.test(sentence));
}

/** Returns true when `transcript` has only begun, is truncated, or ends in a filler or a function word. */
export function isSentenceUnfinished(transcript) {
	const sentence = transcript.toLowerCase().replaceAll('’', "'");
	if (COMPLETE_ENDING_PATTERNS.some((pattern) => pattern.test(sentence))) {
		return false;
	}
	if (TRUNCATION_PATTERN.test(sentence) || OPENER_PATTERN.test(sentence) || isOpeningFragment(sentence)) {
		return true;
	}
	const text = sentence.replace(/[\s.,;:!]+$/, '');
	return FUNCTION_WORDS.has(text.split(/\s/).at(-1)) || findFillers(text).at(-1)?.endIndex === text.length;
}

/**
 * Returns the next step for the unanswered `segments` after `silenceMs` of silence:
 * 'wait', 'discardTurn', 'transcribe', 'requestReply' or 'finishTurn'. The requests overlap `timeoutMs`.
 */
export function getNextTurnAction(
	{ segments, replyStatus, isAwaitingContinuation },
	{ silenceMs, timeoutMs }
) {
	if (silenceMs < MIN_SILENCE_MS) {
		return 'wait';
	}
	if (!segments.some(mayHaveWords)) {
		return 'discardTurn';
	}
	if (segments.some((segment) => segment.status === 'unsent')) {
		return 'transcribe';
	}
	const hasAllText = segments.every(isTranscribed);
	const isUnfinished =
		isAwaitingContinuation || (hasAllText && isSentenceUnfinished(joinSegmentTexts(segments)));
	// After an unfinished sentence the user will probably continue, and the extension covers the request.
	if (hasAllText && replyStatus === 'unsent' && (!isUnfinished || silenceMs >= timeoutMs)) {
		return 'requestReply';
	}
	return silenceMs >= timeoutMs + (isUnfinished ? UNFINISHED_SENTENCE_EXTENSION_MS : 0)
		? 'finishTurn'
		: 'wait';
}
