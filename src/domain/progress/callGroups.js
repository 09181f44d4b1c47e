import { getLocalDate } from '../time/localDate.js';

/** Returns `[{ date, calls }]` by the local date of `startedAt`. Groups and calls keep the order of `calls`. */
export function groupCallsByDate(calls) {
	const groupsByDate = new Map();
	for (const call of calls) {
		const date = getLocalDate(call.startedAt);
		if (!groupsByDate.has(date)) {
			groupsByDate.set(date, { date, calls: [] });
		}
		groupsByDate.get(date).calls.push(call);
	}
	return [...groupsByDate.values()];
}
