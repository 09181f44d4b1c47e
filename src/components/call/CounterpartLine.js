import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useCallSizes } from '../../hooks/call/useCallSizes.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { layouts } from '../../styles/layouts.js';
import { useCallStyles } from '../../styles/screens/call.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import CardAction from './CardAction.js';

/** The Italian of `line`. It is requested once, by `toggleTranslation`, and holds the reply window while it loads. */
function useLineTranslation({ line, scenario, callSession }) {
	const { result, isPending, errorMessage, requestTranslation } = useTranslation('it');
	const [requestedLine, setRequestedLine] = useState(null);
	const [isHidden, setIsHidden] = useState(false);
	const isRequested = requestedLine === line;
	const isLoading = isRequested && isPending;

	useEffect(() => {
		callSession.setTranslating(isLoading);
		return () => callSession.setTranslating(false);
	}, [callSession, isLoading]);

	function toggleTranslation() {
		if (isRequested && result) {
			setIsHidden(!isHidden);
		} else {
			setRequestedLine(line);
			setIsHidden(false);
			requestTranslation(line, scenario.situationIt);
		}
	}

	return {
		italian: isRequested && result && !isHidden ? result.translation : null,
		errorMessage: isRequested ? errorMessage : null,
		isLoading,
		toggleTranslation,
	};
}

function LineWarning({ icon, message }) {
	return (
		<View style={layouts.tightRow}>
			<AppIcon name={icon} size={14} color="warning" />
			<AppText variant="captionStrong" color="warning" style={layouts.shrink}>
				{message}
			</AppText>
		</View>
	);
}

function getTranslationLabel({ italian, isLoading }, isCaptioned) {
	if (italian === null) {
		return isLoading ? 'Traduciamo…' : 'Traduci';
	}
	return isCaptioned ? 'Originale' : 'Nascondi';
}

/**
 * The counterpart's line, with "Ripeti" and "Traduci". Without `isCaptioned` it has no English text. The Italian
 * replaces the English, because a long line fits on a short phone only once.
 */
export default function CounterpartLine({
	scenario,
	callSession,
	snapshot,
	isCaptioned,
	onTextChange,
	onLayout,
}) {
	const styles = useCallStyles();
	const { maxLargeLineLength } = useCallSizes();
	const { caption, hasSpeechFailed, canRepeatLine } = snapshot;
	const translation = useLineTranslation({ line: caption, scenario, callSession });
	const { italian, errorMessage } = translation;
	const text = italian ?? (isCaptioned ? caption : null);

	useEffect(() => {
		onTextChange();
	}, [onTextChange, text]);

	return (
		<Card
			onLayout={onLayout}
			style={[styles.cardWithActions, !text && !errorMessage && styles.actionsOnlyCard]}
		>
			<View style={styles.lineContent}>
				{hasSpeechFailed && <LineWarning icon="volume-mute" message="La voce non è partita: leggi qui" />}
				{text && (
					<AppText
						isEnglish={italian === null}
						style={text.length <= maxLargeLineLength ? styles.largeLine : styles.regularLine}
					>
						{text}
					</AppText>
				)}
				{errorMessage && (
					<LineWarning icon="alert-circle" message={`Traduzione non riuscita. ${errorMessage}`} />
				)}
			</View>
			<View style={styles.cardActions}>
				<CardAction
					icon="refresh"
					label="Ripeti"
					isDisabled={!canRepeatLine}
					onPress={callSession.repeatLastLine}
				/>
				<CardAction
					icon="language"
					label={getTranslationLabel(translation, isCaptioned)}
					isDisabled={translation.isLoading}
					onPress={translation.toggleTranslation}
				/>
			</View>
		</Card>
	);
}
