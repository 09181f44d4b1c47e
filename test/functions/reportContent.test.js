import { buildReportRequest } from './support/requestBuilders.js';
import { createTestBackend, START_TIME } from './support/testBackend.js';

describe('reportContent', () => {
	it('stores the report of a user who has no subscription', async () => {
		const backend = createTestBackend();
		const request = buildReportRequest({ comment: 'Fuori luogo' });

		await backend.callFunction('reportContent', request);

		const path = backend
			.listDocumentPaths()
			.find((candidate) => candidate.startsWith('users/user-1/reports/'));
		expect(await backend.database.getDocument(path)).toEqual({ ...request, createdAt: START_TIME });
	});

	it('logs the report without its content', async () => {
		const backend = createTestBackend();

		await backend.callFunction('reportContent', buildReportRequest());

		expect(backend.logEntries).toEqual([
			{
				severity: 'warning',
				message: 'Content reported',
				id: expect.any(String),
				contentType: 'line',
				reason: 'offensive',
			},
		]);
	});
});
