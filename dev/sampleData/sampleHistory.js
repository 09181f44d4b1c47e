// The history of the test logins. It goes through the app's own rules, so scores, levels and cards agree.
import { CALL_TYPE_IDS } from '../../constants/callTypes.js';
import { planCallEnd, planCallStart } from '../../src/domain/debrief/callRecords.js';
import { planDebrief } from '../../src/domain/debrief/debriefChanges.js';
import { getDifficulty } from '../../src/domain/debrief/difficulty.js';
import { buildSave } from '../../src/domain/records/changes.js';
import { COLLECTIONS } from '../../src/domain/records/collections.js';
import { getDueCards } from '../../src/domain/repairs/dueQueue.js';
import { scheduleReview } from '../../src/domain/repairs/spacedRepetition.js';
import { addDays, getLocalDate } from '../../src/domain/time/localDate.js';
import { MINUTE_MS } from '../../src/domain/time/units.js';
import { readCallRecords } from '../../src/services/debriefs.js';
import { createRecordCache } from '../../src/services/storage/recordCache.js';
import { LEARNER_LINES } from '../../test/fakes/learnerLines.js';
import { createSeededRandom } from '../../test/fakes/seededRandom.js';
import { buildSampleAnalysis, buildSampleScenario, buildSampleTurns } from './sampleCall.js';

export const HISTORY_DAY_COUNT = 90;

const STREAK_DAY_COUNT = 6;
const CALL_DURATIONS_MIN = [6, 4, 7, 5, 9];
const SESSION_TIMES = ['12:52', '08:47', '18:21', '13:36', '09:14', '17:58', '21:09'];
const SEED = 7;
const CORRECT_LINES = [
	'That is a fair point. Most of our customers had the same concern before they started, and they saw the first results within a couple of months.',
	'Let me check that I have understood. Your priority is to keep the cost under control without creating extra work for your team. Is that right?',
	'Here is what I suggest. We start with a small pilot, we measure the results together, and you decide after six weeks.',
];

function hasCallOnDay(daysAgo) {
	return daysAgo < STREAK_DAY_COUNT || daysAgo % 3 === 2;
}

/** Today's session has just ended. The earlier ones cycle through SESSION_TIMES. */
function getSessionEnd(nowMs, daysAgo) {
	if (daysAgo === 0) {
		return new Date(nowMs);
	}
	return new Date(
		`${addDays(getLocalDate(nowMs), -daysAgo)}T${SESSION_TIMES[daysAgo % SESSION_TIMES.length]}:00`
	);
}

/** `skill` rises from 0 on the first day to 1 today. */
function simulateDelivery(skill, random) {
	return {
		lines: [
			...LEARNER_LINES.slice(0, 4),
			...LEARNER_LINES.slice(4).filter(() => random() > 0.25 + 0.6 * skill),
			...CORRECT_LINES,
		],
		wpm: 72 + 46 * skill ** 2 + 8 * random(),
		latencyMs: Math.round(4000 - 2300 * skill ** 2 + 400 * random()),
		pauseCount: Math.round(11 - 11 * skill ** 3 + random()),
	};
}

function simulateCall({ cache, callType, delivery, durationMs, now, createId }) {
	const callId = createId();
	const { records } = readCallRecords(cache, callId);
	const scenario = buildSampleScenario({
		id: createId(),
		profile: records.profile,
		callType,
		difficulty: getDifficulty({ ...records, callType }).level,
		recentTitles: records.calls.slice(-CALL_TYPE_IDS.length).map((call) => call.title),
	});
	planCallStart({ callId, scenario, now: new Date(now - durationMs) }).forEach(cache.applyChange);

	const turns = buildSampleTurns({ callId, scenario, ...delivery, createId });
	const { call, detail } = readCallRecords(cache, callId);
	planCallEnd({
		call,
		detail: { ...detail, turns },
		durationMs,
		hasFailed: false,
		now,
	}).forEach(cache.applyChange);

	const analysis = buildSampleAnalysis({ scenario, turns, createId });
	planDebrief({ ...readCallRecords(cache, callId), analysis, now, createId }).forEach(cache.applyChange);
	cache.applyChange(buildSave('calls', { ...cache.getRecord('calls', callId), isDebriefUnread: false }));
}

function simulateReviews(cache, now) {
	for (const card of getDueCards(cache.getRecords('repairCards'), getLocalDate(now))) {
		cache.applyChange(buildSave('repairCards', scheduleReview(card, 'good', now)));
	}
}

/** Returns a change list. Today's repairs are still due. */
export function planSampleHistory({ profile, nowMs, createId }) {
	const random = createSeededRandom(SEED);
	const cache = createRecordCache(COLLECTIONS);
	cache.applyChange(buildSave('profiles', profile));

	for (let daysAgo = HISTORY_DAY_COUNT - 1; daysAgo >= 0; daysAgo -= 1) {
		const now = getSessionEnd(nowMs, daysAgo);
		if (daysAgo >= STREAK_DAY_COUNT) {
			simulateReviews(cache, now);
		}
		if (hasCallOnDay(daysAgo)) {
			const callType = CALL_TYPE_IDS[(daysAgo + 1) % CALL_TYPE_IDS.length];
			const delivery = simulateDelivery(1 - daysAgo / HISTORY_DAY_COUNT, random);
			const durationMs = CALL_DURATIONS_MIN[daysAgo % CALL_DURATIONS_MIN.length] * MINUTE_MS;
			simulateCall({ cache, callType, delivery, durationMs, now, createId });
		}
	}
	return COLLECTIONS.flatMap((collection) =>
		cache.getRecords(collection).map((record) => buildSave(collection, record))
	);
}
