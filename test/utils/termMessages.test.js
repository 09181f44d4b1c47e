import { formatAmount } from '../../src/utils/termMessages.js';

describe('formatAmount', () => {
	it.each([
		[7.5, 'percent', '7,5%'],
		[420000, 'EUR', '420.000\u00A0€'],
		[4.2, 'GBP', '4,20\u00A0£'],
		[0.0125, 'EUR', '0,0125\u00A0€'],
		[2.125, 'percent', '2,125%'],
		[1.25, 'years', '1,25 anni'],
		[24, 'months', '24 mesi'],
		[1, 'years', '1 anno'],
	])('writes %d %s as "%s"', (value, unit, expectedText) => {
		expect(formatAmount(value, unit)).toBe(expectedText);
	});
});
