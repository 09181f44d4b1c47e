import { View } from 'react-native';
import { useCallSizes } from '../../hooks/call/useCallSizes.js';
import { useIsNarrowLayout } from '../../hooks/ui/useLayout.js';
import { layouts } from '../../styles/layouts.js';
import { useCallStyles } from '../../styles/screens/call.js';
import { MAX_FONT_SCALES } from '../../styles/tokens.js';
import AppText from '../ui/AppText.js';
import ScalePressable from '../ui/ScalePressable.js';
import CounterpartPortrait from './CounterpartPortrait.js';
import TurnStatus from './TurnStatus.js';

const SPEAKING_RING = { staticProgress: 1, tone: 'violet' };
const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALES.constrained };

function getReplyRing({ replyWindow, isMuted }) {
	if (replyWindow === null) {
		return null;
	}
	const { deadlineMs, durationMs, remainingMs } = replyWindow;
	return {
		deadlineMs,
		durationMs,
		staticProgress: remainingMs / durationMs,
		tone: isMuted ? 'warning' : 'success',
	};
}

/** The portrait, the name and whose turn it is. With `isExpanded` the portrait is large and centred. */
export default function CounterpartPanel({ scenario, snapshot, audioLevel, isExpanded, onInterrupt }) {
	const styles = useCallStyles();
	const sizes = useCallSizes();
	const isNarrowLayout = useIsNarrowLayout();
	const isSpeaking = snapshot.state === 'counterpartSpeaking' && !snapshot.isHeld;

	return (
		<View
			style={[
				isExpanded ? styles.counterpartColumn : styles.counterpartRow,
				{ marginVertical: sizes.sectionMargin },
			]}
		>
			<ScalePressable aria-label="Prendi la parola" disabled={!snapshot.canInterrupt} onPress={onInterrupt}>
				<CounterpartPortrait
					name={scenario.counterpartName}
					size={isExpanded ? sizes.largeRing : sizes.ring}
					mood={snapshot.mood}
					isSpeaking={isSpeaking}
					ring={isSpeaking ? SPEAKING_RING : getReplyRing(snapshot)}
				/>
			</ScalePressable>
			<View style={isExpanded ? styles.columnIdentity : styles.rowIdentity}>
				<AppText
					role="heading"
					variant={isNarrowLayout ? 'label' : 'heading'}
					isEnglish
					{...SINGLE_LINE_PROPS}
				>
					{scenario.counterpartName}
				</AppText>
				<View style={styles.companyLine}>
					<AppText
						variant="secondary"
						color="textMuted"
						isEnglish
						style={layouts.shrink}
						{...SINGLE_LINE_PROPS}
					>
						{scenario.company}
					</AppText>
					<AppText variant="secondary" color="textMuted" style={styles.aiLabel} {...SINGLE_LINE_PROPS}>
						· voce AI
					</AppText>
				</View>
				<TurnStatus snapshot={snapshot} audioLevel={audioLevel} />
			</View>
		</View>
	);
}
