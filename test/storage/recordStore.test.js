import { buildDeletion, buildSave } from '../../src/domain/records/changes.js';
import { createRecordStore } from '../../src/services/storage/recordStore.js';
import { createInMemoryStorage } from '../fakes/inMemoryStorage.js';
import { buildCall, buildCallDetail, buildMistake, buildRepairCard } from '../support/recordBuilders.js';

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

async function readUnreadableValues() {
	const recordStore = await launchStore();
	return (await recordStore.readAllRecords()).unreadableValues;
}

describe('reading', () => {
	it.each([0, 1, 2, 5])('loads %i records at launch', async (recordCount) => {
		const calls = Array.from({ length: recordCount }, (value, index) => buildCall({ id: `call-${index}` }));
		await storeRecords('calls', calls);

		expect((await launchStore()).getRecords('calls')).toEqual(calls);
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

describe('a change list that is interrupted', () => {
	const DISMISSAL = [
		buildDeletion('repairCards', 'card-1'),
		buildSave('mistakes', buildMistake({ saved: false })),
		buildSave('calls', buildCall({ mistakeCount: 0 })),
	];
	const STATE_BEFORE = { isSaved: true, cardCount: 1, mistakeCount: 1 };
	const STATE_AFTER = { isSaved: false, cardCount: 0, mistakeCount: 0 };

	/** Applies DISMISSAL in an app that is killed once it has written or removed `keyCount` keys. */
	async function interruptDismissal(keyCount) {
		await storeRecords('repairCards', [buildRepairCard()]);
		await storeRecords('mistakes', [buildMistake()]);
		await storeRecords('calls', [buildCall()]);
		let remainingKeyCount = keyCount;
		async function applyWrites(writes) {
			for (const [key, text] of writes) {
				remainingKeyCount -= 1;
				if (remainingKeyCount < 0) {
					throw new Error('The app was killed');
				}
				await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
			}
		}
		const interruptedStorage = {
			...storage,
			setItem: (key, text) => applyWrites([[key, text]]),
			multiSet: applyWrites,
			removeItem: (key) => applyWrites([[key, null]]),
			multiRemove: (keys) => applyWrites(keys.map((key) => [key, null])),
		};
		const recordStore = createRecordStore({ storage: interruptedStorage, uid: 'user' });
		await recordStore.loadLaunchRecords();
		await recordStore.applyChanges(DISMISSAL);
	}

	async function readStateAtLaunch() {
		const recordStore = await launchStore();
		return {
			isSaved: (await recordStore.loadRecord('mistakes', 'mistake-1')).saved,
			cardCount: recordStore.getRecords('repairCards').length,
			mistakeCount: recordStore.getRecord('calls', 'call-1').mistakeCount,
		};
	}

	it.each([0, 1, 2, 3, 4, 5, 6, 7, 8])('after %i keys is found whole or not at all', async (keyCount) => {
		await interruptDismissal(keyCount);

		expect([STATE_BEFORE, STATE_AFTER]).toContainEqual(await readStateAtLaunch());
	});

	it('is found whole by a launch that cannot write', async () => {
		await interruptDismissal(4);
		storage.setFull(true);

		expect(await readStateAtLaunch()).toEqual(STATE_AFTER);
	});

	it('is not applied again over a later change', async () => {
		await interruptDismissal(4);

		await storeRecords('calls', [buildCall({ mistakeCount: 5 })]);

		expect(await readStateAtLaunch()).toEqual({ ...STATE_AFTER, mistakeCount: 5 });
	});
});

describe('a record of format 1', () => {
	it('is unreadable when its conversion fails', async () => {
		await storage.setItem('sciolto/user/callDetails/call-1', '{"version":1,"data":{"id":"call-1"}}');
		const recordStore = await launchStore();

		expect(await recordStore.loadRecord('callDetails', 'call-1')).toBeNull();
		expect(recordStore.countUnreadableRecords()).toBe(1);
	});

	it('is stored with the localDate of its first reading, so that a later time zone cannot move it', async () => {
		const data = { id: 'call-1', startedAt: '2027-01-08T23:30:00.000Z' };
		await storage.setItem(CALL_KEY, JSON.stringify({ version: 1, data }));

		await (await launchStore()).closeStore();

		expect(JSON.parse(await storage.getItem(CALL_KEY))).toMatchObject({
			version: 2,
			data: { localDate: '2027-01-09' },
		});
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

	it('is included when all records are read', async () => {
		const recordStore = await failFirstWrite();

		const { records } = await recordStore.readAllRecords();

		expect(records).toMatchObject({ mistakes: [buildMistake()], calls: [buildCall()] });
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
		expect(await readUnreadableValues()).toEqual({ [CALL_KEY]: text });
	});

	it('moves to another key when a record is saved under its id', async () => {
		await storeRecords('calls', [buildCall()]);

		expect(await readUnreadableValues()).toEqual({
			'sciolto/user/unreadable/calls/call-1': text,
		});
	});
});
