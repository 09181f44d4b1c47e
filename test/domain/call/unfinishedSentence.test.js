import { isSentenceUnfinished } from '../../../src/domain/call/userTurn/unfinishedSentence.js';

describe('isSentenceUnfinished', () => {
	it.each([
		'It depends on the',
		'We need it BECAUSE.',
		'We could offer...',
		'A small disc-',
		'The price is, ehm.',
		'It is expensive, you know,',
		'I think it’s',
		'So',
	])('returns true for "%s"', (transcript) => {
		expect(isSentenceUnfinished(transcript)).toBe(true);
	});

	it.each([
		'It depends on the volume.',
		'Ehm, we can do it',
		'Thank you.',
		'We can do that.',
		'What are you looking for?',
		'Let them breathe',
		'',
	])('returns false for "%s"', (transcript) => {
		expect(isSentenceUnfinished(transcript)).toBe(false);
	});
});
