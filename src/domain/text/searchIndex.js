import { foldCharacters } from './characterFolding.js';

/** Folds the text of each of `items` once. `findItems` returns those that contain every term of `query`. */
export function createSearchIndex(items, getText) {
	const foldedTexts = items.map((item) => foldCharacters(getText(item)));

	return {
		findItems(query) {
			const terms = foldCharacters(query).split(/\s+/);
			return items.filter((_, index) => terms.every((term) => foldedTexts[index].includes(term)));
		},
	};
}
