import { createEntitlementManager } from '../../src/services/entitlementManager.js';
import { buildCall, buildCallDetail, buildMistake, buildRepairCard } from '../support/recordBuilders.js';
import { launchSignedInPhone, relaunchPhone, SUBSCRIPTION } from './phoneHarness.js';

const ONE_CALL = { records: { calls: [buildCall()] } };
const OVERSIZED_CALL = buildCall({ title: 'a'.repeat(30_000) });
const TWO_CALLS = { records: { calls: [buildCall(), buildCall({ id: 'call-2' })] } };

async function readBackupRecord({ services, uid }, path) {
	const document = await services.backend.database.getDocument(`users/${uid}/${path}`);
	return document && JSON.parse(document.json);
}

function listRequestedIds({ services }) {
	return services.backup.requestedChanges.map((request) => request.id);
}

describe('the time of an upload', () => {
	it.each([
		[59_999, []],
		[60_000, ['card-1']],
	])('has uploaded, %i ms after a change, %j', async (elapsedMs, expectedIds) => {
		const phone = await launchSignedInPhone();
		await phone.recordStore.saveRecord('repairCards', buildRepairCard());

		await jest.advanceTimersByTimeAsync(elapsedMs);

		expect(listRequestedIds(phone)).toEqual(expectedIds);
	});

	it('coalesces the saves of one record into one upload of the last', async () => {
		const phone = await launchSignedInPhone();

		for (const hintCount of [1, 2, 3, 4, 5, 6]) {
			await phone.recordStore.saveRecord('callDetails', buildCallDetail({ hintCount }));
			await jest.advanceTimersByTimeAsync(10_000);
		}

		expect(listRequestedIds(phone)).toEqual(['call-1']);
		expect(await readBackupRecord(phone, 'callDetails/call-1')).toMatchObject({ hintCount: 6 });
	});

	it('uploads at once when the app enters the background', async () => {
		const phone = await launchSignedInPhone(ONE_CALL);

		phone.services.appState.setState('background');
		await jest.advanceTimersByTimeAsync(0);

		expect(phone.sync.getStatus()).toBe('synced');
	});

	it('attempts nothing offline', async () => {
		const { services, sync } = await launchSignedInPhone(ONE_CALL);
		const commitChanges = jest.spyOn(services.backup, 'commitChanges');

		services.network.setOnline(false);
		await jest.advanceTimersByTimeAsync(600_000);

		expect(commitChanges).not.toHaveBeenCalled();
		expect(sync.getStatus()).toBe('pending');
	});

	it('uploads an offline grade after a relaunch, when the network returns', async () => {
		const phone = await launchSignedInPhone();
		phone.services.network.setOnline(false);
		await phone.recordStore.saveRecord('repairCards', buildRepairCard({ lastGrade: 'good' }));
		await relaunchPhone(phone);

		phone.services.network.setOnline(true);
		await jest.advanceTimersByTimeAsync(0);

		expect(await readBackupRecord(phone, 'repairCards/card-1')).toMatchObject({ lastGrade: 'good' });
	});

	it('leaves no timer and uploads nothing after the account session stops', async () => {
		const phone = await launchSignedInPhone(ONE_CALL);

		await phone.manager.stopAccountSession();
		phone.services.appState.setState('background');
		await jest.advanceTimersByTimeAsync(0);

		expect(jest.getTimerCount()).toBe(0);
		expect(listRequestedIds(phone)).toEqual([]);
	});
});

describe('the subscription', () => {
	it('is needed before any attempt', async () => {
		const phone = await launchSignedInPhone({ ...ONE_CALL, subscription: null });

		await phone.sync.flushSyncQueue();

		expect(listRequestedIds(phone)).toEqual([]);
		expect(phone.sync.getStatus()).toBe('inactive');
	});

	it('starts the upload of the records that preceded it', async () => {
		const phone = await launchSignedInPhone({ ...ONE_CALL, subscription: null });
		const { services, api, recordStore } = phone;

		await services.billing.setSubscription(SUBSCRIPTION);
		await createEntitlementManager({ ...services, api, recordStore }).refreshEntitlement();
		await jest.advanceTimersByTimeAsync(60_000);

		expect(listRequestedIds(phone)).toEqual(['call-1']);
	});

	it('may have expired', async () => {
		const subscription = { plan: 'monthly', expiresAt: '2026-12-01T09:00:00.000Z' };
		const { sync } = await launchSignedInPhone({ ...ONE_CALL, subscription });

		await sync.flushSyncQueue();

		expect(sync.getStatus()).toBe('synced');
	});

	it('stops the uploads when it moves to another account', async () => {
		const phone = await launchSignedInPhone(ONE_CALL);
		await phone.sync.flushSyncQueue();
		await phone.recordStore.saveRecord('calls', buildCall({ id: 'call-2' }));

		await phone.recordStore.saveRecord('entitlements', { id: 'current', active: false, expiresAt: null });
		await phone.sync.flushSyncQueue();

		expect(listRequestedIds(phone)).toEqual(['call-1']);
		expect(phone.sync.getStatus()).toBe('stopped');
	});
});

describe('a flush', () => {
	it('uploads the summary of a call after its mistakes, cards and detail', async () => {
		const { services, sync } = await launchSignedInPhone({
			records: {
				calls: [buildCall()],
				callDetails: [buildCallDetail()],
				repairCards: [buildRepairCard()],
				mistakes: [buildMistake()],
			},
		});

		await sync.flushSyncQueue();

		const collections = services.backup.requestedChanges.map((request) => request.collection);
		expect(collections).toEqual(['mistakes', 'repairCards', 'callDetails', 'calls']);
	});

	it('leaves nothing to upload after a relaunch', async () => {
		const phone = await launchSignedInPhone(ONE_CALL);
		await phone.sync.flushSyncQueue();

		const { recordStore } = await relaunchPhone(phone);

		expect(recordStore.listSyncEntries()).toEqual([]);
	});

	it('deletes the document of a deleted record', async () => {
		const phone = await launchSignedInPhone(ONE_CALL);
		await phone.sync.flushSyncQueue();

		await phone.recordStore.deleteRecord('calls', 'call-1');
		await phone.sync.flushSyncQueue();

		expect(await readBackupRecord(phone, 'calls/call-1')).toBeNull();
	});

	it('keeps the document of a queued record that became unreadable', async () => {
		const phone = await launchSignedInPhone(ONE_CALL);
		await phone.sync.flushSyncQueue();
		await phone.recordStore.saveRecord('calls', buildCall({ score: 90 }));
		await phone.services.storage.setItem(`sciolto/${phone.uid}/calls/call-1`, '{"ver');

		await (await relaunchPhone(phone)).sync.flushSyncQueue();

		expect(await readBackupRecord(phone, 'calls/call-1')).toEqual(buildCall());
	});

	it('is followed by another for a record that changed during its upload', async () => {
		const phone = await launchSignedInPhone(ONE_CALL);
		phone.services.backup.setFault('commitChanges', { delayMs: 1000 });
		await jest.advanceTimersByTimeAsync(60_500);

		await phone.recordStore.saveRecord('calls', buildCall({ score: 90 }));
		await jest.advanceTimersByTimeAsync(62_000);

		expect(await readBackupRecord(phone, 'calls/call-1')).toMatchObject({ score: 90 });
	});

	it('continues past an oversized record, which stays queued', async () => {
		const { recordStore, sync } = await launchSignedInPhone({
			records: { calls: [OVERSIZED_CALL, buildCall({ id: 'call-2' })] },
		});

		await sync.flushSyncQueue();

		expect(recordStore.listSyncEntries()).toMatchObject([{ collection: 'calls', id: 'call-1' }]);
		expect(sync.getStatus()).toBe('failed');
	});

	it('is not repeated for an oversized record alone', async () => {
		const phone = await launchSignedInPhone({ records: { calls: [OVERSIZED_CALL] } });

		await phone.sync.flushSyncQueue();

		expect(jest.getTimerCount()).toBe(0);
	});

	it('ends at the first request of an outage', async () => {
		const calls = Array.from({ length: 40 }, (_, index) => buildCall({ id: `call-${index}` }));
		const { services, sync } = await launchSignedInPhone({ records: { calls } });
		const commitChanges = jest.spyOn(services.backup, 'commitChanges');
		services.backup.setFault('commitChanges', { code: 'unavailable' });

		await sync.flushSyncQueue();

		expect(commitChanges).toHaveBeenCalledTimes(1);
	});

	it('is retried after an outage', async () => {
		const { services, sync } = await launchSignedInPhone(TWO_CALLS);
		services.backup.setFault('commitChanges', { code: 'unavailable' });
		await sync.flushSyncQueue();

		services.backup.setFault('commitChanges', null);
		await jest.advanceTimersByTimeAsync(60_000);

		expect(sync.getStatus()).toBe('synced');
	});
});
