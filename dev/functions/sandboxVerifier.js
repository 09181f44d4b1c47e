import { z } from 'zod';
import { idSchema } from '../../functions/src/schemas.js';

const purchaseSchema = z.object({
	subscriptionId: idSchema,
	plan: z.enum(['monthly', 'annual', 'trial']),
	billingPlan: z.enum(['monthly', 'annual']).optional(),
	willRenew: z.boolean().default(true),
	hasPaymentIssue: z.boolean().default(false),
	expiresAt: z.iso.datetime({ offset: true }),
});

function parseToken(token) {
	try {
		return purchaseSchema.parse(JSON.parse(token));
	} catch {
		// Malformed JSON and a missing field both mean that the token is not a sandbox receipt.
		return null;
	}
}

/** Verifies the fake Billing's receipts, whose token is JSON that matches `purchaseSchema`. */
export function createSandboxVerifier({ clock }) {
	async function verifyReceipt(token) {
		const purchase = parseToken(token);
		if (!purchase) {
			return null;
		}
		return {
			billingPlan: purchase.plan === 'trial' ? 'annual' : purchase.plan,
			...purchase,
			reference: { token },
			active: Date.parse(purchase.expiresAt) > clock.now(),
			// `isSandbox` marks a test purchase in a real store, which has lower quotas.
			isSandbox: false,
			needsAcknowledgement: false,
			replacedSubscriptionId: null,
		};
	}

	return { verifyReceipt, refreshSubscription: ({ token }) => verifyReceipt(token) };
}
