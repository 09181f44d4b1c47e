import {
	buildDebriefRequest,
	buildReportRequest,
	buildSandboxReceipt,
	buildScenarioRequest,
} from './support/requestBuilders.js';
import { createSubscribedBackend } from './support/testBackend.js';

const SUBSCRIPTION_USAGE_PATH = expect.stringMatching(/^usage\/[0-9a-f]{64}_2027-01-08$/);

describe('deleteAllData', () => {
	it('leaves only the usage counts of the subscription', async () => {
		const backend = await createSubscribedBackend();
		await backend.callFunction('generateScenario', buildScenarioRequest());
		await backend.callFunction('buildDebrief', buildDebriefRequest());
		await backend.callFunction('reportContent', buildReportRequest());

		await backend.callFunction('deleteAllData');

		expect(backend.listDocumentPaths()).toEqual([SUBSCRIPTION_USAGE_PATH]);
		expect(backend.listUserIds()).toEqual([]);
	});

	it('keeps the documents of other users', async () => {
		const backend = await createSubscribedBackend();
		await backend.callFunction('buildDebrief', buildDebriefRequest());
		const expectedPaths = backend.listDocumentPaths();

		await backend.callFunction('deleteAllData', null, 'user-2');

		expect(backend.listDocumentPaths()).toEqual(expectedPaths);
	});

	it.each([
		['buildDebrief', buildDebriefRequest()],
		['generateScenario', buildScenarioRequest()],
	])('is not undone by a %s in flight', async (name, request) => {
		const backend = await createSubscribedBackend();
		backend.languageModel.setOutput(name, () => backend.callFunction('deleteAllData'));

		await expect(backend.callFunction(name, request)).rejects.toMatchObject({ code: 'permission-denied' });

		expect(backend.listDocumentPaths()).toEqual([SUBSCRIPTION_USAGE_PATH]);
	});

	it('is not undone by a verifyEntitlement in flight', async () => {
		const backend = await createSubscribedBackend();
		backend.verifier.refreshSubscription = async () => {
			await backend.callFunction('deleteAllData');
			return backend.verifier.verifyReceipt(buildSandboxReceipt().token);
		};

		await expect(backend.callFunction('verifyEntitlement')).rejects.toMatchObject({
			code: 'unauthenticated',
		});

		expect(backend.listDocumentPaths()).toEqual([]);
	});

	it('is not undone by a report with the old ID token', async () => {
		const backend = await createSubscribedBackend();
		await backend.callFunction('deleteAllData');

		await expect(backend.callFunction('reportContent', buildReportRequest())).rejects.toMatchObject({
			code: 'unauthenticated',
		});

		expect(backend.listDocumentPaths()).toEqual([]);
	});
});
