import { useMemo } from 'react';
import { listCalls, listDrillSessions, listRepairSessions } from '../domain/records/selectors.js';
import { useRecords } from './useRecords.js';

/** Returns `{ callRecords, repairSessions, drillSessions }`, which keeps its identity until one of them changes. */
export function useActivityRecords() {
	const callRecords = useRecords(listCalls);
	const repairSessions = useRecords(listRepairSessions);
	const drillSessions = useRecords(listDrillSessions);

	return useMemo(
		() => ({ callRecords, repairSessions, drillSessions }),
		[callRecords, drillSessions, repairSessions]
	);
}
