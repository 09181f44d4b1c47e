import { View } from 'react-native';
import { useAnswerCapture } from '../../hooks/audio/useAnswerCapture.js';
import { useVerdictFeedback } from '../../hooks/ui/useAnnouncement.js';
import { useDrillStyles } from '../../styles/screens/drills.js';
import AnswerControl from '../answer/AnswerControl.js';
import CaptureFailureBanner from '../answer/CaptureFailureBanner.js';
import AppButton from '../ui/AppButton.js';
import Card from '../ui/Card.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import ChunkComparison from './ChunkComparison.js';
import DrillHero from './DrillHero.js';

const UNCAPTURED_ANSWER = {
	transcript: null,
	selfCheckReason: null,
	samples: null,
	latencyMs: null,
	speakingMs: null,
};
const HIDDEN_LETTER_WIDTH = 11;
const HEADINGS = {
	match: { tone: 'success', title: 'Esatto' },
	mismatch: { tone: 'warning', title: 'Si dice così' },
	retry: { tone: 'violet', title: 'Riproviamo' },
};

function HiddenPhrase({ phrase }) {
	const styles = useDrillStyles();

	return (
		<Card accessible aria-label="La frase è nascosta mentre la dici" style={styles.hiddenPhrase}>
			{phrase.split(' ').map((word, index) => (
				<View key={index} style={[styles.hiddenWord, { width: word.length * HIDDEN_LETTER_WIDTH }]} />
			))}
		</Card>
	);
}

/** Shows the phrase of `builtAttempt`, a result of gradeChunkAttempt, until the user starts to say it. */
export default function ChunkSpeakStep({ chunk, builtAttempt, isRetry, onAnswer }) {
	const answerCapture = useAnswerCapture();
	const buildHeading = builtAttempt.isMatch ? HEADINGS.match : HEADINGS.mismatch;
	const heading = isRetry ? HEADINGS.retry : buildHeading;
	useVerdictFeedback(heading.title);

	async function captureAnswer() {
		const { outcome, ...answer } = await answerCapture.captureAnswer();
		if (outcome === 'answered') {
			onAnswer(answer);
		}
	}

	const footer = (
		<>
			<AnswerControl answerCapture={answerCapture} onStart={captureAnswer} />
			<AppButton
				label="Continua senza microfono"
				variant="text"
				onPress={() => onAnswer(UNCAPTURED_ANSWER)}
			/>
		</>
	);

	return (
		<ScrollScreen footer={footer}>
			<CaptureFailureBanner outcome={answerCapture.lastOutcome} />
			{answerCapture.status === 'idle' ? (
				<>
					<DrillHero {...heading} subtitle="Leggila, poi dilla a memoria." />
					<ChunkComparison chunk={chunk} attempt={builtAttempt} caption="Hai composto" />
				</>
			) : (
				<>
					<DrillHero
						tone="violet"
						portrait={{ gesture: 'handPhone' }}
						title={`«${chunk.meaningIt}»`}
						subtitle="Dilla in inglese, a memoria."
					/>
					<HiddenPhrase phrase={builtAttempt.phrase} />
				</>
			)}
		</ScrollScreen>
	);
}
