import { encodeWavBase64 } from '../audio/wav.js';
import { isRetryable } from './callRequests.js';
import { WRAP_UP_START_MS } from './callRules.js';
import { buildCounterpartTurnRecord, buildUserTurnRecord } from './turnRecords.js';
import { createUserTurn, isTranscribed, joinSegmentTexts, updateSegment } from './userTurn.js';

function getTurnText(turn) {
	return turn.speaker === 'ai' ? turn.text : joinSegmentTexts(turn.segments);
}

/**
 * The turns of a call and the counterpart's next reply, with the requests that complete them. Speech goes to
 * `journal` before it is uploaded. A request is retried only while `isReplyAwaited()`, and calls `onChange()`
 * when it settles.
 */
export function createConversation(options) {
	const { callId, requests, capture, journal, createId, getCallTimeMs, isReplyAwaited, onTurn, onChange } =
		options;
	// User turns (userTurn.js) and the counterpart's `{ id, speaker, text, mood, startMs, status }`.
	let turns = [];
	// `status` is 'unsent', 'sent', 'failed' (with `error`) or 'done' (with `text` and `mood`).
	let reply = { revision: 0, status: 'unsent' };
	let nextTurnHintCount = 0;

	function updateTurn({ id, speaker }, applyUpdate) {
		turns = turns.map((turn) => (turn.id === id && turn.speaker === speaker ? applyUpdate(turn) : turn));
	}

	function updateLastTurn(applyUpdate) {
		turns = [...turns.slice(0, -1), applyUpdate(turns.at(-1))];
	}

	function isLastTurnOpen(speaker) {
		return turns.at(-1)?.speaker === speaker && turns.at(-1).status === 'open';
	}

	/** There are several when the call was paused in the middle of an answer. */
	function listUnansweredTurns() {
		return turns.slice(turns.findLastIndex((turn) => turn.speaker === 'ai') + 1);
	}

	function listUnansweredSegments() {
		return listUnansweredTurns().flatMap((userTurn) => userTurn.segments);
	}

	/** Returns the text of the latest consecutive user turns, answered or not. */
	function getLatestUserText() {
		const endIndex = turns.findLastIndex((turn) => turn.speaker === 'user') + 1;
		const startIndex = turns.findLastIndex((turn, index) => index < endIndex && turn.speaker === 'ai') + 1;
		return joinSegmentTexts(turns.slice(startIndex, endIndex).flatMap((userTurn) => userTurn.segments));
	}

	function getHistory() {
		return turns
			.map((turn) => ({ speaker: turn.speaker, text: getTurnText(turn) }))
			.filter(({ text }) => text !== '');
	}

	// Storage

	function writeUserTurn(userTurn, writeRecord) {
		const turnRecord = buildUserTurnRecord(userTurn, callId);
		if (turnRecord) {
			writeRecord(turnRecord);
		} else {
			journal.deleteTurn(userTurn.id);
		}
	}

	function saveUserTurn(userTurn) {
		updateTurn(userTurn, (turn) => ({ ...turn, status: 'saved' }));
		writeUserTurn(userTurn, (turnRecord) => {
			const range = { startMs: userTurn.segments[0].startMs, endMs: userTurn.segments.at(-1).endMs };
			onTurn(turnRecord, capture.readPaddedSamples(range));
		});
	}

	function listUnsavedTurns() {
		return listUnansweredTurns().filter((userTurn) => userTurn.status !== 'saved');
	}

	/** Saves the turns that are complete, in order, and writes a draft of the others. */
	function storeUserTurns() {
		let isComplete = true;
		for (const userTurn of listUnsavedTurns()) {
			isComplete &&= userTurn.status === 'closed' && userTurn.segments.every(isTranscribed);
			if (isComplete) {
				saveUserTurn(userTurn);
			} else {
				writeUserTurn(userTurn, journal.saveDraft);
			}
		}
	}

	// Requests

	function resetReply() {
		reply = { revision: reply.revision + 1, status: 'unsent' };
	}

	async function transcribeSegment(userTurn, segment) {
		const otherSegments = userTurn.segments.filter(({ id }) => id !== segment.id);
		const samples = capture.readPaddedSamples(segment, otherSegments);
		journal.saveSegmentAudio(segment.id, samples);
		updateTurn(userTurn, (turn) => updateSegment(turn, segment, { status: 'sent' }));
		resetReply();

		const outcome = await requests.requestTranscript(encodeWavBase64(samples), isReplyAwaited).then(
			(text) => ({ status: 'done', text }),
			(error) => ({ status: 'failed', error })
		);
		updateTurn(userTurn, (turn) => updateSegment(turn, segment, outcome));
		storeUserTurns();
		onChange();
	}

	function transcribeSegments(shouldSend = (segment) => segment.status === 'unsent') {
		for (const userTurn of listUnsavedTurns()) {
			userTurn.segments.filter(shouldSend).forEach((segment) => transcribeSegment(userTurn, segment));
		}
		storeUserTurns();
	}

	async function requestReply({ isInterrupting }) {
		const { revision } = reply;
		const request = {
			history: getHistory(),
			isWrappingUp: getCallTimeMs() >= WRAP_UP_START_MS,
			isInterrupting,
		};
		const isCurrent = () => reply.revision === revision;
		reply = { revision, status: 'sent' };

		const outcome = await requests
			.requestLine(request, () => isCurrent() && isReplyAwaited())
			.then(
				({ text, mood }) => ({ status: 'done', text, mood }),
				(error) => ({ status: 'failed', error })
			);
		if (isCurrent()) {
			reply = { revision, ...outcome };
			onChange();
		}
	}

	/** Repeats the requests that failed before their result was needed. */
	function retryFailedRequests() {
		const canRetry = ({ status, error }) => status === 'failed' && isRetryable(error);
		transcribeSegments(canRetry);
		if (canRetry(reply)) {
			resetReply();
		}
	}

	function findRequestError() {
		return [...listUnansweredSegments(), reply].find(({ status }) => status === 'failed')?.error ?? null;
	}

	// The user's turn

	function startUserTurn({ onsetMs, latencyMs }) {
		if (listUnansweredTurns().length === 0) {
			capture.discardAudioBefore(onsetMs);
		}
		turns = [...turns, createUserTurn({ id: createId(), onsetMs, latencyMs, hintCount: nextTurnHintCount })];
		nextTurnHintCount = 0;
	}

	function closeUserTurn() {
		if (isLastTurnOpen('user')) {
			updateLastTurn((userTurn) => ({ ...userTurn, status: 'closed' }));
			transcribeSegments();
		}
	}

	function countHint() {
		if (isLastTurnOpen('user')) {
			updateLastTurn((userTurn) => ({ ...userTurn, hintCount: userTurn.hintCount + 1 }));
		} else {
			nextTurnHintCount += 1;
		}
	}

	/** Removes a sound without words, or the reply to a false endpoint. */
	function removeLastTurn() {
		const { id, hintCount = 0 } = turns.at(-1);
		turns = turns.slice(0, -1);
		nextTurnHintCount += hintCount;
		journal.deleteTurn(id);
	}

	// The counterpart's turn

	function startCounterpartTurn() {
		const { text, mood } = reply;
		turns = [
			...turns,
			{ id: createId(), speaker: 'ai', text, mood, startMs: getCallTimeMs(), status: 'open' },
		];
		resetReply();
	}

	function markLineAudible() {
		if (isLastTurnOpen('ai')) {
			updateLastTurn((turn) => ({ ...turn, startMs: getCallTimeMs() }));
		}
	}

	function closeCounterpartTurn() {
		if (isLastTurnOpen('ai')) {
			updateLastTurn((turn) => ({ ...turn, status: 'saved' }));
			onTurn(buildCounterpartTurnRecord(turns.at(-1), { callId, endMs: getCallTimeMs() }), null);
		}
	}

	return {
		startUserTurn,
		updateUserTurn: updateLastTurn,
		closeUserTurn,
		countHint,
		removeLastTurn,
		startCounterpartTurn,
		markLineAudible,
		closeCounterpartTurn,
		transcribeSegments,
		requestReply,
		retryFailedRequests,
		findRequestError,
		/** For the end of the call: saves the turns that still have pending segments. */
		saveRemainingTurns: () => listUnsavedTurns().forEach(saveUserTurn),
		listUnansweredSegments,
		getHistory,
		getLatestUserText,
		hasUserSpoken: () => turns.some((turn) => turn.speaker === 'user' && getTurnText(turn) !== ''),
		getReply: () => reply,
		getLastLine: () => turns.findLast((turn) => turn.speaker === 'ai') ?? null,
		getUserTurn: () => turns.findLast((turn) => turn.speaker === 'user') ?? null,
	};
}
