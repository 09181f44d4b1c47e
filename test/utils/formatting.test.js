import { formatRelativeDate, prefixArticle } from '../../src/utils/formatDate.js';
import { formatCount, formatSeconds, formatTimer } from '../../src/utils/formatNumber.js';
import { formatList } from '../../src/utils/formatText.js';

describe('formatRelativeDate', () => {
	it.each([
		['2027-01-07', 'Ieri'],
		['2027-01-08', 'Oggi'],
		['2027-01-09', 'Domani'],
		['2027-01-05', 'Martedì 5 gennaio'],
	])('formats %s as "%s" on 8 January', (localDate, expected) => {
		expect(formatRelativeDate(localDate, '2027-01-08')).toBe(expected);
	});
});

describe('prefixArticle', () => {
	it.each([
		['il', '10 gennaio', 'il 10 gennaio'],
		['il', '18 gennaio', 'il 18 gennaio'],
		['il', '11 gennaio', 'l’11 gennaio'],
		['al', '8 gen', 'all’8 gen'],
	])('joins "%s" and "%s" as "%s"', (article, dateText, expected) => {
		expect(prefixArticle(article, dateText)).toBe(expected);
	});
});

describe('formatCount', () => {
	it.each([
		[0, '0 giorni'],
		[1, '1 giorno'],
		[2, '2 giorni'],
	])('formats %i as "%s"', (count, expected) => {
		expect(formatCount(count, 'giorno', 'giorni')).toBe(expected);
	});
});

describe('formatSeconds', () => {
	it('uses a decimal comma', () => {
		expect(formatSeconds(1940)).toBe('1,9\u00A0s');
	});
});

describe('formatTimer', () => {
	it('rounds down to whole seconds', () => {
		expect(formatTimer(119_999)).toBe('01:59');
	});
});

describe('formatList', () => {
	it.each([
		[['lessico'], 'lessico'],
		[['lessico', 'registro', 'pronuncia'], 'lessico, registro e pronuncia'],
	])('formats %j as "%s"', (items, expected) => {
		expect(formatList(items)).toBe(expected);
	});
});
