import { useState } from 'react';
import AnswerControl from '../answer/AnswerControl.js';
import CaptureFailureBanner from '../answer/CaptureFailureBanner.js';
import AppButton from '../ui/AppButton.js';

export default function PromptActions({ answerCapture, onAnswer, onSkip }) {
	const [lastOutcome, setLastOutcome] = useState(null);

	async function startCapture() {
		setLastOutcome(null);
		const answer = await answerCapture.captureAnswer();
		if (answer.outcome === 'answered') {
			onAnswer(answer);
		} else {
			setLastOutcome(answer.outcome);
		}
	}

	async function skipAnswer() {
		await answerCapture.cancelCapture();
		onSkip();
	}

	return (
		<>
			<CaptureFailureBanner outcome={lastOutcome} />
			<AnswerControl answerCapture={answerCapture} onStart={startCapture} />
			<AppButton label="Non me lo ricordo" variant="text" onPress={skipAnswer} />
		</>
	);
}
