import { countFillers, findFillers } from '../../../src/domain/text/fillers.js';

describe('countFillers', () => {
	it.each(['uh', 'um', 'ehm', 'er', 'erm', 'uhm', 'eh', 'ah', 'mm', 'hmm', 'Ummm', 'EEHM'])(
		'counts %j',
		(filler) => {
			expect(countFillers(`The price is, ${filler}, fixed.`)).toBe(1);
		}
	);

	it.each(['eee', 'mmh', 'allora', 'Cioè', 'cioe', 'boh', 'come si dice'])(
		'counts the Italian %j',
		(filler) => {
			expect(countFillers(`The price is ${filler} fixed.`)).toBe(1);
		}
	);

	it('counts consecutive fillers separately', () => {
		expect(countFillers('Um, uh... you know, it depends.')).toBe(3);
	});

	it.each([
		'The umbrella term is ahead of her summary.',
		'Uh-huh, go on.',
		'Mm-hmm, I see.',
		'The tolerance is 5 mm.',
		'We err on the side of caution.',
		'Mr Böhm works at Umícar.',
		'',
	])('finds no hesitation sound in %j', (text) => {
		expect(countFillers(text)).toBe(0);
	});

	it.each([
		'You know, it depends.',
		'it is you know a bit expensive',
		'That is what we do, you know.',
		'So, you know, what can we do?',
		'We can ship, you know next week',
		'You know - it depends',
	])('counts "you know" in %j', (text) => {
		expect(countFillers(text)).toBe(1);
	});

	it.each([
		'Do you know the price?',
		'Don’t you know the price?',
		'As you know, costs are up.',
		'I will let  you know.',
		'Call me once you know the volume.',
		'You know what we need.',
		'You know our product.',
		'You know the market',
		'Well, you know the market better than me.',
		'You know Sam, right?',
		'You know that’s too much.',
		'You know we can’t go lower.',
		'Tell me what you know.',
		'I think you know.',
		'As many of you know, prices rose.',
		'We give you know-how.',
		'You know next year’s budget.',
		'Thanks. You know at least three suppliers.',
	])('treats "you know" as literal in %j', (text) => {
		expect(countFillers(text)).toBe(0);
	});
});

describe('findFillers', () => {
	it('returns the range of each filler', () => {
		expect(findFillers('Um, it is, you know, fine')).toEqual([
			{ startIndex: 0, endIndex: 2 },
			{ startIndex: 11, endIndex: 19 },
		]);
	});
});
