import { useState } from 'react';
import CallMetrics from '../../components/debrief/CallMetrics.js';
import DebriefHero from '../../components/debrief/DebriefHero.js';
import DebriefSkeleton from '../../components/debrief/DebriefSkeleton.js';
import DebriefTopBar from '../../components/debrief/DebriefTopBar.js';
import TranscriptList from '../../components/debrief/TranscriptList.js';
import AppButton from '../../components/ui/AppButton.js';
import IconBadge from '../../components/ui/IconBadge.js';
import LoadingRing from '../../components/ui/LoadingRing.js';
import RetryButton from '../../components/ui/RetryButton.js';
import ScreenFrame from '../../components/ui/ScreenFrame.js';
import { useDebriefRequest } from '../../hooks/debrief/useDebriefRequest.js';
import { describeRequestError } from '../../utils/errorMessages.js';
import AiConsentScreen from '../onboarding/AiConsentScreen.js';

function FailedRequestView({ call, detail, error, onRetry }) {
	const [isConsentOpen, setIsConsentOpen] = useState(false);
	const needsConsent = error.code === 'consent-required';

	if (needsConsent && isConsentOpen) {
		return <AiConsentScreen />;
	}

	const cause = needsConsent
		? 'Per analizzarla serve il tuo consenso all’uso dell’AI.'
		: describeRequestError(error);
	const footer = needsConsent ? (
		<AppButton label="Leggi e dai il consenso" onPress={() => setIsConsentOpen(true)} />
	) : (
		<RetryButton error={error} onRetry={onRetry} />
	);

	return (
		<ScreenFrame header={<DebriefTopBar call={call} />} footer={footer}>
			<TranscriptList detail={detail}>
				<DebriefHero
					illustration={<IconBadge icon="alert-circle" tone="warning" size={72} />}
					title="Il debrief non è arrivato"
					description={`La call è salvata. ${cause}`}
				/>
				<CallMetrics call={call} />
			</TranscriptList>
		</ScreenFrame>
	);
}

export default function PendingDebriefView({ call, detail }) {
	const { error, retryRequest } = useDebriefRequest(call.id);

	if (error) {
		return <FailedRequestView call={call} detail={detail} error={error} onRetry={retryRequest} />;
	}
	return (
		<DebriefSkeleton call={call}>
			<DebriefHero
				illustration={<LoadingRing />}
				title="Analizziamo la tua call"
				description="Puoi chiudere: la ritrovi nella Home."
			/>
			<CallMetrics call={call} />
		</DebriefSkeleton>
	);
}
