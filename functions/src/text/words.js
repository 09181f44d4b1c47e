/** Returns the lowercase words of `text`, without punctuation. "Don’t" and "don't" both give "dont". */
export function splitWords(text) {
	return (
		text
			.toLowerCase()
			.replace(/['’‘]/g, '')
			.match(/[\p{L}\p{N}]+/gu) ?? []
	);
}

export function includesSequence(words, sequence) {
	return sequence.length > 0 && ` ${words.join(' ')} `.includes(` ${sequence.join(' ')} `);
}

export function includesPhrase(text, phrase) {
	return includesSequence(splitWords(text), splitWords(phrase));
}

export function isSamePhrase(firstPhrase, secondPhrase) {
	return splitWords(firstPhrase).join(' ') === splitWords(secondPhrase).join(' ');
}
