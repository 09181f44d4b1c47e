import { StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { REAL_CALL_OUTCOMES } from '../../../constants/rehearsals.js';
import ChoiceTiles from '../../components/rehearsal/ChoiceTiles.js';
import RehearsalAvatar from '../../components/rehearsal/RehearsalAvatar.js';
import SavePhraseButton from '../../components/repairs/SavePhraseButton.js';
import AppButton from '../../components/ui/AppButton.js';
import AppText from '../../components/ui/AppText.js';
import DiscardGuard from '../../components/ui/DiscardGuard.js';
import IconBadge from '../../components/ui/IconBadge.js';
import ItalianPhraseField from '../../components/ui/ItalianPhraseField.js';
import ListGroup from '../../components/ui/ListGroup.js';
import ListRow from '../../components/ui/ListRow.js';
import PlayButton from '../../components/ui/PlayButton.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import TextLink from '../../components/ui/TextLink.js';
import TipText from '../../components/ui/TipText.js';
import TopBar from '../../components/ui/TopBar.js';
import { useServices } from '../../context/ServicesContext.js';
import { getRehearsal } from '../../domain/records/selectors.js';
import { getFollowUp } from '../../domain/scenario/rehearsal.js';
import { getDescription } from '../../domain/scenario/rehearsalForm.js';
import { cleanFieldText } from '../../domain/text/lengthValidation.js';
import { useIsCompactLayout } from '../../hooks/ui/useLayout.js';
import { useToday } from '../../hooks/useClockValue.js';
import { useRecords, useRecordStore } from '../../hooks/useRecords.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { saveFollowUp, saveFollowUpPhrase } from '../../services/rehearsals.js';
import { useScenarioStyles } from '../../styles/screens/scenario.js';
import { getFollowUpQuestion, getRehearsalTitle } from '../../utils/rehearsalMessages.js';

function FollowUpHeading({ rehearsal }) {
	const styles = useScenarioStyles();
	const today = useToday();
	const isCompactLayout = useIsCompactLayout();

	return (
		<View style={styles.centeredMessage}>
			{!isCompactLayout && <RehearsalAvatar scenario={rehearsal.scenario} size={96} />}
			<AppText role="heading" variant={isCompactLayout ? 'metric' : 'title'} align="center">
				{getFollowUpQuestion(rehearsal.date, today)}
			</AppText>
			<AppText color="textMuted" align="center">
				{getRehearsalTitle(rehearsal)}
			</AppText>
		</View>
	);
}

function FollowUpPhrases({ phrases }) {
	const styles = useScenarioStyles();

	if (phrases.length === 0) {
		return (
			<TipText text="Una parola o una frase alla volta: la traduciamo e la mettiamo nei tuoi ripassi." />
		);
	}
	return (
		<ListGroup>
			{phrases.map((phrase) => (
				<ListRow
					key={phrase.native}
					leading={
						<View style={styles.leadingButton}>
							<SavePhraseButton phrase={phrase} />
						</View>
					}
					title={phrase.native}
					description={phrase.intentIt}
					isEnglish
					trailing={<PlayButton text={phrase.native} />}
				/>
			))}
		</ListGroup>
	);
}

export default function RehearsalFollowUpScreen({ navigation, route }) {
	const { rehearsalId } = route.params;
	const styles = useScenarioStyles();
	const { clock, random } = useServices();
	const recordStore = useRecordStore();
	const rehearsal = useRecords(getRehearsal, rehearsalId);
	const { isPending, errorMessage, requestTranslation, clearTranslation } = useTranslation('en');
	const [typedText, setTypedText] = useState('');
	const [exitAction, setExitAction] = useState(null);
	const { outcome, phrases } = getFollowUp(rehearsal);
	const hasTypedText = cleanFieldText(typedText) !== '';

	// DiscardGuard blocks the navigation until it has rendered without `typedText`.
	useEffect(() => {
		if (exitAction !== null) {
			navigation.dispatch(exitAction);
		}
	}, [exitAction, navigation]);

	function changeText(text) {
		setTypedText(text);
		clearTranslation();
	}

	/** Resolves with whether `text` was translated and saved. */
	async function addPhrase(text) {
		const result = await requestTranslation(text, rehearsal.situation);
		if (result === null) {
			return false;
		}
		const phrase = { native: result.translation, intentIt: result.text };
		setTypedText('');
		await saveFollowUpPhrase({ recordStore, clock, random, rehearsalId, phrase });
		return true;
	}

	function updateFollowUp(changedFields) {
		saveFollowUp({ recordStore, rehearsalId, changedFields });
	}

	async function submitFollowUp(navigationAction) {
		if (!hasTypedText || (await addPhrase(typedText))) {
			updateFollowUp({ isComplete: true });
			setExitAction(navigationAction);
		}
	}

	function prepareNextCall() {
		submitFollowUp(StackActions.replace('RehearsalForm', { description: getDescription(rehearsal) }));
	}

	const footer = (
		<>
			<AppButton label="Prepara la prossima call" isDisabled={isPending} onPress={prepareNextCall} />
			<AppButton
				label="Fatto"
				variant="text"
				isDisabled={isPending}
				onPress={() => submitFollowUp(StackActions.pop())}
			/>
		</>
	);

	return (
		<ScrollScreen header={<TopBar exitType="close" />} footer={footer}>
			<View style={styles.fields}>
				<FollowUpHeading rehearsal={rehearsal} />
				<ChoiceTiles
					label="Esito della call"
					options={REAL_CALL_OUTCOMES}
					renderIllustration={({ icon, tone }) => <IconBadge icon={icon} tone={tone} />}
					value={outcome}
					onChange={(selectedOutcome) => updateFollowUp({ outcome: selectedOutcome })}
				/>
				<ItalianPhraseField
					label="Che cosa avresti voluto saper dire?"
					value={typedText}
					isPending={isPending}
					errorMessage={errorMessage}
					onChangeText={changeText}
					onSubmit={addPhrase}
				/>
			</View>
			<FollowUpPhrases phrases={phrases} />
			{outcome === null && (
				<TextLink
					label="È stata rinviata? Cambia la data"
					variant="secondary"
					onPress={() => navigation.replace('RehearsalEditor', { rehearsalId })}
				/>
			)}
			<DiscardGuard hasUnsavedChanges={hasTypedText} />
		</ScrollScreen>
	);
}
