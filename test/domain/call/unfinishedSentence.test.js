import { isSentenceUnfinished } from '../../../src/domain/call/endOfTurn.js';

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
		'I see. Well,',
		'The price is.',
		'I think we can',
		'Unfortunately,',
		'Our price',
	])('returns true for "%s"', (transcript) => {
		expect(isSentenceUnfinished(transcript)).toBe(true);
	});

	it.each([
		'It depends on the volume.',
		'Ehm, we can do it',
		'Thank you.',
		'No.',
		'Monday.',
		'Two years.',
		'Okay, Sam.',
		'Ten percent.',
		'About 50.',
		'Why not?',
		'Yes, we can.',
		'yes it is',
		'I think so.',
		'I’ll do what I can.',
		'Let’s move on.',
		'It went well.',
		'We can do that.',
		'What are you looking for?',
		'Let them breathe',
		'',
	])('returns false for "%s"', (transcript) => {
		expect(isSentenceUnfinished(transcript)).toBe(false);
	});
});
