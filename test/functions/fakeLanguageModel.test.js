import { CALL_TYPE_IDS } from '../../constants/callTypes.js';
import { MISTAKE_CATEGORIES } from '../../constants/mistakeCategories.js';
import { LEARNER_LINES } from '../fakes/learnerLines.js';
import {
	buildDebriefRequest,
	buildScenarioRequest,
	buildTurnRequest,
	buildTurns,
} from './support/requestBuilders.js';
import { createSubscribedBackend } from './support/testBackend.js';

describe('the fake language model', () => {
	let backend;
	const generateScenario = (overrides) =>
		backend.callFunction('generateScenario', buildScenarioRequest(overrides));

	async function simulateCall(callType, learnerLines) {
		const scenario = await generateScenario({ callType, difficulty: 4 });
		const lines = [];
		for (const learnerLine of learnerLines) {
			const { text } = await backend.callFunction(
				'nextTurn',
				buildTurnRequest({ scenario, history: buildTurns(...lines) })
			);
			lines.push(text, learnerLine);
		}
		const debrief = await backend.callFunction(
			'buildDebrief',
			buildDebriefRequest({ scenario, turns: buildTurns(...lines) })
		);
		return { lines, debrief };
	}

	beforeEach(async () => {
		backend = await createSubscribedBackend();
	});

	it.each(CALL_TYPE_IDS)('holds a %s call without repeating a line', async (callType) => {
		const { lines } = await simulateCall(callType, LEARNER_LINES);

		expect(new Set(lines).size).toBe(lines.length);
	});

	it('finds mistakes of every category in the scripted learner', async () => {
		const { debrief } = await simulateCall('negotiation', LEARNER_LINES);

		expect(new Set(debrief.mistakes.map(({ category }) => category))).toEqual(
			new Set(Object.keys(MISTAKE_CATEGORIES))
		);
	});

	it('finds no mistake in correct English', async () => {
		const { debrief } = await simulateCall('pitch', [
			'It depends on the volume.',
			'I agree, and it is important.',
		]);

		expect(debrief.mistakes).toEqual([]);
	});

	it.each([
		['handled', LEARNER_LINES],
		['unresolved', ['Hello.', 'Yes.', 'Okay.']],
		['notRaised', ['Hello.']],
	])('judges an objection as %s from what was said', async (outcome, learnerLines) => {
		const { debrief } = await simulateCall('negotiation', learnerLines);

		expect(debrief.objections[0].outcome).toBe(outcome);
	});

	it('never repeats a recent title', async () => {
		const recentTitles = [];

		for (let index = 0; index < 8; index += 1) {
			const { title } = await generateScenario({ recentTitles });
			recentTitles.push(title);
		}

		expect(new Set(recentTitles).size).toBe(8);
	});

	it('uses the figures and the feared objection of a rehearsal', async () => {
		const scenario = await generateScenario({
			rehearsal: {
				situation: 'Rinnovo da 52.000 £.',
				goal: 'Chiudere',
				fearedObjection: 'Siete troppo cari',
			},
		});

		expect(scenario).toMatchObject({
			situationIt: 'Rinnovo da 52.000 £.',
			hiddenObjections: ['Your price is simply too high for us.'],
		});
	});
});
