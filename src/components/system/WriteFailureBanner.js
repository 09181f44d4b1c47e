import { useSyncExternalStore } from 'react';
import { useRecordStore } from '../../hooks/useRecords.js';
import ErrorBanner from '../ui/ErrorBanner.js';
import ToastOverlay from '../ui/ToastOverlay.js';

export default function WriteFailureBanner() {
	const store = useRecordStore();
	const hasFailedWrite = useSyncExternalStore(store.subscribe, store.hasFailedWrite);

	if (!hasFailedWrite) {
		return null;
	}
	return (
		<ToastOverlay>
			<ErrorBanner
				message="Salvataggio non riuscito. Libera spazio sul telefono e tocca qui per riprovare."
				onPress={store.flushWrites}
			/>
		</ToastOverlay>
	);
}
