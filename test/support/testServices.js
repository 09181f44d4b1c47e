import { randomBytes, randomUUID } from 'node:crypto';
import { createFakeBilling } from '../../dev/fakeBilling.js';
import { createApi } from '../../src/services/api.js';
import { systemClock as clock } from '../../src/services/device/clock.js';
import { createErrorReporter } from '../../src/services/errorReporter.js';
import { createFakeAppState } from '../fakes/fakeAppState.js';
import { createFakeAuth } from '../fakes/fakeAuth.js';
import { createFakeBackup } from '../fakes/fakeBackup.js';
import {
	createFakeAudioSession,
	createFakeHaptics,
	createFakeWakeLock,
} from '../fakes/fakeDeviceFeatures.js';
import { createFakeMicrophone } from '../fakes/fakeMicrophone.js';
import { createFakeNetwork } from '../fakes/fakeNetwork.js';
import { createFakeRecordings } from '../fakes/fakeRecordings.js';
import { createFakeReminders } from '../fakes/fakeReminders.js';
import { createFakeSecureStorage } from '../fakes/fakeSecureStorage.js';
import { createFakeSharing } from '../fakes/fakeSharing.js';
import { createFakeSpeech } from '../fakes/fakeSpeech.js';
import { createFaultyBackup } from '../fakes/faultyBackup.js';
import { createFaultyTransport } from '../fakes/faultyTransport.js';
import { createInMemoryStorage } from '../fakes/inMemoryStorage.js';
import { createInProcessBackend } from '../fakes/inProcessBackend.js';
import { createSeededRandom } from '../fakes/seededRandom.js';

// Friday 8 January 2027, 10:00 in Rome.
const START_TIME = new Date('2027-01-08T09:00:00.000Z');

const CONFIG = {
	aiProviderNames: ['Alfa AI', 'Beta Speech'],
	termsUrl: 'https://sciolto.example/termini',
	privacyUrl: 'https://sciolto.example/privacy',
	version: '1.0.0',
};

/**
 * The services of a phone with a fresh install. It switches Jest to fake timers, starting at START_TIME.
 * A second phone takes the `backend` of the first.
 */
export function createTestServices({ backend = createInProcessBackend({ clock }) } = {}) {
	jest.useFakeTimers({ now: START_TIME });
	const auth = createFakeAuth();
	const network = createFakeNetwork();
	const transport = createFaultyTransport({
		callFunction: async (name, request) => backend.callFunction(name, request, await auth.getCurrentUid()),
		clock,
		network,
	});
	const api = createApi({ callFunction: transport.callFunction, clock });

	return {
		api,
		appState: createFakeAppState(),
		audioSession: createFakeAudioSession(),
		auth,
		backend,
		backup: createFaultyBackup({
			backup: createFakeBackup({ auth, database: backend.database }),
			clock,
			network,
		}),
		billing: createFakeBilling({ clock, storage: createInMemoryStorage(), createId: randomUUID }),
		clock,
		config: CONFIG,
		errorReporter: createErrorReporter({ api, appVersion: CONFIG.version, platform: 'ios' }),
		haptics: createFakeHaptics(),
		linking: { openSettings: jest.fn(), openURL: jest.fn(), sendIntent: jest.fn() },
		microphone: createFakeMicrophone({ clock }),
		network,
		random: { createId: randomUUID, createBytes: randomBytes, createNumber: createSeededRandom(1) },
		recordings: createFakeRecordings({ clock }),
		reminders: createFakeReminders(),
		secureStorage: createFakeSecureStorage(createInMemoryStorage()),
		sharing: createFakeSharing(),
		speech: createFakeSpeech({ clock }),
		storage: createInMemoryStorage(),
		transport,
		wakeLock: createFakeWakeLock(),
	};
}
