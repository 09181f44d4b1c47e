import { CALLABLES } from '../../functions/src/callables.js';
import { ServiceError } from '../../functions/src/errors.js';
import { STORE_REQUEST_TIMEOUT_MS } from '../../functions/src/receiptVerifiers/storeRequest.js';
import { buildSandboxReceipt, buildTurnRequest } from './support/requestBuilders.js';
import { createTestBackend, START_TIME } from './support/testBackend.js';

const EXPIRES_AT = '2027-02-08T08:00:00.000Z';
const PAST_TIME = '2027-01-01T08:00:00.000Z';
const STORE_OUTAGE = new ServiceError('unavailable', 'The store returned HTTP 503');

const receipt = buildSandboxReceipt({ subscriptionId: 'first', plan: 'monthly', expiresAt: EXPIRES_AT });
const annualReceipt = buildSandboxReceipt({ subscriptionId: 'second', plan: 'annual' });

describe('verifyEntitlement', () => {
	let backend;
	const verifyEntitlement = (request, uid) => backend.callFunction('verifyEntitlement', request, uid);
	const requestTurn = (uid) => backend.callFunction('nextTurn', buildTurnRequest(), uid);

	beforeEach(() => {
		backend = createTestBackend();
	});

	it('grants the plan of a valid receipt', async () => {
		expect(await verifyEntitlement({ receipt })).toEqual({
			active: true,
			plan: 'monthly',
			billingPlan: 'monthly',
			willRenew: true,
			hasPaymentIssue: false,
			expiresAt: EXPIRES_AT,
			verifiedAt: START_TIME,
		});
	});

	it.each([
		['no receipt', null],
		['an invalid receipt', { store: 'sandbox', token: 'not a receipt' }],
	])('answers inactive and stores nothing for %s', async (description, invalidReceipt) => {
		const entitlement = await verifyEntitlement({ receipt: invalidReceipt });

		expect(entitlement).toEqual({
			active: false,
			plan: 'none',
			billingPlan: null,
			willRenew: null,
			hasPaymentIssue: false,
			expiresAt: null,
			verifiedAt: START_TIME,
		});
		expect(backend.listDocumentPaths()).toEqual([]);
	});

	it('reports when an expired subscription ended', async () => {
		const entitlement = await verifyEntitlement({ receipt: buildSandboxReceipt({ expiresAt: PAST_TIME }) });

		expect(entitlement).toMatchObject({ active: false, plan: 'none', expiresAt: PAST_TIME });
	});

	it('reports the payment issue of an inactive subscription', async () => {
		const onHoldReceipt = buildSandboxReceipt({ expiresAt: PAST_TIME, hasPaymentIssue: true });

		expect(await verifyEntitlement({ receipt: onHoldReceipt })).toMatchObject({
			active: false,
			hasPaymentIssue: true,
		});
	});

	it('leaves subscriptionPath only on the last of five accounts that an expired trial moves through', async () => {
		const trialReceipt = buildSandboxReceipt({
			subscriptionId: 'trial',
			plan: 'trial',
			expiresAt: PAST_TIME,
		});
		const uids = ['user-1', 'user-2', 'user-3', 'user-4', 'user-5'];

		for (const uid of uids) {
			await verifyEntitlement({ receipt: trialReceipt, allowTransfer: true }, uid);
		}

		const entitlements = await Promise.all(
			uids.map((uid) => backend.database.getDocument(`entitlements/${uid}`))
		);
		expect(entitlements.map(({ subscriptionPath }) => subscriptionPath)).toEqual([
			null,
			null,
			null,
			null,
			'subscriptions/trial',
		]);
	});

	it.each(['appStore', 'constructor'])('rejects the store %s, which has no verifier', async (store) => {
		const response = verifyEntitlement({ receipt: { ...receipt, store } });

		await expect(response).rejects.toMatchObject({
			code: 'invalid-argument',
			details: { field: 'receipt.store' },
		});
	});

	it('has a longer timeout than four sequential store requests', () => {
		const { timeoutSeconds } = CALLABLES.verifyEntitlement.runtimeOptions;

		expect(timeoutSeconds * 1000).toBeGreaterThan(4 * STORE_REQUEST_TIMEOUT_MS);
	});

	describe('with a purchase that needs acknowledgement', () => {
		beforeEach(() => backend.setSubscriptionFields({ needsAcknowledgement: true }));

		it('acknowledges it after storing the grant', async () => {
			backend.verifier.acknowledgeSubscription = jest.fn(backend.listDocumentPaths);

			await verifyEntitlement({ receipt });

			expect(backend.verifier.acknowledgeSubscription).toHaveBeenCalledWith({ token: receipt.token });
			expect(backend.verifier.acknowledgeSubscription).toHaveReturnedWith([
				'entitlements/user-1',
				'subscriptions/first',
			]);
		});

		it('grants it when the acknowledgement fails', async () => {
			backend.verifier.acknowledgeSubscription = () => Promise.reject(STORE_OUTAGE);

			expect(await verifyEntitlement({ receipt })).toMatchObject({ active: true });
		});
	});

	describe('with an entitlement stored in format 1', () => {
		beforeEach(async () => {
			await backend.database.setDocument('subscriptions/first', {
				uid: 'user-1',
				store: 'sandbox',
				reference: { token: receipt.token },
			});
			await backend.database.setDocument('entitlements/user-1', {
				active: true,
				plan: 'monthly',
				expiresAt: EXPIRES_AT,
				verifiedAt: START_TIME,
				subscriptionPath: 'subscriptions/first',
				isSandbox: false,
			});
		});

		it('grants paid requests before the next verification', async () => {
			await expect(requestTurn()).resolves.toHaveProperty('text');
		});

		it('adds the renewal fields at the next verification', async () => {
			expect(await verifyEntitlement({})).toMatchObject({
				active: true,
				billingPlan: 'monthly',
				willRenew: true,
				hasPaymentIssue: false,
			});
		});
	});

	describe('with a bound subscription', () => {
		beforeEach(() => verifyEntitlement({ receipt }));

		it('checks it again without a receipt', async () => {
			await backend.clock.advanceTime(60_000);

			expect(await verifyEntitlement({})).toMatchObject({
				active: true,
				verifiedAt: '2027-01-08T08:01:00.000Z',
			});
		});

		it('ends access after a refund', async () => {
			backend.setSubscriptionFields({ active: false, expiresAt: PAST_TIME });

			await verifyEntitlement({ receipt });

			await expect(requestTurn()).rejects.toMatchObject({ code: 'permission-denied' });
		});

		it('ends access when the store revokes it before expiresAt', async () => {
			backend.setSubscriptionFields({ active: false });

			await verifyEntitlement({ receipt });

			await expect(requestTurn()).rejects.toMatchObject({ code: 'permission-denied' });
		});

		it('ends access when the store no longer knows it', async () => {
			backend.verifier.refreshSubscription = async () => null;

			await verifyEntitlement({});

			await expect(requestTurn()).rejects.toMatchObject({ code: 'permission-denied' });
		});

		it('still reports an end date when the store no longer knows it', async () => {
			backend.verifier.refreshSubscription = async () => null;

			expect(await verifyEntitlement({})).toMatchObject({ active: false, expiresAt: START_TIME });
		});

		it('keeps access during a store outage', async () => {
			backend.verifier.refreshSubscription = () => Promise.reject(STORE_OUTAGE);

			await expect(verifyEntitlement({})).rejects.toMatchObject({ code: 'unavailable' });

			await expect(requestTurn()).resolves.toHaveProperty('text');
		});

		it('prefers it to the receipt of an expired one', async () => {
			const entitlement = await verifyEntitlement({ receipt: buildSandboxReceipt({ expiresAt: PAST_TIME }) });

			expect(entitlement).toMatchObject({ active: true, expiresAt: EXPIRES_AT });
		});

		it('releases it when another is bought', async () => {
			await verifyEntitlement({ receipt: annualReceipt });

			expect(backend.listDocumentPaths()).toEqual(['entitlements/user-1', 'subscriptions/second']);
		});

		it('keeps a purchase that completes while the store is checking it', async () => {
			backend.verifier.refreshSubscription = async () => {
				await verifyEntitlement({ receipt: annualReceipt });
				return null;
			};

			expect(await verifyEntitlement({})).toMatchObject({ active: true, plan: 'annual' });
		});

		it('refuses it to another uid without allowTransfer', async () => {
			await expect(verifyEntitlement({ receipt }, 'user-2')).rejects.toMatchObject({
				code: 'failed-precondition',
				details: { reason: 'subscriptionBoundElsewhere' },
			});
		});

		it('moves it to another uid with allowTransfer', async () => {
			await verifyEntitlement({ receipt, allowTransfer: true }, 'user-2');

			await expect(requestTurn('user-2')).resolves.toHaveProperty('text');
			await expect(requestTurn('user-1')).rejects.toMatchObject({ code: 'permission-denied' });
		});

		it('leaves a moved subscription bound when its former owner deletes their data', async () => {
			await verifyEntitlement({ receipt, allowTransfer: true }, 'user-2');

			await backend.callFunction('deleteAllData', null, 'user-1');

			expect(await verifyEntitlement({}, 'user-2')).toMatchObject({ active: true });
		});

		describe('that a linked purchase of another uid replaces', () => {
			beforeEach(async () => {
				backend.setSubscriptionFields({ replacedSubscriptionId: 'first' });
				await verifyEntitlement({ receipt: annualReceipt, allowTransfer: true }, 'user-2');
				backend.setSubscriptionFields({});
			});

			it('revokes it', async () => {
				await expect(requestTurn('user-1')).rejects.toMatchObject({ code: 'permission-denied' });
			});

			it('does not grant its receipt again', async () => {
				expect(await verifyEntitlement({ receipt, allowTransfer: true }, 'user-3')).toMatchObject({
					active: false,
				});
			});
		});
	});
});
