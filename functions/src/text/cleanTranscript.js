// A token is `{ text, word }`: a space-separated part of the transcript, and its form for comparisons.
import { PROMPT_ECHOES, RARE_PROMPT_WORDS } from '../prompts/transcriptionPrompt.js';
import { includesSequence, splitWords } from './words.js';

// Both exceed real speech: the longest word, and what fits in the longest accepted audio.
const MAX_TOKEN_LENGTH = 60;
const MAX_TOKEN_COUNT = 220;

const MAX_WORDS_PER_SECOND = 7;
const MAX_SPOKEN_REPETITION_COUNT = 12;
const MAX_LOOP_PHRASE_LENGTH = 30;

// The word counts from which a match with the prompt is an echo. One of RARE_PROMPT_WORDS lowers them by one.
const MIN_ECHO_LENGTHS = { wholeSentence: 3, partOfSentence: 5 };
// A match of shorter words only, such as "uh, it have, ehm", is what learners really say.
const MIN_CONTENT_WORD_LENGTH = 5;
const PROMPT_ECHO_WORDS = PROMPT_ECHOES.map((text) => splitWords(text));

// Parentheses inside a sentence can hold speech, so there they must name a sound.
const PARENTHESIZED_SOUND_PATTERN =
	/(?<![\p{L}\p{N}%,] )\([^()]*\)|\([^()]*\b(audio|applause|beep|breath|chuckl|cough|inaudible|indistinct|language|laugh|mumbl|music|noise|pause|ring|sigh|silence|speak|static|throat|unintelligible)[^()]*\)/giu;
const SOUND_TAG_PATTERN = /\[[^\]]*\]|\*[^*]*\*|<\|[^|]*\|>|[♪♫]/g;
// Speech models trained on subtitles return these for silence.
const SIGN_OFF_PATTERNS = [
	/^(thanks|thank you)( all)?( so much| very much)? for watching( (this|my) video)?( guys| everyone)?( and)?( (ill |well )?see you (next time|in the next \w+)| please subscribe| bye)?$/,
	/^((please|dont forget to|like and) )+subscribe( to (my|our|the) channel)?$/,
	/^subscribe to (my|our|the) channel$/,
	/^(ill )?see you in the next video$/,
	/^(subtitles|subtitled|captions|transcribed) by( \S+){1,5}$/,
	/^transcription by \S+$/,
	/^sottotitoli (creati|a cura|e revisione) .+$/,
	/^grazie( a tutti)? per (la visione|aver guardato( il video)?)$/,
	/^iscriv(iti|etevi) al( mio)? canale$/,
];

function splitTokens(text) {
	return text
		.split(/\s+/)
		.filter((part) => part.length > 0 && part.length <= MAX_TOKEN_LENGTH)
		.map((part) => ({ text: part, word: splitWords(part).join(' ') }));
}

function getWords(tokens) {
	return tokens.map((token) => token.word);
}

function splitSentences(tokens) {
	const sentences = [[]];
	for (const token of tokens) {
		sentences.at(-1).push(token);
		if (/[.!?…]["”»]?$/.test(token.text)) {
			sentences.push([]);
		}
	}
	return sentences;
}

function isClauseStart(sentence, index) {
	return index === 0 || sentence[index - 1].text.endsWith(',') || /^\p{Lu}/u.test(sentence[index].text);
}

/** Returns the phrase at `startIndex` that repeats more often or faster than a person can speak, or null. */
function findLoop(tokens, startIndex, durationSeconds) {
	for (let phraseLength = 1; phraseLength <= MAX_LOOP_PHRASE_LENGTH; phraseLength += 1) {
		let endIndex = startIndex + phraseLength;
		while (endIndex < tokens.length && tokens[endIndex].word === tokens[endIndex - phraseLength].word) {
			endIndex += 1;
		}
		const repetitionCount = Math.floor((endIndex - startIndex) / phraseLength);
		const loopLength = repetitionCount * phraseLength;
		const isTooFast = repetitionCount > 2 && loopLength > durationSeconds * MAX_WORDS_PER_SECOND;
		if (isTooFast || repetitionCount > MAX_SPOKEN_REPETITION_COUNT) {
			// The provider's token limit can cut the last repetition short.
			return { phraseLength, endIndex: endIndex === tokens.length ? endIndex : startIndex + loopLength };
		}
	}
	return null;
}

/** Keeps the first occurrence of a looped phrase, since a loop starts from something that was said. */
function collapseLoops(tokens, durationSeconds) {
	const keptTokens = [];
	let index = 0;
	while (index < tokens.length) {
		const loop = findLoop(tokens, index, durationSeconds);
		keptTokens.push(...tokens.slice(index, index + (loop?.phraseLength ?? 1)));
		index = loop?.endIndex ?? index + 1;
	}
	return keptTokens;
}

function isPromptFragment(tokens) {
	return PROMPT_ECHO_WORDS.some((promptWords) => includesSequence(promptWords, getWords(tokens)));
}

function getMinEchoLength(fragment, sentence) {
	const minLength =
		MIN_ECHO_LENGTHS[fragment.length === sentence.length ? 'wholeSentence' : 'partOfSentence'];
	return fragment.some(({ word }) => RARE_PROMPT_WORDS.includes(word)) ? minLength - 1 : minLength;
}

/** Returns the tokens of the prompt echo that starts at `startIndex`, or an empty array. */
function findPromptEcho(sentence, startIndex) {
	let endIndex = startIndex;
	while (endIndex < sentence.length && isPromptFragment(sentence.slice(startIndex, endIndex + 1))) {
		endIndex += 1;
	}
	const fragment = sentence.slice(startIndex, endIndex);
	const minLength = getMinEchoLength(fragment, sentence);
	const hasContentWord = fragment.some(({ word }) => word.length >= MIN_CONTENT_WORD_LENGTH);
	return fragment.length >= minLength && hasContentWord ? fragment : [];
}

function removePromptEchoes(sentence) {
	const echoedTokens = new Set(sentence.flatMap((token, index) => findPromptEcho(sentence, index)));
	return sentence.filter((token) => !echoedTokens.has(token));
}

function isSignOff(tokens) {
	const text = getWords(tokens).join(' ');
	return SIGN_OFF_PATTERNS.some((pattern) => pattern.test(text));
}

function removeSignOff(sentence) {
	const signOffIndex = sentence.findIndex(
		(token, index) => isClauseStart(sentence, index) && isSignOff(sentence.slice(index))
	);
	return signOffIndex === -1 ? sentence : sentence.slice(0, signOffIndex);
}

/**
 * Removes the spans that a transcriber invents from `rawText`, the transcript of `durationSeconds` of audio: sound
 * tags, repetition loops, echoes of the prompt and video sign-offs. Returns '' when no word remains.
 */
export function cleanTranscript(rawText, durationSeconds) {
	const rawTokens = splitTokens(
		rawText.replace(SOUND_TAG_PATTERN, ' ').replace(PARENTHESIZED_SOUND_PATTERN, ' ')
	);
	const tokens = collapseLoops(rawTokens, durationSeconds).slice(0, MAX_TOKEN_COUNT);
	const spokenTokens = splitSentences(tokens).map(removePromptEchoes).flatMap(removeSignOff);
	return spokenTokens.some((token) => token.word) ? spokenTokens.map((token) => token.text).join(' ') : '';
}
