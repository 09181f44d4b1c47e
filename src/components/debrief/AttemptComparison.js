import { compareAttempts } from '../../domain/debrief/attemptComparison.js';
import { annotateTurn } from '../../domain/debrief/transcript.js';
import AnswerVerdict from '../answer/AnswerVerdict.js';
import SelfCheckBanner from '../answer/SelfCheckBanner.js';
import AppText from '../ui/AppText.js';
import EqualColumns from '../ui/EqualColumns.js';
import AnnotatedText from './AnnotatedText.js';
import AttemptCard from './AttemptCard.js';

const VERDICTS = {
	better: {
		icon: 'trending-up',
		tone: 'success',
		title: 'Meglio di prima',
		subtitle: 'La risposta è uscita più sciolta.',
	},
	mixed: {
		icon: 'swap-vertical',
		tone: 'accent',
		title: 'Meglio, in parte',
		subtitle: 'Ora prova a partire subito e a non fermarti.',
	},
	equal: {
		icon: 'reorder-two',
		tone: 'accent',
		title: 'Come in call',
		subtitle: 'Hai tenuto lo stesso ritmo.',
	},
	worse: {
		icon: 'refresh',
		tone: 'warning',
		title: 'Puoi fare meglio',
		subtitle: 'Parti con una frase breve, il resto viene dopo.',
	},
};

/** `originalParts` is the annotated `turn`, and `answer` an answered result of useAnswerCapture. */
export default function AttemptComparison({ turn, originalParts, answer }) {
	const { original, retry, trends, overallTrend } = compareAttempts(turn, answer);
	const hasTranscript = answer.transcript !== null;

	return (
		<>
			<AnswerVerdict {...VERDICTS[overallTrend]} />
			<EqualColumns>
				<AttemptCard title="In call" tone="neutral" attempt={original} areFillersCounted={hasTranscript}>
					<AnnotatedText parts={originalParts} variant="secondary" />
				</AttemptCard>
				<AttemptCard
					title="Adesso"
					tone="accent"
					attempt={retry}
					trends={trends}
					areFillersCounted={hasTranscript}
				>
					{hasTranscript ? (
						<AnnotatedText
							parts={annotateTurn({ text: answer.transcript, pauses: [] }, [])}
							variant="secondary"
						/>
					) : (
						<AppText variant="secondary" color="textMuted">
							Senza trascrizione misuriamo solo tempi e pause.
						</AppText>
					)}
				</AttemptCard>
			</EqualColumns>
			{!hasTranscript && <SelfCheckBanner reason={answer.selfCheckReason} />}
		</>
	);
}
