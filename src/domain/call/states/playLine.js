const READING_MS_PER_CHARACTER = 60;

/**
 * Speaks `text` once capture has stopped, then calls `onEnd`. Leaving the state stops the speech.
 * When speech fails, the screen shows the line as text and `onEnd` waits until it can have been read.
 */
export function playLine(call, scope, { text, speedFactor = 1, onStart, onEnd }) {
	const { capture, speech, store, voice } = call;

	function reportStart() {
		store.updateSnapshot({ hasSpeechFailed: false });
		onStart?.();
	}

	function showLineAsText() {
		store.updateSnapshot({ hasSpeechFailed: true });
		scope.startTimer('reading', text.length * READING_MS_PER_CHARACTER, onEnd);
	}

	function startUtterance() {
		const utterance = speech.playUtterance({
			text,
			voiceId: voice.id,
			speed: voice.speed * speedFactor,
			onStart: scope.guardCallback(reportStart),
		});
		scope.addExitAction(() => speech.stopUtterance());
		scope.awaitResult(utterance, onEnd, showLineAsText);
	}

	store.updateSnapshot({ caption: text });
	scope.awaitResult(capture.stopCapture(), startUtterance);
}
