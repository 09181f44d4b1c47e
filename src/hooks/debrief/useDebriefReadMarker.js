import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { markDebriefRead } from '../../services/debriefs.js';
import { useRecordStore } from '../useRecords.js';

/** Clears `call.isDebriefUnread` while the screen is focused. */
export function useDebriefReadMarker(callRecord) {
	const recordStore = useRecordStore();
	const isFocused = useIsFocused();

	useEffect(() => {
		if (isFocused && callRecord?.isDebriefUnread) {
			markDebriefRead({ recordStore, callRecord });
		}
	}, [callRecord, isFocused, recordStore]);
}
