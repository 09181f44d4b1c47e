const MONTH_COUNTS = { monthly: 1, annual: 12 };

export function calculateMonthlyPrice({ planId, price }) {
	return price / MONTH_COUNTS[planId];
}

/** Compares `offer` with the monthly plan in `offers`. Rounds down, so that a saving is never overstated. */
export function calculateSavingPercent(offer, offers) {
	const monthlyOffer = offers.find(({ planId }) => planId === 'monthly');
	if (!monthlyOffer) {
		return 0;
	}
	const fullPrice = monthlyOffer.price * MONTH_COUNTS[offer.planId];
	return Math.max(0, Math.floor((100 * (fullPrice - offer.price)) / fullPrice));
}
