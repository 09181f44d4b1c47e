import { CHUNK_ITEMS } from '../../../constants/drills/chunkItems.js';
import { getTileLabel, gradeChunkAttempt, shuffleTiles } from '../../../src/domain/drills/chunks.js';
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

describe('gradeChunkAttempt', () => {
	it.each([
		['the phrase', 'You’ll have the contract by Friday.'],
		['a filler and an expanded contraction', 'Ehm, you will have the contract by Friday'],
		['the tiles of a listed alternative', 'by Friday. You’ll have the contract'],
	])('matches %s', (_, text) => {
		expect(gradeChunkAttempt(CHUNK, text).isMatch).toBe(true);
	});

	it.each([
		['an unlisted order', 'You’ll have the contract Friday. by'],
		['a calque', 'You’ll have the contract at Friday.'],
		['a word that differs by one letter', 'You’ll have the contact by Friday.'],
		['a missing word', 'You’ll have the contract by'],
		['an extra word', 'You’ll have the contract by Friday. at'],
		['empty text', ''],
	])('does not match %s', (_, text) => {
		expect(gradeChunkAttempt(CHUNK, text).isMatch).toBe(false);
	});

	it.each([
		['gaining-time-depends-on', 'It depend on the quantity', false],
		['closing-talk-next-week', 'Talk to you last week', false],
		['refusing-afraid-cant', "We can't do that, I'm afraid", true],
		['asking-what-would-it-take', 'To close the deal, what would it take?', true],
	])('for item %s and "%s" sets isMatch to %s', (itemId, text, expectedIsMatch) => {
		const chunk = CHUNK_ITEMS.find(({ id }) => id === itemId);

		expect(gradeChunkAttempt(chunk, text).isMatch).toBe(expectedIsMatch);
	});

	it('compares a mismatch with the alternative that it resembles', () => {
		const { phrase } = gradeChunkAttempt(CHUNK, 'By Friday you have the contract.');

		expect(phrase).toBe('By Friday you’ll have the contract.');
	});

	it('compares unrelated text with the main phrase', () => {
		expect(gradeChunkAttempt(CHUNK, 'Banana').phrase).toBe('You’ll have the contract by Friday.');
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
