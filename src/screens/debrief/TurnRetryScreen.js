import { useNavigation } from '@react-navigation/native';
import AnswerControl from '../../components/answer/AnswerControl.js';
import CaptureFailureBanner from '../../components/answer/CaptureFailureBanner.js';
import RetryPrompt from '../../components/debrief/RetryPrompt.js';
import RetryResult from '../../components/debrief/RetryResult.js';
import AppButton from '../../components/ui/AppButton.js';
import EqualColumns from '../../components/ui/EqualColumns.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import TopBar from '../../components/ui/TopBar.js';
import { findAnsweredLine } from '../../domain/debrief/transcript.js';
import { getCallDetail, listMistakes } from '../../domain/records/selectors.js';
import { useTurnRetry } from '../../hooks/debrief/useTurnRetry.js';
import { useRecords } from '../../hooks/useRecords.js';

function RetryFooter({ turnRetry }) {
	const navigation = useNavigation();
	const { answer, answerCapture, isLinePlaying, startAttempt } = turnRetry;

	if (isLinePlaying) {
		return <AppButton label="Ascolta, poi tocca a te" variant="secondary" isLoading />;
	}
	if (answerCapture.status !== 'idle') {
		return <AnswerControl answerCapture={answerCapture} onStart={startAttempt} />;
	}
	if (answer?.outcome === 'answered') {
		return (
			<EqualColumns>
				<AppButton label="Ridillo" variant="secondary" onPress={startAttempt} />
				<AppButton label="Fatto" onPress={navigation.goBack} />
			</EqualColumns>
		);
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
	const exchange = { scenario, line: findAnsweredLine(turns, turn), turn, mistakes };
	const turnRetry = useTurnRetry(exchange);
	const isAnswered = turnRetry.answer?.outcome === 'answered' && turn.retry !== null;

	return (
		<ScrollScreen
			header={<TopBar title="Rispondi di nuovo" />}
			footer={<RetryFooter turnRetry={turnRetry} />}
			contentKey={isAnswered ? 'result' : 'prompt'}
		>
			{isAnswered ? (
				<RetryResult {...exchange} answer={turnRetry.answer} isEvaluating={turnRetry.isEvaluating} />
			) : (
				<RetryPrompt {...exchange} isLinePlaying={turnRetry.isLinePlaying} />
			)}
		</ScrollScreen>
	);
}
