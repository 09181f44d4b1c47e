export function capitalizeText(text) {
	return text.charAt(0).toUpperCase() + text.slice(1);
}

/** ['a', 'b', 'c'] -> "a, b e c". Hermes has no Intl.ListFormat. */
export function formatList(items) {
	return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} e ${items.at(-1)}`;
}

/** Returns `text` without line breaks, cut after `maxLength` code points with an ellipsis. */
export function truncateToLine(text, maxLength) {
	const characters = Array.from(text.replace(/\s+/g, ' '));
	return characters.slice(0, maxLength).join('') + (characters.length > maxLength ? '…' : '');
}
