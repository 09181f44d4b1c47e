import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { useAsyncValue } from '../useAsyncValue.js';

/** Plays the recording at `audioPath`. Playback stops when the screen loses focus or the component unmounts. */
export function useRecordingPlayer(audioPath) {
	const { recordings } = useServices();
	const showErrorToast = useErrorToast();
	const { value: isAvailable } = useAsyncValue(() => recordings.hasRecording(audioPath));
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
		try {
			await recordings.playRecording(audioPath);
		} catch {
			showErrorToast('La registrazione non è partita. Riprova.');
		} finally {
			isPlayingRef.current = false;
			setIsPlaying(false);
		}
	}

	return { isAvailable, isPlaying, playRecording, stopPlayback };
}
