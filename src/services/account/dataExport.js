import { buildDataFile, buildPhrasesFile } from '../../domain/account/exportFiles.js';
import {
	getEntitlement,
	listMistakes,
	listRepairCards,
	loadMistakes,
} from '../../domain/records/selectors.js';

export async function exportData({ clock, sharing, recordStore }) {
	const { records, unreadableValues } = await recordStore.readAllRecords();
	const entitlement = getEntitlement(recordStore);
	// The account can be deleted during the read, and its file would then outlive it.
	if (!recordStore.isClosed()) {
		await sharing.shareFile(
			buildDataFile({ records, unreadableValues, entitlement, now: new Date(clock.now()) })
		);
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
