import { useState } from 'react';
import CallMetrics from '../../components/debrief/CallMetrics.js';
import DebriefHero, { HERO_ILLUSTRATION_SIZE } from '../../components/debrief/DebriefHero.js';
import DebriefSkeleton from '../../components/debrief/DebriefSkeleton.js';
import TranscriptList from '../../components/debrief/TranscriptList.js';
import AppButton from '../../components/ui/AppButton.js';
import LoadingRing from '../../components/ui/LoadingRing.js';
import Portrait from '../../components/ui/Portrait.js';
import RetryButton from '../../components/ui/RetryButton.js';
import ScreenFrame from '../../components/ui/ScreenFrame.js';
import TopBar from '../../components/ui/TopBar.js';
import { useDebriefRequests } from '../../context/DebriefRequestsContext.js';
import { isRetryable } from '../../domain/call/callRequests.js';
import { hasPendingSegments } from '../../domain/call/turnRecords.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useHasFailedWrite } from '../../hooks/useRecords.js';
import { describeRequestError } from '../../utils/errorMessages.js';
import AiConsentScreen from '../onboarding/AiConsentScreen.js';

const LOADING_PORTRAIT_SIZE = 58;

function StoredCallView({ callRecord, detail, footer, mood, description, ...heroProps }) {
	const hasFailedWrite = useHasFailedWrite();

	return (
		<ScreenFrame header={<TopBar exitType="close" title={callRecord.title} />} footer={footer}>
			<TranscriptList detail={detail}>
				<DebriefHero
					illustration={
						<Portrait name={detail.scenario.counterpartName} size={HERO_ILLUSTRATION_SIZE} mood={mood} />
					}
					description={hasFailedWrite ? description : `La call è salvata. ${description}`}
					{...heroProps}
				/>
				<CallMetrics callRecord={callRecord} />
			</TranscriptList>
		</ScreenFrame>
	);
}

function FailedRequestView({ callRecord, detail, error, onRetry, onSkipSpeech }) {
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
			callRecord={callRecord}
			detail={detail}
			footer={footer}
			mood="neutral"
			tone="warning"
			title="Il debrief non è arrivato"
			description={cause}
		/>
	);
}

export default function PendingDebriefView({ callRecord, detail }) {
	const { requestsByCallId, requestDebrief } = useDebriefRequests();
	const request = requestsByCallId[callRecord.id];
	const startRequest = () => requestDebrief(callRecord.id);

	if (!request) {
		return (
			<StoredCallView
				callRecord={callRecord}
				detail={detail}
				footer={<AppButton label="Prepara il debrief" onPress={startRequest} />}
				mood="friendly"
				tone="accent"
				title="Manca solo il debrief"
				description="Con l’analisi avrai punteggio e correzioni."
			/>
		);
	}
	if (request.error) {
		return (
			<FailedRequestView
				callRecord={callRecord}
				detail={detail}
				error={request.error}
				onRetry={startRequest}
				onSkipSpeech={() => requestDebrief(callRecord.id, { allowsMissingSpeech: true })}
			/>
		);
	}
	return (
		<DebriefSkeleton title={callRecord.title}>
			<DebriefHero
				tone="accent"
				illustration={
					<LoadingRing size={HERO_ILLUSTRATION_SIZE}>
						<Portrait name={detail.scenario.counterpartName} size={LOADING_PORTRAIT_SIZE} />
					</LoadingRing>
				}
				title="Analizziamo la tua call"
				description="Puoi chiudere: la ritrovi nella Home."
			/>
			<CallMetrics callRecord={callRecord} />
		</DebriefSkeleton>
	);
}
