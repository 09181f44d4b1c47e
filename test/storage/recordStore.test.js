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
	const recordStore = createRecordStore({ storage, uid });
	await recordStore.loadLaunchRecords();
	return recordStore;
}

async function storeRecords(collection, records) {
	const recordStore = await launchStore();
	await recordStore.applyChanges(records.map((record) => buildSave(collection, record)));
}

describe('reading', () => {
	it.each([0, 1, 2, 5])('loads %i records at launch', async (recordCount) => {
		const calls = Array.from({ length: recordCount }, (value, index) => buildCall({ id: `call-${index}` }));
		await storeRecords('calls', calls);

		expect((await launchStore()).getRecords('calls')).toEqual(calls);
	});

	it('reads format version 1', async () => {
		await storage.setItem(CALL_KEY, '{"version":1,"data":{"id":"call-1","score":70}}');

		expect((await launchStore()).getRecord('calls', 'call-1')).toMatchObject({ id: 'call-1', score: 70 });
	});

	it('loads no record of another uid', async () => {
		await storeRecords('calls', [buildCall()]);

		expect((await launchStore('other-user')).getRecords('calls')).toEqual([]);
	});

	it('loads a transcript only on demand', async () => {
		await storeRecords('callDetails', [buildCallDetail()]);

		const recordStore = await launchStore();

		expect(recordStore.getRecord('callDetails', 'call-1')).toBeNull();
		expect(await recordStore.loadRecord('callDetails', 'call-1')).toEqual(buildCallDetail());
	});

	it('loads the mistakes only on request', async () => {
		await storeRecords('mistakes', [buildMistake()]);
		const recordStore = await launchStore();
		const mistakesAtLaunch = recordStore.getRecords('mistakes');

		await recordStore.loadCollection('mistakes');

		expect(mistakesAtLaunch).toEqual([]);
		expect(recordStore.getRecords('mistakes')).toEqual([buildMistake()]);
	});

	it('does not restore a record that was deleted while its collection loaded', async () => {
		await storeRecords('mistakes', [buildMistake()]);
		const recordStore = await launchStore();

		await Promise.all([
			recordStore.loadCollection('mistakes'),
			recordStore.deleteRecord('mistakes', 'mistake-1'),
		]);

		expect(recordStore.getRecords('mistakes')).toEqual([]);
	});

	it('reads a collection again after a failed read', async () => {
		await storeRecords('mistakes', [buildMistake()]);
		const recordStore = await launchStore();
		jest.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('Read failure'));
		await Promise.allSettled([recordStore.loadCollection('mistakes')]);

		await recordStore.loadCollection('mistakes');

		expect(recordStore.getRecords('mistakes')).toEqual([buildMistake()]);
	});

	it.each([
		['save', buildCallDetail({ hintCount: 2 })],
		['deletion', null],
	])('prefers a %s made during the read to the stored value', async (description, record) => {
		await storeRecords('callDetails', [buildCallDetail()]);
		const recordStore = await launchStore();

		const pendingRead = recordStore.loadRecord('callDetails', 'call-1');
		await recordStore.applyChanges([{ collection: 'callDetails', id: 'call-1', record }]);

		expect(await pendingRead).toEqual(record);
	});
});

describe('writing', () => {
	it('shows a change before it is written', async () => {
		const recordStore = await launchStore();

		recordStore.saveRecord('calls', buildCall());

		expect(recordStore.getRecords('calls')).toEqual([buildCall()]);
	});

	it('writes changes in order, each after its sync entry', async () => {
		const recordStore = await launchStore();

		await recordStore.applyChanges([buildSave('mistakes', buildMistake()), buildSave('calls', buildCall())]);

		expect(await storage.getAllKeys()).toEqual([
			'sciolto/user/sync/mistakes/mistake-1',
			'sciolto/user/mistakes/mistake-1',
			'sciolto/user/sync/calls/call-1',
			CALL_KEY,
		]);
	});

	it('removes the key of a deleted record', async () => {
		await storeRecords('calls', [buildCall()]);
		const recordStore = await launchStore();

		await recordStore.deleteRecord('calls', 'call-1');

		expect(await storage.getItem(CALL_KEY)).toBeNull();
	});

	it('discards a change after it is closed', async () => {
		const recordStore = await launchStore();
		await recordStore.closeStore();

		await recordStore.saveRecord('calls', buildCall());

		expect(await storage.getAllKeys()).toEqual([]);
	});
});

describe('a failed write', () => {
	async function failFirstWrite() {
		const recordStore = await launchStore();
		jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('The storage is full'));
		await recordStore.applyChanges([buildSave('mistakes', buildMistake()), buildSave('calls', buildCall())]);
		return recordStore;
	}

	it('is reported', async () => {
		const recordStore = await failFirstWrite();

		expect(recordStore.hasFailedWrite()).toBe(true);
	});

	it('blocks the writes after it', async () => {
		await failFirstWrite();

		expect(await storage.getAllKeys()).toEqual([]);
	});

	it('is completed by the next flush', async () => {
		const recordStore = await failFirstWrite();

		await recordStore.flushWrites();

		expect(recordStore.hasFailedWrite()).toBe(false);
		expect((await launchStore()).getRecords('calls')).toEqual([buildCall()]);
	});
});

describe.each([
	['truncated JSON', '{"version":1,"da'],
	['a later format version', '{"version":3,"data":{"id":"call-1"}}'],
	['another id', '{"version":1,"data":{"id":"call-9"}}'],
])('a value with %s', (description, text) => {
	beforeEach(async () => {
		await storeRecords('calls', [buildCall({ id: 'call-2' })]);
		await storage.setItem(CALL_KEY, text);
	});

	it('is counted as unreadable while the other records load', async () => {
		const recordStore = await launchStore();

		expect(recordStore.countUnreadableRecords()).toBe(1);
		expect(recordStore.getRecords('calls')).toMatchObject([{ id: 'call-2' }]);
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
