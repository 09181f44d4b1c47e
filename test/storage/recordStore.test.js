import { buildSave } from '../../src/domain/records/changes.js';
import { readStoredData } from '../../src/services/storage/accountStorage.js';
import { createRecordStore } from '../../src/services/storage/recordStore.js';
import { createInMemoryStorage } from '../fakes/inMemoryStorage.js';
import { buildCall, buildCallDetail, buildMistake } from '../support/recordBuilders.js';

const CALL_KEY = 'sciolto/user/calls/call-1';

let storage;

beforeEach(() => {
	storage = createInMemoryStorage();
});

async function launchStore(uid = 'user') {
	const store = createRecordStore({ storage, uid });
	await store.loadLaunchRecords();
	return store;
}

async function storeRecords(collection, records) {
	const store = await launchStore();
	await store.applyChanges(records.map((record) => buildSave(collection, record)));
}

describe('reading', () => {
	it.each([0, 1, 2, 5])('loads %i records at launch', async (recordCount) => {
		const calls = Array.from({ length: recordCount }, (value, index) => buildCall({ id: `call-${index}` }));
		await storeRecords('calls', calls);

		expect((await launchStore()).getRecords('calls')).toEqual(calls);
	});

	it('reads format version 1', async () => {
		await storage.setItem(CALL_KEY, '{"version":1,"data":{"id":"call-1","score":70}}');

		expect((await launchStore()).getRecord('calls', 'call-1')).toEqual({ id: 'call-1', score: 70 });
	});

	it('loads no record of another uid', async () => {
		await storeRecords('calls', [buildCall()]);

		expect((await launchStore('other-user')).getRecords('calls')).toEqual([]);
	});

	it('loads a transcript only on demand', async () => {
		await storeRecords('callDetails', [buildCallDetail()]);

		const store = await launchStore();

		expect(store.getRecord('callDetails', 'call-1')).toBeNull();
		expect(await store.loadRecord('callDetails', 'call-1')).toEqual(buildCallDetail());
	});

	it('loads the mistakes only on request', async () => {
		await storeRecords('mistakes', [buildMistake()]);
		const store = await launchStore();
		const mistakesAtLaunch = store.getRecords('mistakes');

		await store.loadCollection('mistakes');

		expect(mistakesAtLaunch).toEqual([]);
		expect(store.getRecords('mistakes')).toEqual([buildMistake()]);
	});

	it('does not restore a record that was deleted while its collection loaded', async () => {
		await storeRecords('mistakes', [buildMistake()]);
		const store = await launchStore();

		await Promise.all([store.loadCollection('mistakes'), store.deleteRecord('mistakes', 'mistake-1')]);

		expect(store.getRecords('mistakes')).toEqual([]);
	});

	it('reads a collection again after a failed read', async () => {
		await storeRecords('mistakes', [buildMistake()]);
		const store = await launchStore();
		jest.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('Read failure'));
		await Promise.allSettled([store.loadCollection('mistakes')]);

		await store.loadCollection('mistakes');

		expect(store.getRecords('mistakes')).toEqual([buildMistake()]);
	});

	it.each([
		['save', buildCallDetail({ hintCount: 2 })],
		['deletion', null],
	])('prefers a %s made during the read to the stored value', async (description, record) => {
		await storeRecords('callDetails', [buildCallDetail()]);
		const store = await launchStore();

		const pendingRead = store.loadRecord('callDetails', 'call-1');
		await store.applyChanges([{ collection: 'callDetails', id: 'call-1', record }]);

		expect(await pendingRead).toEqual(record);
	});
});

describe('writing', () => {
	it('shows a change before it is written', async () => {
		const store = await launchStore();

		store.saveRecord('calls', buildCall());

		expect(store.getRecords('calls')).toEqual([buildCall()]);
	});

	it('writes changes in order, each after its sync entry', async () => {
		const store = await launchStore();

		await store.applyChanges([buildSave('mistakes', buildMistake()), buildSave('calls', buildCall())]);

		expect(await storage.getAllKeys()).toEqual([
			'sciolto/user/sync/mistakes/mistake-1',
			'sciolto/user/mistakes/mistake-1',
			'sciolto/user/sync/calls/call-1',
			CALL_KEY,
		]);
	});

	it('removes the key of a deleted record', async () => {
		await storeRecords('calls', [buildCall()]);
		const store = await launchStore();

		await store.deleteRecord('calls', 'call-1');

		expect(await storage.getItem(CALL_KEY)).toBeNull();
	});

	it('discards a change after it is closed', async () => {
		const store = await launchStore();
		await store.closeStore();

		await store.saveRecord('calls', buildCall());

		expect(await storage.getAllKeys()).toEqual([]);
	});
});

describe('a failed write', () => {
	async function failFirstWrite() {
		const store = await launchStore();
		jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('The storage is full'));
		await store.applyChanges([buildSave('mistakes', buildMistake()), buildSave('calls', buildCall())]);
		return store;
	}

	it('is reported', async () => {
		const store = await failFirstWrite();

		expect(store.hasFailedWrite()).toBe(true);
	});

	it('blocks the writes after it', async () => {
		await failFirstWrite();

		expect(await storage.getAllKeys()).toEqual([]);
	});

	it('is completed by the next flush', async () => {
		const store = await failFirstWrite();

		await store.flushWrites();

		expect(store.hasFailedWrite()).toBe(false);
		expect((await launchStore()).getRecords('calls')).toEqual([buildCall()]);
	});
});

describe.each([
	['truncated JSON', '{"version":1,"da'],
	['a later format version', '{"version":2,"data":{"id":"call-1"}}'],
	['another id', '{"version":1,"data":{"id":"call-9"}}'],
])('a value with %s', (description, text) => {
	beforeEach(async () => {
		await storeRecords('calls', [buildCall({ id: 'call-2' })]);
		await storage.setItem(CALL_KEY, text);
	});

	it('is counted as unreadable while the other records load', async () => {
		const store = await launchStore();

		expect(store.countUnreadableRecords()).toBe(1);
		expect(store.getRecords('calls')).toMatchObject([{ id: 'call-2' }]);
	});

	it('is exported as text', async () => {
		expect((await readStoredData(storage, 'user')).unreadableValues).toEqual({ [CALL_KEY]: text });
	});

	it('moves to another key when a record is saved under its id', async () => {
		await storeRecords('calls', [buildCall()]);

		expect((await readStoredData(storage, 'user')).unreadableValues).toEqual({
			'sciolto/user/unreadable/calls/call-1': text,
		});
	});
});
