import { z } from 'zod';
import { requireAccount, requireSignIn } from '../authorization.js';
import { buildTextSchema } from '../schemas.js';
import { bindSubscription, buildEmptyEntitlement } from '../subscriptions/bindings.js';
import { findSubscription } from '../subscriptions/findSubscription.js';

/** The response's `expiresAt` is null exactly when the caller holds no subscription, not even an ended one. */
function buildResponse(entitlement) {
	const { active, plan, billingPlan, willRenew, hasPaymentIssue, verifiedAt, subscriptionPath } = entitlement;
	const expiresAt = subscriptionPath ? (entitlement.expiresAt ?? verifiedAt) : null;
	return { active, plan, billingPlan, willRenew, hasPaymentIssue, expiresAt, verifiedAt };
}

async function acknowledgePurchase({ store: storeName, reference }, { receiptVerifiers, logger }) {
	try {
		await receiptVerifiers[storeName].acknowledgeSubscription(reference);
	} catch (error) {
		if (error.code !== 'unavailable') {
			throw error;
		}
		logger.warn('Acknowledgement failed; the next verification retries it', {
			store: storeName,
			cause: error.message,
		});
	}
}

export const verifyEntitlement = {
	runtimeOptions: { timeoutSeconds: 24 },
	authorizeRequest: requireSignIn,
	inputSchema: z.object({
		receipt: z.object({ store: buildTextSchema(20), token: buildTextSchema(20_000) }).nullish(),
		allowTransfer: z.boolean().nullish(),
	}),

	async handleRequest({ receipt, allowTransfer }, context) {
		const subscription = await findSubscription(receipt, context);
		// Checked after the store has answered, because the account can be deleted in the meantime.
		await requireAccount(context);

		const verifiedAt = new Date(context.clock.now()).toISOString();
		if (!subscription) {
			return buildResponse(buildEmptyEntitlement(verifiedAt));
		}
		const entitlement = await bindSubscription({ subscription, allowTransfer, verifiedAt }, context);
		if (subscription.needsAcknowledgement) {
			await acknowledgePurchase(subscription, context);
		}
		return buildResponse(entitlement);
	},
};
