import { MISTAKE_CATEGORIES } from '../../../constants/mistakeCategories.js';
import { MISTAKE_PATTERNS } from '../../../constants/mistakePatterns.js';
import { DAY_MS } from '../time/units.js';

const WEAK_POINT_COUNT = 3;
const WEAK_POINT_PERIOD_MS = 30 * DAY_MS;

/** A saved phrase with no `said` is a mistake record, but the user did not get it wrong. */
export function isSpokenMistake(mistake) {
	return mistake.said !== null;
}

/** Returns `[[key, count]]` for every key of `catalogue` as a value of `fieldName`, most frequent first. */
function countMistakesByField({ mistakes, fieldName, catalogue, since }) {
	const sinceIso = since.toISOString();
	const recentMistakes = mistakes.filter(
		(mistake) => mistake.createdAt >= sinceIso && isSpokenMistake(mistake)
	);
	const counts = new Map(Object.keys(catalogue).map((key) => [key, 0]));
	for (const mistake of recentMistakes) {
		const key = mistake[fieldName];
		if (counts.has(key)) {
			counts.set(key, counts.get(key) + 1);
		}
	}
	return [...counts].sort(([, count], [, otherCount]) => otherCount - count);
}

function getTopKeys({ now, ...countOptions }) {
	return countMistakesByField({ ...countOptions, since: new Date(now.getTime() - WEAK_POINT_PERIOD_MS) })
		.filter(([, count]) => count > 0)
		.slice(0, WEAK_POINT_COUNT)
		.map(([key]) => key);
}

/** Returns `[{ category, count }]` for every category, most frequent first. `since` is a Date. */
export function countMistakesByCategory(mistakes, since) {
	return countMistakesByField({ mistakes, fieldName: 'category', catalogue: MISTAKE_CATEGORIES, since }).map(
		([category, count]) => ({ category, count })
	);
}

export function getTopCategories(mistakes, now) {
	return getTopKeys({ mistakes, fieldName: 'category', catalogue: MISTAKE_CATEGORIES, now });
}

export function getTopPatternIds(mistakes, now) {
	return getTopKeys({ mistakes, fieldName: 'patternId', catalogue: MISTAKE_PATTERNS, now });
}

/**
 * Returns 1 for the user's first mistake of its pattern, 2 for the second and so on, or null without a pattern.
 * The mistakes of a call share `createdAt`, so `debriefMistakeIds` (the debrief's `mistakeIds`) orders them.
 */
export function getPatternOccurrenceNumber({ mistake, mistakes, debriefMistakeIds }) {
	if (mistake.patternId === null) {
		return null;
	}
	const precedingIds = debriefMistakeIds.slice(0, debriefMistakeIds.indexOf(mistake.id));
	const earlierMistakes = mistakes.filter(
		(other) =>
			other.patternId === mistake.patternId &&
			isSpokenMistake(other) &&
			(other.createdAt < mistake.createdAt || precedingIds.includes(other.id))
	);
	return earlierMistakes.length + 1;
}
