import { View } from 'react-native';
import { isCorrectGrade } from '../../domain/repairs/repairSession.js';
import { diffCorrection } from '../../domain/text/wordDiff.js';
import { useIsCompactLayout } from '../../hooks/ui/useLayout.js';
import { layouts } from '../../styles/layouts.js';
import AnswerPlayButton from '../answer/AnswerPlayButton.js';
import AppText from '../ui/AppText.js';
import CaptionedText from '../ui/CaptionedText.js';
import Card from '../ui/Card.js';
import Divider from '../ui/Divider.js';
import MarkedPhrase from '../ui/MarkedPhrase.js';
import PhraseRow from '../ui/PhraseRow.js';
import TipText from '../ui/TipText.js';

// The differences of another wording are not errors, unless the model finds it incorrect.
function markDifferences({ transcript, isMatch, isReworded }, target) {
	if (transcript === null || isMatch || isReworded) {
		return { saidParts: [{ text: transcript }], nativeParts: [{ text: target }] };
	}
	return diffCorrection(transcript, target);
}

function AnswerRow({ attempt, parts, variant }) {
	return (
		<View style={layouts.row}>
			{attempt.transcript === null ? (
				<CaptionedText caption="La tua risposta" style={layouts.fill}>
					<AppText>Riascoltala e confronta</AppText>
				</CaptionedText>
			) : (
				<CaptionedText caption="Hai detto" style={layouts.fill}>
					<MarkedPhrase parts={parts} mark="removed" variant={variant} />
				</CaptionedText>
			)}
			<AnswerPlayButton samples={attempt.samples} />
		</View>
	);
}

/** The user's `attempt` above the phrase that it is compared with, each with its audio. */
export default function AttemptPhrases({ attempt, native, isSaved }) {
	const largeVariant = useIsCompactLayout() ? 'label' : 'heading';
	const isAnswerCorrect = attempt.outcome === 'match' || attempt.outcome === 'alternative';
	const target = attempt.isReworded ? native : attempt.target;
	const { saidParts, nativeParts } = markDifferences(attempt, target);
	const shouldAutoPlay =
		!attempt.isReworded && attempt.outcome !== 'chosen' && !isCorrectGrade(attempt.grade);

	return (
		<Card>
			{attempt.samples && (
				<>
					<AnswerRow attempt={attempt} parts={saidParts} variant={isAnswerCorrect ? largeVariant : 'body'} />
					{attempt.feedbackIt && <TipText text={attempt.feedbackIt} />}
					<Divider />
				</>
			)}
			<PhraseRow
				caption={attempt.isReworded && isSaved ? 'La frase salvata' : 'Un madrelingua direbbe'}
				text={target}
				shouldAutoPlay={shouldAutoPlay}
			>
				<MarkedPhrase parts={nativeParts} mark="added" variant={isAnswerCorrect ? 'body' : largeVariant} />
			</PhraseRow>
		</Card>
	);
}
