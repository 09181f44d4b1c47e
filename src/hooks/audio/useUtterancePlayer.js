import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { useProfile } from '../useProfile.js';

/** Speaks English text outside a call. Speech stops when the screen loses focus or the component unmounts. */
export function useUtterancePlayer({ shouldShowErrorToast = true } = {}) {
	const { speech } = useServices();
	const { profile } = useProfile();
	const showErrorToast = useErrorToast();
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
		pendingCountRef.current += 1;
		setCurrentUtterance(utterance);
		try {
			return await speech.playUtterance({
				text: utterance.text,
				voiceId: utterance.voiceId ?? profile?.voiceId ?? null,
				speed: utterance.speed ?? profile?.speechRate ?? 1,
			});
		} catch {
			if (shouldShowErrorToast) {
				showErrorToast('La voce non è partita. Riprova, o scegline un’altra nelle Impostazioni.');
			}
			return 'failed';
		} finally {
			pendingCountRef.current -= 1;
			setCurrentUtterance((latestUtterance) => (latestUtterance === utterance ? null : latestUtterance));
		}
	}

	return { currentUtterance, playUtterance, stopUtterance };
}
