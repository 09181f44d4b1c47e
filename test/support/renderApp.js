import { render, screen } from '@testing-library/react-native';
import App from '../../App.js';
import { parseRecordKey, parseValue } from '../../src/services/storage/storedFormat.js';
import { buildSaves, installAccount } from './accountSetup.js';
import { advanceTime } from './interactions.js';
import { buildProfile } from './recordBuilders.js';
import { createTestServices } from './testServices.js';

const ANNUAL_SUBSCRIPTION = { plan: 'annual', expiresAt: '2027-12-01T09:00:00.000Z' };

export async function renderApp(services) {
	render(<App services={services} />);
	await advanceTime(0);
}

/** Terminates the app and launches it again on the same phone. */
export async function relaunchApp(services) {
	screen.unmount();
	await renderApp(services);
}

/** `records` maps collection names to arrays, and has one profile by default. `subscription` may be null. */
export async function createSignedInServices({ subscription = ANNUAL_SUBSCRIPTION, records } = {}) {
	const services = createTestServices();
	const changes = buildSaves({ profiles: [buildProfile()], ...records });
	await installAccount(services, { subscription, changes });
	return services;
}

/** Opens Home, and resolves with the services. Takes the options of createSignedInServices. */
export async function renderSignedInApp(options) {
	const services = await createSignedInServices(options);
	await renderApp(services);
	return services;
}

/** Reads what has been written to storage, as opposed to what the app holds in memory. */
export async function readStoredRecords({ storage }, collection) {
	const keys = (await storage.getAllKeys()).filter((key) => parseRecordKey(key).collection === collection);
	return (await storage.multiGet(keys)).map(([, text]) => parseValue(text));
}
