import { useState } from 'react';
import { getCounterpartSpeed, getEndOfTurnTimeoutMs } from '../../domain/call/callRules.js';
import { useAnswerCapture } from '../audio/useAnswerCapture.js';
import { useUtterancePlayer } from '../audio/useUtterancePlayer.js';
import { useProfile } from '../useProfile.js';

/**
 * Speaks `line` as in the call of `scenario` and captures the answer from its end, so that the two latencies
 * are comparable. `answer` is the latest result of `captureAnswer`, or null before it.
 */
export function useTurnRetry({ scenario, line }) {
	const { profile } = useProfile();
	const { currentUtterance, playUtterance } = useUtterancePlayer();
	const answerCapture = useAnswerCapture();
	const [answer, setAnswer] = useState(null);

	async function startAttempt() {
		setAnswer(null);
		const speed = getCounterpartSpeed(scenario.difficulty, profile.speechRate);
		if ((await playUtterance({ text: line, speed })) === 'stopped') {
			return;
		}
		setAnswer(
			await answerCapture.captureAnswer({ endOfAnswerTimeoutMs: getEndOfTurnTimeoutMs(scenario.level) })
		);
	}

	return { answer, answerCapture, isLinePlaying: currentUtterance !== null, startAttempt };
}
