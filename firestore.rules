rules_version = '2';

// Whatever is not allowed here is denied: subscriptions, usage counters and content reports are for the
// server only, and so is every write of an entitlement, a scenario or a debrief.
service cloud.firestore {
	match /databases/{database}/documents {
		function isOwner(uid) {
			return request.auth != null && request.auth.uid == uid;
		}

		// True from the first subscription until deleteAllData, so a late sync cannot restore deleted records.
		function hasEntitlementDocument(uid) {
			return exists(/databases/$(database)/documents/entitlements/$(uid));
		}

		function isBackupCollection(collection) {
			return collection in [
				'profiles', 'difficulties', 'calls', 'callDetails', 'mistakes',
				'repairCards', 'repairSessions', 'drillSessions', 'drillPools', 'rehearsals'
			];
		}

		function isValidBackup(collection, data) {
			let maxJsonLength = collection == 'callDetails' ? 300000 : 30000;
			return data.keys().toSet() == ['version', 'json'].toSet()
				&& data.version is int
				&& data.version >= 1
				&& data.json is string
				&& data.json.size() <= maxJsonLength;
		}

		match /entitlements/{uid} {
			allow get: if isOwner(uid);
		}

		match /users/{uid}/{collection}/{id} {
			allow read: if isOwner(uid) && (isBackupCollection(collection) || collection in ['scenarios', 'debriefs']);
			allow create, update: if isOwner(uid)
				&& isBackupCollection(collection)
				&& isValidBackup(collection, request.resource.data)
				&& hasEntitlementDocument(uid);
			allow delete: if isOwner(uid) && isBackupCollection(collection);
		}
	}
}
