import { planCardMerges, planDuplicateProfileDeletions } from '../../domain/account/recordMerge.js';
import { BACKUP_COLLECTIONS, MISTAKES } from '../../domain/records/collections.js';
import { listMistakes, listProfiles, listRepairCards, loadMistakes } from '../../domain/records/selectors.js';
import { planMistakeSaves } from '../../domain/repairs/repairCards.js';
import { serializeBackupDocument } from '../storage/storedFormat.js';
import { getSyncMarker, saveSyncMarker } from './backupState.js';

const PAGE_SIZE = 100;

/** Restores the rules that span several records, which the changes of two phones can break together. */
async function mergeRecords({ clock, random, recordStore }) {
	await loadMistakes(recordStore);
	await recordStore.applyChanges([
		...planDuplicateProfileDeletions(listProfiles(recordStore)),
		...planCardMerges({
			cards: listRepairCards(recordStore),
			mistakes: listMistakes(recordStore),
			isMistakeUnreadable: (id) => recordStore.isUnreadable(MISTAKES, id),
		}),
	]);

	const cards = listRepairCards(recordStore);
	const mistakes = listMistakes(recordStore);
	const attachedIds = new Set(cards.flatMap((card) => card.mistakeIds));
	const mistakesToSave = mistakes.filter((mistake) => mistake.saved && !attachedIds.has(mistake.id));
	await recordStore.applyChanges(
		planMistakeSaves({
			mistakesToSave,
			mistakes,
			cards,
			now: new Date(clock.now()),
			createId: random.createId,
		})
	);
}

/**
 * Brings `recordStore` up to the backup's revision, and calls `onProgress(documentCount)` after each page.
 * A record that another phone has changed or deleted follows the backup; this phone's other queued changes stay.
 * The sync marker is stored last, so an interrupted download runs again.
 */
export async function downloadBackup({ backup, clock, random, recordStore, onProgress }) {
	const revision = await backup.readRevision();
	const syncMarker = getSyncMarker(recordStore);
	if (revision === syncMarker?.revision) {
		return;
	}
	const { revision: syncedRevision, writerId } = syncMarker ?? { revision: 0, writerId: random.createId() };
	let documentCount = 0;

	function shouldApplyDocument(collection, document, localIds) {
		const isNewer = document.revision > syncedRevision;
		if (recordStore.getSyncEntry(collection, document.id)) {
			// A newer document with this `writerId` is from an upload whose response was lost.
			return isNewer && document.writerId !== writerId;
		}
		// A document of format 1 has no revision, so the first download cannot tell whether it has changed.
		return isNewer || syncMarker === null || !localIds.has(document.id);
	}

	/** Resolves with the ids that the phone has and the backup lacks. */
	async function downloadCollection(collection) {
		const localIds = new Set(recordStore.listRecordIds(collection));
		const backupIds = new Set();
		let documents = [];
		do {
			const afterId = documents.at(-1)?.id ?? null;
			documents = await backup.listDocuments({ collection, afterId, pageSize: PAGE_SIZE });
			await recordStore.applyBackupValues(
				documents
					.filter((document) => shouldApplyDocument(collection, document, localIds))
					.map((document) => ({ collection, id: document.id, text: serializeBackupDocument(document) }))
			);
			documents.forEach((document) => backupIds.add(document.id));
			documentCount += documents.length;
			onProgress?.(documentCount);
		} while (documents.length === PAGE_SIZE);
		return [...localIds].filter((id) => !backupIds.has(id));
	}

	async function resolveMissingDocument(collection, id) {
		if (recordStore.getSyncEntry(collection, id)?.isNew) {
			return;
		}
		if (revision > syncedRevision) {
			await recordStore.applyBackupValues([{ collection, id, text: null }]);
		} else {
			// Without a later revision nothing shows that the record was deleted, so it is uploaded again.
			await recordStore.queueAsNewRecord(collection, id);
		}
	}

	for (const collection of BACKUP_COLLECTIONS) {
		for (const id of await downloadCollection(collection)) {
			await resolveMissingDocument(collection, id);
		}
	}
	if (documentCount > 0) {
		await mergeRecords({ clock, random, recordStore });
	}
	await saveSyncMarker(recordStore, { revision, writerId, hasDocuments: documentCount > 0 });
}
