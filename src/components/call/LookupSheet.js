import { useState } from 'react';
import { Text, View } from 'react-native';
import { getCounterpartFirstName } from '../../domain/scenario/counterpart.js';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { layouts } from '../../styles/layouts.js';
import { useCallStyles } from '../../styles/screens/call.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import ItalianPhraseField from '../ui/ItalianPhraseField.js';
import PlayButton from '../ui/PlayButton.js';
import TipText from '../ui/TipText.js';
import CallSheet from './CallSheet.js';

const MAX_LARGE_TRANSLATION_LENGTH = 24;
const MAX_CONTEXT_USER_TEXT_LENGTH = 300;

function buildLookupContext(scenario, { caption, userText }) {
	return [
		userText && `The learner said: ${userText.slice(-MAX_CONTEXT_USER_TEXT_LENGTH)}`,
		caption && `The other person said: ${caption}`,
		scenario.userGoal,
		scenario.situationIt,
	]
		.filter(Boolean)
		.join('\n');
}

function ExampleText({ example, translation }) {
	const styles = useCallStyles();
	const startIndex = example.toLowerCase().indexOf(translation.toLowerCase());
	const endIndex = startIndex + translation.length;

	if (startIndex === -1) {
		return example;
	}
	return (
		<>
			{example.slice(0, startIndex)}
			<Text style={styles.emphasis}>{example.slice(startIndex, endIndex)}</Text>
			{example.slice(endIndex)}
		</>
	);
}

function LookupResult({ translation, example }) {
	useAnnouncement(translation);

	return (
		<Card style={layouts.tightStack}>
			<View style={layouts.row}>
				<AppText
					variant={translation.length <= MAX_LARGE_TRANSLATION_LENGTH ? 'metric' : 'label'}
					isEnglish
					style={layouts.fill}
				>
					{translation}
				</AppText>
				<PlayButton text={translation} />
			</View>
			{example && (
				<AppText color="textMuted" isEnglish>
					<ExampleText example={example} translation={translation} />
				</AppText>
			)}
		</Card>
	);
}

/** "Come si dice?". It stays mounted while it is closed, so that text that was not translated is kept. */
export default function LookupSheet({ isOpen, scenario, callSession, snapshot, onClose }) {
	const [italian, setItalian] = useState('');
	const { result, isPending, errorMessage, requestTranslation, clearTranslation } = useTranslation('en');

	function changeText(text) {
		setItalian(text);
		clearTranslation();
	}

	async function lookUpText(text) {
		const lookup = await requestTranslation(text, buildLookupContext(scenario, snapshot));
		if (lookup) {
			callSession.recordLookup({
				italian: lookup.text,
				english: lookup.translation,
				example: lookup.example,
			});
		}
	}

	function closeSheet() {
		changeText(result ? '' : italian);
		onClose();
	}

	if (!isOpen) {
		return null;
	}
	const debriefNote = callSession.isDebriefAvailable()
		? 'La ritrovi nel debrief.'
		: 'La ritrovi negli appunti e, dopo 2 minuti di call, nel debrief.';

	return (
		<CallSheet title="Come si dice?" snapshot={snapshot} onClose={closeSheet}>
			<ItalianPhraseField
				label="Parola o frase in italiano"
				isLabelHidden
				value={italian}
				isPending={isPending}
				errorMessage={errorMessage}
				onChangeText={changeText}
				// Without a result there is no play button, whose speech the dictation would capture.
				onDictationStart={() => changeText('')}
				onSubmit={lookUpText}
			/>
			{result && <LookupResult translation={result.translation} example={result.example} />}
			{result ? (
				<TipText tone="success" icon="bookmark" text={debriefNote} />
			) : (
				<TipText
					tone="success"
					icon="pause"
					text={`${getCounterpartFirstName(scenario)} ti aspetta e non ti sente.`}
				/>
			)}
		</CallSheet>
	);
}
