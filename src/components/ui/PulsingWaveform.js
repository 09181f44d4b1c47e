import { useDerivedValue } from 'react-native-reanimated';
import { usePulse } from '../../hooks/ui/useAnimation.js';
import Waveform from './Waveform.js';

const PULSE_DURATION_MS = 260;
const PULSE_AMPLITUDE = 0.7;

/** A Waveform for synthesized speech, which reports no level. */
export default function PulsingWaveform(waveformProps) {
	const pulse = usePulse(PULSE_DURATION_MS);
	const audioLevel = useDerivedValue(() => 1 - PULSE_AMPLITUDE * pulse.get());

	return <Waveform audioLevel={audioLevel} {...waveformProps} />;
}
