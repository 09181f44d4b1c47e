import { MAX_PAUSE_DURATION_MS } from '../../domain/call/callRules.js';
import { getCounterpartFirstName } from '../../domain/scenario/counterpart.js';
import { SECOND_MS } from '../../domain/time/units.js';
import { useCallSizes } from '../../hooks/call/useCallSizes.js';
import { useRemainingSeconds } from '../../hooks/call/useTimerSeconds.js';
import { formatTimer } from '../../utils/formatNumber.js';
import AppButton from '../ui/AppButton.js';
import AppIcon from '../ui/AppIcon.js';
import CountdownRing from '../ui/CountdownRing.js';
import NoticeBanner from '../ui/NoticeBanner.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import CallHeader from './CallHeader.js';
import CallMessage from './CallMessage.js';

const PAUSE_REASONS = {
	requested: {
		icon: 'phone-portrait-outline',
		message: 'La call si ferma quando esci dall’app o ricevi una telefonata.',
	},
	microphone: {
		icon: 'mic-off',
		message: 'Il microfono non risponde. Chiudi le app che lo usano, poi riprendi.',
	},
	silence: {
		icon: 'ear',
		message: 'Non ti sentivamo più. Avvicina il telefono, e se ti blocchi tocca Spunto.',
	},
};

function RemainingTime({ deadlineMs }) {
	return formatTimer(useRemainingSeconds(deadlineMs) * SECOND_MS);
}

export default function PausedCallView({ scenario, session, pause, isDebriefAvailable, onEnd }) {
	const sizes = useCallSizes();
	const ring = (
		<CountdownRing
			deadlineMs={pause.deadlineMs}
			durationMs={MAX_PAUSE_DURATION_MS}
			tone="warning"
			size={sizes.ring}
			strokeWidth={sizes.ringStroke}
		>
			<AppIcon name="pause" size={sizes.ring / 3} color="warning" />
		</CountdownRing>
	);
	const footer = (
		<>
			<AppButton label="Riprendi la call" onPress={session.resumeCall} />
			<AppButton
				label={isDebriefAvailable ? 'Termina e vai al debrief' : 'Termina'}
				variant="text"
				onPress={onEnd}
			/>
		</>
	);

	return (
		<ScrollScreen
			header={<CallHeader scenario={scenario} getElapsedMs={session.getElapsedMs} />}
			footer={footer}
		>
			<CallMessage illustration={ring} title="Call in pausa">
				{getCounterpartFirstName(scenario)} resta in linea ancora per{' '}
				<RemainingTime deadlineMs={pause.deadlineMs} />.{'\n'}Quello che hai detto è già salvato.
			</CallMessage>
			<NoticeBanner tone="neutral" {...PAUSE_REASONS[pause.reason]} />
		</ScrollScreen>
	);
}
