import { StyleSheet, View } from 'react-native';
import { useCallSizes } from '../../hooks/call/useCallSizes.js';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import { layouts } from '../../styles/layouts.js';
import { useCallStyles } from '../../styles/screens/call.js';
import { MAX_FONT_SCALES } from '../../styles/tokens.js';
import AppText from '../ui/AppText.js';
import CountdownRing from '../ui/CountdownRing.js';
import Portrait from '../ui/Portrait.js';
import ScalePressable from '../ui/ScalePressable.js';
import PulsingHalo from './PulsingHalo.js';

function ReplyRing({ replyWindow, isMuted }) {
	const sizes = useCallSizes();
	const { deadlineMs, durationMs, remainingMs } = replyWindow;

	return (
		<View style={StyleSheet.absoluteFill}>
			<CountdownRing
				deadlineMs={deadlineMs}
				durationMs={durationMs}
				heldProgress={remainingMs / durationMs}
				tone={isMuted ? 'warning' : 'success'}
				size={sizes.ring}
				strokeWidth={sizes.ringStroke}
			/>
		</View>
	);
}

export default function CounterpartPanel({ scenario, snapshot, onInterrupt }) {
	const styles = useCallStyles();
	const sizes = useCallSizes();
	const isCompactLayout = useIsCompactLayout();

	return (
		<View style={[styles.counterpartPanel, !isCompactLayout && styles.regularCounterpartPanel]}>
			<ScalePressable
				aria-label="Prendi la parola"
				onPress={onInterrupt}
				style={[layouts.centered, { width: sizes.ring, height: sizes.ring }]}
			>
				{snapshot.state === 'counterpartSpeaking' && <PulsingHalo size={sizes.ring} />}
				{snapshot.replyWindow && <ReplyRing replyWindow={snapshot.replyWindow} isMuted={snapshot.isMuted} />}
				<Portrait name={scenario.counterpartName} size={sizes.avatar} />
			</ScalePressable>
			<View style={styles.identity}>
				<AppText
					role="heading"
					variant={isCompactLayout ? 'heading' : 'title'}
					align="center"
					numberOfLines={1}
					isEnglish
				>
					{scenario.counterpartName}
				</AppText>
				<View style={styles.roleLine}>
					<AppText
						variant="secondary"
						color="textMuted"
						maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
						numberOfLines={1}
						isEnglish
						style={layouts.shrink}
					>
						{scenario.counterpartRole}, {scenario.company}
					</AppText>
					<AppText
						variant="secondary"
						color="textMuted"
						maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
						style={styles.aiLabel}
					>
						· voce AI
					</AppText>
				</View>
			</View>
		</View>
	);
}
