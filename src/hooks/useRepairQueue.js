import { useMemo } from 'react';
import { buildRepairQueue } from '../domain/repairs/repairItems.js';
import { useToday } from './useClockValue.js';
import { useRecords } from './useRecords.js';

/** Returns today's `{ items, dueItems, carriedOverCount, nextReviewDate }`. */
export function useRepairQueue() {
	const cards = useRecords('repairCards');
	const mistakes = useRecords('mistakes');
	const today = useToday();

	return useMemo(() => buildRepairQueue({ cards, mistakes, today }), [cards, mistakes, today]);
}
