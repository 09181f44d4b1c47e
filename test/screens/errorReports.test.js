import { screen } from '@testing-library/react-native';
import { openSettingsItem } from '../support/accountSteps.js';
import { pressText, setAppState, setSwitch } from '../support/interactions.js';
import { buildCall, buildCallDetail } from '../support/recordBuilders.js';
import { createSignedInServices, renderApp, renderSignedInApp } from '../support/renderApp.js';
import { createTestServices } from '../support/testServices.js';

/** Makes `service[methodName]` reject. Returns the mock that receives the reports. */
function injectError({ api }, service, methodName) {
	jest.spyOn(service, methodName).mockRejectedValue(new RangeError('Injected error'));
	return jest.spyOn(api, 'reportError');
}

const EXPECTED_REPORT = expect.objectContaining({ name: 'RangeError' });

describe('An unexpected error that a screen handles is reported', () => {
	it('from an action', async () => {
		const services = createTestServices();
		const reportError = injectError(services, services.secureStorage, 'setItemAsync');
		await renderApp(services);

		await pressText('Continua');

		expect(reportError).toHaveBeenCalledWith(EXPECTED_REPORT);
	});

	it('from loading a value', async () => {
		const services = await renderSignedInApp({ subscription: null });
		const reportError = injectError(services, services.billing, 'getOffers');

		await pressText('Inizia una call');

		expect(reportError).toHaveBeenCalledWith(EXPECTED_REPORT);
	});

	it('from a paid request', async () => {
		const services = await renderSignedInApp();
		const reportError = injectError(services, services.api, 'generateScenario');
		await pressText('Inizia una call');

		await pressText('Genera per me');

		expect(reportError).toHaveBeenCalledWith(EXPECTED_REPORT);
	});

	it('from a debrief', async () => {
		const services = await createSignedInServices({
			records: { calls: [buildCall({ status: 'live', durationSec: 180 })], callDetails: [buildCallDetail()] },
		});
		const reportError = injectError(services, services.api, 'buildDebrief');

		await renderApp(services);

		expect(reportError).toHaveBeenCalledWith(EXPECTED_REPORT);
	});

	it('from a subscription check', async () => {
		const services = await renderSignedInApp();
		const reportError = injectError(services, services.api, 'verifyEntitlement');

		await setAppState(services.appState, 'active');

		expect(reportError).toHaveBeenCalledWith(EXPECTED_REPORT);
	});

	it('from a failed write', async () => {
		const services = await renderSignedInApp();
		await openSettingsItem('Privacy e dati');
		const reportError = injectError(services, services.storage, 'multiSet');

		await setSwitch('Consenso all’uso dell’AI', false);

		expect(reportError).toHaveBeenCalledWith(EXPECTED_REPORT);
	});
});

describe('A full storage', () => {
	it('is named on Welcome', async () => {
		const services = createTestServices();
		services.storage.setFull(true);
		await renderApp(services);

		await pressText('Continua');

		expect(screen.getByText(/Libera spazio sul telefono/)).toBeOnTheScreen();
	});
});
