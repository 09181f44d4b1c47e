import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { useUtterancePlayer } from '../../hooks/audio/useUtterancePlayer.js';
import IconBadge from './IconBadge.js';
import ScalePressable from './ScalePressable.js';

/** Speaks the English `text` with the user's voice and speech rate, unless `voiceId` or `speed` is given. */
export default function PlayButton({ text, voiceId, speed, shouldAutoPlay = false, isDisabled = false }) {
	const { appState } = useServices();
	const { currentUtterance, playUtterance, stopUtterance } = useUtterancePlayer();
	const isPlaying = currentUtterance !== null;
	const playText = () => playUtterance({ text, voiceId, speed });
	const autoPlayText = useEffectEvent(playText);

	useEffect(() => {
		if (shouldAutoPlay && appState.currentState !== 'background') {
			autoPlayText();
		}
	}, [appState, shouldAutoPlay]);

	return (
		<ScalePressable
			aria-label={isPlaying ? 'Interrompi l’ascolto' : `Ascolta: ${text}`}
			disabled={isDisabled}
			onPress={isPlaying ? stopUtterance : playText}
		>
			<IconBadge
				icon={isPlaying ? 'stop' : 'volume-high'}
				tone={isDisabled ? 'neutral' : 'accent'}
				isFilled={isPlaying}
			/>
		</ScalePressable>
	);
}
