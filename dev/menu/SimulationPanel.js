import { useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import AppButton from '../../src/components/ui/AppButton.js';
import AppText from '../../src/components/ui/AppText.js';
import { MINUTE_MS } from '../../src/domain/time/units.js';
import { layouts } from '../../src/styles/layouts.js';
import { PALETTES } from '../../src/styles/palettes.js';
import { RADIUS, SIZES, SPACING, TYPOGRAPHY } from '../../src/styles/tokens.js';
import { LEARNER_LINES } from '../../test/fakes/learnerLines.js';

// Speech in the first buffer counts as truncated, and the debrief would skip the mistakes at its edges.
const LEADING_SILENCE_MS = 500;
const MAX_LINE_LENGTH = 400;
// Longer than a counterpart's line, so that the layout does not shift at every turn.
const HIDE_DELAY_MS = 20_000;

function describeSimulation({ isLanguageModelFake, isTranscriberFake, isMicrophoneFake }) {
	if (isTranscriberFake && !isMicrophoneFake) {
		return 'The transcriber is simulated and cannot hear real speech';
	}
	if (isMicrophoneFake) {
		return isLanguageModelFake ? 'Speech and replies are simulated' : 'Speech is simulated';
	}
	return isLanguageModelFake ? 'Replies are simulated' : null;
}

function useHasRecentCapture(isCapturing) {
	const [hasRecentCapture, setHasRecentCapture] = useState(false);

	useEffect(() => {
		const timerId = setTimeout(() => setHasRecentCapture(isCapturing), isCapturing ? 0 : HIDE_DELAY_MS);
		return () => clearTimeout(timerId);
	}, [isCapturing]);

	return hasRecentCapture;
}

/** Speaks the typed line into the fake microphone, or the suggested one that the empty field shows. */
function SpeakBar({ microphone, onAdvanceClock }) {
	const isCapturing = useSyncExternalStore(microphone.subscribe, microphone.isCapturing);
	const hasRecentCapture = useHasRecentCapture(isCapturing);
	const [typedLine, setTypedLine] = useState('');
	const [suggestionIndex, setSuggestionIndex] = useState(0);

	function speakLine() {
		const line = typedLine.trim();
		microphone.speakLine(line || LEARNER_LINES[suggestionIndex], { leadingSilenceMs: LEADING_SILENCE_MS });
		setTypedLine('');
		if (!line) {
			setSuggestionIndex((suggestionIndex + 1) % LEARNER_LINES.length);
		}
	}

	if (!hasRecentCapture && typedLine === '') {
		return null;
	}
	return (
		<View style={styles.bar}>
			<TextInput
				aria-label="Line to speak"
				multiline
				blurOnSubmit
				allowFontScaling={false}
				autoCorrect={false}
				maxLength={MAX_LINE_LENGTH}
				placeholder={LEARNER_LINES[suggestionIndex]}
				placeholderTextColor={PALETTES.light.textMuted}
				value={typedLine}
				onChangeText={setTypedLine}
				onSubmitEditing={isCapturing ? speakLine : undefined}
				style={styles.field}
			/>
			<AppButton label="Speak" isDisabled={!isCapturing} onPress={speakLine} />
			<AppButton label="+2 min" variant="inverse" onPress={() => onAdvanceClock(2 * MINUTE_MS)} />
		</View>
	);
}

/** Says what is simulated. It takes its own space above the app, where it covers no control and no keyboard covers it. */
export default function SimulationPanel({ devControls, isLanguageModelFake, isTranscriberFake }) {
	const { microphone } = devControls.services;
	const isMicrophoneFake = useSyncExternalStore(microphone.subscribe, microphone.getSource) === 'fake';
	const description = describeSimulation({ isLanguageModelFake, isTranscriberFake, isMicrophoneFake });

	if (description === null) {
		return null;
	}
	return (
		<SafeAreaView edges={['top']} style={styles.panel}>
			<AppText variant="captionStrong" align="center" isEnglish style={styles.strip}>
				{description}
			</AppText>
			{isMicrophoneFake && <SpeakBar microphone={microphone} onAdvanceClock={devControls.advanceClock} />}
		</SafeAreaView>
	);
}

const styles = StyleSheet.create({
	panel: { backgroundColor: PALETTES.dark.warning },
	strip: { padding: SPACING.xs },
	bar: { ...layouts.tightRow, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
	field: {
		...TYPOGRAPHY.caption,
		flex: 1,
		height: SIZES.button,
		paddingHorizontal: SPACING.md,
		paddingVertical: 3,
		borderRadius: RADIUS.control,
		color: PALETTES.light.text,
		backgroundColor: PALETTES.light.background,
	},
});
