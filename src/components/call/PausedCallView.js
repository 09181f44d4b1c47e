import { MAX_PAUSE_DURATION_MS } from '../../domain/call/callRules.js';
import { getCounterpartFirstName } from '../../domain/scenario/counterpart.js';
import { SECOND_MS } from '../../domain/time/units.js';
import { useRemainingSeconds } from '../../hooks/call/useTimerSeconds.js';
import { useHasFailedWrite } from '../../hooks/useRecords.js';
import { formatTimer } from '../../utils/formatNumber.js';
import AppButton from '../ui/AppButton.js';
import NoticeBanner from '../ui/NoticeBanner.js';
import ScrollScreen from '../ui/ScrollScreen.js';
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
		message:
			'Non ti sentivamo più. Parla vicino al telefono: il microfono delle cuffie Bluetooth non viene usato. Se ti blocchi, tocca «Spunto».',
	},
	offline: { icon: 'cloud-done', message: 'La rete è tornata: puoi riprendere.' },
};
const OFFLINE_NOTICE = {
	icon: 'cloud-offline',
	message: 'Sei offline. Potrai riprendere appena torna la rete.',
};

function StorageStatus({ snapshot }) {
	const hasFailedWrite = useHasFailedWrite();

	if (snapshot.hasPendingSpeech) {
		return '\nLa tua ultima risposta è registrata, ma non ancora trascritta.';
	}
	return snapshot.hasUserSpoken && !hasFailedWrite ? '\nQuello che hai detto è già salvato.' : null;
}

function RemainingTime({ deadlineMs }) {
	return formatTimer(useRemainingSeconds(deadlineMs) * SECOND_MS);
}

export default function PausedCallView({ header, scenario, callSession, snapshot, onEnd, onConfirmEnd }) {
	const { pause: callPause, canResume } = snapshot;
	const ring = { deadlineMs: callPause.deadlineMs, durationMs: MAX_PAUSE_DURATION_MS, tone: 'warning' };
	const footer = (
		<>
			<AppButton label="Riprendi la call" isDisabled={!canResume} onPress={callSession.resumeCall} />
			<AppButton
				label={callSession.isDebriefAvailable() ? 'Termina e vai al debrief' : 'Termina'}
				variant="text"
				onPress={onEnd}
				onRepeatedTap={onConfirmEnd}
			/>
		</>
	);

	return (
		<ScrollScreen header={header} footer={footer}>
			<CallMessage scenario={scenario} ring={ring} icon="pause" title="Call in pausa">
				{getCounterpartFirstName(scenario)} resta in linea ancora per{' '}
				<RemainingTime deadlineMs={callPause.deadlineMs} />.<StorageStatus snapshot={snapshot} />
			</CallMessage>
			<NoticeBanner tone="neutral" {...(canResume ? PAUSE_REASONS[callPause.reason] : OFFLINE_NOTICE)} />
		</ScrollScreen>
	);
}
