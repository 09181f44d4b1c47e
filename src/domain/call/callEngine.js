import { createCallContext } from './callContext.js';
import { createSnapshotStore } from './snapshotStore.js';
import { createStateMachine } from './stateMachine.js';
import { CALL_STATES, enterIdle } from './states/callStates.js';

const INITIAL_SNAPSHOT = {
	state: 'connecting',
	caption: null,
	hasSpeechFailed: false,
	isMuted: false,
	isMicrophoneOpen: false,
	// In 'awaitingReply': { durationMs, deadlineMs, remainingMs }. While it is held, deadlineMs is null.
	replyWindow: null,
	// { isLoading, text }
	hint: null,
	// In 'paused': { reason: 'requested' | 'microphone' | 'silence', deadlineMs }
	pause: null,
	silencePromptCount: 0,
	hintCount: 0,
	// { outcome: 'completed' | 'failed', durationMs, error, hasPauseExpired }
	// In 'ended', null means that the call is closing.
	result: null,
};

/** Runs one call; docs/call-engine.md describes `options` and the states. A state ignores commands that do not apply. */
export function createCallEngine(options) {
	const store = createSnapshotStore(INITIAL_SNAPSHOT);
	const context = createCallContext(options, { store, dispatchEvent });
	const machine = createStateMachine({ states: CALL_STATES, initialState: enterIdle, context });

	function dispatchEvent(eventName, payload) {
		machine.dispatchEvent(eventName, payload);
	}

	function setMuted(isMuted) {
		if (isMuted !== store.getSnapshot().isMuted) {
			store.batchUpdates(() => {
				store.updateSnapshot({ isMuted });
				dispatchEvent('muteChanged');
			});
		}
	}

	return {
		getSnapshot: store.getSnapshot,
		subscribe: store.subscribe,
		getElapsedMs: context.callTime.getElapsedMs,
		startCall: () => dispatchEvent('startCall'),
		endCall: () => dispatchEvent('endCall'),
		pauseCall: () => dispatchEvent('pauseCall'),
		resumeCall: () => dispatchEvent('resumeCall'),
		checkPauseExpiry: () => dispatchEvent('checkPauseExpiry'),
		finishTurn: () => dispatchEvent('finishTurn'),
		interruptCounterpart: () => dispatchEvent('interruptCounterpart'),
		repeatLastLine: () => dispatchEvent('repeatLastLine'),
		requestHint: () => dispatchEvent('requestHint'),
		setMuted,
	};
}
