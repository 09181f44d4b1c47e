import { createGooglePlayVerifier } from '../../../functions/src/receiptVerifiers/googlePlayVerifier.js';
import { startStoreServer } from './storeServer.js';

const NOW = '2027-03-10T09:00:00.000Z';
const YESTERDAY = '2027-03-09T09:00:00.000Z';
const NEXT_WEEK = '2027-03-17T09:00:00.000Z';
const PURCHASES_PATH = '/androidpublisher/v3/applications/it.sciolto.app/purchases';
const LINE_ITEM = {
	productId: 'sciolto_monthly',
	expiryTime: NEXT_WEEK,
	offerPhase: { basePrice: {} },
	autoRenewingPlan: { autoRenewEnabled: true },
};

let server;

beforeEach(async () => {
	server = await startStoreServer();
	setPurchase();
});

afterEach(() => server.close());

function createVerifier(overrides) {
	return createGooglePlayVerifier({
		packageName: 'it.sciolto.app',
		productIds: { monthly: 'sciolto_monthly', annual: 'sciolto_annual' },
		baseUrl: server.baseUrl,
		getAccessToken: async () => 'access-token',
		now: () => Date.parse(NOW),
		...overrides,
	});
}

function verifyToken(purchaseToken = 'token-1') {
	return createVerifier().verifyReceipt(purchaseToken);
}

function buildPurchase({ state = 'ACTIVE', lineItem, ...fields } = {}) {
	return {
		subscriptionState: `SUBSCRIPTION_STATE_${state}`,
		acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
		lineItems: [{ ...LINE_ITEM, ...lineItem }],
		...fields,
	};
}

function setPurchase(overrides) {
	server.setResponse(200, buildPurchase(overrides));
}

describe('Google Play subscription state', () => {
	it('describes a paid subscription', async () => {
		await expect(verifyToken()).resolves.toEqual({
			subscriptionId: expect.stringMatching(/^[0-9a-f]{64}$/),
			reference: { purchaseToken: 'token-1', productId: 'sciolto_monthly' },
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
		['trial', { offerPhase: { freeTrial: {} } }],
		['monthly', { offerDetails: { offerId: 'free-trial' } }],
		['annual', { productId: 'sciolto_annual' }],
	])('reports plan %s when the line item has %j', async (plan, lineItem) => {
		setPurchase({ lineItem });

		await expect(verifyToken()).resolves.toMatchObject({ active: true, plan });
	});

	it('reports the plan that a trial renews into', async () => {
		setPurchase({ lineItem: { productId: 'sciolto_annual', offerPhase: { freeTrial: {} } } });

		await expect(verifyToken()).resolves.toMatchObject({ plan: 'trial', billingPlan: 'annual' });
	});

	it('reports that renewal is off when autoRenewEnabled is omitted', async () => {
		setPurchase({ state: 'CANCELED', lineItem: { autoRenewingPlan: {} } });

		await expect(verifyToken()).resolves.toMatchObject({ willRenew: false });
	});

	it.each([
		['IN_GRACE_PERIOD', true],
		['ON_HOLD', true],
		['PAUSED', false],
	])('in state %s sets hasPaymentIssue to %s', async (state, hasPaymentIssue) => {
		setPurchase({ state });

		await expect(verifyToken()).resolves.toMatchObject({ hasPaymentIssue });
	});

	it('finds a renewal from the stored reference', async () => {
		const { reference, subscriptionId } = await verifyToken();
		setPurchase({ lineItem: { expiryTime: '2027-04-17T09:00:00.123456789Z' } });

		const subscription = await createVerifier().refreshSubscription(reference);

		expect(subscription).toMatchObject({ subscriptionId, expiresAt: '2027-04-17T09:00:00.123Z' });
	});

	it.each(['IN_GRACE_PERIOD', 'CANCELED'])('grants access until expiryTime in state %s', async (state) => {
		setPurchase({ state });

		await expect(verifyToken()).resolves.toMatchObject({ active: true, expiresAt: NEXT_WEEK });
	});

	it('denies access once expiryTime is reached', async () => {
		setPurchase({ state: 'CANCELED', lineItem: { expiryTime: NOW } });

		await expect(verifyToken()).resolves.toMatchObject({ active: false, expiresAt: NOW });
	});

	it('ends an expired or refunded subscription at expiryTime', async () => {
		setPurchase({ state: 'EXPIRED', lineItem: { expiryTime: YESTERDAY } });

		await expect(verifyToken()).resolves.toMatchObject({ active: false, expiresAt: YESTERDAY });
	});

	it.each(['EXPIRED', 'ON_HOLD', 'PAUSED', 'UNSPECIFIED'])(
		'denies state %s despite a future expiryTime',
		async (state) => {
			setPurchase({ state });

			await expect(verifyToken()).resolves.toMatchObject({ active: false });
		}
	);

	it.each(['PENDING', 'PENDING_PURCHASE_CANCELED'])('returns null for the unpaid state %s', async (state) => {
		setPurchase({ state, lineItem: { expiryTime: undefined } });

		await expect(verifyToken()).resolves.toBeNull();
	});

	it('returns null for another product', async () => {
		setPurchase({ lineItem: { productId: 'other_product' } });

		await expect(verifyToken()).resolves.toBeNull();
	});

	it('marks a test purchase as sandbox', async () => {
		setPurchase({ testPurchase: {} });

		await expect(verifyToken()).resolves.toMatchObject({ isSandbox: true });
	});
});

describe('Google Play plan changes', () => {
	it('reports the subscription of linkedPurchaseToken as replaced', async () => {
		const previousSubscription = await verifyToken('token-1');
		setPurchase({ linkedPurchaseToken: 'token-1' });

		const subscription = await verifyToken('token-2');

		expect(subscription.replacedSubscriptionId).toBe(previousSubscription.subscriptionId);
		expect(subscription.subscriptionId).not.toBe(previousSubscription.subscriptionId);
	});

	it.each(['PENDING', 'PENDING_PURCHASE_CANCELED'])(
		'returns the linked subscription in state %s',
		async (state) => {
			server.setNextResponse(200, buildPurchase({ state, linkedPurchaseToken: 'token-1' }));

			const subscription = await verifyToken('token-2');

			expect(subscription).toMatchObject({ active: true, reference: { purchaseToken: 'token-1' } });
		}
	);

	it.each([
		['has ended', YESTERDAY],
		['has not started', undefined],
	])('skips a line item that %s', async (_description, expiryTime) => {
		setPurchase({ lineItems: [{ productId: 'sciolto_annual', expiryTime }, LINE_ITEM] });

		await expect(verifyToken()).resolves.toMatchObject({ active: true, plan: 'monthly' });
	});
});

describe('Google Play acknowledgement', () => {
	it.each([
		[true, 'ACTIVE'],
		[false, 'EXPIRED'],
	])(
		'sets needsAcknowledgement to %s for an unacknowledged %s purchase',
		async (needsAcknowledgement, state) => {
			setPurchase({ state, acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' });

			await expect(verifyToken()).resolves.toMatchObject({ needsAcknowledgement });
		}
	);

	it('posts the acknowledgement for the product and token', async () => {
		const { reference } = await verifyToken();
		server.setResponse(204);

		await createVerifier().acknowledgeSubscription(reference);

		expect(server.requests[1]).toEqual({
			method: 'POST',
			url: `${PURCHASES_PATH}/subscriptions/sciolto_monthly/tokens/token-1:acknowledge`,
			authorization: 'Bearer access-token',
			body: '{}',
		});
	});

	it('reports a failed acknowledgement as unavailable', async () => {
		const { reference } = await verifyToken();
		server.setResponse(409, { error: { code: 409 } });

		const result = createVerifier().acknowledgeSubscription(reference);

		await expect(result).rejects.toMatchObject({ code: 'unavailable' });
	});
});

describe('Google Play Developer API requests', () => {
	it('queries the URL-encoded token under the configured package', async () => {
		await verifyToken('a/b?c');

		expect(server.requests).toMatchObject([
			{
				method: 'GET',
				url: `${PURCHASES_PATH}/subscriptionsv2/tokens/a%2Fb%3Fc`,
				authorization: 'Bearer access-token',
			},
		]);
	});

	it.each(['', '.', '..', '\ud800'])('returns null without a request for the token %j', async (token) => {
		await expect(verifyToken(token)).resolves.toBeNull();
		expect(server.requests).toEqual([]);
	});

	it.each([
		['belongs to another app', 400],
		['is unknown', 404],
		['expired over 60 days ago', 410],
	])('returns null for a token that %s (HTTP %i)', async (_description, status) => {
		server.setResponse(status, { error: { code: status } });

		await expect(verifyToken()).resolves.toBeNull();
	});

	it.each([401, 403, 409, 429, 500, 503])('reports HTTP %i as unavailable', async (status) => {
		server.setResponse(status, { error: { code: status } });

		await expect(verifyToken()).rejects.toMatchObject({ code: 'unavailable' });
	});

	it('reports a malformed response as unavailable', async () => {
		setPurchase({ lineItem: { expiryTime: 'tomorrow' } });

		await expect(verifyToken()).rejects.toMatchObject({ code: 'unavailable' });
	});

	it('reports a failed access token request as unavailable', async () => {
		const verifier = createVerifier({ getAccessToken: () => Promise.reject(new Error('No credentials')) });

		await expect(verifier.verifyReceipt('token-1')).rejects.toMatchObject({ code: 'unavailable' });
	});
});
