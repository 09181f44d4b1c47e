import { listCalls } from '../../src/domain/records/selectors.js';
import { createPendingPromise } from '../support/faults.js';
import { buildCall } from '../support/recordBuilders.js';
import { launchPhone, launchSignedInPhone, recoverOnSecondPhone } from './phoneHarness.js';

const ASYNC_SERVICE_NAMES = ['api', 'auth', 'backup', 'recordings', 'secureStorage', 'storage'];

/** Returns a copy of `services` whose operations never settle once `counter.remainingOperationCount` reaches 0. */
function limitOperations(services, counter) {
	function limitService(service) {
		return new Proxy(service, {
			get:
				(target, methodName) =>
				(...args) => {
					counter.remainingOperationCount -= 1;
					return counter.remainingOperationCount < 0 ? createPendingPromise() : target[methodName](...args);
				},
		});
	}
	return {
		...services,
		...Object.fromEntries(ASYNC_SERVICE_NAMES.map((name) => [name, limitService(services[name])])),
	};
}

/** A phone with the backed-up 'call-1' and the queued 'call-2'. Another phone has uploaded 'call-3'. */
async function createFixture() {
	const phone = await launchSignedInPhone({ records: { calls: [buildCall()] } });
	await phone.sync.flushSyncQueue();
	await phone.recordStore.saveRecord('calls', buildCall({ id: 'call-2' }));
	await phone.manager.stopAccountSession();
	const counter = { remainingOperationCount: Infinity };
	const limitedPhone = await launchPhone(limitOperations(phone.services, counter));
	const otherPhone = await recoverOnSecondPhone(phone);
	await otherPhone.recordStore.saveRecord('calls', buildCall({ id: 'call-3' }));
	await otherPhone.sync.flushSyncQueue();
	return { services: phone.services, limitedPhone, counter };
}

/** Launches, presses "Continua" if needed and syncs. Resolves with the call ids and the number of stored accounts. */
async function readOutcome(services) {
	const { manager } = await launchPhone(services);
	if (manager.getSnapshot().account === null) {
		await manager.signIn();
	}
	const { recordStore, sync, uid } = manager.getSnapshot().account;
	await sync.flushSyncQueue();
	const callIds = listCalls(recordStore).map(({ id }) => id);
	const keys = await services.storage.getAllKeys();
	const hasOtherAccount = keys.some((key) => key.includes('/calls/') && !key.includes(uid));
	return `[${callIds.sort()}]${hasOtherAccount ? ' beside another account' : ''}`;
}

/** Terminates the app before each operation of `runAction` in turn, and resolves with the distinct outcomes. */
async function listOutcomes(runAction) {
	const outcomes = new Set();
	for (let operationCount = 0; ; operationCount += 1) {
		const { services, limitedPhone, counter } = await createFixture();
		counter.remainingOperationCount = operationCount;
		runAction(limitedPhone);
		await jest.advanceTimersByTimeAsync(0);
		const wasTerminated = counter.remainingOperationCount < 0;
		outcomes.add(await readOutcome(services));
		if (!wasTerminated) {
			return [...outcomes];
		}
	}
}

async function replaceWithEmptyAccount({ services, manager }) {
	const accountKey = 'a'.repeat(32);
	await services.api.createSignInToken({ accountKey });
	await manager.recoverAccount(accountKey);
}

describe('a termination at any step of', () => {
	it.each([
		['a sync', ({ sync }) => sync.flushSyncQueue()],
		['a sign-out', ({ manager }) => manager.signOut()],
	])('%s loses no call', async (description, runAction) => {
		expect(await listOutcomes(runAction)).toEqual(['[call-1,call-2,call-3]']);
	});

	it.each([
		['an erasure', ({ manager }) => manager.signOutAndErase()],
		['a deletion', ({ manager }) => manager.deleteAllData()],
		['an account replacement', replaceWithEmptyAccount],
	])('%s leaves all calls or none', async (description, runAction) => {
		expect(await listOutcomes(runAction)).toEqual(['[call-1,call-2,call-3]', '[]']);
	});
});
