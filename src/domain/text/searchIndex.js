import { foldCharacters } from './characterFolding.js';
import { normalizeText } from './normalizer.js';

/**
 * Folds the text of each of `items` once. `findItems` returns those that contain every term of `query`, as typed
 * or as normalized. For "fifteen percent" to find "15%", `getText` must include the item's normalized text.
 */
export function createSearchIndex(items, getText) {
	const foldedTexts = items.map((item) => foldCharacters(getText(item)));

	return {
		findItems(query) {
			const typedQuery = foldCharacters(query);
			const termLists = [typedQuery, normalizeText(query) || typedQuery].map((text) => text.split(/\s+/));
			return items.filter((_, index) =>
				termLists.some((terms) => terms.every((term) => foldedTexts[index].includes(term)))
			);
		},
	};
}
