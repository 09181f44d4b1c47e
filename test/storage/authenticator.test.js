import { waitForDelay } from '../../src/domain/time/timeout.js';
import { createAuthenticator } from '../../src/services/account/authenticator.js';
import { createTestServices } from '../support/testServices.js';

let services;
let authenticator;
let uid;
let api;

beforeEach(async () => {
	services = createTestServices();
	authenticator = createAuthenticator(services);
	await authenticator.createAccountKeyIfMissing();
	uid = await authenticator.signIn();
	({ api } = authenticator.openConnection({ uid }));
});

describe('the account key', () => {
	it('has 128 bits', async () => {
		expect(await authenticator.readAccountKey()).toMatch(/^[0-9a-f]{32}$/);
	});

	it('is created once, so a later sign-in gives the same uid', async () => {
		await authenticator.createAccountKeyIfMissing();

		expect(await authenticator.signIn()).toBe(uid);
	});

	it('is not replaced when it cannot be read', async () => {
		jest.spyOn(services.secureStorage, 'getItemAsync').mockRejectedValueOnce(new Error('Keychain locked'));

		await expect(authenticator.createAccountKeyIfMissing()).rejects.toThrow('Keychain locked');

		expect(await authenticator.signIn()).toBe(uid);
	});
});

describe('a request', () => {
	it('signs in again when Firebase has lost its session', async () => {
		await services.auth.signOut();

		await api.verifyEntitlement({});

		expect(await services.auth.getCurrentUid()).toBe(uid);
	});

	it('shares that sign-in with concurrent requests', async () => {
		await services.auth.signOut();
		const signInWithToken = jest.spyOn(services.auth, 'signInWithToken');

		await Promise.all([api.verifyEntitlement({}), api.verifyEntitlement({})]);

		expect(signInWithToken).toHaveBeenCalledTimes(1);
	});

	it('is retried once after "unauthenticated"', async () => {
		services.transport.setFault('verifyEntitlement', { code: 'unauthenticated' });
		const verifyEntitlement = jest.spyOn(services.api, 'verifyEntitlement');

		await expect(api.verifyEntitlement({})).rejects.toMatchObject({ code: 'unauthenticated' });

		expect(verifyEntitlement).toHaveBeenCalledTimes(2);
	});

	it('does not create a deleted Auth user again', async () => {
		await api.deleteAllData({});

		await expect(api.verifyEntitlement({})).rejects.toMatchObject({ code: 'account-not-found' });

		expect(services.backend.listUserIds()).toEqual([]);
	});

	it('is not sent under the uid of another key', async () => {
		const otherConnection = authenticator.openConnection({ uid: 'other-user' });

		await expect(otherConnection.api.verifyEntitlement({})).rejects.toThrow(`belongs to uid ${uid}`);
	});
});

describe('closing the connection', () => {
	it('rejects later requests', async () => {
		await authenticator.closeConnection();

		await expect(api.verifyEntitlement({})).rejects.toMatchObject({ code: 'connection-closed' });
	});

	it('discards a token that arrives afterwards', async () => {
		await services.auth.signOut();
		services.transport.setFault('createSignInToken', { delayMs: 1000 });
		Promise.allSettled([api.verifyEntitlement({})]);
		await jest.advanceTimersByTimeAsync(500);

		await authenticator.closeConnection();
		await jest.advanceTimersByTimeAsync(500);

		expect(await services.auth.getCurrentUid()).toBeNull();
	});

	it.each([
		[999, 0],
		[1000, 1],
	])('has, %i ms into a sign-in of 1000 ms, resolved %i times', async (elapsedMs, expectedCount) => {
		await services.auth.signOut();
		jest.spyOn(services.auth, 'signInWithToken').mockImplementation(() => waitForDelay(services.clock, 1000));
		Promise.allSettled([api.verifyEntitlement({})]);
		await jest.advanceTimersByTimeAsync(0);
		const onClosed = jest.fn();

		authenticator.closeConnection().then(onClosed);
		await jest.advanceTimersByTimeAsync(elapsedMs);

		expect(onClosed).toHaveBeenCalledTimes(expectedCount);
	});
});
