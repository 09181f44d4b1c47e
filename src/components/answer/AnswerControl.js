import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { useIsCompactLayout } from '../../hooks/ui/useLayout.js';
import { layouts } from '../../styles/layouts.js';
import { createStyleHook } from '../../styles/styleHook.js';
import { RADIUS, SPACING } from '../../styles/tokens.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import ScalePressable from '../ui/ScalePressable.js';
import Waveform from '../ui/Waveform.js';

const STATUS_LABELS = {
	idle: 'Tocca e parla',
	opening: 'Un attimo…',
	awaitingSpeech: 'Ti ascoltiamo…',
	speaking: 'Tocca quando hai finito',
	transcribing: 'Controlliamo la risposta…',
};

function StatusIndicator({ status, audioLevel }) {
	const colors = usePalette();
	const styles = useAnswerControlStyles();

	if (status === 'idle') {
		return (
			<View style={styles.microphoneBorder}>
				<View style={styles.microphone}>
					<AppIcon name="mic" size={32} color="onFill" />
				</View>
			</View>
		);
	}
	if (status === 'speaking') {
		return (
			<View style={styles.stopButton}>
				<Waveform audioLevel={audioLevel} />
				<AppIcon name="stop-circle" size={44} color="accent" />
			</View>
		);
	}
	return status === 'transcribing' ? (
		<ActivityIndicator size="large" color={colors.accent} />
	) : (
		<Waveform audioLevel={audioLevel} />
	);
}

/** The microphone button of `answerCapture`, the result of useAnswerCapture. */
export default function AnswerControl({ answerCapture, onStart }) {
	const { status, audioLevel, finishCapture } = answerCapture;
	const styles = useAnswerControlStyles();
	const indicatorHeight = useIsCompactLayout() ? 76 : 104;

	return (
		<ScalePressable
			disabled={status === 'opening' || status === 'transcribing'}
			onPress={() => (status === 'idle' ? onStart() : finishCapture())}
			style={styles.control}
		>
			<View style={[layouts.centered, { height: indicatorHeight }]}>
				<StatusIndicator status={status} audioLevel={audioLevel} />
			</View>
			<AppText variant="secondary" color="textMuted" align="center">
				{STATUS_LABELS[status]}
			</AppText>
		</ScalePressable>
	);
}

const useAnswerControlStyles = createStyleHook((colors) => ({
	control: { alignItems: 'center', alignSelf: 'center', gap: SPACING.sm },
	microphoneBorder: {
		height: '100%',
		aspectRatio: 1,
		padding: 10,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.accentTint,
	},
	microphone: { ...layouts.centered, flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.buttonFill },
	stopButton: {
		...layouts.row,
		padding: SPACING.sm,
		paddingLeft: SPACING.page,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.accentTint,
	},
}));
