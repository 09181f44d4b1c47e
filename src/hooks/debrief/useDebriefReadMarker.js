import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { markDebriefRead } from '../../services/debriefs.js';
import { useRecordStore } from '../useRecords.js';

/** Clears `call.isDebriefUnread` while the screen is focused. */
export function useDebriefReadMarker(call) {
	const recordStore = useRecordStore();
	const isFocused = useIsFocused();

	useEffect(() => {
		if (isFocused && call?.isDebriefUnread) {
			markDebriefRead({ recordStore, call });
		}
	}, [call, isFocused, recordStore]);
}
