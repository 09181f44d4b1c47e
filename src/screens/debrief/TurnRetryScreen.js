import AnswerControl from '../../components/answer/AnswerControl.js';
import CaptureFailureBanner from '../../components/answer/CaptureFailureBanner.js';
import AttemptComparison from '../../components/debrief/AttemptComparison.js';
import RepeatOrCloseButtons from '../../components/debrief/RepeatOrCloseButtons.js';
import RetryPrompt from '../../components/debrief/RetryPrompt.js';
import AppButton from '../../components/ui/AppButton.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import TopBar from '../../components/ui/TopBar.js';
import { annotateTurn, findAnsweredLine } from '../../domain/debrief/transcript.js';
import { getCallDetail, listMistakes } from '../../domain/records/selectors.js';
import { useTurnRetry } from '../../hooks/debrief/useTurnRetry.js';
import { useRecords } from '../../hooks/useRecords.js';

function RetryFooter({ retry }) {
	const { answer, answerCapture, isLinePlaying, startAttempt } = retry;

	if (isLinePlaying) {
		return <AppButton label="Ascolta, poi tocca a te" variant="secondary" isLoading />;
	}
	if (answerCapture.status !== 'idle') {
		return <AnswerControl answerCapture={answerCapture} onStart={startAttempt} />;
	}
	if (answer?.outcome === 'answered') {
		return <RepeatOrCloseButtons repeatLabel="Ridillo" onRepeat={startAttempt} />;
	}
	return (
		<>
			<CaptureFailureBanner outcome={answer?.outcome} />
			<AppButton label="Ascolta e rispondi" icon="mic" onPress={startAttempt} />
		</>
	);
}

/** Opens from the transcript, which has loaded the call's detail. */
export default function TurnRetryScreen({ route }) {
	const { callId, turnId } = route.params;
	const { scenario, turns } = useRecords(getCallDetail, callId);
	const mistakes = useRecords(listMistakes);
	const turn = turns.find(({ id }) => id === turnId);
	const line = findAnsweredLine(turns, turn);
	const originalParts = annotateTurn(turn, mistakes);
	const retry = useTurnRetry({ scenario, line });
	const isAnswered = retry.answer?.outcome === 'answered';

	return (
		<ScrollScreen
			header={<TopBar title="Riprova la risposta" />}
			footer={<RetryFooter retry={retry} />}
			contentKey={isAnswered ? 'comparison' : 'prompt'}
		>
			{isAnswered ? (
				<AttemptComparison turn={turn} originalParts={originalParts} answer={retry.answer} />
			) : (
				<RetryPrompt scenario={scenario} line={line} turn={turn} originalParts={originalParts} />
			)}
		</ScrollScreen>
	);
}
