import { useMemo } from 'react';
import { countDueCards, getNextReviewDate } from '../../domain/repairs/dueQueue.js';
import { buildRepairItems, buildRepairQueue } from '../../domain/repairs/repairItems.js';
import { useToday } from '../useClockValue.js';
import { useIsCollectionLoaded, useRecords } from '../useRecords.js';

/** Returns today's `{ items, dueItems, carriedOverCount, nextReviewDate }`. */
export function useRepairQueue() {
	const cards = useRecords('repairCards');
	const mistakes = useRecords('mistakes');
	const today = useToday();

	return useMemo(() => buildRepairQueue({ cards, mistakes, today }), [cards, mistakes, today]);
}

/** Returns `{ dueCount, nextReviewDate }` without waiting for the mistakes: until they load, every card counts. */
export function useDueSummary() {
	const allCards = useRecords('repairCards');
	const mistakes = useRecords('mistakes');
	const areMistakesLoaded = useIsCollectionLoaded('mistakes');
	const today = useToday();

	return useMemo(() => {
		const cards = areMistakesLoaded
			? buildRepairItems(allCards, mistakes).map((item) => item.card)
			: allCards;
		return {
			dueCount: countDueCards(cards, today).dueCount,
			nextReviewDate: getNextReviewDate(cards, today),
		};
	}, [allCards, areMistakesLoaded, mistakes, today]);
}
