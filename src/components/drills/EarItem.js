import { useNavigation } from '@react-navigation/native';
import { isEarAnswerCorrect } from '../../domain/drills/earQuestions.js';
import { listAccents } from '../../domain/drills/earVoices.js';
import { useEarPlayer } from '../../hooks/drills/useEarPlayer.js';
import NoticeBanner from '../ui/NoticeBanner.js';
import EarChoiceStep from './EarChoiceStep.js';
import EarFeedback from './EarFeedback.js';
import EarPlayer from './EarPlayer.js';
import EarTypingStep from './EarTypingStep.js';

export default function EarItem({ session, voices }) {
	const { item: question, itemIndex, result, recordResult, advanceSession } = session;
	const navigation = useNavigation();
	const player = useEarPlayer({ question, voices });
	const playerCard = <EarPlayer player={player} speedLabel={question.speedLabel} />;

	function submitAnswer(answerText) {
		recordResult({ isCorrect: isEarAnswerCorrect(question, answerText), answerText });
	}

	if (result) {
		return (
			<EarFeedback question={question} result={result} player={player} onContinue={advanceSession}>
				{playerCard}
			</EarFeedback>
		);
	}
	if (question.isTyped) {
		return <EarTypingStep onSubmit={submitAnswer}>{playerCard}</EarTypingStep>;
	}
	return (
		<EarChoiceStep options={question.options} onSubmit={submitAnswer}>
			{playerCard}
			{itemIndex === 0 && listAccents(voices).length === 1 && (
				<NoticeBanner
					icon="earth"
					tone="warning"
					message="Sul telefono hai un solo accento: aggiungine altri"
					onPress={() => navigation.navigate('VoiceSettings')}
				/>
			)}
		</EarChoiceStep>
	);
}
