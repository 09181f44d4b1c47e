// The keys and values that the app keeps in AsyncStorage, and their form in the backup.
import { CALL_DETAILS } from '../../domain/records/collections.js';
import { FORMAT_VERSION, upgradeRecord } from '../../domain/records/formatUpgrade.js';

const KEY_ROOT = 'sciolto';

export const DEVICE_KEYS = { session: `${KEY_ROOT}/session`, theme: `${KEY_ROOT}/theme` };

// In a key, these take the position of a collection name and are followed by `{collection}/{id}`.
export const SYNC_SEGMENT = 'sync';
export const UNREADABLE_SEGMENT = 'unreadable';

export function getAccountKeyPrefix(uid) {
	return `${KEY_ROOT}/${uid}/`;
}

/** Returns the uids that have a key among `keys`. */
export function listKeyUids(keys) {
	const accountKeySegments = keys
		.map((key) => key.split('/'))
		.filter(([root, , collection]) => root === KEY_ROOT && collection !== undefined);
	return [...new Set(accountKeySegments.map(([, uid]) => uid))];
}

export function getJournalKey(uid) {
	return getRecordKey(uid, 'journal', 'current');
}

export function getRecordKey(uid, collection, id) {
	return `${getAccountKeyPrefix(uid)}${collection}/${id}`;
}

// Launch calls this for every key, and `split` would take a quarter of its time.
export function parseRecordKey(key) {
	const uidEndIndex = key.indexOf('/', KEY_ROOT.length + 1);
	const collectionEndIndex = key.indexOf('/', uidEndIndex + 1);
	return {
		collection: key.slice(uidEndIndex + 1, collectionEndIndex),
		id: key.slice(collectionEndIndex + 1),
	};
}

export function getUnreadableKey(uid, collection, id) {
	return `${getAccountKeyPrefix(uid)}${UNREADABLE_SEGMENT}/${collection}/${id}`;
}

export function getSyncKey(uid, collection, id) {
	return `${getAccountKeyPrefix(uid)}${SYNC_SEGMENT}/${collection}/${id}`;
}

export function parseSyncKey(key) {
	const [, , , collection, id] = key.split('/');
	return { collection, id };
}

export function serializeValue(data) {
	return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns `{ version, data }`, or null when `text` is null, is not JSON or has an unknown format version. */
function parseEnvelope(text) {
	try {
		const envelope = JSON.parse(text);
		return envelope?.version >= 1 && envelope.version <= FORMAT_VERSION ? envelope : null;
	} catch {
		return null;
	}
}

export function parseValue(text) {
	return parseEnvelope(text)?.data ?? null;
}

const UNREADABLE_RESULT = { record: null, wasUpgraded: false };

/** Returns `{ record, wasUpgraded }`. `record` is in the current format, or null unless `text` holds the record `id`. */
export function parseRecord({ collection, id, text }) {
	const envelope = parseEnvelope(text);
	if (envelope?.data?.id !== id) {
		return UNREADABLE_RESULT;
	}
	try {
		const record = upgradeRecord(collection, envelope.data, envelope.version);
		return { record, wasUpgraded: record !== envelope.data };
	} catch {
		// `data` lacks a field of its format version.
		return UNREADABLE_RESULT;
	}
}

/** The limit that firestore.rules sets on the `json` of a backup document. */
export function getMaxJsonLength(collection) {
	return collection === CALL_DETAILS ? 300_000 : 30_000;
}

export function buildBackupDocument(record, { revision, writerId }) {
	return { version: FORMAT_VERSION, json: JSON.stringify(record), revision, writerId };
}

/** Returns the value to store. `json` is not parsed, so a document that this version cannot read is kept. */
export function serializeBackupDocument({ version, json }) {
	return `{"version":${version},"data":${json}}`;
}
