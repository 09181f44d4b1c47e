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
import { useDebriefRequests } from '../../context/DebriefRequestsContext.js';
import { isRetryable } from '../../domain/call/callRequests.js';
import { hasPendingSegments } from '../../domain/call/turnRecords.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { describeRequestError } from '../../utils/errorMessages.js';
import AiConsentScreen from '../onboarding/AiConsentScreen.js';

function StoredCallView({ call, detail, footer, icon, tone, title, description }) {
	return (
		<ScreenFrame header={<DebriefTopBar call={call} />} footer={footer}>
			<TranscriptList detail={detail}>
				<DebriefHero
					illustration={<IconBadge icon={icon} tone={tone} size={72} />}
					title={title}
					description={description}
				/>
				<CallMetrics call={call} />
			</TranscriptList>
		</ScreenFrame>
	);
}

function FailedRequestView({ call, detail, error, onRetry, onSkipSpeech }) {
	const isOnline = useIsOnline();
	const [isConsentOpen, setIsConsentOpen] = useState(false);
	const needsConsent = error.code === 'consent-required';

	if (needsConsent && isConsentOpen) {
		return <AiConsentScreen />;
	}

	const cause = needsConsent
		? 'Per analizzarla serve il tuo consenso all’uso dell’AI.'
		: describeRequestError(error);
	const canSkipSpeech = isOnline && isRetryable(error) && detail.turns.some(hasPendingSegments);
	const footer = needsConsent ? (
		<AppButton label="Leggi e dai il consenso" onPress={() => setIsConsentOpen(true)} />
	) : (
		<>
			<RetryButton error={error} onRetry={onRetry} />
			{canSkipSpeech && (
				<AppButton label="Continua senza la parte mancante" variant="text" onPress={onSkipSpeech} />
			)}
		</>
	);

	return (
		<StoredCallView
			call={call}
			detail={detail}
			footer={footer}
			icon="alert-circle"
			tone="warning"
			title="Il debrief non è arrivato"
			description={`La call è salvata. ${cause}`}
		/>
	);
}

export default function PendingDebriefView({ call, detail }) {
	const { requestsByCallId, requestDebrief } = useDebriefRequests();
	const request = requestsByCallId[call.id];
	const startRequest = () => requestDebrief(call.id);

	if (!request) {
		return (
			<StoredCallView
				call={call}
				detail={detail}
				footer={<AppButton label="Prepara il debrief" onPress={startRequest} />}
				icon="sparkles"
				tone="accent"
				title="Manca solo il debrief"
				description="La call è salvata. Analizzala per avere punteggio e correzioni."
			/>
		);
	}
	if (request.error) {
		return (
			<FailedRequestView
				call={call}
				detail={detail}
				error={request.error}
				onRetry={startRequest}
				onSkipSpeech={() => requestDebrief(call.id, { allowsMissingSpeech: true })}
			/>
		);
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
