const MS_PER_MINUTE = 60_000;

/** Returns how long `text` takes to say. An empty text lasts as long as one word. */
export function estimateSpeechMs(text, wordsPerMinute) {
	const wordCount = text.trim().split(/\s+/).length;
	return Math.round((wordCount * MS_PER_MINUTE) / wordsPerMinute);
}
