// A speech model imitates the style of its prompt. This one has fillers and a grammar error, so that the
// learner's are kept, and a subject that no learner will repeat, so that an echo can be recognized.
export const TRANSCRIPTION_PROMPT =
	'Um, our Lisbon warehouse, uh, it have, ehm, forty pallets of, er, blue folders.';

/** The words of TRANSCRIPTION_PROMPT that a business call is least likely to hold. */
export const RARE_PROMPT_WORDS = ['lisbon', 'blue', 'folders'];

/** The forms in which a transcriber returns the prompt: with or without fillers, in words or in digits. */
export const PROMPT_ECHOES = [
	TRANSCRIPTION_PROMPT,
	'Our Lisbon warehouse, it have forty pallets of blue folders.',
].flatMap((text) => [text, text.replace('forty', '40')]);
