import { GoogleAuth } from 'google-auth-library';
import { z } from 'zod';
import { ServiceError } from '../errors.js';
import { parseStoreResponse, sendStoreRequest } from './storeRequest.js';

const API_NAME = 'Google Play Developer API';
const DEFAULT_BASE_URL = 'https://androidpublisher.googleapis.com';
const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const lineItemSchema = z.object({
	productId: z.string(),
	expiryTime: z.iso.datetime({ offset: true }).optional(),
	autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
	offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
});
const purchaseSchema = z.object({
	subscriptionState: z.string(),
	acknowledgementState: z.string().optional(),
	linkedPurchaseToken: z.string().optional(),
	testPurchase: z.object({}).optional(),
	lineItems: z.array(lineItemSchema),
});

export function createGooglePlayClient({
	packageName,
	baseUrl = DEFAULT_BASE_URL,
	getAccessToken = createServiceAccountTokenSource(),
}) {
	const purchasesUrl = `${baseUrl}/androidpublisher/v3/applications/${packageName}/purchases`;

	async function sendRequest(path, options) {
		const accessToken = await getAccessToken().catch((error) => {
			throw new ServiceError('unavailable', `${API_NAME} access token request failed: ${error.message}`);
		});
		return sendStoreRequest(purchasesUrl + path, { apiName: API_NAME, accessToken, ...options });
	}

	return {
		/** Returns the SubscriptionPurchaseV2 resource, or null when `purchaseToken` is unknown for `packageName`. */
		async fetchPurchase(purchaseToken) {
			if (!isEncodableAsPathSegment(purchaseToken)) {
				return null;
			}
			const response = await sendRequest(`/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`);
			if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) {
				return null;
			}
			return parseStoreResponse(response, { apiName: API_NAME, schema: purchaseSchema });
		},

		async acknowledgePurchase({ productId, purchaseToken }) {
			const path = `/subscriptions/${productId}/tokens/${encodeURIComponent(purchaseToken)}:acknowledge`;
			const response = await sendRequest(path, { method: 'POST', body: {} });
			parseStoreResponse(response, { apiName: API_NAME, schema: z.unknown() });
		},
	};
}

function createServiceAccountTokenSource() {
	const googleAuth = new GoogleAuth({ scopes: OAUTH_SCOPE });
	return () => googleAuth.getAccessToken();
}

// URL parsing resolves dot segments even when they are escaped, and encodeURIComponent throws on a lone surrogate.
function isEncodableAsPathSegment(text) {
	return !['', '.', '..'].includes(text) && text.isWellFormed();
}
