import { useMemo } from 'react';
import { countDueCards, getNextReviewDate } from '../../domain/repairs/dueQueue.js';
import { buildRepairQueue } from '../../domain/repairs/repairItems.js';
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
	const { items } = useRepairQueue();
	const today = useToday();
	const cards = useIsCollectionLoaded('mistakes') ? items.map((item) => item.card) : allCards;

	return { dueCount: countDueCards(cards, today).dueCount, nextReviewDate: getNextReviewDate(cards, today) };
}
