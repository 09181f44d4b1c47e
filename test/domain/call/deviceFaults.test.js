import { applyTimeout, waitForDelay } from '../../../src/domain/time/timeout.js';
import { synthesizeNoise, synthesizeSpeech } from '../../fakes/syntheticAudio.js';
import { createPendingPromise } from '../../support/faults.js';
import { connectCall, createCall, GREETING, matchDuration, USER_LINE } from './callHarness.js';

describe('speech that fails', () => {
	it('shows the line as text for its reading time, then awaits the reply', async () => {
		const call = createCall({ voiceId: 'uninstalled-voice' });
		call.speech.failNextUtterance();

		call.startCall();
		await call.waitUntil((snapshot) => snapshot.hasSpeechFailed);

		expect(await call.waitForState('awaitingReply')).toBe(1200);
		expect(call.getSnapshot()).toMatchObject({ caption: GREETING, hasSpeechFailed: true });
	});

	it('keeps the turn when the utterance never starts or ends', async () => {
		const call = createCall();
		call.speech.playUtterance = () =>
			applyTimeout(createPendingPromise(), { clock: call.clock, timeoutMs: 5000, operationName: 'Speech' });

		call.startCall();
		await call.waitForState('awaitingReply');

		expect(call.getTurnTexts()).toEqual([GREETING]);
	});

	it('clears hasSpeechFailed when a later utterance starts', async () => {
		const call = createCall();
		call.speech.failNextUtterance();
		call.startCall();
		await call.waitForState('awaitingReply');

		call.repeatLastLine();
		await call.waitForState('awaitingReply');

		expect(call.getSnapshot().hasSpeechFailed).toBe(false);
	});
});

describe('the microphone', () => {
	it('pauses the call when it fails to open', async () => {
		const call = createCall();
		call.microphone.failNextStart();

		call.startCall();
		await call.waitUntil(() => call.turns.length === 1);

		expect(call.getSnapshot().pause.reason).toBe('microphone');
	});

	it('pauses the call when no first buffer arrives within 4 s', async () => {
		const call = await connectCall({ silenceMs: 0 });

		call.microphone.stallBuffers();

		expect(await call.waitForState('paused')).toEqual(matchDuration(4000));
	});

	it('pauses the call, without a prompt, when its start outlasts the reply window', async () => {
		const call = createCall({ difficulty: 10 });
		call.microphone.hangNextStart();

		call.startCall();
		await call.waitForState('paused');

		expect(call.getSnapshot()).toMatchObject({ pause: { reason: 'microphone' }, silencePromptCount: 0 });
	});

	it('hears the user again when the call is resumed after a start that never settles', async () => {
		const call = createCall();
		call.microphone.hangNextStart();
		call.startCall();
		await call.waitForState('paused');

		call.resumeCall();
		await call.speakLine();
		await call.waitForState('counterpartSpeaking');

		expect(call.getTurnTexts()).toEqual([GREETING, USER_LINE]);
	});

	it('pauses the call when it does not close within 4 s', async () => {
		const call = await connectCall();
		const { stopCapture } = call.microphone;
		call.microphone.stopCapture = () => stopCapture().then(createPendingPromise);

		call.repeatLastLine();

		expect(await call.waitForState('paused')).toBe(4000);
		expect(call.getSnapshot().pause.reason).toBe('microphone');
	});

	it('pauses the call when buffers stop for 1 s', async () => {
		const call = await connectCall();

		call.microphone.stallBuffers();

		expect(await call.waitForState('paused')).toEqual(matchDuration(1000));
		expect(call.getSnapshot().pause.reason).toBe('microphone');
	});

	it('loses none of the speech before a stall', async () => {
		const call = await connectCall();
		await call.speakLine();

		call.microphone.stallBuffers();
		await call.advanceTime(2000);

		expect(call.getTurnTexts()).toEqual([GREETING, USER_LINE]);
	});

	it('continues the turn when the timeout and further speech arrive in one burst of buffers', async () => {
		const call = createCall();
		const startCapture = jest.spyOn(call.microphone, 'startCapture');
		call.startCall();
		await call.speakLine(USER_LINE, { silenceMs: 1500 });
		const [onSamples] = startCapture.mock.lastCall;

		onSamples(synthesizeNoise(700));
		onSamples(synthesizeSpeech(200));
		await call.advanceTime(0);

		expect(call.getState()).toBe('userSpeaking');
	});

	it('delays speech until stopCapture has resolved', async () => {
		const call = await connectCall();
		const { stopCapture } = call.microphone;
		call.microphone.stopCapture = () => stopCapture().then(() => waitForDelay(call.clock, 400));

		call.setMuted(true);
		call.repeatLastLine();

		expect(await call.waitUntil(call.speech.isSpeaking)).toBe(400);
	});
});
