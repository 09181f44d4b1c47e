import { sortCalls } from '../domain/debrief/callRecords.js';
import { getDifficulty } from '../domain/debrief/difficulty.js';
import { REHEARSALS } from '../domain/records/collections.js';
import {
	getMistake,
	getProfile,
	getRehearsal,
	listCalls,
	listDifficulties,
	listMistakes,
	listRepairCards,
	loadMistakes,
} from '../domain/records/selectors.js';
import { selectPracticeCards } from '../domain/repairs/dueQueue.js';
import { getTopCategories } from '../domain/scenario/weakPoints.js';

const RECENT_TITLE_COUNT = 10;

function getCurrentDifficulty(recordStore, callType) {
	const profile = getProfile(recordStore);
	return getDifficulty({ difficulties: listDifficulties(recordStore), callType, profile }).level;
}

/** Returns the stored scenario of `rehearsal` at the current difficulty, so that each attempt counts for it. */
export function getRehearsalScenario(recordStore, { scenario }) {
	return { ...scenario, difficulty: getCurrentDifficulty(recordStore, scenario.callType) };
}

async function buildScenarioRequest({ recordStore, clock, callType, skippedTitles }) {
	await loadMistakes(recordStore);
	const profile = getProfile(recordStore);
	const playedTitles = sortCalls(listCalls(recordStore).filter((call) => call.callType === callType)).map(
		(call) => call.title
	);
	const practiceMistakes = selectPracticeCards(listRepairCards(recordStore))
		.map((card) => getMistake(recordStore, card.mistakeId))
		.filter((mistake) => mistake !== null);

	return {
		profile: { industry: profile.industry, role: profile.role, level: profile.level },
		callType,
		difficulty: getCurrentDifficulty(recordStore, callType),
		topCategories: getTopCategories(listMistakes(recordStore), new Date(clock.now())),
		recentTitles: [...playedTitles, ...skippedTitles].slice(-RECENT_TITLE_COUNT),
		practicePhrases: practiceMistakes.map((mistake) => mistake.native),
	};
}

export async function fetchScenario({ api, ...requestOptions }) {
	return api.generateScenario(await buildScenarioRequest(requestOptions));
}

/** A rehearsal's scenario is generated once and stored with it. */
export async function fetchRehearsalScenario({ api, recordStore, clock, rehearsalId }) {
	const rehearsal = getRehearsal(recordStore, rehearsalId);
	if (rehearsal.scenario) {
		return getRehearsalScenario(recordStore, rehearsal);
	}
	const { callType, situation, goal, fearedObjection } = rehearsal;
	const scenario = await api.generateScenario({
		...(await buildScenarioRequest({ recordStore, clock, callType, skippedTitles: [] })),
		rehearsal: { situation, goal, fearedObjection },
	});
	// The user can edit or remove the rehearsal while the request is pending.
	if (getRehearsal(recordStore, rehearsalId) === rehearsal) {
		await recordStore.saveRecord(REHEARSALS, { ...rehearsal, scenario });
	}
	return scenario;
}
