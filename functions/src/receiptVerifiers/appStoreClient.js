import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import { ServiceError } from '../errors.js';
import { SECOND_MS } from '../timeUnits.js';
import { verifySignedData } from './appStoreSignedData.js';
import { parseStoreResponse, sendStoreRequest } from './storeRequest.js';

const API_NAME = 'App Store Server API';
const DEFAULT_BASE_URLS = {
	Production: 'https://api.storekit.apple.com',
	Sandbox: 'https://api.storekit-sandbox.apple.com',
};
const ACCESS_TOKEN_LIFETIME_SECONDS = 300;
// The other error codes that arrive with HTTP 404 are retryable.
const UNKNOWN_TRANSACTION_ERROR_CODES = [4000006, 4040005, 4040010];

const lastTransactionSchema = z.object({
	status: z.number(),
	originalTransactionId: z.string(),
	signedTransactionInfo: z.string(),
	signedRenewalInfo: z.string(),
});
const statusResponseSchema = z.object({
	data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

export function createAppStoreClient({
	bundleId,
	issuerId,
	keyId,
	privateKey,
	rootKeyFingerprint,
	now,
	baseUrls = DEFAULT_BASE_URLS,
}) {
	async function signAccessToken() {
		const issuedAtSeconds = Math.floor(now() / SECOND_MS);
		return new SignJWT({ bid: bundleId })
			.setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
			.setIssuer(issuerId)
			.setAudience('appstoreconnect-v1')
			.setIssuedAt(issuedAtSeconds)
			.setExpirationTime(issuedAtSeconds + ACCESS_TOKEN_LIFETIME_SECONDS)
			.sign(await importPKCS8(privateKey, 'ES256'));
	}

	return {
		/** Returns `{ status, transaction, renewalInfo }`, or null when the App Store has no such subscription. */
		async fetchSubscriptionStatus({ environment, originalTransactionId }) {
			const url = `${baseUrls[environment]}/inApps/v1/subscriptions/${originalTransactionId}`;
			const accessToken = await signAccessToken();
			const response = await sendStoreRequest(url, { apiName: API_NAME, accessToken });
			if (UNKNOWN_TRANSACTION_ERROR_CODES.includes(response.body?.errorCode)) {
				return null;
			}
			const { data: groups } = parseStoreResponse(response, {
				apiName: API_NAME,
				schema: statusResponseSchema,
			});
			const lastTransaction = groups
				.flatMap((group) => group.lastTransactions)
				.find((entry) => entry.originalTransactionId === originalTransactionId);
			return lastTransaction ? decodeLastTransaction(lastTransaction, rootKeyFingerprint) : null;
		},
	};
}

async function decodeLastTransaction(
	{ status, signedTransactionInfo, signedRenewalInfo },
	rootKeyFingerprint
) {
	try {
		return {
			status,
			transaction: await verifySignedData(signedTransactionInfo, rootKeyFingerprint),
			renewalInfo: await verifySignedData(signedRenewalInfo, rootKeyFingerprint),
		};
	} catch (error) {
		throw new ServiceError('unavailable', `${API_NAME} responded with invalid signed data: ${error.message}`);
	}
}
