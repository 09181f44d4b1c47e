import { createSearchIndex } from '../../../src/domain/text/searchIndex.js';

describe('createSearchIndex', () => {
	function searchTexts(texts, query) {
		return createSearchIndex(texts, (text) => text).findItems(query);
	}

	it.each([
		['DEPEND', 'It depends on the volume'],
		['perche', 'Perché no?'],
		['perché', 'perche no'],
		['we’ll', "We'll sign"],
		['  volume  depends ', 'It depends on the volume'],
		['', 'It depends'],
	])('matches the query %j to %j', (query, text) => {
		expect(searchTexts([text], query)).toEqual([text]);
	});

	it('requires every term', () => {
		expect(searchTexts(['It depends on the volume'], 'depends price')).toEqual([]);
	});

	it('does not match everything for a query that normalizes to nothing', () => {
		expect(searchTexts(['It depends', 'The volume'], 'um')).toEqual(['The volume']);
	});

	it('treats pattern characters as text', () => {
		expect(searchTexts(['It depends'], '.*')).toEqual([]);
	});
});
