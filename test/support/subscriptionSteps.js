import { pressText } from './interactions.js';
import { createSignedInServices, renderApp } from './renderApp.js';

export const OTHER_UID = 'other-account';
export const MONTHLY_SUBSCRIPTION = { plan: 'monthly', expiresAt: '2027-02-01T09:00:00.000Z' };
export const EXPIRED_SUBSCRIPTION = { plan: 'monthly', expiresAt: '2027-01-01T09:00:00.000Z' };

/** Gives the phone's store account `subscription`, and binds it to OTHER_UID on the server. */
export async function bindSubscriptionElsewhere({ backend, billing }, subscription = MONTHLY_SUBSCRIPTION) {
	const receipt = await billing.setSubscription(subscription);
	await backend.callFunction('verifyEntitlement', { receipt }, OTHER_UID);
}

/** Launches the app, by default for a user who never subscribed, and presses "Inizia una call". */
export async function openPaywall(givenServices) {
	const services = givenServices ?? (await createSignedInServices({ subscription: null }));
	await renderApp(services);
	await pressText('Inizia una call');
	return services;
}
