// A provider guarantees only that its output obeys the JSON Schema in the request. These properties generate
// such outputs from the schema that the server really sends.
import * as fc from 'fast-check';
import { MISTAKE_PATTERNS } from '../../constants/mistakePatterns.js';
import { readLanguageModelConfig } from '../../functions/src/config.js';
import { createHttpLanguageModel } from '../../functions/src/providers/httpLanguageModel.js';
import { scenarioSchema } from '../../functions/src/schemas.js';
import { buildScenario } from '../support/recordBuilders.js';
import { startProviderServer } from './support/providerServer.js';
import {
	buildDebriefRequest,
	buildEvaluationRequest,
	buildScenarioRequest,
	buildTranslationRequest,
	buildTurnRequest,
} from './support/requestBuilders.js';
import { createSubscribedBackend } from './support/testBackend.js';

const RUN_COUNT = 60;
const USER_LINE = 'It depends of the volume.';
const VALID_MISTAKE = {
	said: USER_LINE,
	native: 'It depends on the volume.',
	intentIt: 'Dipende dai volumi.',
	explanationIt: 'Serve «on».',
	category: 'grammar',
	patternId: 'verbPreposition',
	acceptedAlternatives: [],
};
const SCENARIO_FACTS = {
	company: 'Norvale',
	counterpartName: 'Sam Whitfield',
	counterpartRole: 'Buyer',
	situationIt: 'Il contratto scade.',
	userGoal: 'Rinnova il contratto.',
	counterpartBrief: 'You want a discount.',
};

const textArbitrary = fc.oneof(
	fc.constantFrom('', ' ', '…', '\ud83d', 'word '.repeat(600)),
	fc.constant(USER_LINE),
	fc.string({ unit: 'binary' }),
	fc.lorem()
);

function buildArbitrary({ type, enum: values, items, properties }) {
	if (values) {
		return fc.constantFrom(...values);
	}
	if (type === 'object') {
		const entries = Object.entries(properties).map(([name, schema]) => [name, buildArbitrary(schema)]);
		return fc.record(Object.fromEntries(entries));
	}
	if (type === 'array') {
		return fc.array(buildArbitrary(items), { maxLength: 7 });
	}
	return {
		string: textArbitrary,
		boolean: fc.boolean(),
		integer: fc.integer({ min: -1, max: 2 }),
		number: fc.oneof(fc.double({ noNaN: true, noDefaultInfinity: true }), fc.nat(30)),
	}[type];
}

function listTexts(value) {
	return typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(listTexts);
}

let server;

beforeEach(async () => {
	server = await startProviderServer();
});

afterEach(() => server.close());

/**
 * Calls `name` with generated outputs, to which `completeOutput` adds what the result cannot do without. Every
 * response must hold only displayable text and pass `checkResponse`.
 */
async function checkOutputs(name, request, { completeOutput = () => ({}), checkResponse }) {
	const backend = await createSubscribedBackend();
	const config = readLanguageModelConfig({
		LANGUAGE_MODEL_BASE_URL: server.baseUrl,
		LANGUAGE_MODEL_NAME: 'chat-model',
	});
	backend.languageModel.generateJson = createHttpLanguageModel(() => config).generateJson;

	server.setReply({}, 503);
	await expect(backend.callFunction(name, request)).rejects.toMatchObject({ code: 'unavailable' });
	const { response_format: responseFormat } = await server.requests[0].json();

	const property = fc.asyncProperty(buildArbitrary(responseFormat.json_schema.schema), async (output) => {
		const content = JSON.stringify({ ...output, ...completeOutput(output) });
		server.setReply({ choices: [{ message: { content }, finish_reason: 'stop' }] });

		const response = await backend.callFunction(name, {
			...request,
			callId: `call-${server.requests.length}`,
		});

		expect(listTexts(response).filter((text) => text.trim() === '' || !text.isWellFormed())).toEqual([]);
		checkResponse(response);
	});
	await fc.assert(property, { numRuns: RUN_COUNT });
}

describe('buildDebrief, for any output of the sent schema', () => {
	const terms = [{ labelIt: 'Sconto', kind: 'max', target: 3, limit: 5, unit: 'percent', detailIt: null }];
	const request = buildDebriefRequest({
		scenario: buildScenario({ terms }),
		turns: [
			{ id: 'turn-0', speaker: 'ai', text: 'Can you do better?' },
			{ id: 'turn-1', speaker: 'user', text: USER_LINE, latencyMs: 5000 },
		],
	});

	it('returns a debrief that the app can score and show', async () => {
		await checkOutputs('buildDebrief', request, {
			checkResponse(debrief) {
				expect(debrief.goalProgress).toBeGreaterThanOrEqual(0);
				expect(debrief.goalProgress).toBeLessThanOrEqual(1);
				expect(debrief.summaryIt).toEqual(expect.any(String));
				expect(debrief.checks).toHaveLength(4);
				expect(debrief.termResults).toHaveLength(1);
				expect(debrief.objections.length).toBeLessThanOrEqual(1);
				expect(
					debrief.mistakes.filter(({ patternId }) => patternId !== null && !MISTAKE_PATTERNS[patternId])
				).toEqual([]);
			},
		});
	});

	it('keeps a valid mistake that follows any others', async () => {
		await checkOutputs('buildDebrief', request, {
			completeOutput: ({ mistakes }) => ({ mistakes: [...mistakes, VALID_MISTAKE] }),
			checkResponse: ({ mistakes }) => expect(mistakes.at(-1)).toMatchObject(VALID_MISTAKE),
		});
	});

	it('never calls a deal outside the limit achieved', async () => {
		await checkOutputs('buildDebrief', request, {
			completeOutput: () => ({
				termResults: [{ termIndex: 0, noteIt: '', state: 'settled', agreedValue: 20 }],
			}),
			checkResponse(debrief) {
				expect(debrief).toMatchObject({ outcome: 'outsideLimit', goalAchieved: false });
				expect(debrief.goalProgress).toBeLessThanOrEqual(0.25);
			},
		});
	});
});

describe('generateScenario, for any output with its facts and one objection', () => {
	it.each([
		['hiddenObjections', 'Too much.', null],
		[
			'likelyObjections',
			{ objection: 'Too much.', answer: 'Why?', answerIt: 'Perché?' },
			{ situation: 'Rinnovo', goal: 'Chiudere' },
		],
	])('returns a scenario that a call accepts, from %s', async (field, objection, rehearsal) => {
		await checkOutputs('generateScenario', buildScenarioRequest({ rehearsal }), {
			completeOutput: (output) => ({ ...SCENARIO_FACTS, [field]: [...output[field], objection] }),
			checkResponse: (scenario) => expect(scenarioSchema.safeParse(scenario).error).toBeUndefined(),
		});
	});
});

describe('the other callables', () => {
	it.each([
		['nextTurn', { text: 'Go on.' }, buildTurnRequest()],
		['suggestReply', { sentence: 'Why is that?' }, buildTurnRequest()],
		['translateText', { translation: 'deposit' }, buildTranslationRequest()],
		['evaluateAnswer', { isRelevant: true }, buildEvaluationRequest()],
	])('%s returns %j, whatever the rest of the output', async (name, fields, request) => {
		await checkOutputs(name, request, {
			completeOutput: () => fields,
			checkResponse: (response) => expect(response).toMatchObject(fields),
		});
	});
});
