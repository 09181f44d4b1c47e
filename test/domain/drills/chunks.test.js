import {
	getTileLabel,
	isBuiltChunkCorrect,
	isSpokenChunkCorrect,
	shuffleTiles,
} from '../../../src/domain/drills/chunks.js';
import { createSeededRandom } from '../../fakes/seededRandom.js';

const CHUNK = {
	tiles: ['You’ll have the contract', 'by', 'Friday.'],
	calques: { by: ['within', 'at'] },
	alternatives: ['By Friday you’ll have the contract.'],
};

describe('shuffleTiles', () => {
	it('returns every tile and calque once', () => {
		const tiles = shuffleTiles(CHUNK, createSeededRandom(1));

		expect(tiles.sort()).toEqual(['Friday.', 'You’ll have the contract', 'at', 'by', 'within']);
	});

	it('never returns the correct tiles in their correct order', () => {
		const random = createSeededRandom(1);

		const tileOrders = Array.from({ length: 100 }, () =>
			shuffleTiles(CHUNK, random).filter((tile) => CHUNK.tiles.includes(tile))
		);

		expect(tileOrders).not.toContainEqual(CHUNK.tiles);
	});
});

describe('isBuiltChunkCorrect', () => {
	it.each([
		['the tiles in order', ['You’ll have the contract', 'by', 'Friday.']],
		['a listed alternative order', ['by', 'Friday.', 'You’ll have the contract']],
	])('accepts %s', (_, selectedTiles) => {
		expect(isBuiltChunkCorrect(CHUNK, selectedTiles)).toBe(true);
	});

	it.each([
		['an unlisted order', ['You’ll have the contract', 'Friday.', 'by']],
		['a calque', ['You’ll have the contract', 'at', 'Friday.']],
		['a missing tile', ['You’ll have the contract', 'by']],
		['an extra tile', ['You’ll have the contract', 'by', 'Friday.', 'at']],
		['no tiles', []],
	])('rejects %s', (_, selectedTiles) => {
		expect(isBuiltChunkCorrect(CHUNK, selectedTiles)).toBe(false);
	});
});

describe('isSpokenChunkCorrect', () => {
	it.each([
		['a filler and an expanded contraction', 'Ehm, you will have the contract by Friday'],
		['a slightly misrecognized word', 'You’ll have the contact by Friday.'],
		['a listed alternative', "By Friday, you'll have the contract."],
	])('accepts %s', (_, transcript) => {
		expect(isSpokenChunkCorrect(CHUNK, transcript)).toBe(true);
	});

	it.each([
		['a calque that differs by two characters', 'You’ll have the contract at Friday.'],
		['another sentence', 'Thank you very much.'],
		['an empty transcript', ''],
	])('rejects %s', (_, transcript) => {
		expect(isSpokenChunkCorrect(CHUNK, transcript)).toBe(false);
	});
});

describe('getTileLabel', () => {
	it.each([
		['Friday.', 'Friday'],
		['halfway?', 'halfway'],
		['That’s fine,', 'That’s fine'],
	])('shows "%s" as "%s"', (tile, expectedLabel) => {
		expect(getTileLabel(tile)).toBe(expectedLabel);
	});
});
