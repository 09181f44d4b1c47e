import { createSessionManager } from '../../src/services/account/sessionManager.js';
import { buildSaves, installAccount } from '../support/accountSetup.js';
import { createTestServices } from '../support/testServices.js';

export const SUBSCRIPTION = { plan: 'annual', expiresAt: '2027-12-01T09:00:00.000Z' };

/** Launches without the screens. Resolves with the `manager` and the fields of its open account, if any. */
export async function launchSession(services) {
	const manager = createSessionManager(services);
	await manager.resumeSession();
	await jest.advanceTimersByTimeAsync(0);
	return { ...manager.getSnapshot().account, services, manager };
}

export async function relaunchSession({ services, manager }) {
	await manager.stopSession();
	return launchSession(services);
}

/** `records` maps collection names to arrays. They start in the sync queue. */
export async function launchSignedInSession({ subscription = SUBSCRIPTION, records = {} } = {}) {
	const services = createTestServices();
	await installAccount(services, { subscription, changes: buildSaves(records) });
	return launchSession(services);
}
