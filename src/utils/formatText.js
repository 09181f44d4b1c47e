export function capitalizeText(text) {
	return text.charAt(0).toUpperCase() + text.slice(1);
}

/** ['a', 'b', 'c'] -> "a, b e c". Hermes has no Intl.ListFormat. */
export function formatList(items) {
	return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} e ${items.at(-1)}`;
}

/** Returns `text` without line breaks. Past `maxLength` code points it ends in an ellipsis, at a space if it has one. */
export function truncateToLine(text, maxLength) {
	const characters = Array.from(text.replace(/\s+/g, ' '));
	if (characters.length <= maxLength) {
		return characters.join('');
	}
	const spaceIndex = characters.lastIndexOf(' ', maxLength);
	return `${characters.slice(0, spaceIndex > 0 ? spaceIndex : maxLength).join('')}…`;
}
