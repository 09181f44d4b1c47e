import { MAX_PAUSE_DURATION_MS } from '../callRules.js';

/** `isReplyDue` is true when the next line is still pending, so resuming requests it instead of repeating the last. */
export function enterPaused(call, scope, { reason, isReplyDue = false }) {
	const { callTime, capture, clock, localLines, store, turnLog } = call;
	const deadlineMs = clock.now() + MAX_PAUSE_DURATION_MS;

	// Android stops timers in the background, so the timer alone cannot enforce the deadline.
	function hasPauseExpired() {
		return clock.now() > deadlineMs;
	}

	function endExpiredCall() {
		scope.enterState('ended', { hasPauseExpired: true });
	}

	callTime.stopCounting();
	capture.stopCapture();
	localLines.resetSilencePrompts();
	store.updateSnapshot({ pause: { reason, deadlineMs } });
	scope.addExitAction(() => store.updateSnapshot({ pause: null }));
	scope.startTimer('pauseLimit', MAX_PAUSE_DURATION_MS, endExpiredCall);

	return {
		checkPauseExpiry() {
			if (hasPauseExpired()) {
				endExpiredCall();
			}
		},
		resumeCall() {
			if (hasPauseExpired()) {
				endExpiredCall();
			} else if (isReplyDue) {
				scope.enterState('connecting');
			} else {
				scope.enterState('counterpartSpeaking', { text: turnLog.getLastLine() });
			}
		},
		endCall: () => scope.enterState('ended', { hasPauseExpired: hasPauseExpired() }),
	};
}
