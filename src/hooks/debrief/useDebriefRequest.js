import { useEffect, useEffectEvent } from 'react';
import { useDebriefRequests } from '../../context/DebriefRequestsContext.js';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { hasAiConsent } from '../../domain/profile/profile.js';
import { useIsOnline } from '../useIsOnline.js';
import { useProfile } from '../useProfile.js';

/** Requests the debrief of `callId` on mount, and again when the network, the consent or the entitlement changes. */
export function useDebriefRequest(callId) {
	const { requestsByCallId, requestDebrief } = useDebriefRequests();
	const { accessStatus } = useEntitlement();
	const hasConsent = hasAiConsent(useProfile().profile);
	const isOnline = useIsOnline();
	const startRequest = useEffectEvent(requestDebrief);

	useEffect(() => {
		startRequest(callId);
	}, [callId, isOnline, hasConsent, accessStatus]);

	return { error: requestsByCallId[callId]?.error ?? null, retryRequest: () => requestDebrief(callId) };
}
