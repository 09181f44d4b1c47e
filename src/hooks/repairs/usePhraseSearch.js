import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { indexRepairItems, sortRepairItems } from '../../domain/repairs/repairItems.js';

/** Sorts and searches repair `items`. `query` is null while the search is closed, as it is after leaving the tab. */
export function usePhraseSearch(items) {
	const [query, setQuery] = useState(null);
	const deferredQuery = useDeferredValue(query);
	const isSearching = deferredQuery !== null;
	useFocusEffect(useCallback(() => () => setQuery(null), []));

	const sortedItems = useMemo(() => sortRepairItems(items), [items]);
	const searchIndex = useMemo(
		() => (isSearching ? indexRepairItems(sortedItems) : null),
		[isSearching, sortedItems]
	);
	const foundItems = useMemo(() => searchIndex?.findItems(deferredQuery), [searchIndex, deferredQuery]);

	return { query, setQuery, matchingItems: foundItems ?? sortedItems };
}
