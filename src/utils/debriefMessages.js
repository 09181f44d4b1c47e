import { CALL_CHECKS } from '../../constants/callChecks.js';
import { MIN_DEBRIEF_DURATION_MS } from '../domain/call/callRules.js';
import { TARGET_WPM_RANGE } from '../domain/debrief/score.js';
import { getCounterpartFirstName } from '../domain/scenario/counterpart.js';
import { MINUTE_MS } from '../domain/time/units.js';
import { formatCount, formatSeconds } from './formatNumber.js';
import { formatAmount } from './termMessages.js';

export const ADVICE_PREFIX = 'La prossima volta:';
export const BETTER_LINE_CAPTION = 'Potevi dire';

export const SCORE_PARTS = {
	goal: { label: 'Obiettivo', description: 'Quanto hai ottenuto di quello che volevi' },
	accuracy: { label: 'Precisione', description: 'Ogni errore di inglese costa 3 punti' },
	fluency: {
		label: 'Fluidità',
		description: `Da ${TARGET_WPM_RANGE.min} a ${TARGET_WPM_RANGE.max} parole al minuto, poche esitazioni e risposte pronte`,
	},
};

export const OBJECTION_OUTCOMES = {
	handled: { label: 'Superata', icon: 'checkmark', tone: 'success', lineCaption: 'Un altro modo di dirlo' },
	unresolved: {
		label: 'Rimasta aperta',
		icon: 'alert-circle',
		tone: 'warning',
		lineCaption: BETTER_LINE_CAPTION,
	},
	notRaised: { label: 'Non emersa', icon: 'eye-off', tone: 'neutral', lineCaption: BETTER_LINE_CAPTION },
};

const TALKING_POINT_RESULTS = {
	findOut: { met: 'ora lo sai', missed: 'resta da scoprire', notDiscussed: 'non se n’è parlato' },
	getAcross: { met: 'messaggio arrivato', missed: 'resta da far capire', notDiscussed: 'non se n’è parlato' },
};
const AMOUNT_RESULTS = {
	met: 'entro il limite',
	outsideLimit: 'oltre il limite',
	missed: 'In sospeso',
	notDiscussed: 'Non discusso',
};

/** Takes an element of `listJudgedTerms`, and returns "8%, entro il limite", "In sospeso" or "ora lo sai". */
export function describeTermResult({ kind, unit, status, agreedValue }) {
	if (unit === null) {
		return TALKING_POINT_RESULTS[kind][status];
	}
	const result = AMOUNT_RESULTS[status];
	return agreedValue === null ? result : `${formatAmount(agreedValue, unit)}, ${result}`;
}

export function describePreviousAdvice({ adviceIt, previousAdvice }) {
	if (previousAdvice.isFollowed) {
		return `Hai seguito l’ultimo consiglio: ${previousAdvice.adviceIt}`;
	}
	return previousAdvice.adviceIt === adviceIt
		? 'È lo stesso consiglio dell’ultima volta.'
		: `Resta da seguire l’ultimo consiglio: ${previousAdvice.adviceIt}`;
}

export function getCounterpartLimitCaption(scenario) {
	return `Quello che ${getCounterpartFirstName(scenario)} non ti ha detto`;
}

/** Returns the checks of `debrief` with their `title`. A newer server can send an `id` that has none. */
export function listTitledChecks({ scenario, debrief }) {
	return debrief.checks.flatMap((check) => {
		const titles = CALL_CHECKS[scenario.callType].find(({ id }) => id === check.id);
		return titles ? [{ ...check, title: check.isPassed ? titles.passedTitle : titles.missedTitle }] : [];
	});
}

export function describeShortCall({ durationSec }) {
	const durationText = formatCount(durationSec, 'secondo', 'secondi');
	return `La call è durata ${durationText}. Per il debrief servono almeno ${MIN_DEBRIEF_DURATION_MS / MINUTE_MS} minuti.`;
}

export function describeFreeze({ kind, durationMs }) {
	return `${formatSeconds(durationMs)} ${kind === 'latency' ? 'prima di rispondere' : 'a metà risposta'}`;
}
