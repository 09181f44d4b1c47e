import { signInWithCustomToken, signOut } from 'firebase/auth';
import { applyTimeout } from '../../domain/time/timeout.js';

const AUTH_TIMEOUT_MS = 10_000;

export function createAuth({ firebaseAuth, clock }) {
	function limitDuration(promise, operationName) {
		return applyTimeout(promise, { clock, timeoutMs: AUTH_TIMEOUT_MS, operationName });
	}

	return {
		async getCurrentUid() {
			await limitDuration(firebaseAuth.authStateReady(), 'authStateReady');
			return firebaseAuth.currentUser?.uid ?? null;
		},
		signInWithToken: (token) =>
			limitDuration(signInWithCustomToken(firebaseAuth, token), 'signInWithCustomToken'),
		signOut: () => signOut(firebaseAuth),
	};
}
