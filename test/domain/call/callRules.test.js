import {
	getCounterpartSpeed,
	getEndOfTurnTimeoutMs,
	getInterruptionThresholdMs,
	getReplyWindowMs,
} from '../../../src/domain/call/callRules.js';

describe('getReplyWindowMs', () => {
	it.each([
		[1, 8000],
		[2, 7500],
		[9, 4000],
		[10, 3500],
	])('at difficulty %i returns %i', (difficulty, expectedMs) => {
		expect(getReplyWindowMs(difficulty)).toBe(expectedMs);
	});
});

describe('getCounterpartSpeed', () => {
	it.each([
		[1, 1, 0.9],
		[4, 1, 1],
		[10, 1, 1.2],
		[10, 0.8, 0.96],
	])('at difficulty %i and speechRate %d returns %d', (difficulty, speechRate, expectedSpeed) => {
		expect(getCounterpartSpeed(difficulty, speechRate)).toBeCloseTo(expectedSpeed, 5);
	});
});

describe('getInterruptionThresholdMs', () => {
	it.each([
		[4, Infinity],
		[5, 30_000],
		[6, 27_000],
		[10, 15_000],
	])('at difficulty %i returns %d', (difficulty, expectedMs) => {
		expect(getInterruptionThresholdMs(difficulty)).toBe(expectedMs);
	});
});

describe('getEndOfTurnTimeoutMs', () => {
	it.each([
		['A2', 3000],
		['B1', 2500],
		['B2', 2000],
		['C1', 2000],
	])('at level %s returns %i', (level, expectedMs) => {
		expect(getEndOfTurnTimeoutMs(level)).toBe(expectedMs);
	});
});
