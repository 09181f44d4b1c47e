import { isAwaitingDebrief } from '../../domain/debrief/callRecords.js';
import { describeRequestError } from '../../utils/errorMessages.js';
import AppButton from '../ui/AppButton.js';
import IconBadge from '../ui/IconBadge.js';
import NoticeBanner from '../ui/NoticeBanner.js';
import RetryButton from '../ui/RetryButton.js';
import CallMessage from './CallMessage.js';
import CallResultFrame from './CallResultFrame.js';
import RedialButton from './RedialButton.js';

const HEADINGS_BY_CODE = {
	'resource-exhausted': { icon: 'hourglass', title: 'Per oggi basta così' },
	'permission-denied': { icon: 'lock-closed', title: 'La call si ferma qui' },
};
const DEFAULT_HEADING = { icon: 'cloud-offline', title: 'È caduta la linea' };

function TranscriptNotice({ callRecord, hasPendingSpeech }) {
	if (!hasPendingSpeech) {
		return <NoticeBanner icon="checkmark-circle" tone="success" message="La trascrizione è salvata." />;
	}
	const message = isAwaitingDebrief(callRecord)
		? 'La tua ultima risposta è registrata: riproviamo a trascriverla per il debrief.'
		: 'La tua ultima risposta è registrata, ma non siamo riusciti a trascriverla.';
	return <NoticeBanner icon="mic" tone="warning" message={message} />;
}

function NextStepButton({ scenario, error }) {
	switch (error.code) {
		case 'resource-exhausted':
			return null;
		case 'permission-denied':
			// For this code the button opens the Paywall.
			return <RetryButton error={error} />;
		default:
			return <RedialButton scenario={scenario} />;
	}
}

/** `call` is the stored callRecord, or null when nothing was said. */
export default function FailedCallView({ scenario, callRecord, error, hasPendingSpeech, onOpenCall }) {
	const { icon, title } = HEADINGS_BY_CODE[error.code] ?? DEFAULT_HEADING;
	const actions =
		callRecord && isAwaitingDebrief(callRecord) ? (
			<AppButton label="Vai al debrief" onPress={onOpenCall} />
		) : (
			<>
				<NextStepButton scenario={scenario} error={error} />
				{callRecord && <AppButton label="Leggi la trascrizione" variant="secondary" onPress={onOpenCall} />}
			</>
		);

	return (
		<CallResultFrame actions={actions}>
			<CallMessage illustration={<IconBadge icon={icon} tone="neutral" size={96} />} title={title}>
				{describeRequestError(error)}
			</CallMessage>
			{callRecord && <TranscriptNotice callRecord={callRecord} hasPendingSpeech={hasPendingSpeech} />}
		</CallResultFrame>
	);
}
