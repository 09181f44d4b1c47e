import { prepareReply } from '../userTurn/pendingReply.js';
import { MIN_PAUSE_MS } from '../userTurn/segments.js';

const MAX_TURN_DURATION_MS = 90_000;

/** Lasts through the user's pauses. Each pause prepares a reply, which further speech discards. */
export function enterUserSpeaking(call, scope, { userTurn }) {
	let pendingReply = null;

	function awaitCounterpart() {
		scope.enterState('awaitingCounterpart', { userTurn, pendingReply });
	}

	function finishTurn() {
		userTurn.finishTurn();
		pendingReply ??= prepareReply(call, userTurn);
		pendingReply.skipTimeouts();
		awaitCounterpart();
	}

	scope.startTimer('turnLimit', MAX_TURN_DURATION_MS - userTurn.getElapsedMs(), finishTurn);

	return {
		speechEnded() {
			const spokenMs = userTurn.getElapsedMs() - userTurn.getSilenceMs();
			const isInterrupting = spokenMs >= call.interruptionThresholdMs;
			const reply = prepareReply(call, userTurn, { isInterrupting });
			pendingReply = reply;
			scope.awaitResult(reply.endOfTurn, () => {
				// One burst of buffers can hold both the end of the timeout and further speech.
				if (reply === pendingReply) {
					awaitCounterpart();
				}
			});
			if (isInterrupting) {
				scope.startTimer('interruption', MIN_PAUSE_MS - userTurn.getSilenceMs(), finishTurn);
			}
		},
		speechStarted() {
			scope.cancelTimer('interruption');
			pendingReply.discardReply();
			pendingReply = null;
		},
		finishTurn,
		muteChanged: finishTurn,
		requestHint: call.hints.requestHint,
		callSuspended() {
			pendingReply?.discardReply();
			userTurn.finishTurn();
		},
	};
}
