import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { DebriefRequestsContext } from '../../context/DebriefRequestsContext.js';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { hasAiConsent } from '../../domain/account/profile.js';
import { isAwaitingDebrief } from '../../domain/debrief/callRecords.js';
import { getCall } from '../../domain/records/selectors.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { recoverInterruptedCalls } from '../../services/call/callRecovery.js';
import { fetchDebrief } from '../../services/debriefs.js';

/**
 * Runs debrief requests above the screens, so that one continues after the user leaves the debrief. A request starts
 * when a call ends, when the launch recovers one, or at a tap. A failed one is repeated when its obstacle changes.
 * `requestsByCallId[callId]` is `{ isPending, error }`, or undefined before the first request since launch.
 */
export default function DebriefRequestsProvider({ children }) {
	const services = useServices();
	const { paidApi, accessStatus } = useEntitlement();
	const recordStore = useRecordStore();
	const hasConsent = hasAiConsent(useProfile().profile);
	const isOnline = useIsOnline();
	const pendingCallIdsRef = useRef(new Set());
	const [requestsByCallId, setRequestsByCallId] = useState({});

	function setRequest(callId, request) {
		setRequestsByCallId((requests) => ({ ...requests, [callId]: request }));
	}

	/** Does nothing for a call that awaits no debrief, or whose request is pending. */
	async function requestDebrief(callId, { allowsMissingSpeech } = {}) {
		const callRecord = getCall(recordStore, callId);
		if (!callRecord || !isAwaitingDebrief(callRecord) || pendingCallIdsRef.current.has(callId)) {
			return;
		}
		pendingCallIdsRef.current.add(callId);
		setRequest(callId, { isPending: true, error: null });
		try {
			await fetchDebrief({ ...services, api: paidApi, recordStore, callId, allowsMissingSpeech });
			setRequest(callId, { isPending: false, error: null });
		} catch (error) {
			setRequest(callId, { isPending: false, error });
			services.errorReporter.reportError(error);
		}
		pendingCallIdsRef.current.delete(callId);
	}

	const recoverCalls = useEffectEvent(() =>
		recoverInterruptedCalls({ ...services, recordStore, onDebriefDue: requestDebrief }).catch(
			services.errorReporter.reportError
		)
	);
	const retryFailedRequests = useEffectEvent(() =>
		Object.keys(requestsByCallId)
			.filter((callId) => requestsByCallId[callId].error)
			.forEach((callId) => requestDebrief(callId))
	);

	useEffect(() => {
		recoverCalls();
	}, []);
	useEffect(() => {
		if (isOnline) {
			retryFailedRequests();
		}
	}, [isOnline, hasConsent, accessStatus]);

	return (
		<DebriefRequestsContext value={{ requestsByCallId, requestDebrief }}>{children}</DebriefRequestsContext>
	);
}
