/** Orders by code unit, which suits ISO dates. localeCompare calls the platform's collator for every pair on Hermes. */
export function compareStrings(first, second) {
	if (first === second) {
		return 0;
	}
	return first < second ? -1 : 1;
}

/** Converts `text` to lower case, removes its accents and straightens its apostrophes. */
export function foldCharacters(text) {
	return text
		.toLowerCase()
		.normalize('NFD')
		.replace(/[\u0300-\u036f]/g, '')
		.replace(/[‘’ʼ´`]/g, "'");
}
