import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { useProfile } from '../useProfile.js';

/**
 * Speaks English text outside a call, also while signed out. Speech stops when the screen loses focus or the
 * component unmounts.
 */
export function useSpeechPlayback({ defaultVoiceId = null, defaultSpeed = 1, onError }) {
	const { recordings, speech } = useServices();
	const [currentUtterance, setCurrentUtterance] = useState(null);
	const pendingCountRef = useRef(0);

	const stopUtterance = useCallback(() => {
		// The speech service is shared, so only the player that is speaking may stop it.
		if (pendingCountRef.current > 0) {
			speech.stopUtterance();
		}
	}, [speech]);

	useFocusEffect(useCallback(() => stopUtterance, [stopUtterance]));

	/** `utterance` is `{ text, voiceId?, speed? }`. Resolves with 'finished', 'stopped' or 'failed'. */
	async function playUtterance(utterance) {
		recordings.stopPlayback();
		pendingCountRef.current += 1;
		setCurrentUtterance(utterance);
		try {
			return await speech.playUtterance({
				text: utterance.text,
				voiceId: utterance.voiceId ?? defaultVoiceId,
				speed: utterance.speed ?? defaultSpeed,
			});
		} catch (error) {
			onError(error);
			return 'failed';
		} finally {
			pendingCountRef.current -= 1;
			setCurrentUtterance((latestUtterance) => (latestUtterance === utterance ? null : latestUtterance));
		}
	}

	return { currentUtterance, playUtterance, stopUtterance };
}

/** useSpeechPlayback with the voice and the speech rate of the signed-in user's profile. */
export function useUtterancePlayer({ shouldShowErrorToast = true } = {}) {
	const { errorReporter } = useServices();
	const { profile } = useProfile();
	const showErrorToast = useErrorToast();

	function handleError(error) {
		errorReporter.reportError(error);
		if (shouldShowErrorToast) {
			showErrorToast('La voce non è partita. Riprova, o scegline un’altra nelle Impostazioni.');
		}
	}

	return useSpeechPlayback({
		defaultVoiceId: profile?.voiceId,
		defaultSpeed: profile?.speechRate,
		onError: handleError,
	});
}

const SAMPLE_LINE = 'Thanks for calling. I have ten minutes, so what can you offer me?';

export function useVoiceSample() {
	const { currentUtterance, playUtterance } = useUtterancePlayer();

	return {
		playingVoiceId: currentUtterance?.voiceId,
		playSample: ({ voiceId, speed }) => playUtterance({ text: SAMPLE_LINE, voiceId, speed }),
	};
}
