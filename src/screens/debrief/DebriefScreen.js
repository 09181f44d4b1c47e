import DebriefSkeleton from '../../components/debrief/DebriefSkeleton.js';
import AppButton from '../../components/ui/AppButton.js';
import StatusScreen from '../../components/ui/StatusScreen.js';
import { isAwaitingDebrief } from '../../domain/debrief/callRecords.js';
import { getCall } from '../../domain/records/selectors.js';
import { useCallDetail } from '../../hooks/debrief/useCallDetail.js';
import { useDebriefReadMarker } from '../../hooks/debrief/useDebriefReadMarker.js';
import { useRecords } from '../../hooks/useRecords.js';
import FinishedDebriefView from './FinishedDebriefView.js';
import PendingDebriefView from './PendingDebriefView.js';
import ShortCallView from './ShortCallView.js';

export default function DebriefScreen({ route }) {
	const { callId } = route.params;
	const call = useRecords(getCall, callId);
	const { detail, isLoading, reloadDetail } = useCallDetail(callId);
	useDebriefReadMarker(call);

	if (call && isLoading) {
		return <DebriefSkeleton call={call} />;
	}
	// A backup that was interrupted can hold a finished call with the detail from before its debrief.
	// A download of the backup can also delete the call.
	if (call === null || detail === null || (call.status === 'done' && detail.debrief === null)) {
		return (
			<StatusScreen
				icon="document-text"
				tone="warning"
				title="Questa call non si apre"
				description="Non riusciamo a leggerne i dettagli su questo telefono. Progressi e ripassi sono al sicuro."
				action={<AppButton label="Riprova" icon="refresh" onPress={reloadDetail} />}
			/>
		);
	}
	if (call.status === 'done') {
		return <FinishedDebriefView call={call} detail={detail} />;
	}
	if (isAwaitingDebrief(call)) {
		return <PendingDebriefView call={call} detail={detail} />;
	}
	return <ShortCallView call={call} detail={detail} />;
}
