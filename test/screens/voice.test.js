import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openVoiceSetup } from '../support/firstRunSteps.js';
import { pressText, setAppState, triggerEvent } from '../support/interactions.js';
import { readStoredRecords, renderSignedInApp } from '../support/renderApp.js';
import { createTestServices } from '../support/testServices.js';

const EVAN_VOICE_ID = 'com.apple.voice.enhanced.en-US.Evan';

function adjustSpeechRate(actionName) {
	return triggerEvent(() =>
		fireEvent(screen.getByLabelText('Velocità'), 'accessibilityAction', { nativeEvent: { actionName } })
	);
}

function openVoiceSetupWithoutVoices() {
	const services = createTestServices();
	services.speech.setVoices([]);
	return openVoiceSetup(services);
}

describe('Voice Setup', () => {
	it('shows the download steps of the platform when no premium voice is installed', async () => {
		const services = createTestServices();
		services.speech.setVoices([{ id: EVAN_VOICE_ID, name: 'Evan', language: 'en-US', quality: 'enhanced' }]);

		await openVoiceSetup(services);

		expect(
			screen.getByText(Platform.select({ ios: /Voci › Inglese$/, android: /Installa dati vocali$/ }))
		).toBeOnTheScreen();
	});

	it('hides the download steps when a premium voice is installed', async () => {
		await openVoiceSetup();

		expect(screen.getByText(/Hai già una voce Premium/)).toBeOnTheScreen();
		expect(screen.queryByText(/Accessibilità/)).toBeNull();
	});

	it('preselects the best voice', async () => {
		await openVoiceSetup();

		expect(screen.getByRole('radio', { name: 'Serena' })).toBeChecked();
	});

	it('plays a sample in the voice that is pressed', async () => {
		const { speech } = await openVoiceSetup();

		await pressText('Evan');

		expect(speech.utterances).toMatchObject([{ voiceId: EVAN_VOICE_ID }]);
	});

	it('shows an error when the sample does not play', async () => {
		const { speech } = await openVoiceSetup();
		speech.failNextUtterance();

		await pressText('Evan');

		expect(screen.getByText(/La voce non è partita/)).toBeOnTheScreen();
	});

	it('stops the sample when the screen is left', async () => {
		const { speech } = await openVoiceSetup();
		await pressText('Evan');

		await pressText('Salta');

		expect(speech.isSpeaking()).toBe(false);
	});

	it('stores the chosen voice', async () => {
		const services = await openVoiceSetup();
		await pressText('Evan');

		await pressText('Usa questa voce');

		expect(await readStoredRecords(services, 'profiles')).toMatchObject([{ voiceId: EVAN_VOICE_ID }]);
	});

	it('disables the choice when no English voice is installed', async () => {
		await openVoiceSetupWithoutVoices();

		expect(screen.getByText('Nessuna voce inglese')).toBeOnTheScreen();
		expect(screen.getByLabelText('Usa questa voce')).toBeDisabled();
	});

	it('lists a voice that was downloaded while the app was in the background', async () => {
		const { appState, speech } = await openVoiceSetupWithoutVoices();
		speech.setVoices([{ id: 'zoe', name: 'Zoe', language: 'en-US', quality: 'premium' }]);

		await setAppState(appState, 'active');

		expect(screen.getByText('Zoe')).toBeOnTheScreen();
	});
});

describe('Voice settings', () => {
	async function openVoiceSettings() {
		const services = await renderSignedInApp();
		await pressText('Scegli una voce più naturale');
		return services;
	}

	it('limits the speech rate to 0.8 through 1.2', async () => {
		await openVoiceSettings();

		expect(screen.getByTestId('slider').props).toMatchObject({ minimumValue: 0.8, maximumValue: 1.2 });
	});

	it('stores the speech rate rounded to one decimal', async () => {
		const services = await openVoiceSettings();

		await triggerEvent(() => fireEvent(screen.getByTestId('slider'), 'slidingComplete', 1.2000000477));

		expect(await readStoredRecords(services, 'profiles')).toMatchObject([{ speechRate: 1.2 }]);
	});

	it.each([
		['increment', 1.1],
		['decrement', 0.9],
	])('stores the speech rate after a screen reader’s %s action', async (actionName, speechRate) => {
		const services = await openVoiceSettings();

		await adjustSpeechRate(actionName);

		expect(await readStoredRecords(services, 'profiles')).toMatchObject([{ speechRate }]);
	});

	it('keeps a screen reader’s adjustment within the range', async () => {
		const services = await openVoiceSettings();

		await adjustSpeechRate('increment');
		await adjustSpeechRate('increment');
		await adjustSpeechRate('increment');

		expect(await readStoredRecords(services, 'profiles')).toMatchObject([{ speechRate: 1.2 }]);
	});
});
