/** Maps day indexes and values to coordinates inside `bounds` (`{ left, right, top, bottom }`). */
export function createChartScale({ bounds, dayCount, axis }) {
	const { left, right, top, bottom } = bounds;

	return {
		bounds,
		getX: (dayIndex) => left + (dayIndex / (dayCount - 1)) * (right - left),
		getY: (value) => bottom - ((value - axis.min) / (axis.max - axis.min)) * (bottom - top),
	};
}

/** Returns the point of `series` that `scale` places horizontally closest to `x`. */
export function findNearestPoint(series, scale, x) {
	const distances = series.map((point) => Math.abs(scale.getX(point.dayIndex) - x));
	return series[distances.indexOf(Math.min(...distances))];
}
