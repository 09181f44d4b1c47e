import { createContext, useContext, useState } from 'react';
import { useRecordStore } from '../hooks/useRecords.js';
import { fetchDebrief } from '../services/debriefs.js';
import { useEntitlement } from './EntitlementContext.js';
import { useServices } from './ServicesContext.js';

const DebriefRequestsContext = createContext(null);

/**
 * Runs debrief requests above the screens, so that one continues after the user leaves the debrief.
 * `requestsByCallId[callId]` is `{ isPending, error }`, or undefined before the first request since launch.
 */
export function DebriefRequestsProvider({ children }) {
	const { clock, random } = useServices();
	const { paidApi } = useEntitlement();
	const recordStore = useRecordStore();
	const [requestsByCallId, setRequestsByCallId] = useState({});

	function setRequest(callId, request) {
		setRequestsByCallId((requests) => ({ ...requests, [callId]: request }));
	}

	async function requestDebrief(callId) {
		if (requestsByCallId[callId]?.isPending) {
			return;
		}
		setRequest(callId, { isPending: true, error: null });
		try {
			await fetchDebrief({ api: paidApi, recordStore, clock, random, callId });
			setRequest(callId, { isPending: false, error: null });
		} catch (error) {
			setRequest(callId, { isPending: false, error });
		}
	}

	return (
		<DebriefRequestsContext value={{ requestsByCallId, requestDebrief }}>{children}</DebriefRequestsContext>
	);
}

export function useDebriefRequests() {
	return useContext(DebriefRequestsContext);
}
