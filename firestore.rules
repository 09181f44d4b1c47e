rules_version = '2';

// Whatever is not allowed here is denied: subscriptions, usage counters and content reports are for the
// server only, and so is every write of an entitlement, a scenario or a debrief.
service cloud.firestore {
	match /databases/{database}/documents {
		function isOwner(uid) {
			return request.auth != null && request.auth.uid == uid;
		}

		// True while a subscription, also an expired one, is bound to the uid. A transfer ends it, and so does
		// deleteAllData, so a late upload cannot restore deleted records.
		function holdsSubscription(uid) {
			return get(/databases/$(database)/documents/entitlements/$(uid)).data.subscriptionPath is string;
		}

		function isBackupCollection(collection) {
			return collection in [
				'profiles', 'difficulties', 'calls', 'callDetails', 'mistakes',
				'repairCards', 'repairSessions', 'drillSessions', 'drillPools', 'rehearsals'
			];
		}

		// A phone that still stores format 1 sends no revision or writerId.
		function isValidBackup(collection, data) {
			let maxJsonLength = collection == 'callDetails' ? 300000 : 30000;
			return data.keys().hasOnly(['version', 'json', 'revision', 'writerId'])
				&& data.version is int
				&& data.version >= 1
				&& data.json is string
				&& data.json.size() <= maxJsonLength
				&& data.get('revision', 0) is int
				&& data.get('writerId', '') is string
				&& data.get('writerId', '').size() <= 36;
		}

		match /entitlements/{uid} {
			allow get: if isOwner(uid);
		}

		// Every upload increments the revision in the same batch, so one from a phone that is behind fails whole.
		match /users/{uid}/backup/head {
			allow get: if isOwner(uid);
			allow create: if isOwner(uid) && holdsSubscription(uid) && request.resource.data == { 'revision': 1 };
			allow update: if isOwner(uid)
				&& holdsSubscription(uid)
				&& request.resource.data == { 'revision': resource.data.revision + 1 };
		}

		match /users/{uid}/{collection}/{id} {
			allow read: if isOwner(uid) && (isBackupCollection(collection) || collection in ['scenarios', 'debriefs']);
			allow create, update: if isOwner(uid)
				&& isBackupCollection(collection)
				&& isValidBackup(collection, request.resource.data)
				&& holdsSubscription(uid);
			allow delete: if isOwner(uid) && isBackupCollection(collection);
		}
	}
}
