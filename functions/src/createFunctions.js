import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { CALLABLES } from './callables.js';
import { createFirebaseAuth } from './firebase/firebaseAuth.js';
import { createFirestoreDatabase } from './firebase/firestoreDatabase.js';
import { runCallable } from './runCallable.js';

const DEFAULT_OPTIONS = { region: 'europe-west8', memory: '512MiB' };

function createCloudFunction(callable, options, services) {
	return onCall(options, async (request) => {
		try {
			return await runCallable(callable, request.data, { ...services, uid: request.auth?.uid ?? null });
		} catch (error) {
			throw new HttpsError(error.code, error.message, error.details);
		}
	});
}

/** Returns the Cloud Functions by name. `optionsByName` adds deployment options, such as secrets. */
export function createFunctions({
	languageModel,
	transcriber,
	receiptVerifiers,
	maxInstances,
	optionsByName = {},
}) {
	const app = initializeApp();
	const services = {
		auth: createFirebaseAuth(getAuth(app)),
		database: createFirestoreDatabase(getFirestore(app)),
		clock: { now: Date.now },
		logger,
		languageModel,
		transcriber,
		receiptVerifiers,
	};
	return Object.fromEntries(
		Object.entries(CALLABLES).map(([name, callable]) => {
			const options = {
				...DEFAULT_OPTIONS,
				maxInstances,
				...callable.runtimeOptions,
				...optionsByName[name],
			};
			return [name, createCloudFunction(callable, options, services)];
		})
	);
}
