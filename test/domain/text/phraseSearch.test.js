import { containsPhrase, findPhraseRange } from '../../../src/domain/text/phraseSearch.js';

describe('containsPhrase', () => {
	it.each([
		['Well, it depends, um, on the volume I think', 'It depends on the volume.'],
		['so we would offer fifteen percent today', "We'd offer 15%"],
		['I will send a followup', 'a follow-up'],
	])('finds in %j the phrase %j', (text, phrase) => {
		expect(containsPhrase(text, phrase)).toBe(true);
	});

	it.each([
		['It depends of the volume', 'It depends on the volume'],
		['I disagree with you', 'agree with you'],
		['We agreed', 'We agree'],
		["I think we can't", 'I think we can'],
		['We agree', '...'],
	])('does not find in %j the phrase %j', (text, phrase) => {
		expect(containsPhrase(text, phrase)).toBe(false);
	});
});

describe('findPhraseRange', () => {
	it('ignores case and punctuation', () => {
		expect(findPhraseRange('Sì, I’m agree, with you.', "i'm agree with")).toEqual({
			startIndex: 4,
			endIndex: 19,
		});
	});

	it('returns the first occurrence that consists of whole words', () => {
		expect(findPhraseRange('I disagree, agree, agree', 'agree')).toEqual({ startIndex: 12, endIndex: 17 });
	});

	it('counts UTF-16 code units', () => {
		expect(findPhraseRange('🙂 fine', 'fine')).toEqual({ startIndex: 3, endIndex: 7 });
	});

	it.each(['we refuse', ''])('returns null for the absent phrase %j', (phrase) => {
		expect(findPhraseRange('We agree', phrase)).toBeNull();
	});
});
