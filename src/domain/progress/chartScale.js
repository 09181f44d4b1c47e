// An axis is `{ min, max, ticks }`, in the unit of its values.
import { MAX_SCORE } from '../debrief/score.js';

const SCORE_TICK_UNIT = 10;
const BAND_AXIS_STEP = 10;
const MIN_TICK_GAP_RATIO = 0.15;

/** Returns an axis from 0 that covers `values`, with three ticks at multiples of `tickUnit`. */
export function buildZeroBasedAxis(values, tickUnit) {
	const tickStep = tickUnit * Math.max(1, Math.ceil(Math.max(...values) / tickUnit / 2));

	return { min: 0, max: 2 * tickStep, ticks: [0, tickStep, 2 * tickStep] };
}

/** Returns an axis that covers `values` and `band`. An end of the axis has no tick when it is close to `band`. */
export function buildBandAxis(values, band) {
	const min = BAND_AXIS_STEP * Math.floor(Math.min(band.min - BAND_AXIS_STEP, ...values) / BAND_AXIS_STEP);
	const max = BAND_AXIS_STEP * Math.ceil(Math.max(band.max, ...values) / BAND_AXIS_STEP);
	const minTickGap = (max - min) * MIN_TICK_GAP_RATIO;
	const lowerTicks = band.min - min >= minTickGap ? [min] : [];
	const upperTicks = max - band.max >= minTickGap ? [max] : [];

	return { min, max, ticks: [...lowerTicks, band.min, band.max, ...upperTicks] };
}

/** Returns an axis that ends at the maximum score and covers `scores`, with three ticks at multiples of 10. */
export function buildScoreAxis(scores) {
	const { ticks } = buildZeroBasedAxis(
		scores.map((score) => MAX_SCORE - score),
		SCORE_TICK_UNIT
	);
	const scoreTicks = ticks.map((tick) => MAX_SCORE - tick).reverse();

	return { min: scoreTicks[0], max: MAX_SCORE, ticks: scoreTicks };
}

/** Maps day indexes and values to coordinates inside `bounds` (`{ left, right, top, bottom }`). */
export function createChartScale({ bounds, lastDayIndex, axis }) {
	const { left, right, top, bottom } = bounds;

	return {
		bounds,
		getX: (dayIndex) => left + (dayIndex / Math.max(1, lastDayIndex)) * (right - left),
		getY: (value) => bottom - ((value - axis.min) / (axis.max - axis.min)) * (bottom - top),
	};
}

/** Returns the point of `series` that `scale` places horizontally closest to `x`. */
export function findNearestPoint(series, scale, x) {
	const distances = series.map((point) => Math.abs(scale.getX(point.dayIndex) - x));
	return series[distances.indexOf(Math.min(...distances))];
}
