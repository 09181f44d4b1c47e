import { createTestBackend } from './support/testBackend.js';

const accountKey = '0123456789abcdef0123456789abcdef';
const ACCOUNT_KEY_SHA256 = '3eb1bd439947eb762998e566ccc2e099c791118b2f40579cc4f7da2b5061b7f9';

describe('createSignInToken', () => {
	it('returns a token for the SHA-256 of accountKey, whatever uid is sent', async () => {
		const response = await createTestBackend().callFunction(
			'createSignInToken',
			{ accountKey, uid: 'user-2' },
			null
		);

		expect(response).toEqual({ uid: ACCOUNT_KEY_SHA256, token: `custom-token:${ACCOUNT_KEY_SHA256}` });
	});

	it.each([accountKey.slice(1), `${accountKey}0`, accountKey.toUpperCase(), null])(
		'rejects the key %s',
		async (invalidKey) => {
			const response = createTestBackend().callFunction(
				'createSignInToken',
				{ accountKey: invalidKey },
				null
			);

			await expect(response).rejects.toMatchObject({
				code: 'invalid-argument',
				details: { field: 'accountKey' },
			});
		}
	);

	it('rejects an unknown key when mustExist is set', async () => {
		const response = createTestBackend().callFunction(
			'createSignInToken',
			{ accountKey, mustExist: true },
			null
		);

		await expect(response).rejects.toMatchObject({ code: 'not-found' });
	});

	it('accepts a known key when mustExist is set', async () => {
		const backend = createTestBackend();
		await backend.callFunction('createSignInToken', { accountKey }, null);

		const { uid } = await backend.callFunction('createSignInToken', { accountKey, mustExist: true }, null);

		expect(uid).toBe(ACCOUNT_KEY_SHA256);
	});
});
