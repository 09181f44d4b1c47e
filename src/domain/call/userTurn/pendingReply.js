import { createNamedTimers } from '../namedTimers.js';
import { MIN_PAUSE_MS } from './segments.js';
import { isSentenceUnfinished, UNFINISHED_SENTENCE_EXTENSION_MS } from './unfinishedSentence.js';

/**
 * Prepares the counterpart's reply during one silence of `userTurn`, so that the requests overlap the
 * end-of-turn timeout. `endOfTurn` resolves when that timeout has passed. `outcome` resolves no earlier,
 * to `{ line }` or `{ error }`; `line` is null when the turn has no words.
 */
export function prepareReply(call, userTurn, { isInterrupting = false } = {}) {
	const { clock, requests, endOfTurnTimeoutMs } = call;
	const timers = createNamedTimers(clock);
	const timeoutResolvers = [];
	let isTimeoutExtended = false;
	let isDiscarded = false;

	function waitForSilence(timerName, durationMs) {
		return new Promise((resolve) => {
			timeoutResolvers.push(resolve);
			timers.startTimer(timerName, durationMs - userTurn.getSilenceMs(), resolve);
		});
	}

	const minPause = waitForSilence('transcription', MIN_PAUSE_MS);
	const baseTimeout = waitForSilence('endOfTurn', endOfTurnTimeoutMs);
	const extendedTimeout = waitForSilence(
		'extendedEndOfTurn',
		endOfTurnTimeoutMs + UNFINISHED_SENTENCE_EXTENSION_MS
	);

	function waitForEndOfTurn() {
		return isTimeoutExtended ? extendedTimeout : baseTimeout;
	}

	async function generateLine() {
		await minPause;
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

	function skipTimeouts() {
		timers.cancelAllTimers();
		timeoutResolvers.forEach((resolve) => resolve());
	}

	function discardReply() {
		timers.cancelAllTimers();
		isDiscarded = true;
	}

	const outcome = generateLine()
		.finally(waitForEndOfTurn)
		.then(
			(line) => ({ line }),
			(error) => ({ error })
		);

	return { endOfTurn: baseTimeout.then(waitForEndOfTurn), outcome, skipTimeouts, discardReply };
}
