// The keys and values that the app keeps in AsyncStorage, and their form in the backup.

export const FORMAT_VERSION = 1;
const KEY_ROOT = 'sciolto';

export const DEVICE_KEYS = { session: `${KEY_ROOT}/session`, theme: `${KEY_ROOT}/theme` };

// In upload order: a record follows those that it refers to, and a call's summary marks its debrief as complete.
export const COLLECTIONS = {
	profiles: { isLoadedAtLaunch: true, isBackedUp: true },
	difficulties: { isLoadedAtLaunch: true, isBackedUp: true },
	mistakes: { isLoadedAtLaunch: false, isBackedUp: true },
	repairCards: { isLoadedAtLaunch: true, isBackedUp: true },
	callDetails: { isLoadedAtLaunch: false, isBackedUp: true },
	calls: { isLoadedAtLaunch: true, isBackedUp: true },
	repairSessions: { isLoadedAtLaunch: true, isBackedUp: true },
	drillSessions: { isLoadedAtLaunch: true, isBackedUp: true },
	drillPools: { isLoadedAtLaunch: true, isBackedUp: true },
	rehearsals: { isLoadedAtLaunch: true, isBackedUp: true },
	entitlements: { isLoadedAtLaunch: true, isBackedUp: false },
	flags: { isLoadedAtLaunch: true, isBackedUp: false },
};

export const BACKUP_COLLECTIONS = Object.keys(COLLECTIONS).filter((name) => COLLECTIONS[name].isBackedUp);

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

/** Returns the stored data, or null when `text` is null, is not JSON or has another format version. */
export function parseValue(text) {
	try {
		const value = JSON.parse(text);
		return value?.version === FORMAT_VERSION ? value.data : null;
	} catch {
		return null;
	}
}

/** Returns null unless `text` holds the record `id`. */
export function parseRecord(text, id) {
	const record = parseValue(text);
	return record?.id === id ? record : null;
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
