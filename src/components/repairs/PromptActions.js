import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import AnswerControl from '../answer/AnswerControl.js';
import AppButton from '../ui/AppButton.js';

export default function PromptActions({ answerCapture, onAnswer, onSkip }) {
	const skipAction = useAsyncAction(async () => {
		await answerCapture.cancelCapture();
		onSkip();
	});

	async function startCapture() {
		// A capture started while the previous one closes would stay open on the result.
		if (skipAction.isPending) {
			return;
		}
		const answer = await answerCapture.captureAnswer();
		if (answer.outcome === 'answered') {
			onAnswer(answer);
		}
	}

	return (
		<>
			<AnswerControl answerCapture={answerCapture} onStart={startCapture} />
			<AppButton label="Non me lo ricordo" variant="text" onPress={skipAction.runAction} />
		</>
	);
}
