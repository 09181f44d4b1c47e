import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { randomBytes, randomUUID } from 'node:crypto';
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../../dev/emulatorConfig.js';
import { createAccountManager } from '../../src/services/account/accountManager.js';
import { createAuth } from '../../src/services/account/auth.js';
import { createApi } from '../../src/services/api.js';
import { createFirestoreBackup } from '../../src/services/backup/firestoreBackup.js';
import { createCallableTransport } from '../../src/services/callableTransport.js';
import { createFakeAppState } from '../fakes/fakeAppState.js';
import { createFakeNetwork } from '../fakes/fakeNetwork.js';
import { createFakeRecordings } from '../fakes/fakeRecordings.js';
import { createFakeReminders } from '../fakes/fakeReminders.js';
import { createFakeSecureStorage } from '../fakes/fakeSecureStorage.js';
import { createFakeSharing } from '../fakes/fakeSharing.js';
import { createInMemoryStorage } from '../fakes/inMemoryStorage.js';
import { createVirtualClock } from '../fakes/virtualClock.js';
import { buildSandboxReceipt } from '../functions/support/requestBuilders.js';
import { buildSaves } from '../support/accountSetup.js';
import {
	buildCall,
	buildCallDetail,
	buildDifficulty,
	buildDrillSession,
	buildMistake,
	buildProfile,
	buildRepairCard,
	buildRepairSession,
} from '../support/recordBuilders.js';
import { connectAdminFirestore } from './support/emulatorClient.js';

const RECORDS = {
	profiles: [buildProfile({ industry: 'Caffè e tè' })],
	difficulties: [buildDifficulty()],
	// More than one page, in order of id.
	mistakes: Array.from({ length: 101 }, (value, index) =>
		buildMistake({ id: `mistake-${100 + index}`, saved: index === 0 })
	),
	repairCards: [buildRepairCard({ mistakeId: 'mistake-100' })],
	callDetails: [buildCallDetail()],
	calls: [buildCall()],
	repairSessions: [buildRepairSession()],
	drillSessions: [buildDrillSession()],
	drillPools: [{ id: 'ear', usedItemIds: ['item-1'] }],
	rehearsals: [{ id: 'rehearsal-1', date: '2027-01-11', scenario: null }],
};

const admin = connectAdminFirestore();

function connectClientServices(clock) {
	const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID());
	const firebaseAuth = initializeAuth(app);
	const firestore = getFirestore(app);
	const functions = getFunctions(app, 'europe-west8');
	connectAuthEmulator(firebaseAuth, `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`, {
		disableWarnings: true,
	});
	connectFirestoreEmulator(firestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore);
	connectFunctionsEmulator(functions, LOOPBACK_HOST, EMULATOR_PORTS.functions);

	return {
		api: createApi({ callFunction: createCallableTransport(functions), clock }),
		auth: createAuth({ firebaseAuth, clock }),
		backup: createFirestoreBackup({ firestore, clock }),
	};
}

/** Returns the account manager of a phone with empty storage and a Firebase client of its own. */
function createPhone() {
	const clock = createVirtualClock();
	return createAccountManager({
		...connectClientServices(clock),
		appState: createFakeAppState(),
		clock,
		errorReporter: { reportError: jest.fn() },
		network: createFakeNetwork(),
		random: { createBytes: randomBytes, createId: randomUUID },
		recordings: createFakeRecordings({ clock }),
		reminders: createFakeReminders(),
		secureStorage: createFakeSecureStorage(createInMemoryStorage()),
		sharing: createFakeSharing(),
		storage: createInMemoryStorage(),
	});
}

async function backUpSubscriber(records) {
	const manager = createPhone();
	await manager.signIn();
	const { uid, api, recordStore, sync } = manager.getSnapshot().account;
	const entitlement = await api.verifyEntitlement({ receipt: buildSandboxReceipt() });
	await recordStore.saveRecord('entitlements', { ...entitlement, id: 'current' });
	await recordStore.applyChanges(buildSaves(records));
	await sync.flushSyncQueue();
	return { uid, manager, recordStore, sync, accountKey: await manager.readAccountKey() };
}

// The SDK logs each request that the rules reject.
beforeAll(() => setLogLevel('silent'));
afterAll(() => Promise.all([admin.disconnect(), ...getApps().map(deleteApp)]));

describe('an account on the emulators', () => {
	it('is restored whole onto empty storage', async () => {
		const { uid, accountKey } = await backUpSubscriber(RECORDS);
		const manager = createPhone();

		await manager.recoverAccount(accountKey);

		expect(manager.getSnapshot()).toMatchObject({ account: { uid }, task: null });
		const { records } = await manager.getSnapshot().account.recordStore.readAllRecords();
		expect(records).toEqual(RECORDS);
	});

	it('is backed up past a record over the size limit', async () => {
		const oversizedMistake = buildMistake({ said: 'a'.repeat(30_000) });

		const { recordStore } = await backUpSubscriber({ mistakes: [oversizedMistake], calls: [buildCall()] });

		expect(recordStore.listSyncEntries()).toMatchObject([{ collection: 'mistakes', id: 'mistake-1' }]);
	});

	it('has no backup and no valid key after its deletion', async () => {
		const { uid, manager, accountKey } = await backUpSubscriber({ calls: [buildCall()] });

		await manager.deleteAllData();

		expect(await admin.firestore.doc(`users/${uid}`).listCollections()).toEqual([]);
		await expect(manager.recoverAccount(accountKey)).rejects.toMatchObject({ code: 'account-not-found' });
	});
});

describe('two phones on the emulators', () => {
	function buildPracticeRecords(suffix) {
		return {
			calls: [buildCall({ id: `call-${suffix}` })],
			mistakes: [buildMistake({ id: `mistake-${suffix}`, callId: `call-${suffix}` })],
			repairCards: [buildRepairCard({ id: `card-${suffix}`, mistakeId: `mistake-${suffix}` })],
		};
	}

	let recordsOfA;
	let recordsOfB;

	beforeAll(async () => {
		const phoneA = await backUpSubscriber({ profiles: [buildProfile()], rehearsals: RECORDS.rehearsals });
		const manager = createPhone();
		await manager.recoverAccount(phoneA.accountKey);
		const phoneB = manager.getSnapshot().account;
		await phoneB.recordStore.applyChanges(
			buildSaves({ ...buildPracticeRecords('b'), profiles: [buildProfile({ aiConsentVersion: null })] })
		);
		await phoneB.recordStore.deleteRecord('rehearsals', 'rehearsal-1');
		await phoneA.recordStore.applyChanges(
			buildSaves({ ...buildPracticeRecords('a'), profiles: [buildProfile({ speechRate: 1.1 })] })
		);

		for (const { sync } of [phoneB, phoneA, phoneB]) {
			await sync.flushSyncQueue();
		}
		recordsOfA = (await phoneA.recordStore.readAllRecords()).records;
		recordsOfB = (await phoneB.recordStore.readAllRecords()).records;
	});

	it('both have the calls of both', () => {
		expect([recordsOfA.calls.length, recordsOfB.calls.length]).toEqual([2, 2]);
	});

	it('both keep the AI consent withdrawn', () => {
		expect([...recordsOfA.profiles, ...recordsOfB.profiles]).toMatchObject([
			{ aiConsentVersion: null },
			{ aiConsentVersion: null },
		]);
	});

	it('share one card for the phrase that both saved', () => {
		expect(recordsOfA.repairCards).toHaveLength(1);
		expect(recordsOfB.repairCards).toEqual(recordsOfA.repairCards);
	});

	it('both lack the rehearsal that one deleted', () => {
		expect([...recordsOfA.rehearsals, ...recordsOfB.rehearsals]).toEqual([]);
	});
});
