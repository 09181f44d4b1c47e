import { useHardwareBack } from '../../hooks/ui/useHardwareBack.js';
import LoadingRing from '../ui/LoadingRing.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import CallMessage from './CallMessage.js';

export default function ClosingCallView({ hasPendingSpeech }) {
	// Going back would skip the call's result, which arrives within seconds.
	useHardwareBack(() => {});

	return (
		<ScrollScreen>
			<CallMessage illustration={<LoadingRing icon="call" />} title="Chiudiamo la call">
				{hasPendingSpeech ? 'Trascriviamo la tua ultima risposta.' : 'Apriamo il tuo debrief.'}
			</CallMessage>
		</ScrollScreen>
	);
}
