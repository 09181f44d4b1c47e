import { useNavigation } from '@react-navigation/native';
import { MIN_DEBRIEF_DURATION_MS } from '../../domain/call/callRules.js';
import { isAwaitingDebrief } from '../../domain/debrief/callRecords.js';
import { getCounterpartFirstName } from '../../domain/scenario/counterpart.js';
import { useHardwareBack } from '../../hooks/ui/useHardwareBack.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useHasFailedWrite } from '../../hooks/useRecords.js';
import { describeShortCall } from '../../utils/debriefMessages.js';
import { describeRequestError } from '../../utils/errorMessages.js';
import AppButton from '../ui/AppButton.js';
import NoticeBanner from '../ui/NoticeBanner.js';
import OfflineBanner from '../ui/OfflineBanner.js';
import RetryButton from '../ui/RetryButton.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import TopBar from '../ui/TopBar.js';
import CallMessage from './CallMessage.js';

const FAILURE_HEADINGS_BY_CODE = {
	'resource-exhausted': { icon: 'hourglass', title: 'Per oggi basta così' },
	'permission-denied': { icon: 'lock-closed', title: 'La call si ferma qui' },
};
const DEFAULT_FAILURE_HEADING = { icon: 'cloud-offline', title: 'È caduta la linea' };

function ShortCallMessage({ scenario, callRecord, result }) {
	return (
		<CallMessage
			scenario={scenario}
			mood="friendly"
			ring={{ staticProgress: result.durationMs / MIN_DEBRIEF_DURATION_MS, tone: 'accent' }}
			icon="time"
			title={result.hasPauseExpired ? 'La pausa è scaduta' : 'Call troppo breve'}
		>
			{callRecord ? describeShortCall(callRecord) : 'La call è finita prima del saluto.'} Il tuo livello resta
			com’era.
		</CallMessage>
	);
}

function TranscriptNotice({ callRecord, hasPendingSpeech }) {
	const hasFailedWrite = useHasFailedWrite();

	if (hasFailedWrite) {
		return null;
	}
	if (!hasPendingSpeech) {
		return <NoticeBanner icon="checkmark-circle" tone="success" message="La trascrizione è salvata." />;
	}
	const message = isAwaitingDebrief(callRecord)
		? 'La tua ultima risposta è registrata: riproviamo a trascriverla per il debrief.'
		: 'La tua ultima risposta è registrata, ma non siamo riusciti a trascriverla.';
	return <NoticeBanner icon="mic" tone="warning" message={message} />;
}

function FailureMessage({ scenario, callRecord, error, hasPendingSpeech }) {
	return (
		<>
			<CallMessage scenario={scenario} {...(FAILURE_HEADINGS_BY_CODE[error.code] ?? DEFAULT_FAILURE_HEADING)}>
				{describeRequestError(error)}
			</CallMessage>
			{callRecord && <TranscriptNotice callRecord={callRecord} hasPendingSpeech={hasPendingSpeech} />}
		</>
	);
}

function NextStepButton({ scenario, error }) {
	const navigation = useNavigation();
	const isOnline = useIsOnline();

	switch (error?.code) {
		case 'resource-exhausted':
			return null;
		case 'permission-denied':
			// For this code the button opens the Paywall.
			return <RetryButton error={error} />;
		default:
			return (
				<AppButton
					label={`Richiama ${getCounterpartFirstName(scenario)}`}
					icon="call"
					isDisabled={!isOnline}
					onPress={() => navigation.replace('Call', { scenario })}
				/>
			);
	}
}

/** A call that failed or was too short for a debrief. `callRecord` is null when nothing was said. */
export default function EndedCallView({ scenario, callRecord, snapshot, onOpenCall }) {
	const { result, hasPendingSpeech } = snapshot;
	const navigation = useNavigation();
	const openHome = () => navigation.reset({ routes: [{ name: 'Tabs' }] });
	useHardwareBack(openHome);

	const footer = (
		<>
			{callRecord && isAwaitingDebrief(callRecord) ? (
				<AppButton label="Vai al debrief" onPress={onOpenCall} />
			) : (
				<>
					<NextStepButton scenario={scenario} error={result.error} />
					{callRecord && <AppButton label="Leggi la trascrizione" variant="neutral" onPress={onOpenCall} />}
				</>
			)}
			<AppButton label="Torna alla Home" variant="text" onPress={openHome} />
		</>
	);

	return (
		<ScrollScreen header={<TopBar exitType="close" onExit={openHome} />} footer={footer}>
			{result.outcome === 'failed' ? (
				<FailureMessage
					scenario={scenario}
					callRecord={callRecord}
					error={result.error}
					hasPendingSpeech={hasPendingSpeech}
				/>
			) : (
				<ShortCallMessage scenario={scenario} callRecord={callRecord} result={result} />
			)}
			<OfflineBanner />
		</ScrollScreen>
	);
}
