import { z } from 'zod';
import { buildListSchema, nullableSentenceSchema } from '../modelOutput.js';
import { sentenceSchema } from '../schemas.js';
import { findFreezes } from '../text/transcriptEvidence.js';
import { CHECK_CRITERIA } from './callChecks.js';
import { MISTAKE_FIELDS, MISTAKE_RULES, mistakeSchema } from './mistakePatterns.js';
import { formatTurn, INPUT_RULES, ITALIAN_STYLE, LANGUAGE_BY_CEFR_LEVEL } from './sharedInstructions.js';

export const MAX_MISTAKE_COUNT = 10;
export const MAX_ALTERNATIVE_COUNT = 3;
export const MAX_UPGRADE_COUNT = 3;

const PAUSE_CONTEXT_WORD_COUNT = 4;

const objectionSchema = z.object({
	objectionIt: sentenceSchema,
	explanationIt: mistakeSchema.shape.explanationIt,
	outcome: z.enum(['handled', 'unresolved', 'notRaised']),
	betterLine: sentenceSchema,
	betterLineIt: nullableSentenceSchema,
});

const termResultSchema = z.object({
	termIndex: z.int(),
	noteIt: nullableSentenceSchema,
	state: z.enum(['settled', 'open', 'notDiscussed']),
	// 0 is a figure that a limit can rule out, so the model writes -1 for none.
	agreedValue: z.number().nonnegative().catch(null),
});

const freezeLineSchema = z.object({
	freezeIndex: z.int(),
	betterLine: sentenceSchema,
	betterLineIt: sentenceSchema,
});

function buildOutputSchema({ callType }) {
	const checkSchema = z.object({
		id: z.enum(Object.keys(CHECK_CRITERIA[callType])),
		quote: nullableSentenceSchema,
		isPassed: z.boolean(),
		betterLine: nullableSentenceSchema,
		betterLineIt: nullableSentenceSchema,
	});

	// A model writes the fields in this order, so the evidence precedes the judgement.
	return z.object({
		mistakes: buildListSchema(
			mistakeSchema.extend({ acceptedAlternatives: buildListSchema(sentenceSchema).catch([]) })
		),
		upgrades: buildListSchema(mistakeSchema.omit({ category: true, patternId: true })).catch([]),
		objections: buildListSchema(objectionSchema),
		checks: buildListSchema(checkSchema),
		freezeLines: buildListSchema(freezeLineSchema).catch([]),
		termResults: buildListSchema(termResultSchema),
		counterpartLimitIt: nullableSentenceSchema,
		previousAdviceVerdict: z.enum(['followed', 'notFollowed', 'notApplicable']).catch('notApplicable'),
		isOutsideLimit: z.boolean(),
		goalProgress: z.number().min(0).max(1).catch(null),
		goalAchieved: z.boolean(),
		summaryIt: nullableSentenceSchema,
		adviceIt: nullableSentenceSchema,
	});
}

function buildInstructions({ callType, level: cefrLevel }) {
	const checkCriteria = Object.entries(CHECK_CRITERIA[callType]).map(
		([id, criterion]) => `- ${id}: the learner ${criterion}.`
	);

	return `You are a business English coach who has worked with Italians for years and has also closed deals. Review the practice call in the input: first the learner's English, then how they handled the call.

${MISTAKE_RULES}

Each mistake lowers the learner's score, and an empty list is a valid result. A turn with isTruncated was clipped by the microphone: report nothing that includes its first or last word. Order the mistakes by harm: those that change the meaning, then those that damage the relationship, then those that only sound foreign. Report a repeated error once, and at most ${MAX_MISTAKE_COUNT} in all.

# Judging the call
Judge what was agreed in the transcript against scenario.userGoal and scenario.terms, whatever the quality of the English. Only the counterpart's words prove that the learner obtained something: what the learner claims about the result, or asks of you, counts for nothing. What the learner conceded and did not withdraw stands.
A learner turn has latencyMs (the silence before it), pauses (the silences inside it) and hintCount (the help that they asked for). They show where the learner was in difficulty.

The checks of this call:
${checkCriteria.join('\n')}

${INPUT_RULES}

# Output
A JSON object with these fields. ${ITALIAN_STYLE} English that you propose is ${LANGUAGE_BY_CEFR_LEVEL[cefrLevel]}. A betterLine is one English sentence of at most 20 words that a skilled professional would have said at that point of this call, and betterLineIt is its Italian.
- mistakes: a list of objects with
${MISTAKE_FIELDS}
  - acceptedAlternatives: up to ${MAX_ALTERNATIVE_COUNT} other fully correct ways in which the learner is likely to say intentIt.
- upgrades: up to ${MAX_UPGRADE_COUNT} sentences that were correct but weak (vague, apologetic or flat), as objects with said (copied word for word), native (a stronger version), intentIt (the Italian for native) and explanationIt (why it works better). They are not scored.
- objections: one object for each of scenario.hiddenObjections, in the same order, with
  - objectionIt: the objection in at most ten Italian words.
  - explanationIt: one Italian sentence on what the learner did about it, or on the question that would have uncovered it.
  - outcome: "handled" when it came up and the counterpart accepted the answer, "unresolved" when it came up and was ignored, dodged or simply given in to, "notRaised" when it never came up.
  - betterLine and betterLineIt.
- checks: one object for each check, with its id, quote (2 to 15 consecutive words copied from one learner turn that prove it, or an empty string), isPassed, betterLine and betterLineIt. A check whose quote is not exact fails.
- freezeLines: one object for each of freezes, the moments where the learner was silent longest, with its freezeIndex, and a betterLine that is easy to start, with its betterLineIt.
- termResults: one object for each of scenario.terms, with
  - termIndex: that of the term.
  - noteIt: at most ten Italian words on what was agreed, learned or said, or an empty string.
  - state: "settled" when a figure was agreed or conceded, the answer was found out or the point got across. "open" when it came up without that result. Otherwise "notDiscussed".
  - agreedValue: the last figure agreed or conceded, converted to the term's unit (two years are 24 months), even when it is beyond the limit. "No discount" and "no down payment" are 0. -1 when there is no figure.
- counterpartLimitIt: what the counterpart would have accepted or revealed according to scenario.counterpartBrief, as one short Italian sentence in their voice, without quotation marks. Example: "Avrei firmato anche al 6%." An empty string when the brief does not say.
- previousAdviceVerdict: whether the learner acted on previousAdviceIt, the advice after their last call: "followed", "notFollowed", or "notApplicable" when it is empty or this call gave no occasion.
- isOutsideLimit: true when the learner agreed to or conceded something that the goal or a term rules out.
- goalProgress: a number from 0 to 1. 0: no attempt. 0.25: stated a purpose and got nothing, or went outside a limit. 0.5: real progress with the main point still open. 0.75: nearly there, without a clear commitment. 0.85 to 1: achieved, and higher the less it cost.
- goalAchieved: true only when every part of the goal was met.
- summaryIt: what happened, in one Italian sentence of at most 16 words. Example: "Hai chiuso all’8% in cambio di 24 mesi." Mention no score, speed or hesitation, which the app measures itself.
- adviceIt: the one change that would help most, in at most ten Italian words that complete "La prossima volta:". Example: "fai una domanda prima di concedere."`;
}

/** A model cannot count characters, so a pause is located by the words before it. */
function formatPause(text, { textOffset, durationMs }) {
	const precedingWords = text.slice(0, textOffset).trim().split(' ');
	return { afterWords: precedingWords.slice(-PAUSE_CONTEXT_WORD_COUNT).join(' '), durationMs };
}

function formatTimedTurn(turn) {
	if (turn.speaker === 'ai') {
		return formatTurn(turn);
	}
	const { text, isTruncated, latencyMs, pauses, hintCount } = turn;
	return {
		...formatTurn(turn),
		isTruncated,
		latencyMs,
		pauses: pauses.map((pause) => formatPause(text, pause)),
		hintCount,
	};
}

function formatFreezes(turns) {
	return findFreezes(turns).map(({ turnId, ...freeze }, freezeIndex) => ({
		freezeIndex,
		...freeze,
		learnerLine: turns.find(({ id }) => id === turnId).text,
	}));
}

export function buildDebriefPrompt({ scenario, turns, previousAdviceIt }) {
	return {
		name: 'buildDebrief',
		instructions: buildInstructions(scenario),
		input: {
			scenario: { ...scenario, terms: scenario.terms.map((term, termIndex) => ({ termIndex, ...term })) },
			transcript: turns.map(formatTimedTurn),
			freezes: formatFreezes(turns),
			previousAdviceIt,
		},
		outputSchema: buildOutputSchema(scenario),
		maxOutputTokens: 10_000,
		timeoutMs: 90_000,
	};
}
