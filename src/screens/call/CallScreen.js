import { useCallback, useEffect } from 'react';
import AbandonedCallView from '../../components/call/AbandonedCallView.js';
import ClosingCallView from '../../components/call/ClosingCallView.js';
import FailedCallView from '../../components/call/FailedCallView.js';
import OngoingCall from '../../components/call/OngoingCall.js';
import { getCall } from '../../domain/records/selectors.js';
import { useCallSession } from '../../hooks/call/useCallSession.js';
import { useRecords } from '../../hooks/useRecords.js';

export default function CallScreen({ navigation, route }) {
	const { scenario } = route.params;
	const { session, snapshot, level } = useCallSession(scenario);
	const { callId } = session;
	const { state, result } = snapshot;
	const call = useRecords(getCall, callId);
	const isDebriefDue = call?.status === 'processing';

	const openDebrief = useCallback(
		() => navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Debrief', params: { callId } }] }),
		[callId, navigation]
	);

	useEffect(() => {
		if (isDebriefDue) {
			openDebrief();
		}
	}, [isDebriefDue, openDebrief]);

	if (state !== 'ended') {
		return <OngoingCall scenario={scenario} session={session} snapshot={snapshot} level={level} />;
	}
	if (result === null || isDebriefDue) {
		return <ClosingCallView />;
	}
	if (result.outcome === 'failed') {
		return <FailedCallView scenario={scenario} call={call} error={result.error} onOpenCall={openDebrief} />;
	}
	return <AbandonedCallView scenario={scenario} call={call} result={result} onOpenCall={openDebrief} />;
}
