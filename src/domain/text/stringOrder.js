/** Orders by code unit, which suits ISO dates. localeCompare calls the platform's collator for every pair on Hermes. */
export function compareStrings(first, second) {
	if (first === second) {
		return 0;
	}
	return first < second ? -1 : 1;
}
