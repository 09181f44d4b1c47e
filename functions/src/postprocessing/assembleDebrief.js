import { CHECK_CRITERIA } from '../prompts/callChecks.js';
import { MAX_ALTERNATIVE_COUNT, MAX_MISTAKE_COUNT, MAX_UPGRADE_COUNT } from '../prompts/debriefPrompt.js';
import { findFreezes, isUserQuote, verifyCorrections } from '../text/transcriptEvidence.js';
import { includesPhrase, isSamePhrase } from '../text/words.js';
import { hasLimit, judgeTerm } from './terms.js';

const DEBRIEF_VERSION = 2;

// `goalProgress` replaces a value outside 0 to 1, and is also the maximum when the model is overruled or the
// deal is outside the limit.
const OUTCOME_DEFAULTS = {
	achieved: { goalProgress: 0.85, summaryIt: 'Hai ottenuto quello che volevi.' },
	partial: {
		goalProgress: 0.5,
		summaryIt: 'Hai fatto dei passi avanti, ma il punto principale resta aperto.',
	},
	missed: { goalProgress: 0.25, summaryIt: 'La call si è chiusa senza il risultato che cercavi.' },
	outsideLimit: { goalProgress: 0.25, summaryIt: 'Hai accettato condizioni oltre il tuo limite.' },
};

function getOutcome(output, terms, termResults) {
	// Without a numeric term, a limit exists only in the text of the goal, which only the model can read.
	const isOutsideLimit = terms.some(hasLimit)
		? termResults.some(({ status }) => status === 'outsideLimit')
		: output.isOutsideLimit;
	if (isOutsideLimit) {
		return 'outsideLimit';
	}
	if (output.goalAchieved && !output.isOutsideLimit) {
		return 'achieved';
	}
	return output.goalProgress >= OUTCOME_DEFAULTS.partial.goalProgress ? 'partial' : 'missed';
}

function judgeGoal(output, terms) {
	const termResults = terms.map((term, index) =>
		judgeTerm(
			term,
			output.termResults.find(({ termIndex }) => termIndex === index)
		)
	);
	const outcome = getOutcome(output, terms, termResults);
	const defaults = OUTCOME_DEFAULTS[outcome];
	const goalAchieved = outcome === 'achieved';
	const goalProgress = output.goalProgress ?? defaults.goalProgress;
	const isOutsideLimit = outcome === 'outsideLimit';
	const isOverruled = goalAchieved !== output.goalAchieved || isOutsideLimit !== output.isOutsideLimit;
	return {
		termResults,
		outcome,
		goalAchieved,
		goalProgress:
			isOverruled || isOutsideLimit ? Math.min(goalProgress, defaults.goalProgress) : goalProgress,
		summaryIt: isOverruled ? defaults.summaryIt : (output.summaryIt ?? defaults.summaryIt),
	};
}

function verifyCheck(id, reports, turns) {
	const { isPassed, quote, betterLine, betterLineIt } = reports.find((report) => report.id === id) ?? {};
	const emptyCheck = { id, isPassed: false, quote: null, betterLine: null, betterLineIt: null };
	if (isPassed && quote && isUserQuote(quote, turns)) {
		return { ...emptyCheck, isPassed, quote };
	}
	return betterLine && betterLineIt ? { ...emptyCheck, betterLine, betterLineIt } : emptyCheck;
}

function selectAlternatives({ said, native, acceptedAlternatives }) {
	return acceptedAlternatives
		.filter((alternative) => !isSamePhrase(alternative, said) && !isSamePhrase(alternative, native))
		.slice(0, MAX_ALTERNATIVE_COUNT);
}

/** An upgrade is presented as correct English, so it cannot overlap a mistake. */
function selectUpgrades(upgrades, mistakes) {
	return upgrades
		.filter(
			({ said }) =>
				!mistakes.some((mistake) => includesPhrase(said, mistake.said) || includesPhrase(mistake.said, said))
		)
		.slice(0, MAX_UPGRADE_COUNT);
}

/** `betterLineIt` is the prompt of the card when the user saves `betterLine`. */
function completeObjection(objection) {
	return {
		...objection,
		betterLineIt: objection.betterLineIt ?? `Rispondi all’obiezione: ${objection.objectionIt}`,
	};
}

function addFreezeLines(freezes, freezeLines) {
	return freezes.flatMap((freeze, index) => {
		const line = freezeLines.find(({ freezeIndex }) => freezeIndex === index);
		return line ? [{ ...freeze, betterLine: line.betterLine, betterLineIt: line.betterLineIt }] : [];
	});
}

/** The app shows `adviceIt` after "La prossima volta:". */
function formatAdvice(adviceIt) {
	return adviceIt
		.replace(/^la prossima volta[:,]? /i, '')
		.replace(/^\p{Lu}/u, (letter) => letter.toLowerCase());
}

function judgePreviousAdvice(adviceIt, verdict) {
	return adviceIt && verdict !== 'notApplicable' ? { adviceIt, isFollowed: verdict === 'followed' } : null;
}

/** Builds the response of `buildDebrief` from its parsed `request` and the model's parsed `output`. */
export function assembleDebrief({ request, output, createId }) {
	const { scenario, turns, previousAdviceIt } = request;
	const mistakes = verifyCorrections(output.mistakes, turns);

	return {
		version: DEBRIEF_VERSION,
		...judgeGoal(output, scenario.terms),
		adviceIt: output.adviceIt && formatAdvice(output.adviceIt),
		previousAdvice: judgePreviousAdvice(previousAdviceIt, output.previousAdviceVerdict),
		counterpartLimitIt: output.counterpartLimitIt,
		checks: Object.keys(CHECK_CRITERIA[scenario.callType]).map((id) => verifyCheck(id, output.checks, turns)),
		objections: output.objections.slice(0, scenario.hiddenObjections.length).map(completeObjection),
		freezes: addFreezeLines(findFreezes(turns), output.freezeLines),
		upgrades: selectUpgrades(verifyCorrections(output.upgrades, turns), mistakes),
		mistakes: mistakes
			.slice(0, MAX_MISTAKE_COUNT)
			.map((mistake) => ({ ...mistake, id: createId(), acceptedAlternatives: selectAlternatives(mistake) })),
		hasPatternIds: true,
	};
}
