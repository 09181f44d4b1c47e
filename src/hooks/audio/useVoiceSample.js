import { useUtterancePlayer } from './useUtterancePlayer.js';

const SAMPLE_LINE = 'Thanks for calling. I have ten minutes, so what can you offer me?';

export function useVoiceSample() {
	const { currentUtterance, playUtterance } = useUtterancePlayer();

	return {
		playingVoiceId: currentUtterance?.voiceId,
		playSample: ({ voiceId, speed }) => playUtterance({ text: SAMPLE_LINE, voiceId, speed }),
	};
}
