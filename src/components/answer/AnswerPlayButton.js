import { useServices } from '../../context/ServicesContext.js';
import { useRecordingPlayer } from '../../hooks/audio/useRecordingPlayer.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { playAnswerSamples } from '../../services/answerPlayback.js';
import IconBadge from '../ui/IconBadge.js';
import ScalePressable from '../ui/ScalePressable.js';

/** Plays the `samples` of an answer from useAnswerCapture. */
export default function AnswerPlayButton({ samples }) {
	const { recordings } = useServices();
	const recordStore = useRecordStore();
	const { isPlaying, playRecording, stopPlayback } = useRecordingPlayer(() =>
		playAnswerSamples({ recordStore, recordings, samples })
	);

	return (
		<ScalePressable
			aria-label={isPlaying ? 'Interrompi la tua risposta' : 'Riascolta la tua risposta'}
			onPress={isPlaying ? stopPlayback : playRecording}
		>
			<IconBadge icon={isPlaying ? 'stop' : 'play'} isFilled={isPlaying} />
		</ScalePressable>
	);
}
