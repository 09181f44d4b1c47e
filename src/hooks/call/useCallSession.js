import { useEffect, useState, useSyncExternalStore } from 'react';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { createCallSession } from '../../services/call/callSession.js';
import { useMicrophoneLevel } from '../audio/useMicrophoneLevel.js';
import { useForegroundListener } from '../useAppStateListener.js';
import { useProfile } from '../useProfile.js';
import { useRecordStore } from '../useRecords.js';
import { useInterruptionListener } from './useInterruptionListener.js';

/** Starts a call of `scenario` on mount and ends it on unmount. `session` has the call engine's commands. */
export function useCallSession(scenario) {
	const services = useServices();
	const { paidApi: api } = useEntitlement();
	const recordStore = useRecordStore();
	const { profile } = useProfile();
	const { level, setLevel } = useMicrophoneLevel();
	const [session] = useState(() =>
		createCallSession({ services, api, recordStore, scenario, profile, onLevel: setLevel })
	);
	const snapshot = useSyncExternalStore(session.subscribe, session.getSnapshot);

	useEffect(() => {
		session.startCall();
		return session.endCall;
	}, [session]);
	useInterruptionListener(session.pauseCall);
	useForegroundListener(session.checkPauseExpiry);

	return { session, snapshot, level };
}
