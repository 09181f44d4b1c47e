import { createSandboxVerifier } from '../../../dev/functions/sandboxVerifier.js';
import { createInProcessBackend } from '../../fakes/inProcessBackend.js';
import { createVirtualClock } from '../../fakes/virtualClock.js';
import { buildSandboxReceipt } from './requestBuilders.js';

export const START_TIME = '2027-01-08T08:00:00.000Z';

/** An in-process backend whose `callFunction` is signed in as user-1 by default. */
export function createTestBackend() {
	const clock = createVirtualClock(Date.parse(START_TIME));
	const verifier = createSandboxVerifier({ clock });
	const backend = createInProcessBackend({ clock, receiptVerifiers: { sandbox: verifier } });
	const { verifyReceipt } = verifier;

	return {
		...backend,
		clock,
		verifier,
		callFunction: (name, data, uid = 'user-1') => backend.callFunction(name, data, uid),

		/** Overrides fields of the subscription that the store returns for later receipts. */
		setSubscriptionFields(fields) {
			verifier.verifyReceipt = async (token) => ({ ...(await verifyReceipt(token)), ...fields });
		},
	};
}

export async function createSubscribedBackend(purchaseOverrides) {
	const backend = createTestBackend();
	await backend.callFunction('verifyEntitlement', { receipt: buildSandboxReceipt(purchaseOverrides) });
	return backend;
}
