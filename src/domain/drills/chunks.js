import { gradeAttempt } from '../repairs/grading.js';
import { normalizeText } from '../text/normalizer.js';
import { shuffleValues } from './sampling.js';

export function joinTiles(tiles) {
	return tiles.join(' ');
}

/** Removes the final punctuation, which calques lack and which would therefore identify the correct tiles. */
export function getTileLabel(tile) {
	return tile.replace(/[.,?!]$/, '');
}

function isAcceptedPhrase(chunk, text) {
	const acceptedPhrases = [joinTiles(chunk.tiles), ...chunk.alternatives];
	return acceptedPhrases.some((phrase) => normalizeText(phrase) === normalizeText(text));
}

/** Returns one phrase per calque, in which the calque replaces its tile. */
export function listCalquePhrases(chunk) {
	return Object.entries(chunk.calques).flatMap(([replacedTile, calques]) =>
		calques.map((calque) => joinTiles(chunk.tiles.map((tile) => (tile === replacedTile ? calque : tile))))
	);
}

/** Returns the tiles and the calques as distinct strings, with the tiles out of their correct order. */
export function shuffleTiles(chunk, random) {
	const tiles = shuffleValues([...chunk.tiles, ...Object.values(chunk.calques).flat()], random);
	const correctTiles = tiles.filter((tile) => chunk.tiles.includes(tile));
	return joinTiles(correctTiles) === joinTiles(chunk.tiles) ? tiles.reverse() : tiles;
}

export function isBuiltChunkCorrect(chunk, selectedTiles) {
	return isAcceptedPhrase(chunk, joinTiles(selectedTiles));
}

/** Grades `transcript` like a repair whose known mistakes are the calques of `chunk`. */
export function isSpokenChunkCorrect(chunk, transcript) {
	const native = joinTiles(chunk.tiles);
	return (
		isAcceptedPhrase(chunk, transcript) ||
		listCalquePhrases(chunk).every((said) => gradeAttempt({ transcript, native, said }).grade === 'good')
	);
}
