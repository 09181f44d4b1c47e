import { createSandboxVerifier } from '../../dev/functions/sandboxVerifier.js';
import { CALLABLES } from '../../functions/src/callables.js';
import { runCallable } from '../../functions/src/runCallable.js';
import { createFakeLanguageModel } from './fakeLanguageModel.js';
import { createFakeTranscriber } from './fakeTranscriber.js';
import { createInMemoryDatabase } from './inMemoryDatabase.js';

/** Copies `data` as the callable protocol does, which encodes undefined as null. */
function copyThroughJson(data) {
	return JSON.parse(JSON.stringify(data, (key, value) => value ?? null));
}

function createInMemoryAuth() {
	const existenceByUid = new Map();

	return {
		async createCustomToken(uid) {
			existenceByUid.set(uid, true);
			return `custom-token:${uid}`;
		},
		hasUser: async (uid) => existenceByUid.get(uid) === true,
		async deleteUser(uid) {
			existenceByUid.set(uid, false);
		},
		/** A test may call with any uid. It exists from then on, unless it was deleted. */
		registerCaller(uid) {
			if (uid && !existenceByUid.has(uid)) {
				existenceByUid.set(uid, true);
			}
		},
		listUserIds: () => [...existenceByUid.keys()].filter((uid) => existenceByUid.get(uid)),
	};
}

/** The real callables over in-memory services. It starts no timer, and runs in Node only. */
export function createInProcessBackend({
	clock,
	receiptVerifiers = { sandbox: createSandboxVerifier({ clock }) },
}) {
	const auth = createInMemoryAuth();
	const database = createInMemoryDatabase();
	const languageModel = createFakeLanguageModel();
	const transcriber = createFakeTranscriber();
	const logEntries = [];
	const logger = {
		warn: (message, fields) => logEntries.push({ severity: 'warning', message, ...fields }),
		error: (message, fields) => logEntries.push({ severity: 'error', message, ...fields }),
		write: (entry) => logEntries.push(entry),
	};
	const services = { auth, database, clock, logger, languageModel, transcriber, receiptVerifiers };

	return {
		database,
		languageModel,
		transcriber,
		logEntries,
		listDocumentPaths: database.listDocumentPaths,
		listUserIds: auth.listUserIds,

		/** Rejects with an Error that has `code` and `details`. `uid` is null when signed out. */
		async callFunction(name, data, uid) {
			auth.registerCaller(uid);
			return copyThroughJson(await runCallable(CALLABLES[name], copyThroughJson(data), { ...services, uid }));
		},
	};
}
