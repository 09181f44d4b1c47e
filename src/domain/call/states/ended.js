const CLOSING_TIMEOUT_MS = 5000;

/** The final state. `result` stays null while the call closes, which is while the last speech is transcribed. */
export function enterEnded(call, scope, { error = null, durationMs = call.callTime.getElapsedMs() }) {
	const { callTime, capture, hints, store, turnLog } = call;
	const result = { outcome: error ? 'failed' : 'completed', durationMs, error };

	function publishResult() {
		scope.cancelTimer('closing');
		turnLog.flushPendingTurns();
		store.updateSnapshot({ result });
	}

	callTime.stopCounting();
	capture.stopCapture();
	hints.clearHint();
	scope.startTimer('closing', CLOSING_TIMEOUT_MS, publishResult);
	scope.awaitResult(turnLog.waitForPendingTurns(), publishResult);

	return {};
}
