// Converts what an earlier release stored to the current format, on reading. No other module knows an old shape.
import { getLocalDate } from '../time/localDate.js';
import {
	CALL_DETAILS,
	CALLS,
	DRILL_POOLS,
	DRILL_SESSIONS,
	ENTITLEMENT_RECORD_ID,
	ENTITLEMENTS,
	MISTAKES,
	PROFILES,
	REHEARSALS,
	REPAIR_SESSIONS,
} from './collections.js';

export const FORMAT_VERSION = 2;

const MIN_PARTIAL_GOAL_PROGRESS = 0.5;

function upgradeProfile(profile) {
	return {
		...profile,
		offering: '',
		lastReminderTime: profile.reminderTime,
		turnMode: 'automatic',
		endOfTurnExtensionMs: 0,
		hasSeenHeadsetNotice: false,
		hasSeenManualTurnsOffer: false,
		hasSeenReminderOffer: profile.reminderTime !== null,
		weeklySummaryDismissedOn: null,
	};
}

function upgradeScenario(scenario) {
	return { ...scenario, terms: [], figures: [], likelyObjections: [], targetPatternIds: [] };
}

// A null `patternIds` or `missedCheckIds` means unknown, so the call is no evidence that a mistake has stopped.
function upgradeCall(callRecord) {
	return {
		...callRecord,
		localDate: getLocalDate(callRecord.startedAt),
		counterpartName: null,
		outcome: null,
		dealSummaryIt: null,
		adviceIt: null,
		missedCheckIds: null,
		patternIds: null,
	};
}

function getOutcome({ goalAchieved, goalProgress }) {
	if (goalAchieved) {
		return 'achieved';
	}
	return goalProgress >= MIN_PARTIAL_GOAL_PROGRESS ? 'partial' : 'missed';
}

function upgradeDebrief(debrief) {
	return {
		...debrief,
		outcome: getOutcome(debrief),
		adviceIt: null,
		previousAdvice: null,
		counterpartLimitIt: null,
		termResults: [],
		checks: [],
		upgrades: [],
		freezes: [],
		objections: debrief.objections.map((objection) => ({
			...objection,
			betterLineIt: `Rispondi all’obiezione: ${objection.objectionIt}`,
		})),
		hasPatternIds: false,
	};
}

function upgradeCallDetail(callDetail) {
	return {
		...callDetail,
		scenario: upgradeScenario(callDetail.scenario),
		turns: callDetail.turns.map((turn) => ({ ...turn, pendingSegments: [], hintCount: 0, retry: null })),
		lookups: [],
		debrief: callDetail.debrief && upgradeDebrief(callDetail.debrief),
	};
}

function upgradeMistake(mistake) {
	return { ...mistake, acceptedAlternatives: [], patternId: null };
}

function upgradeRepairSession(repairSession) {
	return { ...repairSession, localDate: getLocalDate(repairSession.startedAt), reviewedCardIds: [] };
}

function upgradeDrillSession(drillSession) {
	return { ...drillSession, localDate: getLocalDate(drillSession.startedAt), contrastResults: {} };
}

function upgradeDrillPool(drillPool) {
	return { ...drillPool, missedItemIds: [] };
}

function upgradeRehearsal(rehearsal) {
	const { scenario } = rehearsal;
	return {
		...rehearsal,
		counterpart: '',
		toughness: 'friendly',
		concessions: '',
		scenario: scenario && upgradeScenario(scenario),
		scenarioIds: scenario ? [scenario.id] : [],
		followUp: null,
	};
}

function upgradeEntitlement(record) {
	return record.id === ENTITLEMENT_RECORD_ID
		? { ...record, billingPlan: null, willRenew: null, hasPaymentIssue: false }
		: record;
}

const UPGRADES_FROM_VERSION_1 = {
	[PROFILES]: upgradeProfile,
	[CALLS]: upgradeCall,
	[CALL_DETAILS]: upgradeCallDetail,
	[MISTAKES]: upgradeMistake,
	[REPAIR_SESSIONS]: upgradeRepairSession,
	[DRILL_SESSIONS]: upgradeDrillSession,
	[DRILL_POOLS]: upgradeDrillPool,
	[REHEARSALS]: upgradeRehearsal,
	[ENTITLEMENTS]: upgradeEntitlement,
};

export function upgradeRecord(collection, record, version) {
	const upgradeFields = UPGRADES_FROM_VERSION_1[collection];
	return version === 1 && upgradeFields ? upgradeFields(record) : record;
}

/** `buildDebrief` returns a debrief as it first stored it. One that it stored in format 1 has no `version`. */
export function upgradeAnalysis({ version = 1, ...analysis }) {
	return version === 1
		? { ...upgradeDebrief(analysis), mistakes: analysis.mistakes.map(upgradeMistake) }
		: analysis;
}
