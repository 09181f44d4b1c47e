/** Requests a line with the microphone closed: the greeting, or a reply that was due when the call paused. */
export function enterConnecting({ requests, turnLog }, scope) {
	async function prepareLine() {
		await turnLog.waitForPendingTurns();
		const history = turnLog.getHistory();
		if (history.at(-1)?.speaker === 'ai') {
			// The user's turn produced no text, so there is nothing to reply to.
			return { text: turnLog.getLastLine() };
		}
		const text = await requests.requestLine({ history, isInterrupting: false, isCancelled: scope.hasExited });
		return { text, isNewTurn: true };
	}

	scope.awaitResult(
		prepareLine(),
		(line) => scope.enterState('counterpartSpeaking', line),
		(error) => scope.enterState('ended', { error })
	);

	return {};
}
