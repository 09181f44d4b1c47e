// The history of the test logins. It goes through the app's own rules, so scores, levels and cards agree.
import { CALL_TYPE_IDS } from '../../constants/callTypes.js';
import { DRILL_ITEM_COUNT } from '../../constants/drillModes.js';
import { planCallEnd, planCallStart } from '../../src/domain/debrief/callRecords.js';
import { planDebrief } from '../../src/domain/debrief/debriefChanges.js';
import { getDifficulty } from '../../src/domain/debrief/difficulty.js';
import { createDrillSession } from '../../src/domain/drills/drillSession.js';
import { buildSave } from '../../src/domain/records/changes.js';
import { COLLECTIONS } from '../../src/domain/records/collections.js';
import { getDueCards } from '../../src/domain/repairs/dueQueue.js';
import { scheduleReview } from '../../src/domain/repairs/spacedRepetition.js';
import { addDays, getLocalDate } from '../../src/domain/time/localDate.js';
import { MINUTE_MS } from '../../src/domain/time/units.js';
import { readCallRecords } from '../../src/services/debriefs.js';
import { createRecordStore } from '../../src/services/storage/recordStore.js';
import { createInMemoryStorage } from '../../test/fakes/inMemoryStorage.js';
import { createSeededRandom } from '../../test/fakes/seededRandom.js';
import { buildRepairSession } from '../../test/support/recordBuilders.js';
import { buildSampleAnalysis, buildSampleScenario, buildSampleTurns } from './sampleCall.js';

export const HISTORY_DAY_COUNT = 90;

const DAILY_CALL_DAY_COUNT = 6;
const CALL_DURATIONS_MIN = [3, 6, 7, 5, 9];
const SESSION_TIMES = ['12:52', '08:47', '18:21', '13:36', '09:14', '17:58', '21:09'];
const SEED = 7;
const MIN_SKILL_WITHIN_LIMIT = 0.55;
const REVIEW_DURATION_SEC = 25;
const EAR_DRILL_DURATION_MS = 5 * MINUTE_MS;
const EAR_ACCURACIES = { teenTy: 0.92, price: 0.85, canCant: 0.72, th: 0.65, vowel: 0.45 };

/**
 * The learner's side of every call. A line has its `flawedText` with `probability`, until `lastDaysAgo`, so the
 * history has patterns that recur and patterns that have stopped.
 */
const LINES = [
	{
		text: 'Good morning, thanks for your time. I would like to talk about our proposal for next year.',
		flawedText: 'Good morning, thanks for your time. Can we discuss about the price?',
		probability: 0.25,
		lastDaysAgo: 4,
	},
	{
		text: 'I see. Can you explain the problem?',
		flawedText: 'I see. Can you explain me the problem?',
		probability: 0.8,
		lastDaysAgo: 30,
	},
	{
		text: 'I understand. It depends on the volume, but we could start with a pilot of six weeks.',
		flawedText: 'Ehm, I understand. It depends of the volume.',
		probability: 0.7,
		lastDaysAgo: 4,
	},
	{
		text: 'That is a fair point. We can include training, start with a pilot and plan it together.',
	},
	{
		text: 'I agree with you. We could include a training session for your team.',
		flawedText: 'I am agree with you. Um, let me see.',
		probability: 0.8,
		lastDaysAgo: 17,
	},
	{
		text: 'We have been here for five years. Our customers save about ten hours a week.',
		flawedText: 'We are here since five years. Our customers save about ten hours a week.',
		probability: 0.5,
		lastDaysAgo: 0,
	},
	{
		text: 'Our price is very competitive. What else would you need to decide?',
		flawedText: 'Our price is very convenient. Uh, what else would you need to decide?',
		probability: 0.6,
		lastDaysAgo: 0,
	},
	{
		text: 'We work with forty companies. I can introduce you to two of them.',
		flawedText: 'Actually we work with forty companies. Uh, I can introduce you to two of them.',
		probability: 0.4,
		lastDaysAgo: 0,
	},
	{
		text: 'We can start in three weeks. It is important to plan it now.',
		flawedText: 'We can start in tree weeks. Is important to plan it now.',
		probability: 0.5,
		lastDaysAgo: 20,
	},
	{
		text: 'That sounds good. I will send you the information.',
		flawedText: 'You must decide this week. I need more informations.',
		probability: 0.4,
		lastDaysAgo: 2,
	},
	{
		text: 'Thank you. I think we have covered everything.',
		flawedText: 'Thank you. We are waiting your order.',
		probability: 0.2,
		lastDaysAgo: 4,
	},
];

function hasCallOnDay(daysAgo) {
	return daysAgo < DAILY_CALL_DAY_COUNT || daysAgo % 3 === 2;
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

/** In a negotiation the learner ends with an offer on the first term, which is outside its limit at a low `skill`. */
function listOfferLines({ terms: [{ target, limit, unit }] }, skill) {
	if (limit === null) {
		return [];
	}
	const value = Math.round(limit + (target - limit) * (skill - MIN_SKILL_WITHIN_LIMIT));
	return [`If you confirm this week, I can accept ${value} ${unit}.`];
}

function simulateDelivery({ scenario, daysAgo, random }) {
	// Rises from 0 on the first day to 1 today.
	const skill = 1 - daysAgo / HISTORY_DAY_COUNT;
	return {
		lines: [
			...LINES.map(({ text, flawedText, probability, lastDaysAgo }) =>
				flawedText && daysAgo >= lastDaysAgo && random() < probability ? flawedText : text
			),
			...listOfferLines(scenario, skill),
		],
		wpm: 72 + 46 * skill ** 2 + 8 * random(),
		latencyMs: Math.round(4000 - 2300 * skill ** 2 + 400 * random()),
		pauseCount: Math.round(11 - 11 * skill ** 3 + random()),
	};
}

function simulateCall({ recordStore, callType, daysAgo, random, durationMs, now, createId }) {
	const callId = createId();
	const { records } = readCallRecords(recordStore, callId);
	const scenario = buildSampleScenario({
		id: createId(),
		now,
		profile: records.profile,
		callType,
		difficulty: getDifficulty({ ...records, callType }).level,
		recentTitles: records.callRecords.slice(-CALL_TYPE_IDS.length).map(({ title }) => title),
	});
	recordStore.applyChanges(planCallStart({ callId, scenario, now: new Date(now - durationMs) }));

	const delivery = simulateDelivery({ scenario, daysAgo, random });
	const turns = buildSampleTurns({ callId, scenario, ...delivery, createId });
	const { callRecord, detail } = readCallRecords(recordStore, callId);
	recordStore.applyChanges(
		planCallEnd({
			callRecord: callRecord,
			detail: { ...detail, turns },
			durationMs,
			hasFailed: false,
			now,
		})
	);

	const analysis = buildSampleAnalysis({
		scenario,
		turns,
		previousAdviceIt: records.callRecords.at(-1)?.adviceIt,
		createId,
	});
	recordStore.applyChanges(planDebrief({ ...readCallRecords(recordStore, callId), analysis, now, createId }));
	recordStore.saveRecord('calls', { ...recordStore.getRecord('calls', callId), isDebriefUnread: false });
}

function simulateReviews({ recordStore, now, createId }) {
	const dueCards = getDueCards(recordStore.getRecords('repairCards'), getLocalDate(now));
	if (dueCards.length === 0) {
		return;
	}
	const repairSession = buildRepairSession({
		id: createId(),
		startedAt: now.toISOString(),
		reviewCount: dueCards.length,
		reviewedCardIds: dueCards.map((card) => card.id),
		durationSec: dueCards.length * REVIEW_DURATION_SEC,
	});
	recordStore.applyChanges([
		...dueCards.map((card) => buildSave('repairCards', scheduleReview(card, 'good', now))),
		buildSave('repairSessions', repairSession),
	]);
}

function simulateEarDrill({ recordStore, random, now, createId }) {
	const contrastIds = Object.keys(EAR_ACCURACIES);
	const results = Array.from({ length: DRILL_ITEM_COUNT }, (_, index) => {
		const contrastId = contrastIds[index % contrastIds.length];
		return { contrastId, isCorrect: random() < EAR_ACCURACIES[contrastId] };
	});
	const drill = {
		id: createId(),
		mode: 'ear',
		startedAt: now.toISOString(),
		durationMs: EAR_DRILL_DURATION_MS,
		results,
	};
	recordStore.saveRecord('drillSessions', createDrillSession(drill, now));
}

/** Returns a change list. Today's repairs are still due. */
export function planSampleHistory({ profile, nowMs, createId }) {
	const random = createSeededRandom(SEED);
	const drillRandom = createSeededRandom(SEED);
	const recordStore = createRecordStore({ storage: createInMemoryStorage(), uid: 'sample' });
	recordStore.saveRecord('profiles', profile);

	for (let daysAgo = HISTORY_DAY_COUNT - 1; daysAgo >= 0; daysAgo -= 1) {
		const now = getSessionEnd(nowMs, daysAgo);
		if (daysAgo >= DAILY_CALL_DAY_COUNT) {
			simulateReviews({ recordStore, now, createId });
		}
		if (hasCallOnDay(daysAgo)) {
			const callType = CALL_TYPE_IDS[(daysAgo + 1) % CALL_TYPE_IDS.length];
			const durationMs = CALL_DURATIONS_MIN[daysAgo % CALL_DURATIONS_MIN.length] * MINUTE_MS;
			simulateCall({ recordStore, callType, daysAgo, random, durationMs, now, createId });
			simulateEarDrill({ recordStore, random: drillRandom, now, createId });
		}
	}
	return COLLECTIONS.flatMap((collection) =>
		recordStore.getRecords(collection).map((record) => buildSave(collection, record))
	);
}
