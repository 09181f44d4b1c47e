// The keys and values that the app keeps in AsyncStorage.

const FORMAT_VERSION = 1;
const KEY_ROOT = 'sciolto';

export const DEVICE_KEYS = { session: `${KEY_ROOT}/session`, theme: `${KEY_ROOT}/theme` };

export const COLLECTIONS = {
	profiles: { isLoadedAtLaunch: true },
	difficulties: { isLoadedAtLaunch: true },
	calls: { isLoadedAtLaunch: true },
	callDetails: { isLoadedAtLaunch: false },
	mistakes: { isLoadedAtLaunch: true },
	repairCards: { isLoadedAtLaunch: true },
	repairSessions: { isLoadedAtLaunch: true },
	drillSessions: { isLoadedAtLaunch: true },
	drillPools: { isLoadedAtLaunch: true },
	rehearsals: { isLoadedAtLaunch: true },
	entitlements: { isLoadedAtLaunch: true },
};

export function getAccountKeyPrefix(uid) {
	return `${KEY_ROOT}/${uid}/`;
}

export function getRecordKey(uid, collection, id) {
	return `${getAccountKeyPrefix(uid)}${collection}/${id}`;
}

export function parseRecordKey(key) {
	const [, , collection, id] = key.split('/');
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
