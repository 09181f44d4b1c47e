import { CodedError } from '../../domain/errors.js';
import { wrapApi } from '../api.js';

export const ACCOUNT_KEY_NAME = 'accountKey';
const ACCOUNT_KEY_BYTE_COUNT = 16;

function encodeHex(bytes) {
	return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Signs in to Firebase with the account key. The same key always gives the same uid. */
export function createAuthenticator({ api, auth, backup, random, secureStorage }) {
	let activeConnection = null;
	let lastSignIn = null;

	const readAccountKey = () => secureStorage.getItemAsync(ACCOUNT_KEY_NAME);
	const saveAccountKey = (accountKey) => secureStorage.setItemAsync(ACCOUNT_KEY_NAME, accountKey);

	/** Resolves with `{ token, uid }`. It never creates an account: it rejects with code 'account-not-found'. */
	async function findAccount(accountKey) {
		try {
			return await api.createSignInToken({ accountKey, mustExist: true });
		} catch (error) {
			throw error.code === 'not-found' ? new CodedError('account-not-found', error.message) : error;
		}
	}

	function assertOpen(connection) {
		if (connection !== activeConnection) {
			throw new CodedError('connection-closed', `The connection of uid ${connection.uid} is closed`);
		}
	}

	async function renewSignIn(connection) {
		const { token, uid } = await findAccount(await readAccountKey());
		assertOpen(connection);
		if (uid !== connection.uid) {
			throw new Error(`The account key belongs to uid ${uid}, not to ${connection.uid}`);
		}
		lastSignIn = auth.signInWithToken(token);
		await lastSignIn;
	}

	/** Concurrent requests share one renewal. */
	async function awaitRenewal(connection) {
		assertOpen(connection);
		connection.renewal ??= renewSignIn(connection);
		try {
			await connection.renewal;
		} catch (error) {
			if (error.code === 'account-not-found' && connection === activeConnection) {
				connection.onAccountNotFound?.(error);
			}
			throw error;
		} finally {
			connection.renewal = null;
		}
	}

	// Firebase erases its cached session after some server errors, and sends no token after a failed refresh.
	async function sendAuthenticated(connection, sendRequest) {
		if ((await auth.getCurrentUid()) !== connection.uid) {
			await awaitRenewal(connection);
		}
		assertOpen(connection);
		try {
			return await sendRequest();
		} catch (error) {
			if (error.code !== 'unauthenticated') {
				throw error;
			}
			await awaitRenewal(connection);
			assertOpen(connection);
			return sendRequest();
		}
	}

	/** Returns the `api` and the `backup` of `uid`. They send nothing once another connection opens or this one closes. */
	function openConnection({ uid, onAccountNotFound }) {
		const connection = { uid, onAccountNotFound, renewal: null };
		const interceptRequest = (sendRequest) => sendAuthenticated(connection, sendRequest);
		activeConnection = connection;

		return {
			api: wrapApi(api, interceptRequest),
			backup: {
				readRevision: () => interceptRequest(() => backup.readRevision({ uid })),
				commitChanges: (request) => interceptRequest(() => backup.commitChanges({ ...request, uid })),
				listDocuments: (request) => interceptRequest(() => backup.listDocuments({ ...request, uid })),
			},
		};
	}

	return {
		readAccountKey,
		saveAccountKey,
		deleteAccountKey: () => secureStorage.deleteItemAsync(ACCOUNT_KEY_NAME),
		/** Resolves with true when it created a key. */
		async createAccountKeyIfMissing() {
			const isMissing = (await readAccountKey()) === null;
			if (isMissing) {
				await saveAccountKey(encodeHex(random.createBytes(ACCOUNT_KEY_BYTE_COUNT)));
			}
			return isMissing;
		},
		findAccount,
		/** Creates the account of the stored key if it does not exist, and resolves with its uid. */
		async signIn() {
			const { token, uid } = await api.createSignInToken({ accountKey: await readAccountKey() });
			await auth.signInWithToken(token);
			return uid;
		},
		openConnection,
		/** Waits for a sign-in in flight, which would create the Auth user again if it arrived after a deletion. */
		async closeConnection() {
			activeConnection = null;
			await Promise.allSettled([lastSignIn]);
		},
	};
}
