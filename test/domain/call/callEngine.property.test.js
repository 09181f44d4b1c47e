import * as fc from 'fast-check';
import { createApiError, createPendingPromise } from '../../support/faults.js';
import { createCall } from './callHarness.js';

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 100 };
// The call limit, an expired pause and the closing timeout.
const MAX_UNATTENDED_MS = 720_000 + 300_000 + 5000;

const ACTIONS = {
	startCall: (call) => call.startCall(),
	pauseCall: (call) => call.pauseCall(),
	resumeCall: (call) => call.resumeCall(),
	endCall: (call) => call.endCall(),
	muteCall: (call) => call.setMuted(true),
	unmuteCall: (call) => call.setMuted(false),
	finishTurn: (call) => call.finishTurn(),
	interruptCounterpart: (call) => call.interruptCounterpart(),
	repeatLastLine: (call) => call.repeatLastLine(),
	requestHint: (call) => call.requestHint(),
	skipTime: (call) => call.skipTime(200_000),
	failMicrophone: (call) => call.microphone.failNextStart(),
	stallMicrophone: (call) => call.microphone.stallBuffers(),
	failSpeech: (call) => call.speech.failNextUtterance(),
	refuseNextTurn: (call) => call.api.nextTurn.mockRejectedValueOnce(createApiError('resource-exhausted')),
	failNextTurn: (call) => call.api.nextTurn.mockRejectedValueOnce(createApiError('unavailable')),
	stallNextTurn: (call) => call.api.nextTurn.mockImplementationOnce(createPendingPromise),
	failTranscribe: (call) => call.api.transcribe.mockRejectedValueOnce(createApiError('unavailable')),
	stallTranscribe: (call) => call.api.transcribe.mockImplementationOnce(createPendingPromise),
	speakWord: (call, index) =>
		call.microphone.speakLine(`word${index}`, { durationMs: 200 + (index % 4) * 600 }),
};

// Weighted towards the actions that keep a conversation going, so that most runs reach several turns.
const actionNameArbitrary = fc.oneof(
	fc.constantFrom(...Object.keys(ACTIONS)),
	fc.constantFrom('speakWord', 'speakWord', 'resumeCall', 'unmuteCall')
);
const stepsArbitrary = fc.array(
	fc.record({
		actionName: actionNameArbitrary,
		delayMs: fc.constantFrom(0, 0, 50, 300, 900, 2100, 4000, 7000),
	}),
	{ maxLength: 60, size: 'max' }
);

/** Runs `steps`, then leaves the call unattended. Steps with no delay run in the same tick, like a double tap. */
async function runCall(call, steps) {
	call.startCall();
	for (const [index, { actionName, delayMs }] of steps.entries()) {
		ACTIONS[actionName](call, index);
		if (delayMs > 0) {
			await call.advanceTime(delayMs);
		}
	}
	await call.advanceTime(MAX_UNATTENDED_MS);
}

function assertProperty(checkCall) {
	return fc.assert(
		fc.asyncProperty(stepsArbitrary, (steps) => checkCall(createCall(), steps)),
		PROPERTY_OPTIONS
	);
}

function observeMethod(service, methodName, onResult) {
	service[methodName] = new Proxy(service[methodName], {
		apply(method, receiver, args) {
			const result = method.apply(receiver, args);
			onResult(result);
			return result;
		},
	});
}

describe('a call with events in any order', () => {
	it('ends, with the microphone closed and speech stopped', () =>
		assertProperty(async (call, steps) => {
			await runCall(call, steps);

			expect(call.getSnapshot().result).not.toBeNull();
			expect(call.microphone.isCapturing()).toBe(false);
			expect(call.speech.isSpeaking()).toBe(false);
		}));

	it('never captures while it speaks', () =>
		assertProperty(async (call, steps) => {
			let hasOverlapped = false;
			const detectOverlap = () => {
				hasOverlapped ||= call.microphone.isCapturing() && call.speech.isSpeaking();
			};
			observeMethod(call.microphone, 'startCapture', detectOverlap);
			observeMethod(call.speech, 'playUtterance', detectOverlap);

			await runCall(call, steps);

			expect(hasOverlapped).toBe(false);
		}));

	it('saves each word that was transcribed before the result, once and in order', () =>
		assertProperty(async (call, steps) => {
			const transcribedWords = new Set();
			observeMethod(call.api, 'transcribe', async (request) => {
				const [{ value: response }] = await Promise.allSettled([request]);
				if (response?.text && call.getSnapshot().result === null) {
					response.text.split(' ').forEach((word) => transcribedWords.add(word));
				}
			});

			await runCall(call, steps);

			const savedWords = call.turns
				.filter((turn) => turn.speaker === 'user')
				.flatMap((turn) => turn.text.split(' '));
			expect(savedWords).toEqual(
				[...transcribedWords].sort(new Intl.Collator('en', { numeric: true }).compare)
			);
		}));

	it('saves turns that do not overlap in call time', () =>
		assertProperty(async (call, steps) => {
			await runCall(call, steps);

			const boundariesMs = [
				...call.turns.flatMap((turn) => [turn.startMs, turn.endMs]),
				call.getSnapshot().result.durationMs,
			];
			expect(boundariesMs).toEqual([...boundariesMs].sort((first, second) => first - second));
		}));
});
