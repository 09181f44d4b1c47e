import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import DebriefSkeleton from '../../components/debrief/DebriefSkeleton.js';
import AppButton from '../../components/ui/AppButton.js';
import StatusScreen from '../../components/ui/StatusScreen.js';
import { isAwaitingDebrief } from '../../domain/debrief/callRecords.js';
import { getCall, getCallDetail, loadCallDetail } from '../../domain/records/selectors.js';
import { useAsyncValue } from '../../hooks/useAsyncValue.js';
import { useRecords, useRecordStore } from '../../hooks/useRecords.js';
import { markDebriefRead } from '../../services/debriefs.js';
import FinishedDebriefView from './FinishedDebriefView.js';
import PendingDebriefView from './PendingDebriefView.js';
import ShortCallView from './ShortCallView.js';

/** Loads the detail of `callId`. `detail` is null while it loads, and afterwards when it could not be read. */
function useCallDetail(callId) {
	const recordStore = useRecordStore();
	const detail = useRecords(getCallDetail, callId);
	const { isLoading, reloadValue } = useAsyncValue(() => loadCallDetail(recordStore, callId));

	return { detail, isLoading: isLoading && detail === null, reloadDetail: reloadValue };
}

/** Clears `callRecord.isDebriefUnread` while the screen is focused. */
function useDebriefReadMarker(callRecord) {
	const recordStore = useRecordStore();
	const isFocused = useIsFocused();

	useEffect(() => {
		if (isFocused && callRecord?.isDebriefUnread) {
			markDebriefRead({ recordStore, callRecord });
		}
	}, [callRecord, isFocused, recordStore]);
}

export default function DebriefScreen({ route }) {
	const { callId } = route.params;
	const callRecord = useRecords(getCall, callId);
	const { detail, isLoading, reloadDetail } = useCallDetail(callId);
	useDebriefReadMarker(callRecord);

	if (callRecord && isLoading) {
		return <DebriefSkeleton title={callRecord.title} />;
	}
	// A backup that was interrupted can hold a finished call with the detail from before its debrief.
	// A download of the backup can also delete the call.
	if (callRecord === null || detail === null || (callRecord.status === 'done' && detail.debrief === null)) {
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
	if (callRecord.status === 'done') {
		return <FinishedDebriefView callRecord={callRecord} detail={detail} />;
	}
	if (isAwaitingDebrief(callRecord)) {
		return <PendingDebriefView callRecord={callRecord} detail={detail} />;
	}
	return <ShortCallView callRecord={callRecord} detail={detail} />;
}
