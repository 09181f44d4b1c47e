import { useState } from 'react';
import AppButton from '../../src/components/ui/AppButton.js';
import TextField from '../../src/components/ui/TextField.js';

export default function SpeakLineForm({ suggestedLine, onSubmit }) {
	const [line, setLine] = useState(suggestedLine);

	return (
		<>
			<TextField label="Line for the fake microphone" multiline value={line} onChangeText={setLine} />
			<AppButton
				label="Speak"
				icon="mic"
				isDisabled={line.trim() === ''}
				onPress={() => onSubmit(line.trim())}
			/>
		</>
	);
}
