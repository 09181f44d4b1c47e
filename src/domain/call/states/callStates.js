import { MAX_CALL_DURATION_MS } from '../callRules.js';
import { enterAwaitingCounterpart } from './awaitingCounterpart.js';
import { enterAwaitingReply } from './awaitingReply.js';
import { enterConnecting } from './connecting.js';
import { enterCounterpartSpeaking } from './counterpartSpeaking.js';
import { enterEnded } from './ended.js';
import { enterPaused } from './paused.js';
import { enterUserSpeaking } from './userSpeaking.js';

/**
 * Adds what all states of a running call share: call time, its limit, pausing and ending.
 * Before a pause or the end, the state's own `callSuspended` handler keeps the speech in progress.
 */
function createRunningState(enterInnerState, { isReplyDue = false } = {}) {
	return (call, scope, params) => {
		call.callTime.startCounting();
		const handlers = enterInnerState(call, scope, params);

		function pauseCall(reason) {
			handlers.callSuspended?.();
			scope.enterState('paused', { reason, isReplyDue });
		}

		function endCall() {
			handlers.callSuspended?.();
			scope.enterState('ended');
		}

		scope.startTimer('callLimit', MAX_CALL_DURATION_MS - call.callTime.getElapsedMs(), endCall);

		return {
			...handlers,
			pauseCall: () => pauseCall('requested'),
			microphoneLost: () => pauseCall('microphone'),
			endCall,
		};
	};
}

/** The state before `startCall`, which the snapshot shows as 'connecting'. */
export function enterIdle(call, scope) {
	return {
		startCall: () => scope.enterState('connecting'),
		pauseCall: () => scope.enterState('paused', { reason: 'requested', isReplyDue: true }),
		endCall: () => scope.enterState('ended'),
	};
}

export const CALL_STATES = {
	connecting: createRunningState(enterConnecting, { isReplyDue: true }),
	counterpartSpeaking: createRunningState(enterCounterpartSpeaking),
	awaitingReply: createRunningState(enterAwaitingReply),
	userSpeaking: createRunningState(enterUserSpeaking),
	awaitingCounterpart: createRunningState(enterAwaitingCounterpart, { isReplyDue: true }),
	paused: enterPaused,
	ended: enterEnded,
};
