import { useState } from 'react';
import AppButton from '../ui/AppButton.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import TextField from '../ui/TextField.js';
import DrillTitle from './DrillTitle.js';

const MAX_ANSWER_LENGTH = 120;

/** `children` is the player. `onSubmit` receives an empty string when the user gives no answer. */
export default function EarTypingStep({ onSubmit, children }) {
	const [text, setText] = useState('');
	const answerText = text.trim();
	const footer = answerText ? (
		<AppButton label="Controlla" onPress={() => onSubmit(answerText)} />
	) : (
		<AppButton label="Non lo so" variant="secondary" onPress={() => onSubmit('')} />
	);

	return (
		<ScrollScreen footer={footer}>
			<DrillTitle text="Scrivi quello che senti" />
			{children}
			<TextField
				label="La frase, in inglese"
				value={text}
				onChangeText={setText}
				onSubmitEditing={() => answerText && onSubmit(answerText)}
				maxLength={MAX_ANSWER_LENGTH}
				autoFocus
				autoComplete="off"
				autoCorrect={false}
				spellCheck={false}
				enterKeyHint="done"
			/>
		</ScrollScreen>
	);
}
