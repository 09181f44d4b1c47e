import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRecordStore } from '../useRecords.js';

/** Clears `call.isDebriefUnread` while the screen is focused. */
export function useDebriefReadMarker(call) {
	const store = useRecordStore();
	const isFocused = useIsFocused();

	useEffect(() => {
		if (isFocused && call.isDebriefUnread) {
			store.saveRecord('calls', { ...call, isDebriefUnread: false });
		}
	}, [call, isFocused, store]);
}
