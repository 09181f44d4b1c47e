import { MISTAKE_CATEGORIES } from '../../../constants/mistakeCategories.js';
import { DAY_MS } from '../time/units.js';

const WEAK_POINT_COUNT = 3;
const WEAK_POINT_PERIOD_MS = 30 * DAY_MS;

/** Returns `[{ category, count }]` for every category, most frequent first. `since` is a Date. */
export function countMistakesByCategory(mistakes, since) {
	const sinceIso = since.toISOString();
	const recentMistakes = mistakes.filter((mistake) => mistake.said !== null && mistake.createdAt >= sinceIso);

	return Object.keys(MISTAKE_CATEGORIES)
		.map((category) => ({
			category,
			count: recentMistakes.filter((mistake) => mistake.category === category).length,
		}))
		.sort((first, second) => second.count - first.count);
}

export function getTopCategories(mistakes, now) {
	return countMistakesByCategory(mistakes, new Date(now.getTime() - WEAK_POINT_PERIOD_MS))
		.filter(({ count }) => count > 0)
		.slice(0, WEAK_POINT_COUNT)
		.map(({ category }) => category);
}
