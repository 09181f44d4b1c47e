import { buildScenario } from '../support/recordBuilders.js';
import {
	buildDebriefRequest,
	buildReportRequest,
	buildScenarioRequest,
	buildTurnRequest,
	buildTurns,
} from './support/requestBuilders.js';
import { createSubscribedBackend } from './support/testBackend.js';

const buildText = (length) => 'x'.repeat(length);
const buildHistoryRequest = (lines) => buildTurnRequest({ history: buildTurns(...lines) });
const buildScenarioTurnRequest = (fields) => buildTurnRequest({ scenario: buildScenario(fields) });
const buildIndustryRequest = (industry) =>
	buildScenarioRequest({ profile: { industry, role: 'CEO', level: 'B1' } });
const buildRehearsalRequest = (fields) =>
	buildScenarioRequest({ rehearsal: { situation: 'Rinnovo', goal: 'Chiudere', ...fields } });

describe('input validation', () => {
	describe.each([
		['generateScenario', 'profile.industry', 60, (size) => buildIndustryRequest(buildText(size))],
		[
			'generateScenario',
			'recentTitles',
			20,
			(size) => buildScenarioRequest({ recentTitles: [...buildText(size)] }),
		],
		[
			'generateScenario',
			'practicePhrases',
			3,
			(size) => buildScenarioRequest({ practicePhrases: [...buildText(size)] }),
		],
		[
			'generateScenario',
			'rehearsal.situation',
			500,
			(size) => buildRehearsalRequest({ situation: buildText(size) }),
		],
		['generateScenario', 'rehearsal.goal', 200, (size) => buildRehearsalRequest({ goal: buildText(size) })],
		[
			'generateScenario',
			'rehearsal.fearedObjection',
			200,
			(size) => buildRehearsalRequest({ fearedObjection: buildText(size) }),
		],
		['nextTurn', 'history', 1500, (size) => buildHistoryRequest([...buildText(size)])],
		['nextTurn', 'history', 200_000, (size) => buildHistoryRequest(buildText(size).match(/x{1,5000}/g))],
		['nextTurn', 'history.0.text', 6000, (size) => buildHistoryRequest([buildText(size)])],
		['nextTurn', 'scenario.difficulty', 10, (difficulty) => buildScenarioTurnRequest({ difficulty })],
		[
			'nextTurn',
			'scenario.hiddenObjections',
			4,
			(size) => buildScenarioTurnRequest({ hiddenObjections: [...buildText(size)] }),
		],
		[
			'nextTurn',
			'scenario.targetWeakPoints',
			3,
			(size) => buildScenarioTurnRequest({ targetWeakPoints: Array(size).fill('grammar') }),
		],
		['reportContent', 'content', 4000, (size) => buildReportRequest({ content: buildText(size) })],
		['reportContent', 'comment', 500, (size) => buildReportRequest({ comment: buildText(size) })],
	])('%s %s', (name, field, limit, buildRequest) => {
		it(`accepts ${limit}`, async () => {
			const backend = await createSubscribedBackend();

			await expect(backend.callFunction(name, buildRequest(limit))).resolves.toBeDefined();
		});

		it(`rejects ${limit + 1} and names the field`, async () => {
			const backend = await createSubscribedBackend();

			const response = backend.callFunction(name, buildRequest(limit + 1));

			await expect(response).rejects.toMatchObject({ code: 'invalid-argument', details: { field } });
		});
	});

	it('accepts an industry of 2 characters', async () => {
		const backend = await createSubscribedBackend();

		await expect(backend.callFunction('generateScenario', buildIndustryRequest('IT'))).resolves.toBeDefined();
	});

	it.each([
		[
			'an industry of one character and spaces',
			'generateScenario',
			buildIndustryRequest(' x '),
			'profile.industry',
		],
		['a difficulty of 0', 'nextTurn', buildScenarioTurnRequest({ difficulty: 0 }), 'scenario.difficulty'],
		[
			'a scenario without objections',
			'nextTurn',
			buildScenarioTurnRequest({ hiddenObjections: [] }),
			'scenario.hiddenObjections',
		],
		['a callId that is a path', 'buildDebrief', buildDebriefRequest({ callId: 'a/calls/b' }), 'callId'],
		['data that is not an object', 'nextTurn', 'hello', 'data'],
	])('rejects %s', async (description, name, request, field) => {
		const backend = await createSubscribedBackend();

		const response = backend.callFunction(name, request);

		await expect(response).rejects.toMatchObject({ code: 'invalid-argument', details: { field } });
	});
});

describe('an unexpected error', () => {
	async function callFailingModel() {
		const backend = await createSubscribedBackend();
		backend.languageModel.setOutput('nextTurn', (input) => {
			throw Object.assign(new Error('Socket closed'), { input });
		});
		const error = await backend
			.callFunction('nextTurn', buildHistoryRequest(['Hello.', 'Our margin is secret.']))
			.catch((reason) => reason);
		return { error, logEntries: backend.logEntries };
	}

	it('reaches the caller as internal, without its message', async () => {
		const { error } = await callFailingModel();

		expect(error).toMatchObject({ code: 'internal', message: 'Unexpected server error' });
	});

	it('is logged without the request', async () => {
		const { logEntries } = await callFailingModel();

		expect(logEntries).toEqual([{ severity: 'error', message: expect.stringContaining('Socket closed') }]);
		expect(JSON.stringify(logEntries)).not.toContain('margin');
	});
});
