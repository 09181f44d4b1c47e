import { useUtterancePlayer } from '../../hooks/useUtterancePlayer.js';
import IconBadge from './IconBadge.js';
import ScalePressable from './ScalePressable.js';

/** Speaks the English `text` with the user's voice and speech rate, unless `voiceId` or `speed` is given. */
export default function PlayButton({ text, voiceId, speed }) {
	const { currentUtterance, playUtterance, stopUtterance } = useUtterancePlayer();
	const isPlaying = currentUtterance !== null;

	return (
		<ScalePressable
			aria-label={isPlaying ? 'Interrompi l’ascolto' : `Ascolta: ${text}`}
			onPress={() => (isPlaying ? stopUtterance() : playUtterance({ text, voiceId, speed }))}
		>
			<IconBadge icon={isPlaying ? 'stop' : 'volume-high'} isFilled={isPlaying} />
		</ScalePressable>
	);
}
