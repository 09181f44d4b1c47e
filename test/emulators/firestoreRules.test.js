import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

const BACKUP_COLLECTIONS = [
	'profiles',
	'difficulties',
	'calls',
	'callDetails',
	'mistakes',
	'repairCards',
	'repairSessions',
	'drillSessions',
	'drillPools',
	'rehearsals',
];
const BACKUP = { version: 1, json: '{}' };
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
	results.update = await isAllowed(setDoc(reference, { ...BACKUP, version: 2 }));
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
	await seedDocument(`entitlements/${OWNER_UID}`, { active: false });
	await seedDocument(`entitlements/${OTHER_UID}`, { active: true });
});

afterAll(async () => {
	await environment.clearFirestore();
	await environment.cleanup();
});

describe.each([
	...BACKUP_COLLECTIONS.map((name) => [`users/{uid}/${name}`, ['create', 'get', 'list', 'update', 'delete']]),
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

	it.each([
		{ version: 1 },
		{ json: '{}' },
		{ ...BACKUP, active: true },
		{ ...BACKUP, version: '1' },
		{ ...BACKUP, version: 1.5 },
		{ ...BACKUP, version: 0 },
		{ ...BACKUP, json: {} },
	])('is rejected with the fields %j', async (data) => {
		expect(await canOwnerWrite('calls', data)).toBe(false);
	});

	it.each([
		['calls', 30_000],
		['callDetails', 300_000],
	])('in %s holds at most %i characters', async (collectionName, limit) => {
		expect(await canOwnerWrite(collectionName, { ...BACKUP, json: 'x'.repeat(limit) })).toBe(true);
		expect(await canOwnerWrite(collectionName, { ...BACKUP, json: 'x'.repeat(limit + 1) })).toBe(false);
	});
});
