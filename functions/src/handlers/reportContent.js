import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { requireAccount } from '../authorization.js';
import { getUserDocumentPath } from '../documentPaths.js';
import { buildOptionalTextSchema, buildTextSchema } from '../schemas.js';

export const reportContent = {
	runtimeOptions: { timeoutSeconds: 20 },
	authorizeRequest: requireAccount,
	inputSchema: z.object({
		contentType: z.enum(['scenario', 'line', 'debrief']),
		content: buildTextSchema(4000),
		reason: z.enum(['offensive', 'incorrect', 'other']),
		comment: buildOptionalTextSchema(500),
	}),
	getUsage: () => ({ reports: 1 }),

	async handleRequest(report, { uid, database, clock, logger }) {
		const id = randomUUID();
		await database.setDocument(getUserDocumentPath(uid, 'reports', id), {
			...report,
			comment: report.comment || null,
			createdAt: new Date(clock.now()).toISOString(),
		});
		logger.warn('Content reported', { id, contentType: report.contentType, reason: report.reason });
		return null;
	},
};
