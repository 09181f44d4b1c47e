import { includesSequence, splitWords } from './words.js';

const ECHO_WORD_COUNT = 5;
// Exceeds the speech that fits in the longest accepted audio, so a longer transcript is a repetition loop.
const MAX_TRANSCRIPT_LENGTH = 1200;

const SOUND_TAG_PATTERN = /\[[^\]]*\]|\([^)]*\)|\*[^*]*\*|[♪♫]/g;
// Speech models trained on subtitles return these for silence. Each must match the whole transcript.
const SIGN_OFF_PATTERNS = [
	/^(thanks|thank you)( so much| very much)? for watching( (and )?(see you next time|please subscribe|bye))?$/,
	/^(please |dont forget to )?(like and )?subscribe( to (my|our|the) channel)?$/,
	/^(ill )?see you in the next video$/,
	/^(subtitles|subtitled|captions|transcribed|transcription) by( \S+){1,5}$/,
	/^sottotitoli .+$/,
];

function isSignOff(words) {
	return SIGN_OFF_PATTERNS.some((pattern) => pattern.test(words.join(' ')));
}

function isPromptEcho(words, promptWords) {
	return promptWords
		.map((_, index) => promptWords.slice(index, index + ECHO_WORD_COUNT))
		.some((sequence) => sequence.length === ECHO_WORD_COUNT && includesSequence(words, sequence));
}

/** Returns `rawText` without sound tags, or '' when the transcriber hallucinated it or echoed `prompt`. */
export function cleanTranscript(rawText, prompt) {
	const text = rawText.replace(SOUND_TAG_PATTERN, ' ').replace(/\s+/g, ' ').trim();
	const words = splitWords(text);
	const isHallucinated = words.length === 0 || text.length > MAX_TRANSCRIPT_LENGTH || isSignOff(words);
	return isHallucinated || isPromptEcho(words, splitWords(prompt)) ? '' : text;
}
