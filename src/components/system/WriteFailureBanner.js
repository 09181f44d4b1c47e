import { useHasFailedWrite, useRecordStore } from '../../hooks/useRecords.js';
import ErrorBanner from '../ui/ErrorBanner.js';
import ToastOverlay from '../ui/ToastOverlay.js';

export default function WriteFailureBanner() {
	const recordStore = useRecordStore();
	const hasFailedWrite = useHasFailedWrite();

	if (!hasFailedWrite) {
		return null;
	}
	return (
		<ToastOverlay>
			<ErrorBanner
				message="Salvataggio non riuscito. Libera spazio sul telefono e tocca qui per riprovare."
				onPress={recordStore.flushWrites}
			/>
		</ToastOverlay>
	);
}
