/** Accepts the custom tokens of inProcessBackend.js. */
export function createFakeAuth() {
	let currentUid = null;

	return {
		getCurrentUid: async () => currentUid,
		async signInWithToken(token) {
			currentUid = token.replace('custom-token:', '');
		},
		async signOut() {
			currentUid = null;
		},
	};
}
