import { useEffect, useSyncExternalStore } from 'react';
import { useSession } from '../../context/SessionContext.js';

/**
 * Flushes the sync queue on mount, so that the user sees the outcome and not a wait for the next flush.
 * `status` is 'inactive' (before the first subscription), 'synced', 'uploading', 'pending' or 'failed'.
 */
export function useBackupStatus() {
	const { recordStore, sync } = useSession().account;
	const status = useSyncExternalStore(sync.subscribe, sync.getStatus);
	const pendingCount = useSyncExternalStore(recordStore.subscribe, recordStore.countSyncEntries);

	useEffect(() => {
		sync.flushSyncQueue();
	}, [sync]);

	return { status, pendingCount, flushSyncQueue: sync.flushSyncQueue };
}
