import { buildScenarioRequest, buildTurnRequest } from './support/requestBuilders.js';
import { createSubscribedBackend, START_TIME } from './support/testBackend.js';

describe('generateScenario', () => {
	let backend;
	const generateScenario = (overrides) =>
		backend.callFunction('generateScenario', buildScenarioRequest(overrides));

	beforeEach(async () => {
		backend = await createSubscribedBackend();
	});

	it.each([
		[1, 1],
		[3, 1],
		[4, 2],
		[6, 2],
		[7, 3],
		[9, 3],
		[10, 4],
	])('gives difficulty %i an objection count of %i', async (difficulty, objectionCount) => {
		const scenario = await generateScenario({ difficulty });

		expect(scenario.hiddenObjections).toHaveLength(objectionCount);
	});

	it('takes the settings from the request, not from the model', async () => {
		backend.languageModel.setOutput('generateScenario', { callType: 'discovery', difficulty: 9 });

		const scenario = await generateScenario({
			callType: 'pitch',
			topCategories: ['register'],
			practicePhrases: ['I agree.'],
		});

		expect(scenario).toMatchObject({
			callType: 'pitch',
			difficulty: 3,
			level: 'B2',
			targetWeakPoints: ['register'],
			practicePhrases: ['I agree.'],
			createdAt: START_TIME,
		});
	});

	it('sends the profile, weak points and recent titles to the model', async () => {
		const request = buildScenarioRequest({
			profile: { industry: 'Meccanica', role: 'Export manager', offering: 'Pompe', level: 'B1' },
			topCategories: ['grammar'],
			recentTitles: ['Pitch al CFO'],
		});

		await generateScenario(request);

		expect(backend.languageModel.listInputs('generateScenario')).toMatchObject([request]);
	});

	it('gives a scenario three key phrases', async () => {
		const scenario = await generateScenario();

		expect(scenario.keyPhrases).toHaveLength(3);
	});

	it('gives a rehearsal five key phrases', async () => {
		const scenario = await generateScenario({
			rehearsal: { situation: 'Rinnovo', goal: 'Chiudere', fearedObjection: null },
		});

		expect(scenario.keyPhrases).toHaveLength(5);
	});

	it.each([
		[40, 'x'.repeat(40)],
		[41, `${'x'.repeat(39)}…`],
	])('limits a goalSummary of %i characters to 40', async (length, expectedSummary) => {
		backend.languageModel.setOutput('generateScenario', { goalSummary: 'x'.repeat(length) });

		expect(await generateScenario()).toMatchObject({ goalSummary: expectedSummary });
	});

	it('keeps the valid objections when another is empty', async () => {
		backend.languageModel.setOutput('generateScenario', { hiddenObjections: ['', 'Too expensive.'] });

		expect(await generateScenario({ difficulty: 4 })).toMatchObject({ hiddenObjections: ['Too expensive.'] });
	});

	it('blames the model when no objection is usable', async () => {
		backend.languageModel.setOutput('generateScenario', { hiddenObjections: [' '] });

		await expect(generateScenario()).rejects.toMatchObject({ details: { reason: 'invalidModelOutput' } });
	});

	describe('terms', () => {
		const MODEL_TERM = {
			labelIt: 'Sconto',
			kind: 'max',
			target: 5,
			limit: 10,
			unit: 'percent',
			detailIt: 'Poco.',
		};

		async function generateTerms(...overrides) {
			backend.languageModel.setOutput('generateScenario', {
				terms: overrides.map((fields) => ({ ...MODEL_TERM, ...fields })),
			});
			const { terms } = await generateScenario();
			return terms;
		}

		it('sets the fields that a kind does not use to null', async () => {
			expect(await generateTerms({}, { kind: 'findOut' })).toEqual([
				{ labelIt: 'Sconto', kind: 'max', target: 5, limit: 10, unit: 'percent', detailIt: null },
				{ labelIt: 'Sconto', kind: 'findOut', target: null, limit: null, unit: null, detailIt: 'Poco.' },
			]);
		});

		it.each([
			['a target above its ceiling', { target: 11 }],
			['a target below its floor', { kind: 'min' }],
			['a negative limit', { limit: -1 }],
			['an unknown unit', { unit: 'CHF' }],
			['nothing to find out', { kind: 'findOut', detailIt: '' }],
		])('drops a term with %s and keeps the next', async (description, fields) => {
			expect(await generateTerms(fields, { labelIt: 'Durata' })).toMatchObject([{ labelIt: 'Durata' }]);
		});

		it('keeps 3 of 4 terms', async () => {
			expect(await generateTerms({}, {}, {}, {})).toHaveLength(3);
		});
	});

	it('shows the model examples of the top patterns', async () => {
		const scenario = await generateScenario({ topPatternIds: ['forSince'] });

		const [{ recurringErrors }] = backend.languageModel.listInputs('generateScenario');
		expect(recurringErrors).toContainEqual(expect.stringContaining('since'));
		expect(scenario.targetPatternIds).toEqual(['forSince']);
	});

	it('tells the counterpart the toughness of a rehearsal', async () => {
		const scenario = await generateScenario({
			rehearsal: { situation: 'Rinnovo', goal: 'Chiudere', toughness: 'inflexible' },
		});

		await backend.callFunction('nextTurn', buildTurnRequest({ scenario }));

		const [input] = backend.languageModel.listInputs('nextTurn');
		expect(input.scenario.counterpartBrief).toContain('inflexible');
	});

	it('stores text with an unpaired surrogate as well-formed text', async () => {
		const scenario = await generateScenario({ rehearsal: { situation: 'Rinnovo \ud83d', goal: 'Chiudere' } });

		expect(scenario.situationIt).toBe('Rinnovo \ufffd');
	});

	it('stores the scenario under the uid', async () => {
		const scenario = await generateScenario();

		expect(await backend.database.getDocument(`users/user-1/scenarios/${scenario.id}`)).toEqual(scenario);
	});
});
