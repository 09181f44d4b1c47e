import { View } from 'react-native';
import { assessRetry, compareAttempts } from '../../domain/debrief/attemptComparison.js';
import { annotateTurn } from '../../domain/debrief/transcript.js';
import { useDebriefStyles } from '../../styles/screens/debrief.js';
import { getRetryVerdict } from '../../utils/turnRetryMessages.js';
import AnswerPlayButton from '../answer/AnswerPlayButton.js';
import AnswerVerdict from '../answer/AnswerVerdict.js';
import CheckRow from '../answer/CheckRow.js';
import CorrectionCard from '../answer/CorrectionCard.js';
import CounterpartBubble from '../answer/CounterpartBubble.js';
import SelfCheckBanner from '../answer/SelfCheckBanner.js';
import SaveMistakeToggle from '../repairs/SaveMistakeToggle.js';
import AppText from '../ui/AppText.js';
import CaptionedText from '../ui/CaptionedText.js';
import Card from '../ui/Card.js';
import ListGroup from '../ui/ListGroup.js';
import PhraseSection from '../ui/PhraseSection.js';
import AnnotatedText from './AnnotatedText.js';
import RetryTiming from './RetryTiming.js';

function LanguageChecks({ evaluation, correction }) {
	return (
		<ListGroup>
			{evaluation && (
				<CheckRow
					status={evaluation.isRelevant ? 'passed' : 'failed'}
					title={evaluation.isRelevant ? 'Risposta pertinente' : 'Risposta non pertinente'}
					description={evaluation.feedbackIt}
				/>
			)}
			{evaluation?.isCorrect && <CheckRow status="passed" title="Nessun errore trovato" />}
			{correction && (
				<CheckRow status="failed" title="Una cosa da correggere" description={correction.explanationIt} />
			)}
		</ListGroup>
	);
}

function MissingVerdict({ turn, mistakes, selfCheckReason, isEvaluating }) {
	if (isEvaluating) {
		return (
			<ListGroup>
				<CheckRow status="pending" title="È pertinente?" />
				<CheckRow status="pending" title="L’inglese è corretto?" />
			</ListGroup>
		);
	}
	const phrases = mistakes
		.filter(({ turnId }) => turnId === turn.id)
		.map(({ native, intentIt }) => ({ english: native, italian: intentIt }));
	return (
		<>
			<SelfCheckBanner reason={selfCheckReason ?? 'evaluationFailed'} />
			<PhraseSection title="Confronta con le correzioni" phrases={phrases} />
		</>
	);
}

/** Shows `turn.retry`, which comes from `answer`, a result of useAnswerCapture. */
export default function RetryResult({ scenario, line, turn, mistakes, answer, isEvaluating }) {
	const styles = useDebriefStyles();
	const { outcome, correction, parts } = assessRetry(turn, mistakes);
	const comparison = compareAttempts(turn, turn.retry);

	return (
		<>
			<AnswerVerdict
				{...getRetryVerdict({ outcome, overallTrend: comparison.overallTrend, isEvaluating })}
				isCompact
			/>
			<CounterpartBubble name={scenario.counterpartName} text={line} />
			<View style={styles.retryAnswer}>
				<AnswerPlayButton samples={answer.samples} />
				<View style={styles.userBubble}>
					{parts ? <AnnotatedText parts={parts} /> : <AppText color="textMuted">Senza trascrizione</AppText>}
				</View>
			</View>
			<RetryTiming comparison={comparison} areFillersCounted={parts !== null} />
			{outcome === 'unchecked' ? (
				<MissingVerdict
					turn={turn}
					mistakes={mistakes}
					selfCheckReason={answer.selfCheckReason}
					isEvaluating={isEvaluating}
				/>
			) : (
				<LanguageChecks evaluation={turn.retry.evaluation} correction={correction} />
			)}
			{correction && (
				<CorrectionCard phrase={{ ...correction, contextLine: line, callId: turn.callId }}>
					{outcome === 'repeatedMistake' ? <SaveMistakeToggle mistake={correction} /> : null}
				</CorrectionCard>
			)}
			<Card>
				<CaptionedText caption="In call avevi detto">
					<AnnotatedText parts={annotateTurn(turn, mistakes)} variant="secondary" />
				</CaptionedText>
			</Card>
		</>
	);
}
