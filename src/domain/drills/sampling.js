export function pickRandomValue(values, random) {
	return values[Math.floor(random() * values.length)];
}

export function shuffleValues(values, random) {
	return values
		.map((value) => ({ value, sortKey: random() }))
		.sort((first, second) => first.sortKey - second.sortKey)
		.map(({ value }) => value);
}
