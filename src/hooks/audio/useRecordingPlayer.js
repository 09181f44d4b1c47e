import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { useErrorToast } from '../../context/ToastContext.js';

/**
 * Controls `startPlayback`, which plays through the recordings service and resolves when playback ends.
 * Playback stops when the screen loses focus or the component unmounts.
 */
export function useRecordingPlayer(startPlayback) {
	const { recordings, speech } = useServices();
	const showErrorToast = useErrorToast();
	const [isPlaying, setIsPlaying] = useState(false);
	const isPlayingRef = useRef(false);

	const stopPlayback = useCallback(() => {
		// The recordings service is shared, so only the player that is playing may stop it.
		if (isPlayingRef.current) {
			recordings.stopPlayback();
		}
	}, [recordings]);

	useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

	async function playRecording() {
		isPlayingRef.current = true;
		setIsPlaying(true);
		speech.stopUtterance();
		try {
			await startPlayback();
		} catch (error) {
			showErrorToast('L’audio non è partito. Riprova.', error);
		} finally {
			isPlayingRef.current = false;
			setIsPlaying(false);
		}
	}

	return { isPlaying, playRecording, stopPlayback };
}
