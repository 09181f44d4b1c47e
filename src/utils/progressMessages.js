import { formatLongDate, formatShortDate, prefixArticle } from './formatDate.js';

const TREND_DESCRIPTIONS = { better: 'In miglioramento', worse: 'In peggioramento', equal: 'Stabile' };

/** "↑ 32 in 30 giorni" */
export function describeChange({ metric, difference, dayCount }) {
	if (difference === 0) {
		return 'Stabile';
	}
	return `${difference > 0 ? '↑' : '↓'} ${metric.formatValue(Math.abs(difference))} in ${dayCount} giorni`;
}

/** "5 gen · 1 call", "Oggi · media di 2 call" */
export function describePoint({ date, callCount }, today) {
	const dateText = date === today ? 'Oggi' : formatShortDate(date);
	return callCount === 1 ? `${dateText} · 1 call` : `${dateText} · media di ${callCount} call`;
}

function describeValue(metric, point) {
	return `${metric.formatValue(point[metric.name])} ${prefixArticle('il', formatLongDate(point.date))}`;
}

/** The text that replaces a chart for screen readers. `series` has at least one point. */
export function summarizeSeries({ metric, series, trend }) {
	const firstValue = describeValue(metric, series[0]);
	if (series.length === 1) {
		return `${metric.label}: ${firstValue}.`;
	}
	const values = series.map((point) => point[metric.name]);
	return [
		`${metric.label}: da ${firstValue} a ${describeValue(metric, series.at(-1))}.`,
		`${TREND_DESCRIPTIONS[trend]}.`,
		`Minimo ${metric.formatValue(Math.min(...values))}, massimo ${metric.formatValue(Math.max(...values))},`,
		`su ${series.length} giorni con call.`,
	].join(' ');
}
