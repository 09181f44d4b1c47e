import { screen } from '@testing-library/react-native';
import { pressText } from '../support/interactions.js';
import { createSignedInServices, renderApp } from '../support/renderApp.js';

/** Home throws a TypeError when it renders a voice list that contains null. */
async function renderAppWithRenderError() {
	const services = await createSignedInServices();
	jest.spyOn(services.api, 'reportError');
	jest.spyOn(services.speech, 'listVoices').mockResolvedValueOnce([null]);
	// React logs each error that a boundary catches.
	await console.error.withImplementation(jest.fn(), () => renderApp(services));
	console.error.mockClear();
	return services;
}

describe('Fatal error screen', () => {
	it('replaces a screen that throws while rendering', async () => {
		await renderAppWithRenderError();

		expect(screen.getByText('Qualcosa è andato storto')).toBeOnTheScreen();
	});

	it('sets the status bar for the theme', async () => {
		await renderAppWithRenderError();

		expect(screen.UNSAFE_queryAllByProps({ statusBarStyle: 'dark' })).not.toEqual([]);
	});

	it('reports the error', async () => {
		const { api } = await renderAppWithRenderError();

		expect(api.reportError.mock.calls).toMatchObject([[{ name: 'TypeError', appVersion: '1.0.0' }]]);
	});

	it('reopens the app with the user still signed in', async () => {
		await renderAppWithRenderError();

		await pressText('Riapri Sciolto');

		expect(screen.getByText('Allenamenti rapidi')).toBeOnTheScreen();
	});
});
