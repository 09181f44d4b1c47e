import { planCardMerges, planConsentMerge, planProfileMerge } from '../../domain/account/recordMerge.js';
import { BACKUP_COLLECTIONS, MISTAKES, PROFILES } from '../../domain/records/collections.js';
import { listMistakes, listProfiles, listRepairCards, loadMistakes } from '../../domain/records/selectors.js';
import { planMistakeSaves } from '../../domain/repairs/repairCards.js';
import { parseRecord, serializeBackupDocument } from '../storage/storedFormat.js';
import { getSyncMarker, saveSyncMarker } from './backupState.js';

const PAGE_SIZE = 100;

/** Restores the rules that span several records, which the changes of two phones can break together. */
async function mergeRecords({ clock, random, recordStore }) {
	await loadMistakes(recordStore);
	await recordStore.applyChanges([
		...planProfileMerge(listProfiles(recordStore)),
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
	// A document of format 1 has no revision, so the first download cannot tell whether it has changed.
	const isFirstDownload = syncMarker === null;
	let documentCount = 0;

	// A newer document with this `writerId` is from an upload whose response was lost.
	function isChangedElsewhere(document) {
		return document.revision > syncedRevision && document.writerId !== writerId;
	}

	function shouldApplyDocument(collection, document, localIds) {
		return recordStore.getSyncEntry(collection, document.id)
			? isChangedElsewhere(document)
			: document.revision > syncedRevision || isFirstDownload || !localIds.has(document.id);
	}

	/** Returns no change unless the profile in `document` and a queued change of it disagree on the AI consent. */
	function planQueuedProfileMerge(document) {
		const { id } = document;
		const queuedProfile = recordStore.getSyncEntry(PROFILES, id) && recordStore.getRecord(PROFILES, id);
		const backupProfile = parseRecord({
			collection: PROFILES,
			id,
			text: serializeBackupDocument(document),
		}).record;
		if (!queuedProfile || !backupProfile) {
			return [];
		}
		const profiles = [queuedProfile, backupProfile];
		if (isChangedElsewhere(document)) {
			return planConsentMerge(backupProfile, profiles);
		}
		return isFirstDownload ? planConsentMerge(queuedProfile, profiles) : [];
	}

	async function applyDocuments(collection, documents, localIds) {
		const merges = collection === PROFILES ? documents.flatMap(planQueuedProfileMerge) : [];
		const values = documents
			.filter((document) => shouldApplyDocument(collection, document, localIds))
			.filter((document) => !merges.some(({ id }) => id === document.id))
			.map((document) => ({ collection, id: document.id, text: serializeBackupDocument(document) }));
		await Promise.all([recordStore.applyChanges(merges), recordStore.applyBackupValues(values)]);
	}

	/** Resolves with the ids that the phone has and the backup lacks. */
	async function downloadCollection(collection) {
		const localIds = new Set(recordStore.listRecordIds(collection));
		const backupIds = new Set();
		let documents = [];
		do {
			const afterId = documents.at(-1)?.id ?? null;
			documents = await backup.listDocuments({ collection, afterId, pageSize: PAGE_SIZE });
			await applyDocuments(collection, documents, localIds);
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
