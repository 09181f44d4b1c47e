import { buildScenarioRequest } from './support/requestBuilders.js';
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
			keyPhrases: [],
			createdAt: START_TIME,
		});
	});

	it('sends the profile, weak points and recent titles to the model', async () => {
		const request = buildScenarioRequest({ topCategories: ['grammar'], recentTitles: ['Pitch al CFO'] });

		await generateScenario(request);

		expect(backend.languageModel.listInputs('generateScenario')).toMatchObject([request]);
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

	it('fails when the model returns too few objections', async () => {
		backend.languageModel.setOutput('generateScenario', { hiddenObjections: ['Too expensive.'] });

		await expect(generateScenario({ difficulty: 4 })).rejects.toMatchObject({ code: 'internal' });
	});

	it('stores the scenario under the uid', async () => {
		const scenario = await generateScenario();

		expect(await backend.database.getDocument(`users/user-1/scenarios/${scenario.id}`)).toEqual(scenario);
	});
});
