import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { BACKUP_COLLECTIONS, COLLECTIONS } from '../../src/domain/records/collections.js';
import { buildBackupDocument, getMaxJsonLength } from '../../src/services/storage/storedFormat.js';

const DEVICE_COLLECTIONS = COLLECTIONS.filter((name) => !BACKUP_COLLECTIONS.includes(name));
const EXPIRED_ENTITLEMENT = { active: false, subscriptionPath: 'subscriptions/expired' };
const TRANSFERRED_ENTITLEMENT = { active: false, subscriptionPath: null };
const BACKUP = buildBackupDocument({}, { revision: 1, writerId: randomUUID() });
const OWNER_UID = randomUUID();
const OTHER_UID = randomUUID();

let environment;
let ownerClient;
let otherClient;
let signedOutClient;

function connectClient(uid) {
	return environment.authenticatedContext(uid).firestore();
}

function seedDocument(path, data = BACKUP) {
	return environment.withSecurityRulesDisabled((context) => setDoc(doc(context.firestore(), path), data));
}

async function isAllowed(request) {
	try {
		await request;
		return true;
	} catch (error) {
		if (error.code !== 'permission-denied') {
			throw error;
		}
		return false;
	}
}

/** Attempts every operation on a new document, and returns the names of those that the rules allow. */
async function listAllowedOperations(client, collectionPath, id = randomUUID()) {
	const reference = doc(client, collectionPath, id);
	const results = { create: await isAllowed(setDoc(reference, BACKUP)) };
	await seedDocument(reference.path);
	results.get = await isAllowed(getDoc(reference));
	results.list = await isAllowed(getDocs(collection(client, collectionPath)));
	results.update = await isAllowed(setDoc(reference, { ...BACKUP, revision: 2 }));
	results.delete = await isAllowed(deleteDoc(reference));
	return Object.keys(results).filter((operation) => results[operation]);
}

function canOwnerWrite(collectionName, data) {
	return isAllowed(setDoc(doc(ownerClient, 'users', OWNER_UID, collectionName, randomUUID()), data));
}

beforeAll(async () => {
	setLogLevel('silent');
	environment = await initializeTestEnvironment({
		projectId: 'demo-sciolto-rules',
		firestore: { rules: readFileSync('firestore.rules', 'utf8') },
	});
	ownerClient = connectClient(OWNER_UID);
	otherClient = connectClient(OTHER_UID);
	signedOutClient = environment.unauthenticatedContext().firestore();
	await seedDocument(`entitlements/${OWNER_UID}`, EXPIRED_ENTITLEMENT);
	await seedDocument(`entitlements/${OTHER_UID}`, { active: true, subscriptionPath: 'subscriptions/active' });
});

afterAll(async () => {
	await environment.clearFirestore();
	await environment.cleanup();
});

describe.each([
	...BACKUP_COLLECTIONS.map((name) => [`users/{uid}/${name}`, ['create', 'get', 'list', 'update', 'delete']]),
	...DEVICE_COLLECTIONS.map((name) => [`users/{uid}/${name}`, []]),
	['users/{uid}/backup', []],
	['users/{uid}/scenarios', ['get', 'list']],
	['users/{uid}/debriefs', ['get', 'list']],
	['users/{uid}/reports', []],
	['users/{uid}/usage', []],
	['users/{uid}/unknown', []],
	['users/{uid}/calls/call-1/calls', []],
	['subscriptions', []],
	['usage', []],
])('%s', (pathTemplate, ownerOperations) => {
	const path = pathTemplate.replace('{uid}', OWNER_UID);

	it(`allows the owner [${ownerOperations.join(', ')}]`, async () => {
		expect(await listAllowedOperations(ownerClient, path)).toEqual(ownerOperations);
	});

	it('allows another subscriber nothing', async () => {
		expect(await listAllowedOperations(otherClient, path)).toEqual([]);
	});

	it('allows a signed-out client nothing', async () => {
		expect(await listAllowedOperations(signedOutClient, path)).toEqual([]);
	});
});

describe.each([
	['entitlements', ['get']],
	['users', []],
])('%s/{uid}', (path, ownerOperations) => {
	it(`allows the owner [${ownerOperations.join(', ')}]`, async () => {
		const uid = randomUUID();

		expect(await listAllowedOperations(connectClient(uid), path, uid)).toEqual(ownerOperations);
	});

	it('allows other clients nothing', async () => {
		expect(await listAllowedOperations(otherClient, path)).toEqual([]);
		expect(await listAllowedOperations(signedOutClient, path)).toEqual([]);
	});
});

describe('a backup document', () => {
	it('cannot be written without an entitlement document', async () => {
		const uid = randomUUID();

		expect(await listAllowedOperations(connectClient(uid), `users/${uid}/calls`)).toEqual([
			'get',
			'list',
			'delete',
		]);
	});

	it('can only be read and deleted after the subscription has moved to another account', async () => {
		const uid = randomUUID();
		await seedDocument(`entitlements/${uid}`, TRANSFERRED_ENTITLEMENT);

		expect(await listAllowedOperations(connectClient(uid), `users/${uid}/calls`)).toEqual([
			'get',
			'list',
			'delete',
		]);
	});

	it('is accepted from a phone that stores format 1', async () => {
		expect(await canOwnerWrite('calls', { version: 1, json: '{}' })).toBe(true);
	});

	it.each([
		{ version: 1 },
		{ json: '{}' },
		{ ...BACKUP, active: true },
		{ ...BACKUP, version: '1' },
		{ ...BACKUP, version: 1.5 },
		{ ...BACKUP, version: 0 },
		{ ...BACKUP, json: {} },
		{ ...BACKUP, revision: '1' },
		{ ...BACKUP, writerId: 'x'.repeat(37) },
	])('is rejected with the fields %j', async (data) => {
		expect(await canOwnerWrite('calls', data)).toBe(false);
	});

	it.each(['calls', 'callDetails'])(
		'in %s has the size limit that the app applies',
		async (collectionName) => {
			const limit = getMaxJsonLength(collectionName);

			expect(await canOwnerWrite(collectionName, { ...BACKUP, json: 'x'.repeat(limit) })).toBe(true);
			expect(await canOwnerWrite(collectionName, { ...BACKUP, json: 'x'.repeat(limit + 1) })).toBe(false);
		}
	);
});

describe('the head of a backup', () => {
	/** Resolves with the path of the head of a new account, and its owner's client. */
	async function createAccount({ entitlement = EXPIRED_ENTITLEMENT, revision }) {
		const uid = randomUUID();
		const path = `users/${uid}/backup/head`;
		await seedDocument(`entitlements/${uid}`, entitlement);
		if (revision > 0) {
			await seedDocument(path, { revision });
		}
		return { path, client: connectClient(uid) };
	}

	it.each([
		[0, { revision: 1 }, true],
		[0, { revision: 2 }, false],
		[5, { revision: 6 }, true],
		[5, { revision: 5 }, false],
		[5, { revision: 7 }, false],
		[5, { revision: 6, note: 'x' }, false],
	])('at revision %i accepts %j: %s', async (revision, data, expectedResult) => {
		const { client, path } = await createAccount({ revision });

		expect(await isAllowed(setDoc(doc(client, path), data))).toBe(expectedResult);
	});

	it.each([0, 5])('at revision %i cannot advance after a transfer', async (revision) => {
		const { client, path } = await createAccount({ entitlement: TRANSFERRED_ENTITLEMENT, revision });

		expect(await isAllowed(setDoc(doc(client, path), { revision: revision + 1 }))).toBe(false);
	});

	it.each([0, 5])('at revision %i is closed to another subscriber', async (revision) => {
		const { path } = await createAccount({ revision });

		expect(await isAllowed(getDoc(doc(otherClient, path)))).toBe(false);
		expect(await isAllowed(setDoc(doc(otherClient, path), { revision: revision + 1 }))).toBe(false);
	});
});
