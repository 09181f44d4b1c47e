import { createAccountManager } from '../../src/services/account/accountManager.js';
import { buildSaves, installAccount } from '../support/accountSetup.js';
import { createTestServices } from '../support/testServices.js';

export const SUBSCRIPTION = { plan: 'annual', expiresAt: '2027-12-01T09:00:00.000Z' };

/** Launches without the screens. Resolves with the `manager` and the fields of its open account, if any. */
export async function launchPhone(services) {
	const manager = createAccountManager(services);
	await manager.resumeAccountSession();
	await jest.advanceTimersByTimeAsync(0);
	return { ...manager.getSnapshot().account, services, manager };
}

export async function relaunchPhone({ services, manager }) {
	await manager.stopAccountSession();
	return launchPhone(services);
}

/** `records` maps collection names to arrays. They start in the sync queue. */
export async function launchSignedInPhone({ subscription = SUBSCRIPTION, records = {} } = {}) {
	const services = createTestServices();
	await installAccount(services, { subscription, changes: buildSaves(records) });
	return launchPhone(services);
}

export function launchSecondPhone({ services }) {
	return launchPhone(createTestServices({ backend: services.backend }));
}

/** Enters the recovery code of `firstPhone` on a fresh install. */
export async function recoverOnSecondPhone(firstPhone) {
	const phone = await launchSecondPhone(firstPhone);
	await phone.manager.recoverAccount(await firstPhone.manager.readAccountKey());
	return { ...phone, ...phone.manager.getSnapshot().account };
}

/** The next upload reaches the backup, and then rejects. */
export function loseNextUploadResponse({ services: { backup } }) {
	const { commitChanges } = backup;
	backup.commitChanges = async (request) => {
		backup.commitChanges = commitChanges;
		await commitChanges(request);
		throw new Error('The response was lost');
	};
}
