import { z } from 'zod';
import { requireSignIn } from '../authorization.js';
import { getUserPath } from '../documentPaths.js';
import { deleteEntitlement } from '../subscriptions/bindings.js';

async function deleteDocuments({ uid, database }) {
	// Without the entitlement, the rules reject backup writes and `saveResultOnce` rejects late results.
	await deleteEntitlement({ uid, database });
	await database.deleteRecursively(getUserPath(uid));
}

export const deleteAllData = {
	runtimeOptions: { timeoutSeconds: 55 },
	// Not `requireAccount`: a retry after a lost response must succeed.
	authorizeRequest: requireSignIn,
	inputSchema: z.object({}),

	async handleRequest(input, context) {
		await deleteDocuments(context);
		await context.auth.deleteUser(context.uid);
		// `verifyEntitlement` and `reportContent` can write for as long as the Auth user exists.
		await deleteDocuments(context);
		return null;
	},
};
