/** Returns `[{ date, calls }]` by `localDate`. Groups and calls keep the order of `calls`. */
export function groupCallsByDate(calls) {
	const groupsByDate = new Map();
	for (const callRecord of calls) {
		const date = callRecord.localDate;
		if (!groupsByDate.has(date)) {
			groupsByDate.set(date, { date, calls: [] });
		}
		groupsByDate.get(date).calls.push(callRecord);
	}
	return [...groupsByDate.values()];
}
