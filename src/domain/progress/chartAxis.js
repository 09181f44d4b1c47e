// An axis is `{ min, max, ticks }`, in the unit of its values.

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
