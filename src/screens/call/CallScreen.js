import { useCallback, useEffect } from 'react';
import AbandonedCallView from '../../components/call/AbandonedCallView.js';
import ClosingCallView from '../../components/call/ClosingCallView.js';
import FailedCallView from '../../components/call/FailedCallView.js';
import OngoingCall from '../../components/call/OngoingCall.js';
import { useDebriefRequests } from '../../context/DebriefRequestsContext.js';
import { getCall } from '../../domain/records/selectors.js';
import { useCallSession } from '../../hooks/call/useCallSession.js';
import { useRecords } from '../../hooks/useRecords.js';

export default function CallScreen({ navigation, route }) {
	const { scenario } = route.params;
	const { callSession, snapshot, audioLevel } = useCallSession(scenario);
	const { callId } = callSession;
	const { state, result, hasPendingSpeech } = snapshot;
	const { requestDebrief } = useDebriefRequests();
	const callRecord = useRecords(getCall, callId);
	const isDebriefDue = result?.outcome === 'completed' && ['processing', 'done'].includes(callRecord?.status);

	const openDebrief = useCallback(
		() => navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Debrief', params: { callId } }] }),
		[callId, navigation]
	);

	useEffect(() => {
		if (isDebriefDue) {
			openDebrief();
		}
	}, [isDebriefDue, openDebrief]);

	function openFailedCall() {
		requestDebrief(callId);
		openDebrief();
	}

	if (state !== 'ended') {
		return (
			<OngoingCall
				scenario={scenario}
				callSession={callSession}
				snapshot={snapshot}
				audioLevel={audioLevel}
			/>
		);
	}
	if (result === null || isDebriefDue) {
		return <ClosingCallView hasPendingSpeech={hasPendingSpeech} />;
	}
	if (result.outcome === 'failed') {
		return (
			<FailedCallView
				scenario={scenario}
				callRecord={callRecord}
				error={result.error}
				hasPendingSpeech={hasPendingSpeech}
				onOpenCall={openFailedCall}
			/>
		);
	}
	return (
		<AbandonedCallView scenario={scenario} callRecord={callRecord} result={result} onOpenCall={openDebrief} />
	);
}
