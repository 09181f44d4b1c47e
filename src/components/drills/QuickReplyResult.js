import { View } from 'react-native';
import { ANSWER_WINDOW_MS, markCorrectedWords } from '../../domain/drills/quickReply.js';
import { SECOND_MS } from '../../domain/time/units.js';
import { useVerdictFeedback } from '../../hooks/ui/useAnnouncement.js';
import { useDrillStyles } from '../../styles/screens/drills.js';
import { formatSeconds } from '../../utils/formatNumber.js';
import AnswerPlayButton from '../answer/AnswerPlayButton.js';
import CheckRow from '../answer/CheckRow.js';
import CorrectionCard from '../answer/CorrectionCard.js';
import CounterpartBubble from '../answer/CounterpartBubble.js';
import SelfCheckBanner from '../answer/SelfCheckBanner.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import ListGroup from '../ui/ListGroup.js';
import MarkedPhrase from '../ui/MarkedPhrase.js';
import PhraseRow from '../ui/PhraseRow.js';
import TipText from '../ui/TipText.js';
import DrillHero from './DrillHero.js';

const TIMING_CHECKS = {
	inTime: { status: 'passed', title: 'In tempo' },
	tooLate: { status: 'failed', title: `Oltre i ${ANSWER_WINDOW_MS / SECOND_MS} secondi` },
};
const MISSING_REPLY_TITLES = { noAnswer: 'Nessuna risposta', unmeasured: 'Senza microfono' };

function listEvaluationChecks({ isRelevant, isCorrect, feedbackIt, correction }) {
	return [
		isRelevant
			? { status: 'passed', title: 'Risposta pertinente', description: feedbackIt }
			: { status: 'failed', title: 'Non è una risposta', description: feedbackIt },
		isCorrect && { status: 'passed', title: 'Nessun errore trovato' },
		correction && {
			status: 'failed',
			title: 'Una cosa da correggere',
			description: correction.explanationIt,
		},
	].filter(Boolean);
}

function ReplyBubble({ reply, correction }) {
	const styles = useDrillStyles();

	return (
		<View style={styles.reply}>
			<AnswerPlayButton samples={reply.samples} />
			<View style={styles.replyBubble}>
				{reply.transcript === null ? (
					<AppText color="textMuted">La tua risposta</AppText>
				) : (
					<MarkedPhrase parts={markCorrectedWords(reply.transcript, correction)} mark="removed" />
				)}
			</View>
		</View>
	);
}

function CapturedReply({ name, prompt, quickReply: { reply, evaluation, isEvaluating } }) {
	const correction = evaluation?.correction ?? null;
	const checks = [
		{ ...TIMING_CHECKS[reply.timing], description: `Hai iniziato dopo ${formatSeconds(reply.latencyMs)}` },
		...(evaluation ? listEvaluationChecks(evaluation) : []),
	];
	useVerdictFeedback(checks.map((check) => check.title).join('. '));

	return (
		<>
			<CounterpartBubble name={name} text={prompt} />
			<ReplyBubble reply={reply} correction={correction} />
			<ListGroup>
				{checks.map((check) => (
					<CheckRow key={check.title} {...check} />
				))}
				{isEvaluating && <CheckRow status="pending" title="Controlliamo senso e inglese" />}
			</ListGroup>
			{correction && <CorrectionCard phrase={{ ...correction, contextLine: prompt }} />}
		</>
	);
}

function MissingReply({ name, prompt, title }) {
	useVerdictFeedback(title);

	return (
		<>
			<DrillHero
				tone="warning"
				portrait={{ name, mood: 'neutral', gesture: 'handPhone' }}
				title={title}
				subtitle="Ascolta l’esempio e prova a dirlo ad alta voce."
			/>
			<CounterpartBubble name={name} text={prompt} />
		</>
	);
}

/** What is known about the reply to `item`. `quickReply` is the result of useQuickReply. */
export default function QuickReplyResult({ name, item, quickReply }) {
	const { reply, selfCheckReason } = quickReply;

	return (
		<>
			{reply.latencyMs === null ? (
				<MissingReply name={name} prompt={item.prompt} title={MISSING_REPLY_TITLES[reply.timing]} />
			) : (
				<CapturedReply name={name} prompt={item.prompt} quickReply={quickReply} />
			)}
			{selfCheckReason && <SelfCheckBanner reason={selfCheckReason} />}
			<Card>
				<PhraseRow caption="Una risposta possibile" text={item.modelAnswer} />
				<TipText text={item.tipIt} />
			</Card>
			{reply.isRetry && (
				<AppText variant="secondary" color="textMuted" align="center">
					Per il punteggio vale la prima risposta.
				</AppText>
			)}
		</>
	);
}
