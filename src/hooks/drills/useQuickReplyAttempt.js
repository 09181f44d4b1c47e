import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { ANSWER_WINDOW_MS } from '../../domain/drills/quickReply.js';
import { useAnswerCapture } from '../audio/useAnswerCapture.js';
import { useUtterancePlayer } from '../audio/useUtterancePlayer.js';
import { useAppStateListener } from '../useAppStateListener.js';

// The detector reports an onset about 200 ms late, so capture has to outlast the answer window.
const ONSET_DETECTION_MARGIN_MS = 500;

const INITIAL_STATE = { phase: 'playingPrompt', deadlineMs: null };

/**
 * Speaks `prompt` on mount, then calls `onReply({ latencyMs, transcript, selfCheckReason })` or `onNoReply()`.
 * `phase` is 'playingPrompt' or 'capturing', or the reason why the attempt ended without calling either:
 * 'cancelled', 'voiceFailed' or 'microphoneFailed'.
 */
export function useQuickReplyAttempt({ prompt, onReply, onNoReply }) {
	const { clock, haptics } = useServices();
	const { playUtterance, stopUtterance } = useUtterancePlayer({ shouldShowErrorToast: false });
	const answerCapture = useAnswerCapture();
	const [state, setState] = useState(INITIAL_STATE);

	async function captureReply() {
		setState({ phase: 'capturing', deadlineMs: clock.now() + ANSWER_WINDOW_MS });
		haptics.playLightImpact();
		const { outcome, ...reply } = await answerCapture.captureAnswer({
			startTimeoutMs: ANSWER_WINDOW_MS + ONSET_DETECTION_MARGIN_MS,
		});
		if (outcome === 'answered') {
			onReply(reply);
		} else if (outcome === 'noSpeech') {
			onNoReply();
		} else {
			setState({ phase: outcome, deadlineMs: null });
		}
	}

	function handlePromptEnd(outcome) {
		if (outcome === 'finished') {
			captureReply();
		} else {
			setState({ phase: outcome === 'failed' ? 'voiceFailed' : 'cancelled', deadlineMs: null });
		}
	}

	function playPrompt() {
		playUtterance({ text: prompt }).then(handlePromptEnd);
	}

	function restartAttempt() {
		setState(INITIAL_STATE);
		playPrompt();
	}

	const handleMount = useEffectEvent(playPrompt);
	useEffect(() => handleMount(), []);

	// The window would also expire under iOS Control Centre or an incoming call, which report 'inactive'.
	useAppStateListener((appState) => {
		if (appState !== 'active' && answerCapture.status !== 'transcribing') {
			stopUtterance();
			answerCapture.cancelCapture();
		}
	});

	return { ...state, answerCapture, captureReply, restartAttempt };
}
