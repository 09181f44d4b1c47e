import { useSyncExternalStore } from 'react';
import { useRecordStore } from '../../hooks/useRecords.js';
import { formatCount } from '../../utils/formatNumber.js';
import NoticeBanner from '../ui/NoticeBanner.js';

export default function UnreadableRecordsBanner() {
	const recordStore = useRecordStore();
	const recordCount = useSyncExternalStore(recordStore.subscribe, recordStore.countUnreadableRecords);

	if (recordCount === 0) {
		return null;
	}
	return (
		<NoticeBanner
			icon="warning"
			tone="warning"
			message={`Non riusciamo a leggere ${formatCount(recordCount, 'elemento salvato', 'elementi salvati')}. Il contenuto resta sul telefono e nell’esportazione di tutti i dati.`}
		/>
	);
}
