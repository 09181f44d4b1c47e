import { useCallback, useEffect } from 'react';
import CallMessage from '../components/call/CallMessage.js';
import EndedCallView from '../components/call/EndedCallView.js';
import OngoingCall from '../components/call/OngoingCall.js';
import ScrollScreen from '../components/ui/ScrollScreen.js';
import { useDebriefRequests } from '../context/DebriefRequestsContext.js';
import { getCall } from '../domain/records/selectors.js';
import { useCallSession } from '../hooks/call/useCallSession.js';
import { useHardwareBack } from '../hooks/ui/useHardwareBack.js';
import { useRecords } from '../hooks/useRecords.js';

function ClosingCallView({ scenario, hasPendingSpeech }) {
	// Going back would skip the call's result, which arrives within seconds.
	useHardwareBack(() => {});

	return (
		<ScrollScreen>
			<CallMessage scenario={scenario} mood="friendly" icon="call" isLoading title="Chiudiamo la call">
				{hasPendingSpeech ? 'Trascriviamo la tua ultima risposta.' : 'Apriamo il tuo debrief.'}
			</CallMessage>
		</ScrollScreen>
	);
}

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
		return <ClosingCallView scenario={scenario} hasPendingSpeech={hasPendingSpeech} />;
	}
	return (
		<EndedCallView
			scenario={scenario}
			callRecord={callRecord}
			snapshot={snapshot}
			onOpenCall={result.outcome === 'failed' ? openFailedCall : openDebrief}
		/>
	);
}
