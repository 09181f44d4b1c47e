import { createEmitter } from '../../domain/events/emitter.js';
import { createRecordStore } from '../storage/recordStore.js';
import { DEVICE_KEYS, parseValue, serializeValue } from '../storage/storedFormat.js';
import { createAuthenticator } from './authenticator.js';

/**
 * Decides which account is open. Its snapshot is `{ account }`, null while signed out.
 * The stored session decides this, not Firebase, whose first auth state can take 60 s on a stalled network.
 */
export function createSessionManager(services) {
	const { storage } = services;
	const authenticator = createAuthenticator(services);
	const emitter = createEmitter();
	let snapshot = { account: null };

	function setAccount(account) {
		snapshot = { account };
		emitter.emit();
	}

	async function openAccount(uid) {
		const store = createRecordStore({ storage, uid });
		await store.loadLaunchRecords();
		setAccount({ uid, store, api: authenticator.createAccountApi(uid), isOnboardingDeferred: false });
	}

	function saveSession(session) {
		return storage.setItem(DEVICE_KEYS.session, serializeValue(session));
	}

	return {
		getSnapshot: () => snapshot,
		subscribe: emitter.subscribe,
		async resumeSession() {
			const session = parseValue(await storage.getItem(DEVICE_KEYS.session));
			if (session?.isSignedIn) {
				await openAccount(session.uid);
			}
		},
		async signIn() {
			const uid = await authenticator.signIn();
			await saveSession({ uid, isSignedIn: true });
			await openAccount(uid);
		},
	};
}
