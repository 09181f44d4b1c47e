import { AppState, Platform } from 'react-native';
import { createSpeech } from '../../src/services/device/speech.js';
import { createVirtualClock } from '../fakes/virtualClock.js';
import { audioDevice, resetAudioDevice } from './mocks/expoAudio.js';
import { buildDeviceVoice, resetSpeechEngine, speechEngine } from './mocks/expoSpeech.js';

jest.mock('expo-audio', () => require('./mocks/expoAudio.js').expoAudioMock);
jest.mock('expo-speech', () => require('./mocks/expoSpeech.js').expoSpeechMock);

const BEST_VOICE = buildDeviceVoice('best-voice', 'en-GB', { quality: 'Enhanced' });
const CHOSEN_VOICE = buildDeviceVoice('chosen-voice', 'en-AU');
// On Android the engine selects the voice of an utterance that names none.
const DEFAULT_VOICE_OPTION = Platform.OS === 'ios' ? 'best-voice' : undefined;

let clock;
let speech;

beforeEach(() => {
	resetAudioDevice();
	resetSpeechEngine([CHOSEN_VOICE, BEST_VOICE]);
	clock = createVirtualClock();
	speech = createSpeech({ clock });
});

/** Returns an object whose `outcome` is 'pending', the resolved value or the error's message. */
async function startUtterance(request) {
	const utterance = { outcome: 'pending' };
	speech
		.playUtterance({ text: 'Hello, Ada', voiceId: 'chosen-voice', speed: 1, ...request })
		.catch((error) => error.message)
		.then((outcome) => Object.assign(utterance, { outcome }));
	await clock.advanceTime(0);
	return utterance;
}

async function fireCallback(callbackName) {
	speechEngine.queue.at(-1)[callbackName]();
	await clock.advanceTime(0);
}

describe('listVoices', () => {
	it('lists the voices best first', async () => {
		const voices = await speech.listVoices();

		expect(voices.slice(-2)).toMatchObject([{ id: 'best-voice' }, { id: 'chosen-voice' }]);
	});

	it('returns no voices when the engine rejects', async () => {
		speechEngine.voiceListError = new Error('Unable to get voices');

		expect(await speech.listVoices()).toEqual([]);
	});

	it('reports the error of a rejected voice list', async () => {
		const onError = jest.fn();
		speechEngine.voiceListError = new Error('Unable to get voices');

		await createSpeech({ clock, onError }).listVoices();

		expect(onError).toHaveBeenCalledWith(speechEngine.voiceListError);
	});

	it('does not cache an empty list', async () => {
		speechEngine.voices = [];
		await speech.listVoices();
		speechEngine.voices = [CHOSEN_VOICE];

		await startUtterance();

		expect(speechEngine.queue).toMatchObject([{ voice: 'chosen-voice' }]);
	});
});

describe('playUtterance', () => {
	it('passes the voice and a language that the platform parses', async () => {
		await startUtterance();

		const language = Platform.select({ ios: 'en-AU', android: 'en' });
		expect(speechEngine.queue).toMatchObject([{ text: 'Hello, Ada', voice: 'chosen-voice', language }]);
	});

	it.each([null, 'unknown-voice'])('uses the default voice for the voiceId %s', async (voiceId) => {
		await startUtterance({ voiceId });

		expect(speechEngine.queue).toMatchObject([{ voice: DEFAULT_VOICE_OPTION }]);
	});

	it('replaces a voice that was uninstalled while the app was in the background', async () => {
		await speech.listVoices();
		speechEngine.voices = [BEST_VOICE];
		const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

		handleAppStateChange('active');
		await startUtterance();

		expect(speechEngine.queue).toMatchObject([{ voice: DEFAULT_VOICE_OPTION }]);
	});

	it('still requests English when no voice is listed', async () => {
		speechEngine.voices = [];

		await startUtterance();

		const language = Platform.select({ ios: 'en-US', android: 'en' });
		expect(speechEngine.queue).toMatchObject([{ voice: undefined, language }]);
	});

	it.each([
		[0.8, { ios: 0.8, android: 0.8 }],
		[1, { ios: 1, android: 1 }],
		[1.3, { ios: 1.1, android: 1.3 }],
	])('converts the speed %d to the rate %j', async (speed, rates) => {
		await startUtterance({ speed });

		expect(speechEngine.queue[0].rate).toBeCloseTo(Platform.select(rates));
	});

	it('is audible after iOS was left record-only', async () => {
		audioDevice.isOutputAudible = Platform.OS !== 'ios';

		await startUtterance();

		expect(speechEngine.queue).toMatchObject([{ isAudible: true }]);
	});

	it('calls onStart when the engine starts', async () => {
		const onStart = jest.fn();
		await startUtterance({ onStart });

		await fireCallback('onStart');

		expect(onStart).toHaveBeenCalledTimes(1);
	});

	it.each([
		['onDone', 'finished'],
		['onStopped', 'stopped'],
	])('settles on %s', async (callbackName, expectedOutcome) => {
		const utterance = await startUtterance();

		await fireCallback(callbackName);

		expect(utterance.outcome).toBe(expectedOutcome);
	});

	it('retries without a voice when the chosen one fails', async () => {
		await startUtterance();

		await fireCallback('onError');

		expect(speechEngine.queue.at(-1)).toMatchObject({ text: 'Hello, Ada', voice: undefined });
	});

	it('rejects when the retry fails too', async () => {
		const utterance = await startUtterance();

		await fireCallback('onError');
		await fireCallback('onError');

		expect(utterance.outcome).toBe('The speech engine failed (voiceId: chosen-voice)');
	});

	it('does not retry an utterance that was stopped', async () => {
		await startUtterance();
		const [{ onError }] = speechEngine.queue;
		await speech.stopUtterance();

		onError();

		expect(speechEngine.queue).toEqual([]);
	});

	it.each([
		[4999, 'pending'],
		[5000, 'Speech did not start within 5000 ms (voiceId: chosen-voice)'],
	])('without a start for %i ms: %s', async (elapsedMs, expectedOutcome) => {
		const utterance = await startUtterance();

		await clock.advanceTime(elapsedMs);

		expect(utterance.outcome).toBe(expectedOutcome);
	});

	it.each([
		[6499, 'pending'],
		[6500, 'Speech did not end within 6500 ms (voiceId: chosen-voice)'],
	])('without the end of 10 characters for %i ms: %s', async (elapsedMs, expectedOutcome) => {
		const utterance = await startUtterance();
		await fireCallback('onStart');

		await clock.advanceTime(elapsedMs);

		expect(utterance.outcome).toBe(expectedOutcome);
	});

	it('stops the engine after a timeout, so that it cannot speak late', async () => {
		await startUtterance();

		await clock.advanceTime(5000);

		expect(speechEngine.queue).toEqual([]);
	});

	it('stops the previous utterance', async () => {
		const firstUtterance = await startUtterance();

		await startUtterance({ text: 'Second' });

		expect(firstUtterance.outcome).toBe('stopped');
		expect(speechEngine.queue).toMatchObject([{ text: 'Second' }]);
	});
});

describe('stopUtterance', () => {
	it('resolves the utterance as stopped, although iOS reports it as done', async () => {
		const utterance = await startUtterance();

		speech.stopUtterance();
		await clock.advanceTime(0);

		expect(utterance.outcome).toBe('stopped');
	});

	it('cancels an utterance that has not reached the engine', async () => {
		speech.playUtterance({ text: 'Hello', voiceId: null, speed: 1 });

		speech.stopUtterance();
		await clock.advanceTime(0);

		expect(speechEngine.queue).toEqual([]);
	});
});
