import { wrapApi } from '../api.js';

export const ACCOUNT_KEY_NAME = 'accountKey';
const ACCOUNT_KEY_BYTE_COUNT = 16;

function encodeHex(bytes) {
	return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Signs in to Firebase with the account key. The same key always gives the same uid. */
export function createAuthenticator({ api, auth, random, secureStorage }) {
	async function getOrCreateAccountKey() {
		const storedKey = await secureStorage.getItemAsync(ACCOUNT_KEY_NAME);
		if (storedKey !== null) {
			return storedKey;
		}
		const accountKey = encodeHex(random.createBytes(ACCOUNT_KEY_BYTE_COUNT));
		await secureStorage.setItemAsync(ACCOUNT_KEY_NAME, accountKey);
		return accountKey;
	}

	async function signInWithKey(accountKey) {
		const { token, uid } = await api.createSignInToken({ accountKey });
		await auth.signInWithToken(token);
		return uid;
	}

	async function renewSignIn(expectedUid) {
		const uid = await signInWithKey(await secureStorage.getItemAsync(ACCOUNT_KEY_NAME));
		if (uid !== expectedUid) {
			throw new Error(`The account key belongs to uid ${uid}, not to ${expectedUid}`);
		}
	}

	// Firebase erases its cached session after some server errors, and sends no token after a failed refresh.
	async function sendAuthenticated(uid, sendRequest) {
		if ((await auth.getCurrentUid()) !== uid) {
			await renewSignIn(uid);
		}
		try {
			return await sendRequest();
		} catch (error) {
			if (error.code !== 'unauthenticated') {
				throw error;
			}
			await renewSignIn(uid);
			return sendRequest();
		}
	}

	return {
		/** Resolves with the uid. */
		signIn: async () => signInWithKey(await getOrCreateAccountKey()),
		createAccountApi: (uid) => wrapApi(api, (sendRequest) => sendAuthenticated(uid, sendRequest)),
	};
}
