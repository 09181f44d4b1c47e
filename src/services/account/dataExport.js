import { buildDataFile, buildPhrasesFile } from '../../domain/account/exportFiles.js';
import {
	getEntitlement,
	listMistakes,
	listRepairCards,
	loadMistakes,
} from '../../domain/records/selectors.js';

async function shareExportFile({ sharing, recordStore, file }) {
	// The account can be deleted while its records are read, and `file` would then outlive it.
	if (!recordStore.isClosed()) {
		await sharing.shareFile(file);
	}
}

export async function exportData({ clock, sharing, recordStore }) {
	const { records, unreadableValues } = await recordStore.readAllRecords();
	const entitlement = getEntitlement(recordStore);
	const file = buildDataFile({ records, unreadableValues, entitlement, now: new Date(clock.now()) });
	await shareExportFile({ sharing, recordStore, file });
}

export async function exportPhrases({ clock, sharing, recordStore }) {
	await loadMistakes(recordStore);
	const file = buildPhrasesFile({
		cards: listRepairCards(recordStore),
		mistakes: listMistakes(recordStore),
		now: new Date(clock.now()),
	});
	await shareExportFile({ sharing, recordStore, file });
}
