import { TOUGHNESS_OPTIONS } from '../../constants/rehearsals.js';
import { sortCalls } from '../domain/debrief/callRecords.js';
import { getDifficulty } from '../domain/debrief/difficulty.js';
import {
	getMistake,
	getProfile,
	listCalls,
	listDifficulties,
	listMistakes,
	listRehearsals,
	listRepairCards,
	loadMistakes,
} from '../domain/records/selectors.js';
import { selectPracticeCards } from '../domain/repairs/dueQueue.js';
import { getObjectionCount, selectAttemptObjections } from '../domain/scenario/objections.js';
import { getAttempts } from '../domain/scenario/rehearsal.js';
import { getDescription } from '../domain/scenario/rehearsalForm.js';
import { getTopCategories, getTopPatternIds } from '../domain/scenario/weakPoints.js';

const RECENT_TITLE_COUNT = 10;

function getCurrentDifficulty(recordStore, callType) {
	const profile = getProfile(recordStore);
	return getDifficulty({ difficulties: listDifficulties(recordStore), callType, profile }).level;
}

export function getRehearsalDifficulty(recordStore, { callType, toughness }) {
	return Math.max(getCurrentDifficulty(recordStore, callType), TOUGHNESS_OPTIONS[toughness].minDifficulty);
}

/** Returns the scenario of the next attempt of `rehearsal`, which must have a stored scenario. */
export function getAttemptScenario(recordStore, rehearsal) {
	const difficulty = getRehearsalDifficulty(recordStore, rehearsal);
	const attemptIndex = getAttempts(rehearsal, listCalls(recordStore)).length;
	return {
		...rehearsal.scenario,
		level: getProfile(recordStore).level,
		difficulty,
		hiddenObjections: selectAttemptObjections({ rehearsal, difficulty, attemptIndex }),
	};
}

/** Returns the played `scenario` at the current difficulty. For a rehearsal's scenario, it is the next attempt. */
export function getReplayScenario(recordStore, scenario) {
	const rehearsal = listRehearsals(recordStore).find(({ scenarioIds }) => scenarioIds.includes(scenario.id));
	if (rehearsal) {
		return getAttemptScenario(recordStore, rehearsal);
	}
	const difficulty = getCurrentDifficulty(recordStore, scenario.callType);
	return {
		...scenario,
		level: getProfile(recordStore).level,
		difficulty,
		hiddenObjections: scenario.hiddenObjections.slice(0, getObjectionCount(difficulty)),
	};
}

async function buildScenarioRequest({ recordStore, clock, callType, skippedTitles = [] }) {
	await loadMistakes(recordStore);
	const { industry, role, offering, level } = getProfile(recordStore);
	const mistakes = listMistakes(recordStore);
	const now = new Date(clock.now());
	const playedTitles = sortCalls(
		listCalls(recordStore).filter((callRecord) => callRecord.callType === callType)
	).map(({ title }) => title);
	const practiceMistakes = selectPracticeCards(listRepairCards(recordStore))
		.map((card) => getMistake(recordStore, card.mistakeId))
		.filter((mistake) => mistake !== null);

	return {
		profile: { industry, role, offering, level },
		callType,
		difficulty: getCurrentDifficulty(recordStore, callType),
		topCategories: getTopCategories(mistakes, now),
		topPatternIds: getTopPatternIds(mistakes, now),
		recentTitles: [...playedTitles, ...skippedTitles].slice(-RECENT_TITLE_COUNT),
		practicePhrases: practiceMistakes.map((mistake) => mistake.native),
	};
}

export async function fetchScenario({ api, ...requestOptions }) {
	return api.generateScenario(await buildScenarioRequest(requestOptions));
}

export async function fetchRehearsalScenario({ api, recordStore, clock, rehearsal }) {
	const { callType, ...description } = getDescription(rehearsal);
	return api.generateScenario({
		...(await buildScenarioRequest({ recordStore, clock, callType })),
		difficulty: getRehearsalDifficulty(recordStore, rehearsal),
		rehearsal: description,
	});
}
