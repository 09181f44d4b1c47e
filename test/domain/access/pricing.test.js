import { calculateMonthlyPrice, calculateSavingPercent } from '../../../src/domain/access/pricing.js';

const MONTHLY_OFFER = { planId: 'monthly', price: 10 };

describe('calculateMonthlyPrice', () => {
	it('divides the annual price by 12', () => {
		expect(calculateMonthlyPrice({ planId: 'annual', price: 90 })).toBe(7.5);
	});
});

describe('calculateSavingPercent', () => {
	it.each([
		[60, 50],
		[60.01, 49],
		[120, 0],
		[130, 0],
	])('rounds the saving of an annual price of %d down to %d', (price, expectedPercent) => {
		expect(calculateSavingPercent({ planId: 'annual', price }, [MONTHLY_OFFER])).toBe(expectedPercent);
	});

	it('is 0 when the store returns no monthly plan', () => {
		const annualOffer = { planId: 'annual', price: 60 };

		expect(calculateSavingPercent(annualOffer, [annualOffer])).toBe(0);
	});
});
