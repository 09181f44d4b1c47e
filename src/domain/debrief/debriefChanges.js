// In both plans, `records` is the stored `{ profile, callRecords, difficulties, mistakes, cards }`.
import { describeDeal } from '../../utils/termMessages.js';
import { buildSave } from '../records/changes.js';
import { CALLS, CALL_DETAILS, DIFFICULTIES } from '../records/collections.js';
import { planMistakeDeletion, planMistakeSaves } from '../repairs/repairCards.js';
import { getDifficulty, getNextDifficulty } from './difficulty.js';
import { calculateScore } from './score.js';
import { listJudgedTerms } from './strategy.js';

/** The call's summary repeats these fields of `debrief`, so that Home and Progress load no call detail. */
function summarizeDebrief({ scenario, debrief, mistakes }) {
	const { outcome, adviceIt, checks, mistakeIds, hasPatternIds } = debrief;
	const patternIds = mistakes
		.filter(({ id, patternId }) => patternId !== null && mistakeIds.includes(id))
		.map(({ patternId }) => patternId);

	return {
		outcome,
		dealSummaryIt: describeDeal(listJudgedTerms({ scenario, debrief })),
		adviceIt,
		missedCheckIds: checks.length > 0 ? checks.filter((check) => !check.isPassed).map(({ id }) => id) : null,
		patternIds: hasPatternIds ? [...new Set(patternIds)] : null,
	};
}

// The call's summary is last: its status 'done' marks the whole change list as stored.
function planScoring({ callRecord, detail, debrief, mistakes, records, now }) {
	const mistakeCount = debrief.mistakeIds.length;
	const { total: score, ...scoreParts } = calculateScore({
		...callRecord.metrics,
		goalProgress: debrief.goalProgress,
		mistakeCount,
	});
	const summary = summarizeDebrief({ scenario: detail.scenario, debrief, mistakes });
	const scoredCall = { ...callRecord, ...summary, status: 'done', score, mistakeCount };

	const difficulty = getDifficulty({ ...records, callType: callRecord.callType });
	const callRecords = records.callRecords.map((other) => (other.id === callRecord.id ? scoredCall : other));
	const nextDifficulty = getNextDifficulty({ difficulty, callRecord: scoredCall, callRecords });
	const hasDifficultyChanged = nextDifficulty !== difficulty.level;
	const newDifficulty = hasDifficultyChanged ? nextDifficulty : (detail.debrief?.newDifficulty ?? null);

	return [
		buildSave(CALL_DETAILS, { ...detail, debrief: { ...debrief, score, scoreParts, newDifficulty } }),
		...(hasDifficultyChanged
			? [buildSave(DIFFICULTIES, { ...difficulty, level: nextDifficulty, lastChangedAt: now.toISOString() })]
			: []),
		buildSave(CALLS, scoredCall),
	];
}

/** Stores `analysis`, the response of `buildDebrief`: its mistakes and their cards, the score and the difficulty. */
export function planDebrief({ callRecord, detail, analysis, records, now, createId }) {
	const { mistakes: reportedMistakes, ...assessment } = analysis;
	const mistakesToSave = reportedMistakes.map((mistake) => ({
		...mistake,
		callId: callRecord.id,
		createdAt: callRecord.endedAt,
	}));
	const debrief = {
		callId: callRecord.id,
		...callRecord.metrics,
		...assessment,
		mistakeIds: mistakesToSave.map((mistake) => mistake.id),
	};

	return [
		...planMistakeSaves({ mistakesToSave, mistakes: records.mistakes, cards: records.cards, now, createId }),
		...planScoring({
			callRecord: { ...callRecord, isDebriefUnread: true },
			detail,
			debrief,
			mistakes: mistakesToSave,
			records,
			now,
		}),
	];
}

/** Removes a misrecognized `mistake` and scores the call again. */
export function planMistakeDismissal({ callRecord, detail, mistake, records, now }) {
	const debrief = {
		...detail.debrief,
		mistakeIds: detail.debrief.mistakeIds.filter((id) => id !== mistake.id),
	};

	return [
		...planMistakeDeletion({ mistake, cards: records.cards }),
		...planScoring({ callRecord, detail, debrief, mistakes: records.mistakes, records, now }),
	];
}
