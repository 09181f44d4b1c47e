import { useState } from 'react';
import { ActivityIndicator, Keyboard } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { cleanFieldText } from '../../domain/text/lengthValidation.js';
import { useAnswerCapture } from '../../hooks/audio/useAnswerCapture.js';
import { layouts } from '../../styles/layouts.js';
import { createStyleHook } from '../../styles/styleHook.js';
import { MAX_FONT_SCALES, RADIUS, SIZES } from '../../styles/tokens.js';
import AppIcon from './AppIcon.js';
import ScalePressable from './ScalePressable.js';
import TextField from './TextField.js';
import Waveform from './Waveform.js';

const PLACEHOLDERS_BY_CAPTURE_STATUS = {
	idle: 'Scrivilo o dillo in italiano',
	opening: 'Un attimo…',
	awaitingSpeech: 'Ti ascoltiamo…',
	speaking: 'Ti ascoltiamo…',
	transcribing: 'Un attimo…',
};

// By the answer's `selfCheckReason` or `outcome`.
const DICTATION_FAILURE_MESSAGES = {
	microphoneDenied: 'Per dettare, attiva il microfono nelle impostazioni del telefono. Oppure scrivilo.',
	microphoneFailed: 'Il microfono non risponde. Riprova o scrivilo.',
	noSpeech: 'Non abbiamo sentito niente. Riprova o scrivilo.',
	transcriptionFailed: 'Non siamo riusciti a trascriverlo. Riprova o scrivilo.',
	quotaReached: 'Per oggi non puoi più dettare. Prova a scriverlo.',
	offline: 'Sei offline. Per tradurre serve la rete.',
	noEntitlement: 'Serve un abbonamento attivo.',
	noConsent: 'Serve il tuo consenso all’uso dell’AI. Puoi darlo da Impostazioni › Privacy e dati.',
};

function FieldButton({ label, onPress, children }) {
	const styles = useFieldButtonStyles();

	return (
		<ScalePressable aria-label={label} disabled={!onPress} onPress={onPress} style={styles.button}>
			{children}
		</ScalePressable>
	);
}

/**
 * A controlled field for an Italian word or phrase, typed or spoken. It calls `onSubmit(text)` on the return key,
 * on its button and after a dictation. `isPending` and `errorMessage` are those of `useTranslation`.
 */
export default function ItalianPhraseField({
	value,
	isPending,
	errorMessage,
	onChangeText,
	onSubmit,
	onDictationStart,
	...textFieldProps
}) {
	const colors = usePalette();
	const { microphone } = useServices();
	const { status, audioLevel, selfCheckReason, captureAnswer, finishCapture } = useAnswerCapture({
		language: 'it',
	});
	const [dictationFailure, setDictationFailure] = useState(null);
	const [isSubmitted, setIsSubmitted] = useState(false);
	const isDictating = status !== 'idle';
	const canSubmit = cleanFieldText(value) !== '' && (!isSubmitted || Boolean(errorMessage));

	function changeText(text) {
		setDictationFailure(null);
		setIsSubmitted(false);
		onChangeText(text);
	}

	function submitText(text) {
		setDictationFailure(null);
		setIsSubmitted(true);
		Keyboard.dismiss();
		onSubmit(text);
	}

	async function dictateText() {
		if (selfCheckReason) {
			setDictationFailure(selfCheckReason);
			return;
		}
		onDictationStart?.();
		setDictationFailure(null);
		Keyboard.dismiss();
		const permission = await microphone.getPermission();
		if (permission !== 'granted' && (await microphone.requestPermission()) !== 'granted') {
			setDictationFailure('microphoneDenied');
			return;
		}
		const answer = await captureAnswer();
		if (answer.transcript) {
			onChangeText(answer.transcript);
			submitText(answer.transcript);
		} else {
			setDictationFailure(answer.selfCheckReason ?? answer.outcome);
		}
	}

	function renderButton() {
		if (isPending || status === 'transcribing') {
			return (
				<FieldButton label="Traduzione in corso">
					<ActivityIndicator color={colors.onFill} />
				</FieldButton>
			);
		}
		if (isDictating) {
			return (
				<FieldButton label="Termina la dettatura" onPress={finishCapture}>
					<Waveform audioLevel={audioLevel} height={24} barWidth={3} barCount={5} color="onFill" />
				</FieldButton>
			);
		}
		return canSubmit ? (
			<FieldButton label="Traduci in inglese" onPress={() => submitText(value)}>
				<AppIcon name="arrow-forward" color="onFill" />
			</FieldButton>
		) : (
			<FieldButton label="Dillo in italiano" onPress={dictateText}>
				<AppIcon name="mic" color="onFill" />
			</FieldButton>
		);
	}

	return (
		<TextField
			value={isDictating ? '' : value}
			placeholder={PLACEHOLDERS_BY_CAPTURE_STATUS[status]}
			readOnly={isDictating || isPending}
			maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
			autoCapitalize="none"
			enterKeyHint="go"
			errorMessage={DICTATION_FAILURE_MESSAGES[dictationFailure] ?? errorMessage}
			trailing={renderButton()}
			onChangeText={changeText}
			onSubmitEditing={() => canSubmit && submitText(value)}
			{...textFieldProps}
		/>
	);
}

const useFieldButtonStyles = createStyleHook((colors) => ({
	button: {
		...layouts.centered,
		width: SIZES.touchTarget,
		height: SIZES.touchTarget,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.buttonFill,
	},
}));
