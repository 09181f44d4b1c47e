import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { getNextVoice } from '../../domain/drills/earVoices.js';
import { useUtterancePlayer } from '../audio/useUtterancePlayer.js';

/** Speaks the sentence of `question` on mount and each time the screen regains focus. */
export function useEarPlayer({ question, voices }) {
	const isFocused = useIsFocused();
	const { currentUtterance, playUtterance } = useUtterancePlayer();
	const [voice, setVoice] = useState(question.voice);

	function playSentence({ text = question.spokenText, speed = question.speed } = {}) {
		playUtterance({ text, speed, voiceId: voice.id }).then((outcome) => {
			// A listed voice can lack its data and fail every time, so the retry uses another one.
			if (outcome === 'failed') {
				setVoice(getNextVoice(voices, voice));
			}
		});
	}

	const handleFocus = useEffectEvent(playSentence);
	useEffect(() => {
		if (isFocused) {
			handleFocus();
		}
	}, [isFocused]);

	return { voice, speedLabel: question.speedLabel, currentUtterance, playSentence };
}
