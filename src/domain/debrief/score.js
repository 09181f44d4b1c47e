import { removeFloatingPointError, scaleLinearly } from '../math.js';

export const MAX_SCORE = 100;
export const MAX_POINTS = { goal: 40, accuracy: 30, fluency: 30 };
export const TARGET_WPM_RANGE = { min: 110, max: 150 };

// Without this minimum a silent call would have no mistakes and full accuracy points.
export const MIN_SCORED_WORD_COUNT = 20;

const ZERO_ACCURACY_MISTAKE_COUNT = 10;
const FLUENCY_POINTS_PER_METRIC = 10;

function roundPoints(points) {
	return Math.round(removeFloatingPointError(points));
}

function calculateAccuracyPoints(mistakeCount) {
	return MAX_POINTS.accuracy * scaleLinearly(mistakeCount, { full: 0, zero: ZERO_ACCURACY_MISTAKE_COUNT });
}

function calculateFluencyPoints({ wpm, hesitationsPerMin, avgLatencyMs }) {
	const wpmFraction = Math.min(
		scaleLinearly(wpm, { full: TARGET_WPM_RANGE.min, zero: 50 }),
		scaleLinearly(wpm, { full: TARGET_WPM_RANGE.max, zero: 210 })
	);
	const hesitationFraction = scaleLinearly(hesitationsPerMin, { full: 2, zero: 12 });
	const latencyFraction = scaleLinearly(avgLatencyMs, { full: 1500, zero: 6000 });

	return FLUENCY_POINTS_PER_METRIC * (wpmFraction + hesitationFraction + latencyFraction);
}

export function hasEnoughWords({ wordCount }) {
	return wordCount >= MIN_SCORED_WORD_COUNT;
}

export function calculateScore({ goalProgress, mistakeCount, ...metrics }) {
	const goal = roundPoints(MAX_POINTS.goal * goalProgress);
	const accuracy = hasEnoughWords(metrics) ? roundPoints(calculateAccuracyPoints(mistakeCount)) : 0;
	const fluency = hasEnoughWords(metrics) ? roundPoints(calculateFluencyPoints(metrics)) : 0;

	return { total: goal + accuracy + fluency, goal, accuracy, fluency };
}
