import { createTestBackend } from './support/testBackend.js';

const REPORT = {
	name: 'TypeError',
	code: null,
	stack: '    at renderCard (address at /var/Application/1F0C/Sciolto.app/main.jsbundle:1:2048)',
	appVersion: '1.2.0',
	platform: 'ios',
};

async function logReport(overrides) {
	const backend = createTestBackend();
	await backend.callFunction('reportError', { ...REPORT, ...overrides }, null);
	return backend.logEntries[0];
}

describe('reportError', () => {
	it('logs a signed-out report as an Error Reporting event, without the bundle directory', async () => {
		expect(await logReport()).toEqual({
			severity: 'ERROR',
			'@type': 'type.googleapis.com/google.devtools.clouderrorreporting.v1beta1.ReportedErrorEvent',
			message: 'TypeError: no code\n    at renderCard (main.jsbundle:1:2048)',
			serviceContext: { service: 'sciolto-ios', version: '1.2.0' },
			context: { reportLocation: { functionName: 'TypeError' } },
		});
	});

	it('logs no line of the stack that is not a frame', async () => {
		const stack = 'Our margin is secret\nat most five percent\nat saveCall (index.android.bundle:1:9)';

		const { message } = await logReport({ code: 'ERR_WRITE', stack });

		expect(message).toBe('TypeError: ERR_WRITE\n    at saveCall (index.android.bundle:1:9)');
	});

	it('neither logs nor stores the uid of a signed-in caller', async () => {
		const backend = createTestBackend();

		await backend.callFunction('reportError', REPORT, 'user-1');

		expect(JSON.stringify([backend.logEntries, backend.listDocumentPaths()])).not.toContain('user-1');
	});

	it.each([
		['name', 'Our margin is secret'],
		['code', 'x'.repeat(81)],
		['stack', 'x'.repeat(12_001)],
		['platform', 'windows'],
	])('rejects an invalid %s', async (field, value) => {
		await expect(logReport({ [field]: value })).rejects.toMatchObject({
			code: 'invalid-argument',
			details: { field },
		});
	});

	it('logs at most 5,000 reports a day from all callers together', async () => {
		const backend = createTestBackend();
		await backend.database.setDocument('usage/project_2027-01-08', { errorReports: 4999 });
		await backend.callFunction('reportError', REPORT, 'user-1');

		await expect(backend.callFunction('reportError', REPORT, null)).rejects.toMatchObject({
			code: 'resource-exhausted',
		});
		expect(backend.logEntries).toHaveLength(1);
	});
});
