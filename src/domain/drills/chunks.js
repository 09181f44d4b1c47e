import { removeAcknowledgment } from '../text/fillers.js';
import { getCanonicalTokens } from '../text/normalizer.js';
import { findDifferences } from '../text/tokenDiff.js';
import { shuffleValues } from './sampling.js';

export function joinTiles(tiles) {
	return tiles.join(' ');
}

/** Removes the final punctuation, which calques lack and which would therefore identify the correct tiles. */
export function getTileLabel(tile) {
	return tile.replace(/[.,?!]$/, '');
}

/** Returns the tiles and the calques as distinct strings, with the tiles out of their correct order. */
export function shuffleTiles(chunk, random) {
	const tiles = shuffleValues([...chunk.tiles, ...Object.values(chunk.calques).flat()], random);
	const correctTiles = tiles.filter((tile) => chunk.tiles.includes(tile));
	return joinTiles(correctTiles) === joinTiles(chunk.tiles) ? tiles.reverse() : tiles;
}

function compareWithPhrase(attemptTokens, phrase) {
	const phraseTokens = getCanonicalTokens(phrase);
	const differences = findDifferences(removeAcknowledgment(attemptTokens, [phraseTokens]), phraseTokens);
	const missingTokenCount = differences.flatMap((difference) => difference.missingTokens).length;
	return {
		phrase,
		isMatch: differences.length === 0,
		sharedTokenCount: phraseTokens.length - missingTokenCount,
	};
}

/**
 * Compares the built or spoken `text` with the phrase of `chunk` and its alternatives. Returns
 * `{ text, isMatch, phrase }`, where `phrase` is the one that `text` matches or shares most words with.
 */
export function gradeChunkAttempt(chunk, text) {
	const attemptTokens = getCanonicalTokens(text);
	const comparisons = [joinTiles(chunk.tiles), ...chunk.alternatives]
		.map((phrase) => compareWithPhrase(attemptTokens, phrase))
		.sort((first, second) => second.sharedTokenCount - first.sharedTokenCount);
	const { phrase, isMatch } = comparisons.find((comparison) => comparison.isMatch) ?? comparisons[0];
	return { text, isMatch, phrase };
}
