import { useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { getCounterpartSpeed, getEndOfTurnTimeoutMs } from '../../domain/call/callRules.js';
import { findRepeatedMistakes } from '../../domain/debrief/attemptComparison.js';
import { saveRetryEvaluation, saveTurnRetry } from '../../services/repairs.js';
import { useAnswerCapture } from '../audio/useAnswerCapture.js';
import { useAnswerEvaluation } from '../audio/useAnswerEvaluation.js';
import { useUtterancePlayer } from '../audio/useUtterancePlayer.js';
import { useProfile } from '../useProfile.js';
import { useRecordStore } from '../useRecords.js';

/**
 * Speaks `line` as in the call of `scenario` and captures the answer from its end, so that the two latencies are
 * comparable. The answer is stored as `turn.retry`. `answer` is the latest result of `captureAnswer`, or null.
 */
export function useTurnRetry({ scenario, line, turn, mistakes }) {
	const { random } = useServices();
	const recordStore = useRecordStore();
	const { profile } = useProfile();
	const { currentUtterance, playUtterance } = useUtterancePlayer();
	const answerCapture = useAnswerCapture();
	const { status: evaluationStatus, requestEvaluation, clearEvaluation } = useAnswerEvaluation();
	const [answer, setAnswer] = useState(null);

	async function saveAttempt({ transcript: text, latencyMs, pauseCount }) {
		const retry = { id: random.createId(), text, latencyMs, pauseCount, evaluation: null };
		clearEvaluation();
		saveTurnRetry({ recordStore, turn, retry });
		if (text === null || findRepeatedMistakes(text, turn, mistakes).length > 0) {
			return;
		}
		const evaluation = await requestEvaluation({
			task: 'reply',
			prompt: line,
			answer: text,
			level: scenario.level,
		});
		if (evaluation) {
			await saveRetryEvaluation({ recordStore, turn, retryId: retry.id, evaluation });
		}
	}

	async function startAttempt() {
		setAnswer(null);
		const speed = getCounterpartSpeed(scenario.difficulty, profile.speechRate);
		if ((await playUtterance({ text: line, speed })) === 'stopped') {
			return;
		}
		const endOfAnswerTimeoutMs = getEndOfTurnTimeoutMs(scenario.level);
		const capturedAnswer = await answerCapture.captureAnswer({ endOfAnswerTimeoutMs });
		setAnswer(capturedAnswer);
		if (capturedAnswer.outcome === 'answered') {
			await saveAttempt(capturedAnswer);
		}
	}

	return {
		answer,
		answerCapture,
		isLinePlaying: currentUtterance !== null,
		isEvaluating: evaluationStatus === 'pending',
		startAttempt,
	};
}
