import { buildDataFile, buildPhrasesFile } from '../../domain/account/exportFiles.js';
import { listMistakes, listRepairCards, loadMistakes } from '../../domain/records/selectors.js';
import { readStoredData } from '../storage/accountStorage.js';

export async function exportData({ clock, sharing, storage, recordStore }) {
	await recordStore.flushWrites();
	const storedData = await readStoredData(storage, recordStore.uid);
	// The account can be deleted during the read, and its file would then outlive it.
	if (!recordStore.isClosed()) {
		await sharing.shareFile(buildDataFile({ storedData, now: new Date(clock.now()) }));
	}
}

export async function exportPhrases({ clock, sharing, recordStore }) {
	await loadMistakes(recordStore);
	await sharing.shareFile(
		buildPhrasesFile({
			cards: listRepairCards(recordStore),
			mistakes: listMistakes(recordStore),
			now: new Date(clock.now()),
		})
	);
}
