const CLOSING_TIMEOUT_MS = 5000;

/** The final state. `result` stays null while the call closes, which is while the last speech is transcribed. */
export function enterEnded(call, scope, { error = null, hasPauseExpired = false }) {
	const { callTime, capture, hints, store, turnLog } = call;

	function publishResult() {
		scope.cancelTimer('closing');
		turnLog.flushPendingTurns();
		const durationMs = hasPauseExpired ? turnLog.getLastTurnEndMs() : callTime.getElapsedMs();
		const outcome = error ? 'failed' : 'completed';
		store.updateSnapshot({ result: { outcome, durationMs, error, hasPauseExpired } });
	}

	callTime.stopCounting();
	capture.stopCapture();
	hints.clearHint();
	scope.startTimer('closing', CLOSING_TIMEOUT_MS, publishResult);
	scope.awaitResult(turnLog.waitForPendingTurns(), publishResult);

	return {};
}
