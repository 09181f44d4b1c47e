import { useState } from 'react';
import { gradeReplyTiming } from '../../domain/drills/quickReply.js';
import { useAnswerEvaluation } from '../audio/useAnswerEvaluation.js';
import { useProfile } from '../useProfile.js';

const EMPTY_ANSWER = { latencyMs: null, transcript: null, selfCheckReason: null };

/**
 * Grades the replies to the current item of `drill`. `reply` is null, or the latest answer of useAnswerCapture with
 * `isRetry` and `timing`: a result of gradeReplyTiming, or 'unmeasured'. A reply in time has no result until its
 * evaluation arrives or the user grades it. A retry changes no result, because the model answer has been shown.
 */
export function useQuickReply({ item, result, recordResult, recordSelfCheck }) {
	const { profile } = useProfile();
	const { status, evaluation, requestEvaluation, clearEvaluation } = useAnswerEvaluation();
	const [reply, setReply] = useState(null);

	async function submitReply(answer) {
		const { latencyMs, transcript } = answer;
		const timing = gradeReplyTiming(latencyMs);
		const isRetry = result !== null;
		setReply({ ...answer, timing, isRetry });
		if (!isRetry && timing !== 'inTime') {
			recordResult({ isCorrect: false, latencyMs });
		}
		if (transcript === null) {
			return;
		}
		const newEvaluation = await requestEvaluation({
			task: 'reply',
			prompt: item.prompt,
			answer: transcript,
			level: profile.level,
		});
		if (!isRetry && timing === 'inTime' && newEvaluation) {
			recordResult({ isCorrect: newEvaluation.isRelevant, latencyMs });
		}
	}

	function clearReply() {
		clearEvaluation();
		setReply(null);
	}

	return {
		reply,
		evaluation,
		isEvaluating: status === 'pending',
		selfCheckReason: status === 'failed' ? 'evaluationFailed' : (reply?.selfCheckReason ?? null),
		submitReply,
		submitSilence: () => submitReply(EMPTY_ANSWER),
		submitSelfCheck: (isCorrect) => recordSelfCheck({ isCorrect, latencyMs: reply.latencyMs }),
		skipCapture: () => setReply({ ...EMPTY_ANSWER, timing: 'unmeasured', isRetry: result !== null }),
		clearReply,
		clearEvaluation,
	};
}
