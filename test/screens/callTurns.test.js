import { screen } from '@testing-library/react-native';
import { dialCall, endCall, renderCall, waitForUserTurn } from '../support/callSteps.js';
import {
	advanceTime,
	pressElement,
	pressText,
	setAppState,
	setSwitch,
	waitUntil,
} from '../support/interactions.js';
import { buildProfile } from '../support/recordBuilders.js';
import { readStoredRecords, renderSignedInApp } from '../support/renderApp.js';

const USER_LINE = 'I am calling about the renewal.';
const OFFER_TEXT = /^Sentiamo altre voci/;

async function speakOverSecondVoice({ microphone }) {
	microphone.setBackgroundSound('secondVoice');
	await advanceTime(microphone.speakLine(USER_LINE) + 20_000);
}

describe('What was heard', () => {
	it('appears while the turn is still open', async () => {
		const { microphone } = await renderCall();

		await advanceTime(microphone.speakLine(USER_LINE) + 600);

		expect(screen.getByText(USER_LINE)).toBeOnTheScreen();
		expect(screen.getByText('Ho finito')).toBeOnTheScreen();
	});
});

describe('"Non avevo finito"', () => {
	it('removes the line and continues the same turn', async () => {
		const { microphone, speech } = await renderCall();
		await advanceTime(microphone.speakLine(USER_LINE));
		await waitUntil(speech.isSpeaking);

		await pressText('Non avevo finito');
		await advanceTime(microphone.speakLine('It expires in March.') + 1000);

		expect(screen.getByText(`${USER_LINE} It expires in March.`)).toBeOnTheScreen();
		expect(screen.queryByText(speech.utterances.at(-1).text)).toBeNull();
	});

	it('does not receive a press that began on "Ho finito"', async () => {
		const { microphone, speech } = await renderCall();
		await advanceTime(microphone.speakLine(USER_LINE));
		const finishButton = screen.getByLabelText('Ho finito');
		await waitUntil(speech.isSpeaking);

		await pressElement(finishButton);

		expect(screen.getByText('Sta parlando')).toBeOnTheScreen();
	});
});

describe('Call options', () => {
	it('hold the reply window while they are open', async () => {
		const { microphone, speech } = await renderCall();

		await pressText('Opzioni');
		await advanceTime(10_000);

		expect(microphone.isCapturing()).toBe(false);
		expect(speech.utterances).toHaveLength(1);
	});

	it('switch to manual turns and store the choice', async () => {
		const services = await renderCall();

		await pressText('Opzioni');
		await setSwitch('Turni manuali', true);
		await pressText('Torna alla call');

		expect(screen.getByLabelText('Parla')).toBeOnTheScreen();
		expect(await readStoredRecords(services, 'profiles')).toMatchObject([{ turnMode: 'manual' }]);
	});
});

describe('Manual turns', () => {
	it('last from "Parla" to "Ho finito"', async () => {
		const profiles = [buildProfile({ turnMode: 'manual' })];
		const { microphone } = await renderSignedInApp({ records: { profiles } });
		await dialCall();
		await pressText('Prendi la parola');

		await pressText('Parla');
		await advanceTime(microphone.speakLine(USER_LINE) + 8000);
		await pressText('Ho finito');

		expect(screen.getByText('Sta parlando')).toBeOnTheScreen();
	});

	it('are offered when another voice is heard', async () => {
		const services = await renderCall();
		await speakOverSecondVoice(services);

		await pressText('Attivali');

		expect(screen.queryByText(OFFER_TEXT)).toBeNull();
		expect(await readStoredRecords(services, 'profiles')).toMatchObject([{ turnMode: 'manual' }]);
	});

	it('are still offered after a pause', async () => {
		const services = await renderCall();
		await speakOverSecondVoice(services);
		await setAppState(services.appState, 'background');
		await setAppState(services.appState, 'active');

		await pressText('Riprendi la call');

		expect(screen.getByText(OFFER_TEXT)).toBeOnTheScreen();
	});

	it('are no longer offered after "No, grazie"', async () => {
		await speakOverSecondVoice(await renderCall());

		await pressText('No, grazie');
		await pressText('Muto');

		expect(screen.queryByText(OFFER_TEXT)).toBeNull();
	});

	it('are not offered in a second call', async () => {
		const services = await renderCall();
		await speakOverSecondVoice(services);
		await endCall();

		await pressText(/^Richiama /);
		await waitForUserTurn(services);
		await speakOverSecondVoice(services);

		expect(screen.queryByText(OFFER_TEXT)).toBeNull();
	});
});
