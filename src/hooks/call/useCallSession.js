import { useEffect, useState, useSyncExternalStore } from 'react';
import { useDebriefRequests } from '../../context/DebriefRequestsContext.js';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { createCallSession } from '../../services/call/callSession.js';
import { useMicrophoneLevel } from '../audio/useMicrophoneLevel.js';
import { useRecordStore } from '../useRecords.js';

/** Starts a call of `scenario` on mount and ends it on unmount. `callSession` has the call engine's commands. */
export function useCallSession(scenario) {
	const services = useServices();
	const { paidApi: api } = useEntitlement();
	const { requestDebrief } = useDebriefRequests();
	const recordStore = useRecordStore();
	const { audioLevel, setAudioLevel } = useMicrophoneLevel();
	const [callSession] = useState(() =>
		createCallSession({
			services,
			api,
			recordStore,
			scenario,
			onLevel: setAudioLevel,
			onDebriefDue: requestDebrief,
		})
	);
	const snapshot = useSyncExternalStore(callSession.subscribe, callSession.getSnapshot);

	useEffect(() => {
		callSession.startCall();
		return callSession.endCall;
	}, [callSession]);

	return { callSession, snapshot, audioLevel };
}
