import { ServiceError } from '../../functions/src/errors.js';
import {
	buildAudio,
	buildDebriefRequest,
	buildReportRequest,
	buildSandboxReceipt,
	buildScenarioRequest,
	buildTurnRequest,
} from './support/requestBuilders.js';
import { createSubscribedBackend, createTestBackend } from './support/testBackend.js';

const HOUR_MS = 3_600_000;
const CALL_REFUSAL = { code: 'resource-exhausted', details: { quota: 'calls' } };

function startCall(backend, uid) {
	return backend.callFunction('nextTurn', buildTurnRequest({ history: [] }), uid);
}

async function startCalls(backend, callCount) {
	for (let index = 0; index < callCount; index += 1) {
		await startCall(backend);
	}
}

function findUsagePath(backend) {
	return backend.listDocumentPaths().find((path) => path.includes('usage/'));
}

describe('daily quotas', () => {
	it.each([
		['calls', 30, 'nextTurn', buildTurnRequest({ history: [] })],
		['turnRequests', 45_000, 'nextTurn', buildTurnRequest()],
		['hints', 18_000, 'suggestReply', buildTurnRequest()],
		['scenarios', 90, 'generateScenario', buildScenarioRequest()],
		['debriefs', 150, 'buildDebrief', buildDebriefRequest()],
		['callAudioSeconds', 180_000, 'transcribe', { audio: buildAudio(), callId: 'call-1' }],
		['practiceAudioSeconds', 7200, 'transcribe', { audio: buildAudio() }],
		['translations', 4500, 'translateText', { text: 'sconto', targetLanguage: 'en' }],
		[
			'evaluations',
			900,
			'evaluateAnswer',
			{ task: 'reply', prompt: 'Do we have a deal?', answer: 'Yes.', level: 'B1' },
		],
		['reports', 20, 'reportContent', buildReportRequest()],
	])('limits %s to %i', async (quota, limit, name, request) => {
		const backend = await createSubscribedBackend();
		await backend.callFunction(name, request);
		await backend.database.setDocument(findUsagePath(backend), { [quota]: limit - 1 });

		await backend.callFunction(name, request);

		await expect(backend.callFunction(name, request)).rejects.toMatchObject({
			code: 'resource-exhausted',
			details: { quota },
		});
	});

	it('limits a store sandbox purchase to 8 calls', async () => {
		const backend = createTestBackend();
		backend.setSubscriptionFields({ isSandbox: true });
		await backend.callFunction('verifyEntitlement', { receipt: buildSandboxReceipt() });

		await startCalls(backend, 8);

		await expect(startCall(backend)).rejects.toMatchObject(CALL_REFUSAL);
	});

	it('does not count a request that a provider outage failed', async () => {
		const backend = await createSubscribedBackend();
		backend.languageModel.failNextRequests('nextTurn');

		await expect(startCall(backend)).rejects.toMatchObject({ code: 'unavailable' });

		expect(await backend.database.getDocument(findUsagePath(backend))).toMatchObject({
			calls: 0,
			turnRequests: 0,
		});
	});

	it.each([
		['invalidModelOutput', 1],
		['providerRejection', 0],
		['invalidConfiguration', 0],
	])('counts a greeting that fails with %s as no call and %i requests', async (reason, turnRequests) => {
		const backend = await createSubscribedBackend();
		backend.languageModel.setOutput('nextTurn', () => {
			throw new ServiceError('internal', 'Failed', { reason });
		});

		await expect(startCall(backend)).rejects.toMatchObject({ details: { reason } });

		expect(await backend.database.getDocument(findUsagePath(backend))).toMatchObject({
			calls: 0,
			turnRequests,
		});
	});

	it('neither counts a warm-up request nor sends it to the model', async () => {
		const backend = await createSubscribedBackend();

		await backend.callFunction('suggestReply', { isWarmUp: true });

		expect(findUsagePath(backend)).toBeUndefined();
		expect(backend.languageModel.requests).toEqual([]);
	});

	it('stores only the counts and a deletion time 48 hours later', async () => {
		const backend = await createSubscribedBackend();

		await startCall(backend);

		expect(await backend.database.getDocument(findUsagePath(backend))).toEqual({
			calls: 1,
			turnRequests: 1,
			deleteAt: new Date('2027-01-10T08:00:00Z'),
		});
	});

	describe('at the call limit', () => {
		let backend;

		beforeEach(async () => {
			backend = await createSubscribedBackend({ subscriptionId: 'subscription-1' });
			await startCalls(backend, 30);
		});

		it.each([
			['nextTurn', buildTurnRequest()],
			['suggestReply', buildTurnRequest()],
			['transcribe', { audio: buildAudio(), callId: 'call-1' }],
			['buildDebrief', buildDebriefRequest()],
		])('still serves %s to the call in progress', async (name, request) => {
			await expect(backend.callFunction(name, request)).resolves.toBeTruthy();
		});

		it('neither counts a refused call nor sends it to the model', async () => {
			await expect(startCall(backend)).rejects.toMatchObject(CALL_REFUSAL);

			expect(await backend.database.getDocument(findUsagePath(backend))).toMatchObject({
				calls: 30,
				turnRequests: 30,
			});
			expect(backend.languageModel.requests).toHaveLength(30);
		});

		it('refuses until midnight in Italy', async () => {
			await backend.clock.advanceTime(15 * HOUR_MS - 1);

			await expect(startCall(backend)).rejects.toMatchObject(CALL_REFUSAL);
		});

		it('resets at midnight in Italy', async () => {
			await backend.clock.advanceTime(15 * HOUR_MS);

			await expect(startCall(backend)).resolves.toHaveProperty('text');
		});

		it('keeps the count when the subscription moves to a new account', async () => {
			await backend.callFunction('deleteAllData', null);
			const receipt = buildSandboxReceipt({ subscriptionId: 'subscription-1' });
			await backend.callFunction('verifyEntitlement', { receipt }, 'user-2');

			await expect(startCall(backend, 'user-2')).rejects.toMatchObject(CALL_REFUSAL);
		});
	});
});
