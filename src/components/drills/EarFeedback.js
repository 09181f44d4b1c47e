import { View } from 'react-native';
import { markEarAnswer } from '../../domain/drills/earQuestions.js';
import { useVerdictFeedback } from '../../hooks/ui/useAnnouncement.js';
import { layouts } from '../../styles/layouts.js';
import { useDrillStyles } from '../../styles/screens/drills.js';
import AppButton from '../ui/AppButton.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import CaptionedText from '../ui/CaptionedText.js';
import Card from '../ui/Card.js';
import Divider from '../ui/Divider.js';
import MarkedPhrase from '../ui/MarkedPhrase.js';
import ScalePressable from '../ui/ScalePressable.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import TipText from '../ui/TipText.js';
import EarPlayer from './EarPlayer.js';

function getVerdictTitle({ isCorrect, isMatch }) {
	if (!isCorrect) {
		return 'Ecco che cosa diceva';
	}
	return isMatch ? 'Esatto' : 'Il suono è quello giusto';
}

/** Plays the sentence with `side` of the pair, in the voice of `player`. */
function PairSide({ side, player }) {
	const styles = useDrillStyles();
	const isPlaying = player.currentUtterance?.text === side.spokenText;
	const color = isPlaying ? 'onFill' : 'accent';

	return (
		<ScalePressable
			aria-label={`Ascolta: ${side.text}`}
			onPress={() => player.playSentence({ text: side.spokenText })}
			style={[styles.pairSide, isPlaying && styles.playingPairSide]}
		>
			<AppIcon name="volume-high" color={color} />
			<AppText variant="label" color={color} isEnglish style={layouts.shrink}>
				{side.text}
			</AppText>
		</ScalePressable>
	);
}

export default function EarFeedback({ question, result, player, onContinue }) {
	const { answerText, isCorrect } = result;
	const { isMatch, answerParts, sentenceParts } = markEarAnswer(question, result);
	const title = getVerdictTitle({ isCorrect, isMatch });
	useVerdictFeedback(title);

	return (
		<ScrollScreen footer={<AppButton label="Avanti" onPress={onContinue} />}>
			<EarPlayer player={player} title={title} tone={isCorrect ? 'success' : 'warning'} />
			<Card>
				<CaptionedText caption="La frase era">
					<MarkedPhrase parts={sentenceParts} mark="added" variant="label" />
				</CaptionedText>
				{!isMatch && answerText !== '' && (
					<>
						<Divider />
						<CaptionedText caption="La tua risposta">
							<MarkedPhrase parts={answerParts} mark="removed" />
						</CaptionedText>
					</>
				)}
			</Card>
			<Card>
				<AppText variant="secondaryStrong">Senti la differenza</AppText>
				<View style={layouts.wrappingRow}>
					{question.pair.map((side) => (
						<PairSide key={side.text} side={side} player={player} />
					))}
				</View>
				<TipText text={question.tipIt} />
			</Card>
		</ScrollScreen>
	);
}
