import { useMemo } from 'react';
import { listCalls, listDrillSessions, listRepairSessions } from '../domain/records/selectors.js';
import { useRecords } from './useRecords.js';

/** Returns `{ calls, repairSessions, drillSessions }`, which keeps its identity until one of them changes. */
export function useActivityRecords() {
	const calls = useRecords(listCalls);
	const repairSessions = useRecords(listRepairSessions);
	const drillSessions = useRecords(listDrillSessions);

	return useMemo(() => ({ calls, repairSessions, drillSessions }), [calls, drillSessions, repairSessions]);
}
