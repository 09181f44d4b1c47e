import { useMemo } from 'react';
import { listMistakes, listRepairCards, listRepairSessions } from '../../domain/records/selectors.js';
import { countDueCards, getNextReviewDate } from '../../domain/repairs/dueQueue.js';
import { buildRepairItems, buildRepairQueue } from '../../domain/repairs/repairItems.js';
import { useToday } from '../useClockValue.js';
import { useAreMistakesLoaded, useRecords } from '../useRecords.js';

/** Returns today's `{ items, dueItems, carriedOverCount, nextReviewDate }`. */
export function useRepairQueue() {
	const cards = useRecords(listRepairCards);
	const mistakes = useRecords(listMistakes);
	const repairSessions = useRecords(listRepairSessions);
	const today = useToday();

	return useMemo(
		() => buildRepairQueue({ cards, mistakes, repairSessions, today }),
		[cards, mistakes, repairSessions, today]
	);
}

/** Returns `{ dueCount, nextReviewDate }` without waiting for the mistakes: until they load, every card counts. */
export function useDueSummary() {
	const allCards = useRecords(listRepairCards);
	const mistakes = useRecords(listMistakes);
	const repairSessions = useRecords(listRepairSessions);
	const areMistakesLoaded = useAreMistakesLoaded();
	const today = useToday();

	return useMemo(() => {
		const cards = areMistakesLoaded
			? buildRepairItems(allCards, mistakes).map((item) => item.card)
			: allCards;
		return {
			dueCount: countDueCards(cards, today, repairSessions).dueCount,
			nextReviewDate: getNextReviewDate(cards, today, repairSessions),
		};
	}, [allCards, areMistakesLoaded, mistakes, repairSessions, today]);
}
