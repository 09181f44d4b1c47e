import { MIN_PAUSE_MS } from './segments.js';
import { isSentenceUnfinished, UNFINISHED_SENTENCE_EXTENSION_MS } from './unfinishedSentence.js';

/**
 * Prepares the counterpart's reply during one silence of `userTurn`, so that the requests overlap the
 * end-of-turn timeout. `endOfTurn` resolves when that timeout has passed. `outcome` resolves no earlier,
 * to `{ line }` or `{ error }`; `line` is null when the turn has no words.
 */
export function prepareReply(call, userTurn, { isInterrupting = false } = {}) {
	const { capture, requests, endOfTurnTimeoutMs } = call;
	const timeouts = [];
	let isTimeoutExtended = false;
	let isDiscarded = false;

	// Silence is counted in samples. A clock timer could expire while speech is in an undelivered buffer.
	const unsubscribe = capture.subscribeToAudioTime(() => expireTimeouts(userTurn.getSilenceMs()));
	const transcriptionTimeout = waitForSilence(MIN_PAUSE_MS);
	const baseTimeout = waitForSilence(endOfTurnTimeoutMs);
	const extendedTimeout = waitForSilence(endOfTurnTimeoutMs + UNFINISHED_SENTENCE_EXTENSION_MS);

	function waitForSilence(durationMs) {
		return new Promise((resolve) => timeouts.push({ durationMs, resolve }));
	}

	function expireTimeouts(silenceMs) {
		timeouts.filter(({ durationMs }) => durationMs <= silenceMs).forEach(({ resolve }) => resolve());
	}

	function waitForEndOfTurn() {
		return isTimeoutExtended ? extendedTimeout : baseTimeout;
	}

	async function generateLine() {
		await transcriptionTimeout;
		const text = await userTurn.transcribeSpeech();
		if (text === '') {
			return null;
		}
		isTimeoutExtended = isSentenceUnfinished(text);
		if (isTimeoutExtended) {
			// The user will probably continue, and the extension is long enough to cover the request.
			await baseTimeout;
		}
		const history = [...(await userTurn.precedingHistory), { speaker: 'user', text }];
		return requests.requestLine({ history, isInterrupting, isCancelled: () => isDiscarded });
	}

	async function waitForOutcome() {
		try {
			return { line: await generateLine() };
		} catch (error) {
			return { error };
		} finally {
			await waitForEndOfTurn();
			unsubscribe();
		}
	}

	function discardReply() {
		unsubscribe();
		isDiscarded = true;
	}

	return {
		endOfTurn: baseTimeout.then(waitForEndOfTurn),
		outcome: waitForOutcome(),
		skipTimeouts: () => expireTimeouts(Infinity),
		discardReply,
	};
}
