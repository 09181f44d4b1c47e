import { useEffect, useSyncExternalStore } from 'react';
import { useAccountSession } from '../../context/AccountSessionContext.js';
import { countQueuedChanges } from '../../services/backup/backupState.js';

/**
 * Flushes the sync queue on mount, so that the user sees the outcome and not a wait for the next flush.
 * `status` is 'inactive', 'stopped', 'downloading', 'uploading', 'pending', 'failed' or 'synced'.
 */
export function useBackupStatus() {
	const { recordStore, sync } = useAccountSession().account;
	const status = useSyncExternalStore(sync.subscribe, sync.getStatus);
	const syncEntries = useSyncExternalStore(recordStore.subscribe, recordStore.listSyncEntries);

	useEffect(() => {
		sync.flushSyncQueue();
	}, [sync]);

	return { status, queuedCounts: countQueuedChanges(syncEntries), flushSyncQueue: sync.flushSyncQueue };
}
