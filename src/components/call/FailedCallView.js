import { isAwaitingDebrief } from '../../domain/debrief/callRecords.js';
import { describeRequestError } from '../../utils/errorMessages.js';
import AppButton from '../ui/AppButton.js';
import IconBadge from '../ui/IconBadge.js';
import NoticeBanner from '../ui/NoticeBanner.js';
import RetryButton from '../ui/RetryButton.js';
import CallMessage from './CallMessage.js';
import CallResultFrame from './CallResultFrame.js';
import RedialButton from './RedialButton.js';

function describeFailure(error) {
	switch (error.code) {
		case 'resource-exhausted':
			return { icon: 'hourglass', title: 'Per oggi basta così', cause: describeRequestError(error) };
		case 'permission-denied':
			return { icon: 'lock-closed', title: 'La call si ferma qui', cause: describeRequestError(error) };
		default:
			return {
				icon: 'cloud-offline',
				title: 'È caduta la linea',
				cause: 'La rete o il servizio non rispondono.',
			};
	}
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

/** `call` is the stored call, or null when nothing was said. */
export default function FailedCallView({ scenario, call, error, onOpenCall }) {
	const { icon, title, cause } = describeFailure(error);
	const actions =
		call && isAwaitingDebrief(call) ? (
			<AppButton label="Vai al debrief" onPress={onOpenCall} />
		) : (
			<>
				<NextStepButton scenario={scenario} error={error} />
				{call && <AppButton label="Leggi la trascrizione" variant="secondary" onPress={onOpenCall} />}
			</>
		);

	return (
		<CallResultFrame actions={actions}>
			<CallMessage illustration={<IconBadge icon={icon} tone="neutral" size={96} />} title={title}>
				{cause}
			</CallMessage>
			{call && <NoticeBanner icon="checkmark-circle" tone="success" message="La trascrizione è salvata." />}
		</CallResultFrame>
	);
}
