import { View } from 'react-native';
import { diffPhrases } from '../../domain/text/wordDiff.js';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import { useVerdictFeedback } from '../../hooks/ui/useVerdictFeedback.js';
import { layouts } from '../../styles/layouts.js';
import { useDrillStyles } from '../../styles/screens/drills.js';
import AppButton from '../ui/AppButton.js';
import AppIcon from '../ui/AppIcon.js';
import MarkedPhrase from '../ui/MarkedPhrase.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import SectionTitle from '../ui/SectionTitle.js';
import TipText from '../ui/TipText.js';
import ConfusedPair from './ConfusedPair.js';
import DrillTitle from './DrillTitle.js';

const SENTENCE_VARIANTS = {
	correct: { label: 'Frase giusta', icon: 'checkmark-circle', color: 'success', mark: 'added' },
	wrong: { label: 'La tua risposta', icon: 'close-circle', color: 'danger', mark: 'removed' },
};

function GradedSentence({ variant, text, parts }) {
	const styles = useDrillStyles();
	const { label, icon, color, mark } = SENTENCE_VARIANTS[variant];
	const variantStyle = variant === 'correct' ? styles.correctOption : styles.wrongOption;

	return (
		<View accessible aria-label={`${label}: ${text}`} style={[styles.option, variantStyle]}>
			<MarkedPhrase parts={parts} mark={mark} variant="bodyStrong" color={color} style={layouts.fill} />
			<AppIcon name={icon} size={24} color={color} />
		</View>
	);
}

/** `children` is the player. */
export default function EarFeedback({ question, result, player, onContinue, children }) {
	const { sentence, pair, tipIt } = question;
	const { answerText, isCorrect } = result;
	const isCompactLayout = useIsCompactLayout();
	const hasWrongText = !isCorrect && answerText !== '';
	const { saidParts, nativeParts } = diffPhrases(hasWrongText ? answerText : sentence, sentence);
	const title = isCorrect ? 'Esatto' : 'Ecco che cosa diceva';
	useVerdictFeedback(title);

	return (
		<ScrollScreen footer={<AppButton label="Avanti" onPress={onContinue} />}>
			<DrillTitle text={title} />
			{children}
			{hasWrongText && <GradedSentence variant="wrong" text={answerText} parts={saidParts} />}
			<GradedSentence variant="correct" text={sentence} parts={nativeParts} />
			{!isCompactLayout && <SectionTitle title="Senti la differenza" />}
			<ConfusedPair pair={pair} player={player} />
			<TipText text={tipIt} />
		</ScrollScreen>
	);
}
