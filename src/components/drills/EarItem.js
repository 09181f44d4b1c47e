import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { isEarAnswerCorrect } from '../../domain/drills/earQuestions.js';
import { listAccents } from '../../domain/drills/earVoices.js';
import { useEarPlayer } from '../../hooks/drills/useEarPlayer.js';
import { layouts } from '../../styles/layouts.js';
import { useDrillStyles } from '../../styles/screens/drills.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import NoticeBanner from '../ui/NoticeBanner.js';
import ScalePressable from '../ui/ScalePressable.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import TextField from '../ui/TextField.js';
import EarFeedback from './EarFeedback.js';
import EarPlayer from './EarPlayer.js';

const MAX_ANSWER_LENGTH = 120;

/** `onSubmit` receives an empty string when the user gives no answer. */
function TypingStep({ player, onSubmit }) {
	const [text, setText] = useState('');
	const answerText = text.trim();
	const footer = answerText ? (
		<AppButton label="Controlla" onPress={() => onSubmit(answerText)} />
	) : (
		<AppButton label="Non lo so" variant="secondary" onPress={() => onSubmit('')} />
	);

	return (
		<ScrollScreen footer={footer}>
			<EarPlayer player={player} title="Scrivi quello che senti" />
			<TextField
				label="La frase, in inglese"
				value={text}
				onChangeText={setText}
				onSubmitEditing={() => answerText && onSubmit(answerText)}
				maxLength={MAX_ANSWER_LENGTH}
				autoFocus
				autoComplete="off"
				autoCorrect={false}
				spellCheck={false}
				enterKeyHint="done"
			/>
		</ScrollScreen>
	);
}

function ChoiceStep({ player, options, hasAccentNotice, onSubmit }) {
	const navigation = useNavigation();
	const styles = useDrillStyles();

	return (
		<ScrollScreen>
			<EarPlayer player={player} title="Che cosa hai sentito?" />
			{options.map((option) => (
				<ScalePressable key={option} onPress={() => onSubmit(option)} style={styles.option}>
					<AppText variant="bodyStrong" isEnglish style={layouts.fill}>
						{option}
					</AppText>
				</ScalePressable>
			))}
			{hasAccentNotice && (
				<NoticeBanner
					icon="earth"
					tone="warning"
					message="Sul telefono hai un solo accento: aggiungine altri"
					onPress={() => navigation.navigate('VoiceSettings')}
				/>
			)}
		</ScrollScreen>
	);
}

/** The current item of `drill`, the result of useDrillSession. */
export default function EarItem({ drill, voices }) {
	const { item: question, itemIndex, result, recordResult, advanceDrill } = drill;
	const player = useEarPlayer({ question, voices });

	function submitAnswer(answerText) {
		const isCorrect = isEarAnswerCorrect(question, answerText);
		recordResult({ isCorrect, contrastId: question.contrastId, answerText });
	}

	if (result) {
		return <EarFeedback question={question} result={result} player={player} onContinue={advanceDrill} />;
	}
	if (question.isTyped) {
		return <TypingStep player={player} onSubmit={submitAnswer} />;
	}
	return (
		<ChoiceStep
			player={player}
			options={question.options}
			hasAccentNotice={itemIndex === 0 && listAccents(voices).length === 1}
			onSubmit={submitAnswer}
		/>
	);
}
