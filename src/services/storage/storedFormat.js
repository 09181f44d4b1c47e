// The keys and values that the app keeps in AsyncStorage, and their form in the backup.
import { FORMAT_VERSION, upgradeRecord } from '../../domain/records/formatUpgrade.js';

const KEY_ROOT = 'sciolto';

export const DEVICE_KEYS = { session: `${KEY_ROOT}/session`, theme: `${KEY_ROOT}/theme` };

export function getAccountKeyPrefix(uid) {
	return `${KEY_ROOT}/${uid}/`;
}

export function getUnreadableKeyPrefix(uid) {
	return `${getAccountKeyPrefix(uid)}unreadable/`;
}

export function getRecordKey(uid, collection, id) {
	return `${getAccountKeyPrefix(uid)}${collection}/${id}`;
}

export function parseRecordKey(key) {
	const [, , collection, id] = key.split('/');
	return { collection, id };
}

export function getSyncKey(uid, collection, id) {
	return `${getAccountKeyPrefix(uid)}sync/${collection}/${id}`;
}

/** Returns null when `key` is not an entry of the sync queue. */
export function parseSyncKey(key) {
	if (!key.includes('/sync/')) {
		return null;
	}
	const [collection, id] = key.split('/').slice(-2);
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

/** Returns the record in the current format, or null unless `text` holds the record of `key`. */
export function parseRecord(key, text) {
	const { collection, id } = parseRecordKey(key);
	const envelope = parseEnvelope(text);
	return envelope?.data?.id === id ? upgradeRecord(collection, envelope.data, envelope.version) : null;
}

/** Returns the JSON of the record in the readable value `text`, whose last field is `data`. */
export function getRecordJson(text) {
	return text.slice(text.indexOf('{', 1), text.lastIndexOf('}'));
}

export function buildBackupDocument(record) {
	return { version: FORMAT_VERSION, json: JSON.stringify(record) };
}

/** Returns the value to store. `json` is not parsed, so a document that this version cannot read is kept. */
export function serializeBackupDocument({ version, json }) {
	return `{"version":${version},"data":${json}}`;
}
