import { createEntitlementManager } from '../../src/services/entitlementManager.js';
import { buildCall, buildCallDetail, buildMistake, buildRepairCard } from '../support/recordBuilders.js';
import { launchSignedInSession, relaunchSession, SUBSCRIPTION } from './sessionHarness.js';

const ONE_CALL = { records: { calls: [buildCall()] } };
const TWO_CALLS = { records: { calls: [buildCall(), buildCall({ id: 'call-2' })] } };

async function readBackupRecord({ services, uid }, path) {
	const document = await services.backend.database.getDocument(`users/${uid}/${path}`);
	return document && JSON.parse(document.json);
}

function listRequestedIds({ services }) {
	return services.backup.writeRequests.map((request) => request.id);
}

describe('the time of an upload', () => {
	it.each([
		[59_999, []],
		[60_000, ['card-1']],
	])('has uploaded, %i ms after a change, %j', async (elapsedMs, expectedIds) => {
		const session = await launchSignedInSession();
		await session.recordStore.saveRecord('repairCards', buildRepairCard());

		await jest.advanceTimersByTimeAsync(elapsedMs);

		expect(listRequestedIds(session)).toEqual(expectedIds);
	});

	it('coalesces the saves of one record into one upload of the last', async () => {
		const session = await launchSignedInSession();

		for (const hintCount of [1, 2, 3, 4, 5, 6]) {
			await session.recordStore.saveRecord('callDetails', buildCallDetail({ hintCount }));
			await jest.advanceTimersByTimeAsync(10_000);
		}

		expect(listRequestedIds(session)).toEqual(['call-1']);
		expect(await readBackupRecord(session, 'callDetails/call-1')).toMatchObject({ hintCount: 6 });
	});

	it('uploads at once when the app enters the background', async () => {
		const session = await launchSignedInSession(ONE_CALL);

		session.services.appState.setState('background');
		await jest.advanceTimersByTimeAsync(0);

		expect(session.sync.getStatus()).toBe('synced');
	});

	it('attempts nothing offline', async () => {
		const { services, sync } = await launchSignedInSession(ONE_CALL);
		const writeDocument = jest.spyOn(services.backup, 'writeDocument');

		services.network.setOnline(false);
		await jest.advanceTimersByTimeAsync(600_000);

		expect(writeDocument).not.toHaveBeenCalled();
		expect(sync.getStatus()).toBe('pending');
	});

	it('uploads an offline grade after a relaunch, when the network returns', async () => {
		const session = await launchSignedInSession();
		session.services.network.setOnline(false);
		await session.recordStore.saveRecord('repairCards', buildRepairCard({ lastGrade: 'good' }));
		await relaunchSession(session);

		session.services.network.setOnline(true);
		await jest.advanceTimersByTimeAsync(0);

		expect(await readBackupRecord(session, 'repairCards/card-1')).toMatchObject({ lastGrade: 'good' });
	});

	it('leaves no timer and uploads nothing after the session stops', async () => {
		const session = await launchSignedInSession(ONE_CALL);

		await session.manager.stopSession();
		session.services.appState.setState('background');
		await jest.advanceTimersByTimeAsync(0);

		expect(jest.getTimerCount()).toBe(0);
		expect(listRequestedIds(session)).toEqual([]);
	});
});

describe('the subscription', () => {
	it('is needed before any attempt', async () => {
		const session = await launchSignedInSession({ ...ONE_CALL, subscription: null });

		await session.sync.flushSyncQueue();

		expect(listRequestedIds(session)).toEqual([]);
		expect(session.sync.getStatus()).toBe('inactive');
	});

	it('starts the upload of the records that preceded it', async () => {
		const session = await launchSignedInSession({ ...ONE_CALL, subscription: null });
		const { services, api, recordStore } = session;

		await services.billing.setSubscription(SUBSCRIPTION);
		await createEntitlementManager({ ...services, api, recordStore }).refreshEntitlement();
		await jest.advanceTimersByTimeAsync(60_000);

		expect(listRequestedIds(session)).toEqual(['call-1']);
	});

	it('may have expired', async () => {
		const subscription = { plan: 'monthly', expiresAt: '2026-12-01T09:00:00.000Z' };
		const { sync } = await launchSignedInSession({ ...ONE_CALL, subscription });

		await sync.flushSyncQueue();

		expect(sync.getStatus()).toBe('synced');
	});

	it('may have moved to another account', async () => {
		const { recordStore, sync } = await launchSignedInSession(ONE_CALL);
		await sync.flushSyncQueue();

		await recordStore.saveRecord('entitlements', {
			id: 'current',
			active: false,
			plan: 'none',
			expiresAt: null,
		});

		expect(sync.getStatus()).toBe('synced');
	});
});

describe('a flush', () => {
	it('uploads the summary of a call after its mistakes, cards and detail', async () => {
		const { services, sync } = await launchSignedInSession({
			records: {
				calls: [buildCall()],
				callDetails: [buildCallDetail()],
				repairCards: [buildRepairCard()],
				mistakes: [buildMistake()],
			},
		});

		await sync.flushSyncQueue();

		const collections = services.backup.writeRequests.map((request) => request.collection);
		expect(collections).toEqual(['mistakes', 'repairCards', 'callDetails', 'calls']);
	});

	it('leaves nothing to upload after a relaunch', async () => {
		const session = await launchSignedInSession(ONE_CALL);
		await session.sync.flushSyncQueue();

		const { recordStore } = await relaunchSession(session);

		expect(recordStore.listSyncEntries()).toEqual([]);
	});

	it('deletes the document of a deleted record', async () => {
		const session = await launchSignedInSession(ONE_CALL);
		await session.sync.flushSyncQueue();

		await session.recordStore.deleteRecord('calls', 'call-1');
		await session.sync.flushSyncQueue();

		expect(await readBackupRecord(session, 'calls/call-1')).toBeNull();
	});

	it('keeps the document of a queued record that became unreadable', async () => {
		const session = await launchSignedInSession(ONE_CALL);
		await session.sync.flushSyncQueue();
		await session.recordStore.saveRecord('calls', buildCall({ score: 90 }));
		await session.services.storage.setItem(`sciolto/${session.uid}/calls/call-1`, '{"ver');

		await (await relaunchSession(session)).sync.flushSyncQueue();

		expect(await readBackupRecord(session, 'calls/call-1')).toEqual(buildCall());
	});

	it('is followed by another for a record that changed during its upload', async () => {
		const session = await launchSignedInSession(ONE_CALL);
		session.services.backup.setFault('writeDocument', { delayMs: 1000 });
		await jest.advanceTimersByTimeAsync(60_500);

		await session.recordStore.saveRecord('calls', buildCall({ score: 90 }));
		await jest.advanceTimersByTimeAsync(62_000);

		expect(await readBackupRecord(session, 'calls/call-1')).toMatchObject({ score: 90 });
	});

	it('continues past a rejected record, which stays queued', async () => {
		const { services, recordStore, sync } = await launchSignedInSession(TWO_CALLS);
		services.backup.rejectRecord('call-1');

		await sync.flushSyncQueue();

		expect(recordStore.listSyncEntries()).toEqual([{ collection: 'calls', id: 'call-1' }]);
		expect(sync.getStatus()).toBe('failed');
	});

	it('is not repeated for a rejected record alone', async () => {
		const session = await launchSignedInSession(ONE_CALL);
		session.services.backup.rejectRecord('call-1');

		await jest.advanceTimersByTimeAsync(600_000);

		expect(listRequestedIds(session)).toEqual(['call-1']);
	});

	it('ends at the first request of an outage', async () => {
		const { services, sync } = await launchSignedInSession(TWO_CALLS);
		const writeDocument = jest.spyOn(services.backup, 'writeDocument');
		services.backup.setFault('writeDocument', { code: 'unavailable' });

		await sync.flushSyncQueue();

		expect(writeDocument).toHaveBeenCalledTimes(1);
	});

	it('is retried after an outage', async () => {
		const { services, sync } = await launchSignedInSession(TWO_CALLS);
		services.backup.setFault('writeDocument', { code: 'unavailable' });
		await sync.flushSyncQueue();

		services.backup.setFault('writeDocument', null);
		await jest.advanceTimersByTimeAsync(60_000);

		expect(sync.getStatus()).toBe('synced');
	});
});
