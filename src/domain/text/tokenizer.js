import { foldCharacters } from './strings.js';

// A mapped text is `{ text, sourceRanges }`: `sourceRanges[i]` is the range of the source that produced `text[i]`.

function createMappedText(source) {
	const mappedText = { text: '', sourceRanges: [] };
	let startIndex = 0;
	for (const character of source) {
		const endIndex = startIndex + character.length;
		appendText(mappedText, foldCharacters(character), { startIndex, endIndex });
		startIndex = endIndex;
	}
	return mappedText;
}

function appendText(mappedText, text, sourceRange) {
	mappedText.text += text;
	for (let index = 0; index < text.length; index++) {
		mappedText.sourceRanges.push(sourceRange);
	}
}

function appendSlice(output, input, startIndex, endIndex) {
	output.text += input.text.slice(startIndex, endIndex);
	for (let index = startIndex; index < endIndex; index++) {
		output.sourceRanges.push(input.sourceRanges[index]);
	}
}

function getSourceRange({ sourceRanges }, match) {
	return {
		...sourceRanges[match.index],
		endIndex: sourceRanges[match.index + match[0].length - 1].endIndex,
	};
}

function applyRule(input, [pattern, replacement, tokenFields]) {
	if (input.text.search(pattern) === -1) {
		return input;
	}
	const output = { text: '', sourceRanges: [] };
	let inputIndex = 0;
	for (const match of input.text.matchAll(pattern)) {
		const replacementText = typeof replacement === 'function' ? replacement(match) : replacement;
		appendSlice(output, input, inputIndex, match.index);
		appendText(output, replacementText, { ...getSourceRange(input, match), ...tokenFields });
		inputIndex = match.index + match[0].length;
	}
	appendSlice(output, input, inputIndex, input.text.length);
	return output;
}

/**
 * Folds the characters of `source`, applies `rules` in order and splits the result at whitespace.
 * A rule is `[pattern, replacement, tokenFields?]`: a global pattern that never matches the empty string, either
 * a literal string or a function of the match array, and fields to add to the tokens of the replacement.
 * Returns `[{ word, startIndex, endIndex }]`, with the range of `source` that produced each word.
 */
export function tokenizeText(source, rules) {
	const mappedText = rules.reduce(applyRule, createMappedText(source));
	return Array.from(mappedText.text.matchAll(/\S+/g), (match) => ({
		word: match[0],
		...getSourceRange(mappedText, match),
	}));
}

export function joinTokens(tokens, separator = ' ') {
	return tokens.map((token) => token.word).join(separator);
}

export function hasWord(tokens, word) {
	return tokens.some((token) => token.word === word);
}
