import { formatSeconds } from '../../utils/formatNumber.js';
import AnswerVerdict from '../answer/AnswerVerdict.js';
import AppButton from '../ui/AppButton.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import ChunkComparison from './ChunkComparison.js';

function getVerdict({ isBuiltCorrectly, isSpokenCorrectly, speakingMs }) {
	if (!isSpokenCorrectly) {
		return { icon: 'refresh', tone: 'danger', title: 'Non ancora', subtitle: 'Riascoltala e riprova.' };
	}
	return {
		icon: 'checkmark-done',
		tone: 'success',
		title: 'Ben detto',
		subtitle: isBuiltCorrectly
			? `L’hai detta in ${formatSeconds(speakingMs)}`
			: 'Le tessere non erano giuste: la ritrovi nel riepilogo.',
	};
}

export default function ChunkResult({ chunk, result, onRetry, onContinue }) {
	const { transcript, isSpokenCorrectly } = result;
	const footer = isSpokenCorrectly ? (
		<AppButton label="Avanti" onPress={onContinue} />
	) : (
		<>
			<AppButton label="Dilla di nuovo" onPress={onRetry} />
			<AppButton label="Avanti" variant="text" onPress={onContinue} />
		</>
	);

	return (
		<ScrollScreen footer={footer}>
			<AnswerVerdict {...getVerdict(result)} />
			<ChunkComparison
				chunk={chunk}
				attempt={{ caption: 'Abbiamo sentito', text: transcript, isCorrect: isSpokenCorrectly }}
			/>
		</ScrollScreen>
	);
}
