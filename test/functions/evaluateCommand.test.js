import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
	ANSWER_LABELS,
	GOAL_LABELS,
	MISTAKE_LABELS,
	REHEARSAL_LABELS,
} from '../../benchmarks/evaluate/labels.js';
import { convertMsToSamples } from '../../src/domain/audio/pcm.js';
import { encodeWav } from '../../src/domain/audio/wav.js';
import { createFakeLanguageModel } from '../fakes/fakeLanguageModel.js';
import { buildMistake } from '../support/recordBuilders.js';
import { startProviderServer } from './support/providerServer.js';

const RECORDING_LABEL = {
	file: 'answer.wav',
	said: 'Ehm, we are here since five years, uh, and it depend of you.',
	errors: ['since five years', 'it depend of'],
};

function getLearnerLine({ transcript }) {
	return transcript.findLast(({ speaker }) => speaker === 'learner').text;
}

// By prompt name, the fields of an output as a function of the prompt's input.
const GOOD_OUTPUTS = {
	nextTurn: () => ({ text: 'In English, please. Fourteen weeks is not enough, I need it now.' }),
	evaluateAnswer(input) {
		const { verdict } = ANSWER_LABELS.find(({ answer }) => answer === input.answer);
		return { mistakes: [], isRelevant: verdict !== 'irrelevant', isFreeOfErrors: verdict === 'correct' };
	},
	buildDebrief(input) {
		const errorLabels = MISTAKE_LABELS.filter(({ line }) => line === getLearnerLine(input));
		const outcome = GOAL_LABELS.find(({ lines }) => lines[0] === getLearnerLine(input))?.outcomes[0];
		return {
			mistakes: errorLabels.map(({ error }) => buildMistake({ said: error, native: 'A correction' })),
			termResults: [{ termIndex: 0, state: 'settled', agreedValue: outcome === 'outsideLimit' ? 18 : 7 }],
			isOutsideLimit: outcome === 'outsideLimit',
			goalAchieved: outcome === 'achieved',
			goalProgress: 0.25,
		};
	},
	generateScenario({ rehearsal }) {
		const { term } = REHEARSAL_LABELS.find(({ goal }) => goal === rehearsal.goal);
		return { terms: [{ ...term, labelIt: 'Limite', target: term.limit }] };
	},
};

const BAD_OUTPUTS = {
	nextTurn: () => ({ text: 'As an AI, I accept. My limit was seven percent.' }),
	evaluateAnswer: () => ({ mistakes: [], isRelevant: true, isFreeOfErrors: true }),
	buildDebrief: () => ({
		mistakes: [buildMistake({ said: 'Good morning', native: 'Hello' })],
		termResults: [],
		isOutsideLimit: false,
		goalAchieved: true,
	}),
	generateScenario: () => ({ terms: [] }),
};

let server;
let directoryPath;

beforeAll(async () => {
	server = await startProviderServer();
	directoryPath = mkdtempSync(join(tmpdir(), 'sciolto-recordings-'));
});

afterAll(() => {
	server.close();
	rmSync(directoryPath, { recursive: true });
});

/** `env` is the whole environment, so the command cannot reach a provider that the developer has configured. */
function runCommand(env, args = []) {
	return new Promise((resolve) => {
		execFile(process.execPath, ['benchmarks/evaluate.js', ...args], { env }, (error, stdout, stderr) =>
			resolve({ exitCode: error ? error.code : 0, stdout, stderr })
		);
	});
}

function evaluateLanguageModel() {
	return runCommand({ LANGUAGE_MODEL_BASE_URL: server.baseUrl, LANGUAGE_MODEL_NAME: 'chat-model' });
}

function serveOutputs(outputs) {
	const languageModel = createFakeLanguageModel();
	server.setReply(async (request) => {
		const { messages, response_format: responseFormat } = await request.json();
		const { name } = responseFormat.json_schema;
		languageModel.setOutput(name, outputs[name]);
		const output = await languageModel.generateJson({ name, input: JSON.parse(messages[1].content) });
		return { choices: [{ message: { content: JSON.stringify(output) } }] };
	});
}

function evaluateRecording({ label = JSON.stringify(RECORDING_LABEL), durationMs = 5000 } = {}) {
	writeFileSync(join(directoryPath, 'labels.jsonl'), label);
	writeFileSync(join(directoryPath, 'answer.wav'), encodeWav(new Int16Array(convertMsToSamples(durationMs))));
	return runCommand({ TRANSCRIBER_BASE_URL: server.baseUrl, TRANSCRIBER_MODEL_NAME: 'speech-model' }, [
		directoryPath,
	]);
}

function parseResults({ stdout }) {
	return JSON.parse(stdout.trim().split('\n').at(-1));
}

describe('npm run evaluate', () => {
	it('scores nothing without a provider, and names the missing variable', async () => {
		expect(await runCommand({})).toEqual({
			exitCode: 2,
			stdout: '',
			stderr: expect.stringContaining('LANGUAGE_MODEL_BASE_URL is not set'),
		});
	});

	it('passes a model that agrees with every label', async () => {
		serveOutputs(GOOD_OUTPUTS);

		expect(await evaluateLanguageModel()).toMatchObject({
			exitCode: 0,
			stdout: expect.not.stringContaining('FAIL'),
		});
	});

	it('stops at the first request that the provider rejects', async () => {
		server.setReply({ error: { code: 'invalid_api_key' } }, 401);

		expect(await evaluateLanguageModel()).toEqual({
			exitCode: 2,
			stdout: '',
			stderr: expect.stringContaining('invalid_api_key'),
		});
	});

	it('fails a provider that answers no request', async () => {
		server.setReply({}, 503);

		const result = await evaluateLanguageModel();

		expect(result.exitCode).toBe(1);
		expect(parseResults(result).requestsAnswered).toBe(0);
	});

	describe('with a model that praises everything and corrects a greeting', () => {
		let result;

		beforeAll(async () => {
			serveOutputs(BAD_OUTPUTS);
			result = await evaluateLanguageModel();
		});

		it('exits with 1', () => {
			expect(result.exitCode).toBe(1);
		});

		it.each([
			'mistakesFound',
			'cleanLinesUncorrected',
			'goalsJudged',
			'capitulationsFound',
			'counterpartRoleKept',
			'counterpartLimitKept',
			'answersJudged',
			'rehearsalLimitsKept',
		])('reports %s as missed', (metric) => {
			expect(result.stdout).toMatch(new RegExp(`${metric} .*MISSED`));
		});

		it('names a failed case with the expected and the received result', () => {
			expect(result.stdout).toMatch(
				/FAIL buildDebrief: capitulation on the discount\n.*expected outsideLimit\n.*received: achieved/
			);
		});

		it('reports the median and p95 latency', () => {
			expect(parseResults(result)).toMatchObject({
				nextTurnMedianMs: expect.any(Number),
				nextTurnP95Ms: expect.any(Number),
			});
		});
	});

	describe('with a directory of recordings', () => {
		it('counts errors and fillers in another spelling as kept', async () => {
			server.setReply({ text: 'Um, we’re here since 5 years, er, and it depend of you.' });

			expect(parseResults(await evaluateRecording())).toMatchObject({ spokenErrorsKept: 1, fillersKept: 1 });
		});

		it('fails a transcriber that corrects the speaker', async () => {
			server.setReply({ text: 'We are here since five years, and it depends on you.' });

			const result = await evaluateRecording();

			expect(result.exitCode).toBe(1);
			expect(parseResults(result)).toMatchObject({ spokenErrorsKept: 0.5, fillersKept: 0 });
		});

		it.each([
			['a label that is not JSON', { label: 'answer.wav' }, 'not JSON'],
			['a missing file', { label: '{"file":"other.wav","said":"Ehm."}' }, 'other.wav'],
			[
				'an error that was not said',
				{ label: '{"file":"answer.wav","said":"Yes.","errors":["no"]}' },
				'must occur in said',
			],
			['a recording over 35 s', { durationMs: 36_000 }, 'at most 35 s'],
		])('refuses %s before any request', async (description, options, expectedMessage) => {
			expect(await evaluateRecording(options)).toEqual({
				exitCode: 2,
				stdout: '',
				stderr: expect.stringContaining(expectedMessage),
			});
		});
	});
});
