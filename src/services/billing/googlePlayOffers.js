const MICROS_PER_CURRENCY_UNIT = 1_000_000;

/**
 * Returns the terms of a product's free trial offer, or else of its base plan, which has a single phase.
 * Google Play lists only the offers that the store account is eligible for.
 */
export function selectOffer({ productId, offers }) {
	const trialOffer = offers.find(isFreeTrialOffer);
	const { offerToken, pricingPhases } =
		trialOffer ?? offers.find((offer) => offer.pricingPhases.length === 1);
	const recurringPhase = pricingPhases.at(-1);
	return {
		productId,
		offerToken,
		displayPrice: recurringPhase.formattedPrice,
		price: recurringPhase.priceAmountMicros / MICROS_PER_CURRENCY_UNIT,
		currencyCode: recurringPhase.priceCurrencyCode,
		trialPeriod: trialOffer ? pricingPhases[0].billingPeriod : null,
	};
}

// An offer with a discounted phase after the trial is excluded: the paywall discloses only the recurring price.
function isFreeTrialOffer({ pricingPhases }) {
	return pricingPhases.length === 2 && pricingPhases[0].priceAmountMicros === 0;
}
