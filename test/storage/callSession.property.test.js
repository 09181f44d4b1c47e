import * as fc from 'fast-check';
import { loadCallDetail } from '../../src/domain/records/selectors.js';
import { transcribePendingTurns } from '../../src/services/call/callRecovery.js';
import { decodeUpload } from '../domain/call/callHarness.js';
import { extractTranscripts } from '../fakes/embeddedTranscript.js';
import { createApiError, createPendingPromise } from '../support/faults.js';
import { createStoredCall } from './callSessionHarness.js';

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 100 };
// The call limit, an expired pause and the timeout of the last transcript.
const MAX_UNATTENDED_MS = 720_000 + 300_000 + 12_000;
const BUFFER_MS = 100;
const WORD_DURATION_MS = 400;
// The fake microphone embeds the text in the second buffer of a word.
const WORD_TEXT_END_MS = 200;
const FINAL_SILENCE_MS = 400;

const REQUEST_FAULTS = {
	refuseNextTurn: (call) => call.api.nextTurn.mockRejectedValueOnce(createApiError('resource-exhausted')),
	failNextTurn: (call) => call.api.nextTurn.mockRejectedValueOnce(createApiError('unavailable')),
	stallNextTurn: (call) => call.api.nextTurn.mockImplementationOnce(createPendingPromise),
	failTranscribe: (call) => call.api.transcribe.mockRejectedValueOnce(createApiError('unavailable')),
	refuseTranscribe: (call) => call.api.transcribe.mockRejectedValueOnce(createApiError('resource-exhausted')),
	stallTranscribe: (call) => call.api.transcribe.mockImplementationOnce(createPendingPromise),
};

const ACTIONS = {
	...REQUEST_FAULTS,
	pauseCall: (call) => call.pauseCall(),
	resumeCall: (call) => call.resumeCall(),
	endCall: (call) => call.endCall(),
	muteCall: (call) => call.setMuted(true),
	unmuteCall: (call) => call.setMuted(false),
	holdCall: (call) => call.setHeld(true),
	releaseCall: (call) => call.setHeld(false),
	selectManualTurns: (call) => call.setTurnMode('manual'),
	selectAutomaticTurns: (call) => call.setTurnMode('automatic'),
	startTurn: (call) => call.startTurn(),
	continueTurn: (call) => call.continueTurn(),
	finishTurn: (call) => call.finishTurn(),
	interruptCounterpart: (call) => call.interruptCounterpart(),
	repeatLastLine: (call) => call.repeatLastLine(),
	requestHint: (call) => call.requestHint(),
	moveWallClock: (call) => call.moveWallClock(200_000),
	disconnectNetwork: (call) => call.network.setOnline(false),
	connectNetwork: (call) => call.network.setOnline(true),
	hangMicrophone: (call) => call.microphone.hangNextStart(),
	failMicrophone: (call) => call.microphone.failNextStart(),
	stallMicrophone: (call) => call.microphone.stallBuffers(),
	failSpeech: (call) => call.speech.failNextUtterance(),
	playCough: (call) => call.microphone.speakLine('', { durationMs: WORD_DURATION_MS, leadingSilenceMs: 200 }),
	delayTranscribe: (call) =>
		call.api.transcribe.mockImplementationOnce((request) => call.respondAfter(7000, decodeUpload(request))),
	speakWord: (call, index) =>
		call.microphone.speakLine(`word${index}`, { durationMs: WORD_DURATION_MS, leadingSilenceMs: 200 }),
};

// Weighted towards the actions that keep a conversation going, so that most runs reach several turns.
const actionNameArbitrary = fc.oneof(
	fc.constantFrom(...Object.keys(ACTIONS)),
	fc.constantFrom('resumeCall', 'resumeCall', 'unmuteCall', 'releaseCall', 'connectNetwork', 'startTurn'),
	fc.constantFrom('speakWord', 'speakWord', 'speakWord', 'playCough', 'continueTurn')
);
const stepsArbitrary = fc.array(
	fc.record({
		actionName: actionNameArbitrary,
		delayMs: fc.constantFrom(0, 0, 50, 300, 900, 2100, 4000, 7000),
	}),
	{ maxLength: 60, size: 'max' }
);

/** Steps with no delay run in the same tick, like a double tap. */
async function runSteps(call, steps) {
	call.startCall();
	for (const [index, { actionName, delayMs }] of steps.entries()) {
		ACTIONS[actionName](call, index);
		if (delayMs > 0) {
			await call.advanceTime(delayMs);
		}
	}
}

/** Runs `steps`, then leaves the call unattended. */
async function runCall(call, steps) {
	await runSteps(call, steps);
	await call.advanceTime(MAX_UNATTENDED_MS);
}

function assertProperty(checkCall) {
	return fc.assert(
		fc.asyncProperty(stepsArbitrary, (steps) => checkCall(createStoredCall(), steps)),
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

/** Returns a list that receives each word that the microphone delivered whole, followed by silence or by a stop. */
function observeFinishedWords({ microphone }) {
	const { startCapture } = microphone;
	const finishedWords = [];
	let unfinishedWords = [];
	let silenceMs = 0;

	function finishWords() {
		finishedWords.push(...(silenceMs >= 0 ? unfinishedWords : unfinishedWords.slice(0, -1)));
		unfinishedWords = [];
	}

	microphone.startCapture = (onSamples) =>
		startCapture((samples) => {
			const words = extractTranscripts(new Uint8Array(samples.buffer));
			unfinishedWords.push(...words);
			silenceMs = words.length > 0 ? WORD_TEXT_END_MS - WORD_DURATION_MS : silenceMs + BUFFER_MS;
			if (silenceMs >= FINAL_SILENCE_MS) {
				finishWords();
			}
			onSamples(samples);
		});
	observeMethod(microphone, 'stopCapture', finishWords);
	return finishedWords;
}

/** Returns the user's words that a new launch finds, as text or by transcribing the stored audio. */
async function recoverWords(call) {
	const launch = await call.relaunchApp();
	if (!(await loadCallDetail(launch.recordStore, call.callId))) {
		return [];
	}
	await transcribePendingTurns(launch);
	const { turns } = await loadCallDetail(launch.recordStore, call.callId);
	return turns.flatMap((turn) => turn.text.match(/word\d+/g) ?? []);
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

	it.each([
		['it ends', runCall],
		['the app is terminated', runSteps],
	])('stores every finished utterance once and in order when %s', (_, runActions) =>
		assertProperty(async (call, steps) => {
			const finishedWords = observeFinishedWords(call);

			await runActions(call, steps);

			const storedWords = await recoverWords(call);
			expect(storedWords).toEqual(expect.arrayContaining(finishedWords.filter((word) => word !== '')));
			expect(storedWords).toEqual(
				[...new Set(storedWords)].sort(new Intl.Collator('en', { numeric: true }).compare)
			);
		})
	);

	it('does not fail unless a request fails online', () =>
		assertProperty(async (call, steps) => {
			await runCall(
				call,
				steps.filter(({ actionName }) => !(actionName in REQUEST_FAULTS))
			);

			expect(call.getSnapshot().result.outcome).toBe('completed');
		}));

	it('saves turns that do not overlap in call time', () =>
		assertProperty(async (call, steps) => {
			await runCall(call, steps);

			const boundariesMs = [
				...(call.getStoredDetail()?.turns ?? []).flatMap((turn) => [turn.startMs, turn.endMs]),
				call.getSnapshot().result.durationMs,
			];
			expect(boundariesMs).toEqual([...boundariesMs].sort((first, second) => first - second));
		}));
});
