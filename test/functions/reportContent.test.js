import { buildReportRequest } from './support/requestBuilders.js';
import { createTestBackend, START_TIME } from './support/testBackend.js';

function getStoredReport(backend) {
	const reportPath = backend.listDocumentPaths().find((path) => path.startsWith('users/user-1/reports/'));
	return backend.database.getDocument(reportPath);
}

describe('reportContent', () => {
	it('stores the report of a user who has no subscription', async () => {
		const backend = createTestBackend();
		const request = buildReportRequest({ comment: 'Fuori luogo' });

		await backend.callFunction('reportContent', request);

		expect(await getStoredReport(backend)).toEqual({ ...request, createdAt: START_TIME });
	});

	it('replaces an unpaired surrogate in the comment', async () => {
		const backend = createTestBackend();

		await backend.callFunction('reportContent', buildReportRequest({ comment: 'Che tono \ud83d' }));

		expect(await getStoredReport(backend)).toMatchObject({ comment: 'Che tono \ufffd' });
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
