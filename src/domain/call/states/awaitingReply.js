import { startUserTurn } from '../userTurn/userTurn.js';

/** Runs the reply window until the user speaks. Mute and a loading hint hold the window. */
export function enterAwaitingReply(call, scope) {
	const { capture, hints, localLines, replyWindow, store, turnLog } = call;

	function promptUser() {
		store.updateSnapshot({ silencePromptCount: store.getSnapshot().silencePromptCount + 1 });
		scope.enterState('counterpartSpeaking', localLines.takeSilencePrompt());
	}

	function updateReplyWindow() {
		const { isMuted, hint } = store.getSnapshot();
		if (isMuted || hint?.isLoading) {
			replyWindow.holdWindow();
			scope.cancelTimer('replyWindow');
		} else {
			replyWindow.runWindow();
			scope.startTimer('replyWindow', replyWindow.getRemainingMs(), promptUser);
		}
	}

	function applyMute() {
		if (store.getSnapshot().isMuted) {
			capture.stopCapture();
		} else {
			capture.startCapture();
		}
		updateReplyWindow();
	}

	// After a prompt, the caption returns to the line that the user has to answer.
	store.updateSnapshot({ caption: turnLog.getLastLine() });
	scope.addExitAction(replyWindow.closeWindow);
	applyMute();

	return {
		speechStarted({ timeMs, epochMs }) {
			replyWindow.closeWindow(epochMs);
			scope.enterState('userSpeaking', { userTurn: startUserTurn(call, timeMs) });
		},
		muteChanged: applyMute,
		hintChanged: updateReplyWindow,
		repeatLastLine: () =>
			scope.enterState('counterpartSpeaking', { text: turnLog.getLastLine(), isSlow: true }),
		requestHint: hints.requestHint,
	};
}
