import { createNamedTimers } from './timers.js';

const READING_MS_PER_CHARACTER = 60;

/**
 * Speaks one line at a time. A line is queued first, because speech is inaudible until the microphone has closed.
 * When speech fails, the screen shows the line as text, and the line ends when it can have been read.
 */
export function createCounterpartVoice({ speech, clock, voiceId, speed, onStart, onChange }) {
	const timers = createNamedTimers(clock);
	// { text, speedFactor, isQueued }, or null while the counterpart is silent.
	let currentLine = null;
	let hasFailed = false;

	/** Returns `callback`, ignored once another line has replaced the current one. */
	function bindToLine(callback) {
		const line = currentLine;
		return () => {
			if (line === currentLine) {
				callback();
				onChange();
			}
		};
	}

	function handleStart() {
		hasFailed = false;
		onStart();
	}

	function handleEnd() {
		currentLine = null;
	}

	function handleFailure() {
		hasFailed = true;
		timers.startTimer('reading', currentLine.text.length * READING_MS_PER_CHARACTER, bindToLine(handleEnd));
	}

	function queueLine(text, speedFactor = 1) {
		currentLine = { text, speedFactor, isQueued: true };
	}

	function playQueuedLine() {
		if (currentLine?.isQueued) {
			currentLine.isQueued = false;
			const { text, speedFactor } = currentLine;
			speech
				.playUtterance({ text, voiceId, speed: speed * speedFactor, onStart: bindToLine(handleStart) })
				.then(bindToLine(handleEnd), bindToLine(handleFailure));
		}
	}

	function stopLine() {
		if (currentLine) {
			currentLine = null;
			timers.cancelTimer('reading');
			speech.stopUtterance();
		}
	}

	/** Stops the current line and queues it again, to be played from its start. */
	function requeueLine() {
		const { text, speedFactor } = currentLine;
		stopLine();
		queueLine(text, speedFactor);
	}

	return {
		queueLine,
		requeueLine,
		playQueuedLine,
		stopLine,
		hasLine: () => currentLine !== null,
		hasFailed: () => hasFailed,
	};
}
