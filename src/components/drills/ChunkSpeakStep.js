import { useAnswerCapture } from '../../hooks/audio/useAnswerCapture.js';
import AnswerControl from '../answer/AnswerControl.js';
import AnswerVerdict from '../answer/AnswerVerdict.js';
import CaptureFailureBanner from '../answer/CaptureFailureBanner.js';
import AppButton from '../ui/AppButton.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import ChunkComparison from './ChunkComparison.js';

const UNCAPTURED_ANSWER = { transcript: null, selfCheckReason: null, latencyMs: null, speakingMs: null };
const CORRECT_VERDICT = { icon: 'checkmark', tone: 'success', title: 'Esatto' };
const INCORRECT_VERDICT = { icon: 'swap-horizontal', tone: 'warning', title: 'Si dice così' };

/** `builtPhrase` is `{ text, isCorrect }`. */
export default function ChunkSpeakStep({ chunk, builtPhrase, onAnswer }) {
	const answerCapture = useAnswerCapture();

	async function captureAnswer() {
		const { outcome, ...answer } = await answerCapture.captureAnswer();
		if (outcome === 'answered') {
			onAnswer(answer);
		}
	}

	const footer = (
		<>
			<CaptureFailureBanner outcome={answerCapture.lastOutcome} />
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
			<AnswerVerdict
				{...(builtPhrase.isCorrect ? CORRECT_VERDICT : INCORRECT_VERDICT)}
				subtitle="Ora dilla ad alta voce."
			/>
			<ChunkComparison
				chunk={chunk}
				isPlaybackDisabled={answerCapture.status !== 'idle'}
				attempt={builtPhrase.isCorrect ? null : { ...builtPhrase, caption: 'Hai composto' }}
			/>
		</ScrollScreen>
	);
}
