import { z } from 'zod';
import { ServiceError } from '../errors.js';
import { computeSha256 } from '../sha256.js';

export const createSignInToken = {
	runtimeOptions: { timeoutSeconds: 20 },
	// Open to signed-out callers: `accountKey` is the credential.
	authorizeRequest: () => {},
	inputSchema: z.object({ accountKey: z.string().regex(/^[0-9a-f]{32}$/), mustExist: z.boolean().nullish() }),

	async handleRequest({ accountKey, mustExist }, { auth }) {
		const uid = computeSha256(accountKey);
		if (mustExist && !(await auth.hasUser(uid))) {
			throw new ServiceError('not-found', 'No account exists for accountKey');
		}
		return { token: await auth.createCustomToken(uid), uid };
	},
};
