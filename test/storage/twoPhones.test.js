import { loadCallDetail } from '../../src/domain/records/selectors.js';
import { recoverInterruptedCalls } from '../../src/services/call/callRecovery.js';
import { createEntitlementManager } from '../../src/services/entitlementManager.js';
import { buildSaves } from '../support/accountSetup.js';
import {
	buildCall,
	buildCallDetail,
	buildMistake,
	buildProfile,
	buildRepairCard,
	buildTurn,
} from '../support/recordBuilders.js';
import {
	launchSignedInPhone,
	loseNextUploadResponse,
	recoverOnSecondPhone,
	relaunchPhone,
	SUBSCRIPTION,
} from './phoneHarness.js';

const RECORDS = {
	profiles: [buildProfile()],
	calls: [buildCall()],
	mistakes: [buildMistake()],
	repairCards: [buildRepairCard()],
};

let phoneA;
let phoneB;

beforeEach(async () => {
	phoneA = await launchSignedInPhone({ records: RECORDS });
	await phoneA.sync.flushSyncQueue();
	phoneB = await recoverOnSecondPhone(phoneA);
});

function saveRecords({ recordStore }, records) {
	return recordStore.applyChanges(buildSaves(records));
}

/** B uploads, A catches up and uploads, and B catches up. */
async function syncPhones() {
	for (const { sync } of [phoneB, phoneA, phoneB]) {
		await sync.flushSyncQueue();
	}
}

function listIds({ recordStore }, collection) {
	return recordStore
		.getRecords(collection)
		.map((record) => record.id)
		.sort();
}

describe('phone A, after phone B has written the backup,', () => {
	it.each([
		['at launch', async () => (phoneA = await relaunchPhone(phoneA))],
		['in the foreground', () => phoneA.services.appState.setState('active')],
	])('downloads its call %s', async (description, openApp) => {
		await saveRecords(phoneB, { calls: [buildCall({ id: 'call-b' })] });
		await phoneB.sync.flushSyncQueue();

		await openApp();
		await jest.advanceTimersByTimeAsync(0);

		expect(listIds(phoneA, 'calls')).toEqual(['call-1', 'call-b']);
	});

	it('does not turn a withdrawn AI consent back on', async () => {
		await saveRecords(phoneB, { profiles: [buildProfile({ aiConsentVersion: null })] });
		await saveRecords(phoneA, { profiles: [buildProfile({ speechRate: 1.1 })] });

		await syncPhones();

		expect(phoneA.recordStore.getRecords('profiles')).toMatchObject([{ aiConsentVersion: null }]);
		expect(phoneB.recordStore.getRecords('profiles')).toMatchObject([{ aiConsentVersion: null }]);
	});

	it('keeps its own withdrawal of the AI consent, and takes the rest of the profile from B', async () => {
		await saveRecords(phoneA, { profiles: [buildProfile({ aiConsentVersion: null })] });
		await saveRecords(phoneB, { profiles: [buildProfile({ speechRate: 1.1 })] });

		await syncPhones();

		expect(phoneB.recordStore.getRecords('profiles')).toMatchObject([
			{ aiConsentVersion: null, speechRate: 1.1 },
		]);
	});

	it('takes a consent that B gave after the withdrawal', async () => {
		await saveRecords(phoneA, { profiles: [buildProfile({ aiConsentVersion: null })] });
		await syncPhones();

		await saveRecords(phoneB, { profiles: [buildProfile({ aiConsentVersion: 1 })] });
		await syncPhones();

		expect(phoneA.recordStore.getRecords('profiles')).toMatchObject([{ aiConsentVersion: 1 }]);
	});

	it('uploads nothing, and reports a failure, while it cannot download', async () => {
		await saveRecords(phoneB, { calls: [buildCall({ id: 'call-b' })] });
		await saveRecords(phoneA, { calls: [buildCall({ id: 'call-a' })] });
		phoneA.services.backup.setFault('listDocuments', { code: 'unavailable' });

		await syncPhones();

		expect(listIds(phoneB, 'calls')).toEqual(['call-1', 'call-b']);
		expect(phoneA.sync.getStatus()).toBe('failed');
	});

	it('keeps and uploads a call that it had never uploaded, also after a relaunch', async () => {
		await saveRecords(phoneB, { calls: [buildCall({ id: 'call-b' })] });
		await saveRecords(phoneA, { calls: [buildCall({ id: 'call-a' })] });
		await saveRecords(phoneA, { calls: [buildCall({ id: 'call-a', score: 90 })] });
		phoneA = await relaunchPhone(phoneA);

		await syncPhones();

		expect(listIds(phoneB, 'calls')).toEqual(['call-1', 'call-a', 'call-b']);
	});

	it('keeps its grade of a card that B did not change', async () => {
		await saveRecords(phoneB, { calls: [buildCall({ id: 'call-b' })] });
		await saveRecords(phoneA, { repairCards: [buildRepairCard({ lastGrade: 'good' })] });

		await syncPhones();

		expect(phoneB.recordStore.getRecords('repairCards')).toMatchObject([{ lastGrade: 'good' }]);
	});

	it('deletes a record that B deleted, although it has changed it', async () => {
		await phoneB.recordStore.deleteRecord('calls', 'call-1');
		await saveRecords(phoneA, { calls: [buildCall({ score: 90 })] });

		await syncPhones();

		expect([listIds(phoneA, 'calls'), listIds(phoneB, 'calls')]).toEqual([[], []]);
	});

	it('merges the cards that both made for one phrase into the one reviewed last', async () => {
		const buildPhraseRecords = (suffix, lastReviewedOn) => ({
			mistakes: [buildMistake({ id: `mistake-${suffix}`, native: 'I agree.' })],
			repairCards: [
				buildRepairCard({
					id: `card-${suffix}`,
					mistakeId: `mistake-${suffix}`,
					normalizedNative: 'i agree',
					lastReviewedOn,
				}),
			],
		});
		await saveRecords(phoneA, buildPhraseRecords('a', null));
		await saveRecords(phoneB, buildPhraseRecords('b', '2027-01-08'));

		await syncPhones();

		expect(listIds(phoneB, 'repairCards')).toEqual(['card-1', 'card-b']);
		expect(phoneB.recordStore.getRecord('repairCards', 'card-b').mistakeIds.toSorted()).toEqual([
			'mistake-a',
			'mistake-b',
		]);
	});

	it('gives a new card to its new mistake when B deleted the card that it had joined', async () => {
		await saveRecords(phoneB, { mistakes: [buildMistake({ saved: false })] });
		await phoneB.recordStore.deleteRecord('repairCards', 'card-1');
		await saveRecords(phoneA, {
			mistakes: [buildMistake({ id: 'mistake-a' })],
			repairCards: [buildRepairCard({ mistakeId: 'mistake-a', mistakeIds: ['mistake-1', 'mistake-a'] })],
		});

		await syncPhones();

		expect(phoneB.recordStore.getRecords('repairCards')).toMatchObject([{ mistakeIds: ['mistake-a'] }]);
	});

	it('catches up also without a sync marker, as after an upgrade from format 1', async () => {
		await phoneA.recordStore.deleteRecord('flags', 'syncMarker');
		await saveRecords(phoneB, { profiles: [buildProfile({ aiConsentVersion: null })] });
		await saveRecords(phoneA, {
			profiles: [buildProfile({ speechRate: 1.1 })],
			calls: [buildCall({ id: 'call-a' })],
		});

		await syncPhones();

		expect(phoneA.recordStore.getRecords('profiles')).toMatchObject([{ aiConsentVersion: null }]);
		expect(listIds(phoneB, 'calls')).toEqual(['call-1', 'call-a']);
	});

	it('does not turn on an AI consent that B withdrew in format 1', async () => {
		const profile = buildProfile({ aiConsentVersion: null });
		const { database } = phoneA.services.backend;
		await database.setDocument(`users/${phoneA.uid}/profiles/${profile.id}`, {
			version: 1,
			json: JSON.stringify(profile),
		});
		await phoneA.recordStore.deleteRecord('flags', 'syncMarker');
		await saveRecords(phoneA, { profiles: [buildProfile({ speechRate: 1.1 })] });

		await phoneA.sync.flushSyncQueue();

		expect(phoneA.recordStore.getRecords('profiles')).toMatchObject([
			{ aiConsentVersion: null, speechRate: 1.1 },
		]);
	});

	it('uploads a call that it had queued in format 1', async () => {
		await saveRecords(phoneB, { calls: [buildCall({ id: 'call-b' })] });
		await phoneB.sync.flushSyncQueue();
		await phoneA.recordStore.deleteRecord('flags', 'syncMarker');
		await phoneA.services.storage.multiSet([
			[
				`sciolto/${phoneA.uid}/calls/call-a`,
				JSON.stringify({ version: 1, data: buildCall({ id: 'call-a' }) }),
			],
			[`sciolto/${phoneA.uid}/sync/calls/call-a`, '1'],
		]);
		phoneA = await relaunchPhone(phoneA);

		await syncPhones();

		expect(listIds(phoneB, 'calls')).toEqual(['call-1', 'call-a', 'call-b']);
	});
});

describe('a call that is live on phone A', () => {
	function saveCall({ status, turnIds }) {
		return saveRecords(phoneA, {
			calls: [buildCall({ id: 'call-a', status })],
			callDetails: [buildCallDetail({ id: 'call-a', turns: turnIds.map((id) => buildTurn({ id })) })],
		});
	}

	it('keeps its later turns when phone B launches', async () => {
		await saveCall({ status: 'live', turnIds: ['turn-1'] });
		await syncPhones();
		await recoverInterruptedCalls({ ...phoneB.services, ...phoneB, onDebriefDue: jest.fn() });
		await saveCall({ status: 'live', turnIds: ['turn-1', 'turn-2'] });

		await syncPhones();

		expect((await loadCallDetail(phoneA.recordStore, 'call-a')).turns).toHaveLength(2);
	});

	it('reaches phone B once it has ended', async () => {
		await saveCall({ status: 'live', turnIds: ['turn-1'] });
		await syncPhones();
		await saveRecords(phoneA, { calls: [buildCall({ id: 'call-a', status: 'processing' })] });

		await syncPhones();

		expect((await loadCallDetail(phoneB.recordStore, 'call-a')).turns).toHaveLength(1);
	});
});

describe('two phones of an account that subscribes later', () => {
	beforeEach(async () => {
		phoneA = await launchSignedInPhone({ records: RECORDS, subscription: null });
		phoneB = await recoverOnSecondPhone(phoneA);
	});

	/** A subscribes. Each phone then verifies the subscription and stays open for the upload delay. */
	async function startSubscription() {
		await phoneA.services.billing.setSubscription(SUBSCRIPTION);
		for (const { services, api, recordStore } of [phoneA, phoneB]) {
			await createEntitlementManager({ ...services, api, recordStore }).refreshEntitlement();
			await jest.advanceTimersByTimeAsync(60_000);
		}
	}

	it('both get the earlier records, also the phone that has nothing to upload', async () => {
		await startSubscription();

		expect(listIds(phoneB, 'calls')).toEqual(['call-1']);
	});

	it('keep the newer profile without its consent when the older one has none', async () => {
		await saveRecords(phoneA, { profiles: [buildProfile({ aiConsentVersion: null })] });
		await saveRecords(phoneB, {
			profiles: [buildProfile({ id: 'profile-b', createdAt: '2027-01-08T08:30:00.000Z' })],
		});

		await startSubscription();
		await syncPhones();

		expect(phoneA.recordStore.getRecords('profiles')).toMatchObject([
			{ id: 'profile-b', aiConsentVersion: null },
		]);
	});
});

describe('a phone', () => {
	it('does not take its own upload for another phone’s when the response was lost', async () => {
		loseNextUploadResponse(phoneA);
		await saveRecords(phoneA, { calls: [buildCall({ score: 80 })] });
		await phoneA.sync.flushSyncQueue();

		await saveRecords(phoneA, { calls: [buildCall({ score: 90 })] });
		await syncPhones();

		expect(phoneB.recordStore.getRecords('calls')).toMatchObject([{ score: 90 }]);
	});

	it('uploads its records again when the server has lost the backup', async () => {
		const { database } = phoneA.services.backend;
		await database.deleteRecursively(`users/${phoneA.uid}`);

		await phoneA.sync.flushSyncQueue();

		expect(await database.getDocument(`users/${phoneA.uid}/calls/call-1`)).not.toBeNull();
	});
});
