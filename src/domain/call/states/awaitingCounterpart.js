import { playLine } from './playLine.js';

const FILLER_DELAY_MS = 6000;

/** Waits for the reply. While the microphone is still open, further speech continues the user's turn. */
export function enterAwaitingCounterpart(call, scope, { userTurn, pendingReply }) {
	let fillerPlayback = Promise.resolve();

	function finishTurn() {
		userTurn.finishTurn();
		pendingReply.skipTimeouts();
	}

	function playFillerLine() {
		finishTurn();
		fillerPlayback = new Promise((resolve) => {
			playLine(call, scope, { text: call.localLines.takeFillerLine(), onEnd: resolve });
		});
	}

	function applyOutcome({ line, error }) {
		if (line === null) {
			// Sound without words is not an answer, so its duration counts as latency.
			call.replyWindow.addLatency(userTurn.getElapsedMs());
			scope.enterState('awaitingReply');
			return;
		}
		userTurn.finishTurn();
		if (error) {
			scope.enterState('ended', { error });
		} else {
			scope.enterState('counterpartSpeaking', { text: line, isNewTurn: true });
		}
	}

	scope.startTimer('filler', FILLER_DELAY_MS - userTurn.getSilenceMs(), playFillerLine);
	scope.awaitResult(
		pendingReply.outcome.finally(() => fillerPlayback),
		applyOutcome
	);

	return {
		speechStarted() {
			pendingReply.discardReply();
			scope.enterState('userSpeaking', { userTurn });
		},
		finishTurn,
		muteChanged: finishTurn,
		callSuspended() {
			pendingReply.discardReply();
			userTurn.finishTurn();
		},
	};
}
