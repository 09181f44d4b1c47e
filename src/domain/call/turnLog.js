/** Passes each turn to `onTurn` once, in the order spoken, although a user turn's text arrives after its end. */
export function createTurnLog({ callId, createId, onTurn }) {
	const pendingTurns = new Set();
	let history = [];
	let lastTurnEndMs = 0;
	let saveQueue = Promise.resolve();

	function saveTurn(fields, samples) {
		lastTurnEndMs = fields.endMs;
		onTurn({ id: createId(), callId, audioPath: null, pauseCount: fields.pauses.length, ...fields }, samples);
	}

	function savePendingTurn(pendingTurn) {
		const wasPending = pendingTurns.delete(pendingTurn);
		const fields = wasPending ? pendingTurn.buildFields() : null;
		if (fields) {
			history = [...history, { speaker: 'user', text: fields.text }];
			saveTurn({ speaker: 'user', ...fields }, pendingTurn.samples);
		}
	}

	/** Saves the turn when `transcription` settles, unless `buildFields()` then returns null. */
	function queueUserTurn({ transcription, buildFields, samples }) {
		const pendingTurn = { buildFields, samples };
		pendingTurns.add(pendingTurn);
		saveQueue = Promise.allSettled([saveQueue, transcription]).then(() => savePendingTurn(pendingTurn));
	}

	/** Saves the queued turns at once, with the text that is known so far. */
	function flushPendingTurns() {
		pendingTurns.forEach(savePendingTurn);
	}

	/** Adds `text` to the history, and returns the function that saves the turn when its speech ends. */
	function startCounterpartTurn(text) {
		flushPendingTurns();
		history = [...history, { speaker: 'ai', text }];
		return ({ startMs, endMs }) => {
			const timing = { startMs, endMs, speakingMs: endMs - startMs, latencyMs: null };
			saveTurn({ speaker: 'ai', text, ...timing, pauses: [], isTruncated: false }, null);
		};
	}

	return {
		queueUserTurn,
		flushPendingTurns,
		startCounterpartTurn,
		waitForPendingTurns: () => saveQueue,
		getHistory: () => history,
		getLastLine: () => history.findLast((turn) => turn.speaker === 'ai').text,
		getLastTurnEndMs: () => lastTurnEndMs,
	};
}
