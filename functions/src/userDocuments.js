import { getEntitlementPath } from './documentPaths.js';
import { ServiceError } from './errors.js';

/**
 * Stores `data` at `path` unless a document is already there, and resolves with the stored document.
 * `deleteAllData` removes the entitlement first, so a result that arrives after a deletion is rejected.
 */
export function saveResultOnce(path, data, { uid, database }) {
	return database.runTransaction(async (transaction) => {
		if (!(await transaction.getDocument(getEntitlementPath(uid)))) {
			throw new ServiceError('permission-denied', 'The account was deleted during the request');
		}
		const storedData = await transaction.getDocument(path);
		if (storedData) {
			return storedData;
		}
		transaction.setDocument(path, data);
		return data;
	});
}
