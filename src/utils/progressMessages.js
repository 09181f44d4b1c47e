import { MIN_SCORED_WORD_COUNT } from '../domain/debrief/score.js';
import { COMPARED_CALL_COUNT, MIN_COMPARISON_CALL_COUNT } from '../domain/progress/trends.js';
import { countDaysBetween } from '../domain/time/localDate.js';
import { SECOND_MS } from '../domain/time/units.js';
import { formatLongDate, formatShortRelativeDate, prefixArticle } from './formatDate.js';
import { formatCount } from './formatNumber.js';
import { formatList } from './formatText.js';

export const TREND_DESCRIPTIONS = { better: 'In miglioramento', worse: 'In peggioramento', equal: 'Stabile' };

const METRIC_NOUNS = {
	score: 'il punteggio',
	wpm: 'il ritmo',
	hesitationsPerMin: 'le esitazioni',
	avgLatencyMs: 'il tempo di risposta',
};

// The text presents the last calls as the present, so it gives an age only when they are at most half as old.
function formatTimeAgo({ firstCallsDate, lastCallsDate }, today) {
	const dayCount = countDaysBetween(firstCallsDate, today);
	if (dayCount < 2 || countDaysBetween(lastCallsDate, today) > dayCount / 2) {
		return 'qualche call fa';
	}
	if (dayCount < 14) {
		return `${dayCount}\u00A0giorni fa`;
	}
	if (dayCount < 25) {
		return `${Math.round(dayCount / 7)}\u00A0settimane fa`;
	}
	const monthCount = Math.round(dayCount / 30);
	return monthCount === 1 ? 'un mese fa' : `${monthCount}\u00A0mesi fa`;
}

function describeMainChange({ metricName, difference }) {
	const amount = Math.abs(difference);
	const direction = difference > 0 ? 'in più' : 'in meno';

	if (metricName === 'score') {
		return `fai ${amount} punti ${direction}`;
	}
	if (metricName === 'wpm') {
		return `dici ${amount} parole ${direction} al minuto`;
	}
	if (metricName === 'hesitationsPerMin') {
		return `hai ${formatCount(amount, 'esitazione', 'esitazioni')} ${direction} al minuto`;
	}
	const secondsText = formatCount(amount / SECOND_MS, 'secondo', 'secondi');
	return `rispondi ${secondsText} ${difference > 0 ? 'più tardi' : 'prima'}`;
}

/** Returns `{ title, description }`: the largest change in either direction, and every metric that got worse. */
export function describeComparison(comparison, today) {
	const { changes, hasDifficultyRisen } = comparison;
	const timeAgo = formatTimeAgo(comparison, today);
	// A change of `wpm` within its target range is neither better, worse nor stable.
	const mainChange =
		changes.find(({ trend }) => trend !== 'equal') ?? changes.find(({ isStable }) => !isStable);
	const worseNouns = changes
		.filter(({ trend }) => trend === 'worse')
		.map(({ metricName }) => METRIC_NOUNS[metricName]);
	const difficultyNote = hasDifficultyRisen ? ' Le ultime call, però, erano più difficili.' : '';

	return {
		title: mainChange
			? `Rispetto a ${timeAgo}, ${describeMainChange(mainChange)}.`
			: `Risultati stabili rispetto a ${timeAgo}.`,
		description:
			worseNouns.length > 0 ? `In peggioramento: ${formatList(worseNouns)}.${difficultyNote}` : null,
	};
}

/** Returns the `{ title, description }` that open Progress, from the result of `summarizePeriod`. */
export function describePeriod({ callCount, scoredCalls, comparison }, period) {
	if (comparison) {
		return describeComparison(comparison, period.endDate);
	}
	const unscoredNote =
		callCount > scoredCalls.length
			? ` Contano quelle con il debrief e almeno ${MIN_SCORED_WORD_COUNT} parole.`
			: '';
	if (scoredCalls.length === 0) {
		return {
			title: `Nessuna call valutata negli ultimi ${period.dayCount} giorni.`,
			description: `I grafici ripartono dalla tua prossima call.${unscoredNote}`,
		};
	}
	const missingCallCount = MIN_COMPARISON_CALL_COUNT - scoredCalls.length;
	return {
		title: `Ancora ${missingCallCount === 1 ? 'una' : missingCallCount} call per sapere se stai migliorando.`,
		description: `Confrontiamo le prime ${COMPARED_CALL_COUNT} call del periodo con le ultime ${COMPARED_CALL_COUNT}.${unscoredNote}`,
	};
}

/** "↑ 18 dalle prime 3" */
export function describeChange(metric, { difference }) {
	if (difference === 0) {
		return `Come nelle prime ${COMPARED_CALL_COUNT}`;
	}
	const arrow = difference > 0 ? '↑' : '↓';
	return `${arrow} ${metric.formatValue(Math.abs(difference))} dalle prime ${COMPARED_CALL_COUNT}`;
}

/** "5 gen · 1 call", "Oggi · media di 2 call" */
export function describePoint({ date, callCount }, today) {
	return `${formatShortRelativeDate(date, today)} · ${callCount === 1 ? '1 call' : `media di ${callCount} call`}`;
}

function describeValue(metric, point) {
	return `${metric.formatValue(point[metric.name])} ${prefixArticle('il', formatLongDate(point.date))}`;
}

/** The text that replaces a chart for screen readers. `series` has at least one point. */
export function summarizeSeries(metric, series) {
	const firstValue = describeValue(metric, series[0]);
	if (series.length === 1) {
		return `${metric.label}: ${firstValue}.`;
	}
	const values = series.map((point) => point[metric.name]);
	return [
		`${metric.label}: da ${firstValue} a ${describeValue(metric, series.at(-1))}.`,
		`Minimo ${metric.formatValue(Math.min(...values))}, massimo ${metric.formatValue(Math.max(...values))},`,
		`su ${series.length} giorni con call.`,
	].join(' ');
}

/** "In 5 delle ultime 8 call" */
export function describePatternFrequency({ recentOccurrences, recentCallCount }) {
	const callCount = recentOccurrences.length;
	if (recentCallCount === callCount) {
		return callCount === 1 ? 'In 1 call su 1' : `Nelle ultime ${callCount} call`;
	}
	return recentCallCount === 0
		? `Mai nelle ultime ${callCount} call`
		: `In ${recentCallCount} delle ultime ${callCount} call`;
}

/** "Non lo fai da 3 call" */
export function describePatternRecency({ callsSinceLastCount }) {
	if (callsSinceLastCount === 0) {
		return 'C’era nell’ultima call valutata';
	}
	return callsSinceLastCount === 1
		? 'Non c’era nell’ultima call valutata'
		: `Non lo fai da ${callsSinceLastCount} call`;
}

/** "3 minuti su 10", "12 minuti: obiettivo raggiunto" */
export function describeGoalProgress(practiceMinutes, dailyGoalMin) {
	const minutesText = formatCount(practiceMinutes, 'minuto', 'minuti');
	return practiceMinutes < dailyGoalMin
		? `${minutesText} su ${dailyGoalMin}`
		: `${minutesText}: obiettivo raggiunto`;
}
