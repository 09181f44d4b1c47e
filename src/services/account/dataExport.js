import { buildDataFile, buildPhrasesFile } from '../../domain/account/exportFiles.js';
import { readStoredData } from '../storage/accountStorage.js';

export async function exportData({ clock, sharing, storage, store }) {
	await store.flushWrites();
	const storedData = await readStoredData(storage, store.uid);
	// The account can be deleted during the read, and its file would then outlive it.
	if (!store.isClosed()) {
		await sharing.shareFile(buildDataFile({ storedData, now: new Date(clock.now()) }));
	}
}

export async function exportPhrases({ clock, sharing, store }) {
	await store.loadCollection('mistakes');
	await sharing.shareFile(
		buildPhrasesFile({
			cards: store.getRecords('repairCards'),
			mistakes: store.getRecords('mistakes'),
			now: new Date(clock.now()),
		})
	);
}
