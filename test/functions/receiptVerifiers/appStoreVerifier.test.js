import { generateKeyPairSync, verify } from 'node:crypto';
import { createAppStoreVerifier } from '../../../functions/src/receiptVerifiers/appStoreVerifier.js';
import { createSigningChain, decodeSegment } from './signingChain.js';
import { startStoreServer } from './storeServer.js';

const NOW_MS = Date.parse('2027-03-10T09:00:00.000Z');
const PURCHASED_AT = '2027-02-01T09:00:00.000Z';
const YESTERDAY = '2027-03-09T09:00:00.000Z';
const NEXT_WEEK = '2027-03-17T09:00:00.000Z';
const TRANSACTION = {
	bundleId: 'it.sciolto.app',
	productId: 'sciolto_monthly',
	environment: 'Production',
	originalTransactionId: '2000001',
	signedDate: Date.parse(PURCHASED_AT),
	expiresDate: Date.parse(NEXT_WEEK),
};
const apiKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });

let chain;
let server;

beforeAll(async () => {
	chain = await createSigningChain();
});

beforeEach(async () => {
	server = await startStoreServer();
	setStatusEntries(buildStatusEntry());
});

afterEach(() => server.close());

function createVerifier(overrides) {
	return createAppStoreVerifier({
		bundleId: 'it.sciolto.app',
		issuerId: 'issuer-1',
		keyId: 'KEY1',
		privateKey: apiKeyPair.privateKey.export({ type: 'pkcs8', format: 'pem' }),
		productIds: { monthly: 'sciolto_monthly', annual: 'sciolto_annual' },
		baseUrls: { Production: `${server.baseUrl}/production`, Sandbox: `${server.baseUrl}/sandbox` },
		rootKeyFingerprint: chain.rootKeyFingerprint,
		now: () => NOW_MS,
		...overrides,
	});
}

function signTransaction(overrides) {
	return chain.signPayload({ ...TRANSACTION, ...overrides });
}

function verifyTransaction(overrides) {
	return createVerifier().verifyReceipt(signTransaction(overrides));
}

function buildStatusEntry({ status = 1, renewalInfo, ...transaction } = {}) {
	return {
		status,
		originalTransactionId: transaction.originalTransactionId ?? TRANSACTION.originalTransactionId,
		signedTransactionInfo: signTransaction(transaction),
		signedRenewalInfo: chain.signPayload({ signedDate: NOW_MS, autoRenewStatus: 1, ...renewalInfo }),
	};
}

function setStatusEntries(...lastTransactions) {
	server.setResponse(200, { data: [{ lastTransactions }] });
}

describe('App Store subscription state', () => {
	it('describes a paid subscription', async () => {
		await expect(verifyTransaction()).resolves.toEqual({
			subscriptionId: 'Production-2000001',
			reference: { environment: 'Production', originalTransactionId: '2000001' },
			active: true,
			plan: 'monthly',
			billingPlan: 'monthly',
			willRenew: true,
			hasPaymentIssue: false,
			expiresAt: NEXT_WEEK,
			isSandbox: false,
			needsAcknowledgement: false,
			replacedSubscriptionId: null,
		});
	});

	it.each([
		['trial', { offerType: 1, offerDiscountType: 'FREE_TRIAL' }],
		['monthly', { offerType: 1, offerDiscountType: 'PAY_AS_YOU_GO' }],
		['monthly', { offerType: 2, offerDiscountType: 'FREE_TRIAL' }],
		['annual', { productId: 'sciolto_annual' }],
	])('reports plan %s when the latest transaction has %j', async (plan, transaction) => {
		setStatusEntries(buildStatusEntry(transaction));

		await expect(verifyTransaction()).resolves.toMatchObject({ active: true, plan });
	});

	it('grants a renewed subscription whose receipt has expired', async () => {
		const subscription = await verifyTransaction({ expiresDate: Date.parse(YESTERDAY) });

		expect(subscription).toMatchObject({ active: true, expiresAt: NEXT_WEEK });
	});

	it('keeps access when renewal is turned off', async () => {
		setStatusEntries(buildStatusEntry({ renewalInfo: { autoRenewStatus: 0 } }));

		await expect(verifyTransaction()).resolves.toMatchObject({ active: true, willRenew: false });
	});

	it('reports the plan that a trial renews into', async () => {
		const renewalInfo = { autoRenewProductId: 'sciolto_annual' };
		setStatusEntries(buildStatusEntry({ offerType: 1, offerDiscountType: 'FREE_TRIAL', renewalInfo }));

		await expect(verifyTransaction()).resolves.toMatchObject({ plan: 'trial', billingPlan: 'annual' });
	});

	it.each([
		['billing retry', 3],
		['the grace period', 4],
	])('reports a payment issue in %s', async (_description, status) => {
		const renewalInfo = { gracePeriodExpiresDate: Date.parse(NEXT_WEEK) };
		setStatusEntries(buildStatusEntry({ status, renewalInfo }));

		await expect(verifyTransaction()).resolves.toMatchObject({ hasPaymentIssue: true });
	});

	it('grants access until the grace period ends', async () => {
		const renewalInfo = { gracePeriodExpiresDate: Date.parse(NEXT_WEEK) };
		setStatusEntries(buildStatusEntry({ status: 4, expiresDate: Date.parse(YESTERDAY), renewalInfo }));

		await expect(verifyTransaction()).resolves.toMatchObject({ active: true, expiresAt: NEXT_WEEK });
	});

	it.each([
		['expired', 2],
		['in billing retry', 3],
	])('denies a subscription that is %s', async (_description, status) => {
		setStatusEntries(buildStatusEntry({ status, expiresDate: Date.parse(YESTERDAY) }));

		await expect(verifyTransaction()).resolves.toMatchObject({ active: false, expiresAt: YESTERDAY });
	});

	it.each([
		[true, 1],
		[false, 0],
	])('sets active to %s with %i ms remaining', async (active, remainingMs) => {
		setStatusEntries(buildStatusEntry({ expiresDate: NOW_MS + remainingMs }));

		await expect(verifyTransaction()).resolves.toMatchObject({ active });
	});

	it.each([5, 1])('ends access at the time of a refund with status %i', async (status) => {
		setStatusEntries(buildStatusEntry({ status, revocationDate: Date.parse(YESTERDAY) }));

		await expect(verifyTransaction()).resolves.toMatchObject({ active: false, expiresAt: YESTERDAY });
	});

	it('denies a revoked subscription despite a future expiresDate', async () => {
		setStatusEntries(buildStatusEntry({ status: 5 }));

		await expect(verifyTransaction()).resolves.toMatchObject({ active: false });
	});

	it('selects the status entry by originalTransactionId', async () => {
		setStatusEntries(buildStatusEntry({ originalTransactionId: '999' }), buildStatusEntry({ status: 2 }));

		await expect(verifyTransaction()).resolves.toMatchObject({ active: false });
	});

	it('refreshes a subscription from its stored reference', async () => {
		const { reference, subscriptionId } = await verifyTransaction();
		setStatusEntries(buildStatusEntry({ status: 2 }));

		const subscription = await createVerifier().refreshSubscription(reference);

		expect(subscription).toMatchObject({ subscriptionId, active: false });
	});

	it('distinguishes a Sandbox subscription from the Production one with the same id', async () => {
		const subscription = await verifyTransaction({ environment: 'Sandbox' });

		expect(subscription).toMatchObject({ subscriptionId: 'Sandbox-2000001', isSandbox: true });
	});
});

describe('invalid App Store receipts', () => {
	it.each([
		{ bundleId: 'com.example.other' },
		{ productId: 'other_product' },
		{ environment: 'Xcode' },
		{ environment: 'LocalTesting' },
		{ originalTransactionId: 'abc' },
	])('returns null without an API request for a transaction with %j', async (overrides) => {
		await expect(verifyTransaction(overrides)).resolves.toBeNull();
		expect(server.requests).toEqual([]);
	});

	it.each(['2000001', '', 'a.b.c', '{"plan":"annual"}'])('returns null for the token %j', async (token) => {
		await expect(createVerifier().verifyReceipt(token)).resolves.toBeNull();
	});

	it("trusts only Apple's root by default", async () => {
		const verifier = createVerifier({ rootKeyFingerprint: undefined });

		await expect(verifier.verifyReceipt(signTransaction())).resolves.toBeNull();
	});
});

describe('App Store Server API requests', () => {
	function getAccessTokenSegments() {
		return server.requests[0].authorization.replace('Bearer ', '').split('.');
	}

	it.each([
		['Production', '/production/inApps/v1/subscriptions/2000001'],
		['Sandbox', '/sandbox/inApps/v1/subscriptions/2000001'],
	])('queries only the host of environment %s', async (environment, url) => {
		await verifyTransaction({ environment });

		expect(server.requests).toMatchObject([{ method: 'GET', url }]);
	});

	it('sends a 5-minute access token that identifies the key, issuer and app', async () => {
		await verifyTransaction();

		const [header, claims] = getAccessTokenSegments();
		expect(decodeSegment(header)).toEqual({ alg: 'ES256', kid: 'KEY1', typ: 'JWT' });
		expect(decodeSegment(claims)).toEqual({
			iss: 'issuer-1',
			aud: 'appstoreconnect-v1',
			bid: 'it.sciolto.app',
			iat: NOW_MS / 1000,
			exp: NOW_MS / 1000 + 300,
		});
	});

	it('signs the access token with privateKey', async () => {
		await verifyTransaction();

		const [header, claims, signature] = getAccessTokenSegments();
		const key = { key: apiKeyPair.publicKey, dsaEncoding: 'ieee-p1363' };
		const signingInput = Buffer.from(`${header}.${claims}`);
		expect(verify('sha256', signingInput, key, Buffer.from(signature, 'base64url'))).toBe(true);
	});

	it.each([
		[400, 4000006],
		[404, 4040005],
		[404, 4040010],
	])('returns null for HTTP %i with errorCode %i', async (status, errorCode) => {
		server.setResponse(status, { errorCode });

		await expect(verifyTransaction()).resolves.toBeNull();
	});

	it.each([
		[401, ''],
		[404, { errorCode: 4040002 }],
		[404, { errorCode: 4040004 }],
		[404, { errorCode: 4040006 }],
		[429, { errorCode: 4290000 }],
		[500, { errorCode: 5000001 }],
		[502, '<html>Bad Gateway</html>'],
		[200, {}],
	])('reports HTTP %i with body %j as unavailable', async (status, body) => {
		server.setResponse(status, body);

		await expect(verifyTransaction()).rejects.toMatchObject({ code: 'unavailable' });
	});

	it.each(['signedTransactionInfo', 'signedRenewalInfo'])(
		'reports an invalid %s as unavailable',
		async (field) => {
			setStatusEntries({ ...buildStatusEntry(), [field]: chain.signPayload(TRANSACTION, { x5c: [] }) });

			await expect(verifyTransaction()).rejects.toMatchObject({ code: 'unavailable' });
		}
	);
});
