import { sortCalls } from '../domain/debrief/callRecords.js';
import { getDifficulty } from '../domain/debrief/difficulty.js';
import { selectPracticeCards } from '../domain/repairs/dueQueue.js';
import { getTopCategories } from '../domain/scenario/weakPoints.js';

const RECENT_TITLE_COUNT = 10;

function getCurrentDifficulty(store, callType) {
	const [profile] = store.getRecords('profiles');
	return getDifficulty({ difficulties: store.getRecords('difficulties'), callType, profile }).level;
}

/** Returns the stored scenario of `rehearsal` at the current difficulty, so that each attempt counts for it. */
export function getRehearsalScenario(store, { scenario }) {
	return { ...scenario, difficulty: getCurrentDifficulty(store, scenario.callType) };
}

async function buildScenarioRequest({ store, clock, callType, skippedTitles }) {
	await store.loadCollection('mistakes');
	const [profile] = store.getRecords('profiles');
	const playedTitles = sortCalls(store.getRecords('calls').filter((call) => call.callType === callType)).map(
		(call) => call.title
	);
	const practiceMistakes = selectPracticeCards(store.getRecords('repairCards'))
		.map((card) => store.getRecord('mistakes', card.mistakeId))
		.filter((mistake) => mistake !== null);

	return {
		profile: { industry: profile.industry, role: profile.role, level: profile.level },
		callType,
		difficulty: getCurrentDifficulty(store, callType),
		topCategories: getTopCategories(store.getRecords('mistakes'), new Date(clock.now())),
		recentTitles: [...playedTitles, ...skippedTitles].slice(-RECENT_TITLE_COUNT),
		practicePhrases: practiceMistakes.map((mistake) => mistake.native),
	};
}

export async function fetchScenario({ api, ...requestOptions }) {
	return api.generateScenario(await buildScenarioRequest(requestOptions));
}

/** A rehearsal's scenario is generated once and stored with it. */
export async function fetchRehearsalScenario({ api, store, clock, rehearsalId }) {
	const rehearsal = store.getRecord('rehearsals', rehearsalId);
	if (rehearsal.scenario) {
		return getRehearsalScenario(store, rehearsal);
	}
	const { callType, situation, goal, fearedObjection } = rehearsal;
	const scenario = await api.generateScenario({
		...(await buildScenarioRequest({ store, clock, callType, skippedTitles: [] })),
		rehearsal: { situation, goal, fearedObjection },
	});
	// The user can edit or remove the rehearsal while the request is pending.
	if (store.getRecord('rehearsals', rehearsalId) === rehearsal) {
		await store.saveRecord('rehearsals', { ...rehearsal, scenario });
	}
	return scenario;
}
