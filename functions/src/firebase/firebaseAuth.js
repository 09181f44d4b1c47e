export function createFirebaseAuth(adminAuth) {
	return {
		createCustomToken: (uid) => adminAuth.createCustomToken(uid),

		async hasUser(uid) {
			const { users } = await adminAuth.getUsers([{ uid }]);
			return users.length > 0;
		},

		/** Succeeds when the user does not exist, so that a deletion can be retried. */
		async deleteUser(uid) {
			try {
				await adminAuth.deleteUser(uid);
			} catch (error) {
				if (error.code !== 'auth/user-not-found') {
					throw error;
				}
			}
		},
	};
}
