import { buildSave } from '../src/domain/records/changes.js';
import { DAY_MS } from '../src/domain/time/units.js';
import { ACCOUNT_KEY_NAME } from '../src/services/account/authenticator.js';
import { DEVICE_KEYS } from '../src/services/storage/storedFormat.js';
import { installAccount } from '../test/support/accountSetup.js';
import { buildProfile } from '../test/support/recordBuilders.js';
import { HISTORY_DAY_COUNT, planSampleHistory } from './sampleData/sampleHistory.js';

export const TEST_LOGINS = {
	newSubscriber: { label: 'Trial, no history', plan: 'trial', remainingDayCount: 7, hasHistory: false },
	subscriber: { label: 'Subscriber, 90 days', plan: 'annual', remainingDayCount: 275, hasHistory: true },
	expiredSubscriber: {
		label: 'Expired subscriber',
		plan: 'monthly',
		remainingDayCount: -3,
		hasHistory: true,
	},
	nonSubscriber: { label: 'Never subscribed', plan: null, hasHistory: false },
};

/** Keeps only the theme. */
export async function eraseDevice({ auth, secureStorage, storage }) {
	await auth.signOut();
	await secureStorage.deleteItemAsync(ACCOUNT_KEY_NAME);
	await storage.multiRemove((await storage.getAllKeys()).filter((key) => key !== DEVICE_KEYS.theme));
}

/** Replaces everything on the device with a new account that is signed in. */
export async function installTestLogin(services, loginName, extraChanges) {
	const { plan, remainingDayCount, hasHistory } = TEST_LOGINS[loginName];
	const nowMs = services.clock.now();
	const [bestVoice] = await services.speech.listVoices();
	const profile = buildProfile({
		level: 'B1',
		focusTypes: ['negotiation', 'discovery'],
		voiceId: bestVoice?.id ?? null,
		hasSeenRecoveryPrompt: hasHistory,
		createdAt: new Date(nowMs - (HISTORY_DAY_COUNT + 1) * DAY_MS).toISOString(),
	});

	await eraseDevice(services);
	await installAccount(services, {
		subscription: plan && { plan, expiresAt: new Date(nowMs + remainingDayCount * DAY_MS).toISOString() },
		changes: [
			buildSave('profiles', profile),
			...(hasHistory ? planSampleHistory({ profile, nowMs, createId: services.random.createId }) : []),
			...extraChanges,
		],
	});
}
