import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import CounterpartPortrait from '../../src/components/call/CounterpartPortrait.js';
import { dialCall, renderCall, speakLine, waitForUserTurn } from '../support/callSteps.js';
import { advanceTime, pressText, setAppState } from '../support/interactions.js';
import { buildProfile, buildScenario } from '../support/recordBuilders.js';
import { renderSignedInApp } from '../support/renderApp.js';

const GREETING = /^Hello, .+ speaking\.$/;
const ITALIAN_GREETING = /^Pronto, /;
const USER_LINE = 'I am calling about the renewal.';

async function dialScenario(scenarioFields) {
	const { api } = await renderSignedInApp();
	jest.spyOn(api, 'generateScenario').mockResolvedValue(buildScenario(scenarioFields));
	await dialCall();
}

describe('Terms', () => {
	it.each([
		[{ labelIt: 'Sconto', kind: 'max', target: 5, limit: 10, unit: 'percent' }, 'Sconto: max 10%'],
		[{ labelIt: 'Durata', kind: 'min', target: 36, limit: 24, unit: 'months' }, 'Durata: min 24 mesi'],
		[{ labelIt: 'Chi decide', kind: 'findOut', detailIt: 'Chi firma.' }, 'Scopri: Chi decide'],
		[{ labelIt: 'Vantaggio', kind: 'getAcross', detailIt: 'Il risparmio.' }, 'Fai capire: Vantaggio'],
	])('show %j as "%s"', async (termFields, expectedLabel) => {
		await dialScenario({ terms: [{ target: null, limit: null, unit: null, detailIt: null, ...termFields }] });

		expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
	});

	it('are replaced by the goal in a scenario that has none', async () => {
		await dialScenario({ terms: [], goalSummary: 'pagamento entro 60 giorni' });

		expect(screen.getByText('Pagamento entro 60 giorni')).toBeOnTheScreen();
	});
});

describe('The opening instructions', () => {
	const INSTRUCTIONS = /^Dopo il saluto/;

	it('stay below the greeting', async () => {
		await renderCall();

		expect(screen.getByText(INSTRUCTIONS)).toBeOnTheScreen();
	});

	it('do not return while a later answer awaits its transcript', async () => {
		const services = await renderCall();
		await speakLine(services, USER_LINE);

		services.microphone.speakLine('It expires in March.', { durationMs: 5000 });
		await advanceTime(1000);

		expect(screen.queryByText(INSTRUCTIONS)).toBeNull();
	});
});

describe('The portrait', () => {
	it('speaks with the mood of the line', async () => {
		const { api } = await renderSignedInApp();
		jest.spyOn(api, 'nextTurn').mockResolvedValue({ text: 'What do you want?', mood: 'sceptical' });

		await dialCall();

		expect(screen.UNSAFE_getByType(CounterpartPortrait).props).toMatchObject({
			mood: 'sceptical',
			isSpeaking: true,
		});
	});
});

describe("The user's line", () => {
	it('starts with an ellipsis when its first lines do not fit', async () => {
		await speakLine(await renderCall(), USER_LINE);
		expect(screen.queryByText('…')).toBeNull();

		const { width, height } = Dimensions.get('window');
		fireEvent(screen.getByText(USER_LINE), 'contentSizeChange', width, height);

		expect(screen.getByText('…')).toBeOnTheScreen();
	});

	it('is above the filler line that follows it', async () => {
		const { microphone, transport } = await renderCall();
		transport.setFault('nextTurn', { delayMs: 10_000 });

		await advanceTime(microphone.speakLine(USER_LINE) + 7000);

		const lines = screen.getAllByText(/^(I am calling|Let me think)/).map(({ props }) => props.children);
		expect(lines).toEqual([USER_LINE, 'Let me think about that for a moment.']);
	});

	it('keeps the words that were said before a pause', async () => {
		const services = await renderCall();
		await advanceTime(services.microphone.speakLine(USER_LINE));
		await setAppState(services.appState, 'background');
		await setAppState(services.appState, 'active');
		await pressText('Riprendi la call');
		await waitForUserTurn(services);

		await speakLine(services, 'It expires in March.');

		expect(screen.getByText(`${USER_LINE} It expires in March.`)).toBeOnTheScreen();
	});

	it("gives way to a counterpart's line that needs the whole height", async () => {
		const services = await renderCall();
		await speakLine(services, USER_LINE);
		expect(screen.getByText(USER_LINE)).toBeOnTheScreen();

		const reply = screen.getByText(services.speech.utterances.at(-1).text);
		fireEvent(reply, 'layout', { nativeEvent: { layout: Dimensions.get('window') } });

		expect(screen.queryByText(USER_LINE)).toBeNull();
	});
});

describe('"Traduci"', () => {
	it('shows the line in Italian', async () => {
		await renderCall();

		await pressText('Traduci');

		expect(screen.getByText(ITALIAN_GREETING)).toBeOnTheScreen();
	});

	it('works with captions off', async () => {
		await renderCall({ records: { profiles: [buildProfile({ areCaptionsEnabled: false })] } });

		await pressText('Traduci');

		expect(screen.getByText(ITALIAN_GREETING)).toBeOnTheScreen();
	});

	it('switches between the two languages with one request', async () => {
		const { api } = await renderCall();
		const translateText = jest.spyOn(api, 'translateText');
		await pressText('Traduci');

		await pressText('Originale');
		expect(screen.getByText(GREETING)).toBeOnTheScreen();

		await pressText('Traduci');
		expect(translateText).toHaveBeenCalledTimes(1);
	});

	it('holds the reply window while it loads', async () => {
		const { speech, transport } = await renderCall();
		transport.setFault('translateText', { delayMs: 12_000 });

		await pressText('Traduci');
		await advanceTime(10_000);

		expect(screen.getByText('Traduciamo…')).toBeOnTheScreen();
		expect(speech.utterances).toHaveLength(1);
	});

	it('does not replace the next line with a late translation', async () => {
		const services = await renderCall();
		services.transport.setFault('translateText', { delayMs: 6000 });
		await pressText('Traduci');

		await speakLine(services, USER_LINE);

		expect(screen.getByText(services.speech.utterances.at(-1).text)).toBeOnTheScreen();
	});

	it('does not hold the reply window of the next line', async () => {
		const services = await renderCall();
		services.transport.setFault('translateText', { delayMs: 60_000 });
		await pressText('Traduci');

		await speakLine(services, USER_LINE);

		expect(screen.getByText(/^Tocca a te · \d s$/)).toBeOnTheScreen();
	});

	it('keeps the English and can be tried again after a failure', async () => {
		const { transport } = await renderCall();
		transport.setFault('translateText', { code: 'unavailable' });

		await pressText('Traduci');

		expect(screen.getByText(/^Traduzione non riuscita/)).toBeOnTheScreen();
		expect(screen.getByText(GREETING)).toBeOnTheScreen();
		expect(screen.getByLabelText('Traduci')).toBeEnabled();
	});
});

describe('"Spunto"', () => {
	it('expands to the whole sentence', async () => {
		const { api } = await renderCall();
		jest
			.spyOn(api, 'suggestReply')
			.mockResolvedValue({ text: 'What if…', sentence: 'What if we sign today?' });
		await pressText('Spunto');

		await pressText('Tutta la frase');

		expect(screen.getByText('What if we sign today?')).toBeOnTheScreen();
	});

	it('offers no whole sentence after a failed request', async () => {
		const { transport } = await renderCall();
		transport.setFault('suggestReply', { code: 'unavailable' });

		await pressText('Spunto');

		expect(screen.getByText('Puoi iniziare così')).toBeOnTheScreen();
		expect(screen.queryByText('Tutta la frase')).toBeNull();
	});
});
