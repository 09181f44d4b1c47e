import { randomUUID } from 'node:crypto';
import { createFirestoreDatabase } from '../../functions/src/firebase/firestoreDatabase.js';
import { createInMemoryDatabase } from '../fakes/inMemoryDatabase.js';
import { connectAdminFirestore } from './support/emulatorClient.js';

const { firestore, disconnect } = connectAdminFirestore();

afterAll(disconnect);

describe.each([
	['the Firestore database', createFirestoreDatabase(firestore)],
	['the in-memory database', createInMemoryDatabase()],
])('%s', (description, database) => {
	let path;

	beforeEach(() => {
		path = `users/${randomUUID()}`;
	});

	it('reads a missing document as null', async () => {
		expect(await database.getDocument(path)).toBeNull();
	});

	it('replaces a whole document', async () => {
		await database.setDocument(path, { plan: 'trial', active: true });

		await database.setDocument(path, { plan: 'none' });

		expect(await database.getDocument(path)).toEqual({ plan: 'none' });
	});

	it('loses no concurrent increment', async () => {
		const amounts = [{ calls: 1 }, { calls: 2, hints: 1 }, { calls: -1 }, { hints: 4 }];

		await Promise.all(amounts.map((amount) => database.incrementFields(path, amount, { label: 'usage' })));

		expect(await database.getDocument(path)).toEqual({ calls: 2, hints: 5, label: 'usage' });
	});

	it('writes nothing when a transaction throws', async () => {
		const result = database.runTransaction(async (transaction) => {
			transaction.setDocument(path, { active: true });
			throw new Error('Rejected');
		});

		await expect(result).rejects.toThrow('Rejected');
		expect(await database.getDocument(path)).toBeNull();
	});

	it('deletes the descendants of a path, but not those of a longer id', async () => {
		await database.setDocument(`${path}/calls/call-1`, { version: 1 });
		await database.setDocument(`${path}0/calls/call-1`, { version: 1 });

		await database.deleteRecursively(path);

		expect(await database.getDocument(`${path}/calls/call-1`)).toBeNull();
		expect(await database.getDocument(`${path}0/calls/call-1`)).toEqual({ version: 1 });
	});
});
