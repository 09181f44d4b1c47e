import { View } from 'react-native';
import { getCounterpartFirstName } from '../../domain/scenario/counterpart.js';
import { useCallSizes } from '../../hooks/call/useCallSizes.js';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { useIsCompactLayout } from '../../hooks/ui/useLayout.js';
import { useCallStyles } from '../../styles/screens/call.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import LoadingRing from '../ui/LoadingRing.js';
import CounterpartPortrait from './CounterpartPortrait.js';

const BADGE_RATIO = 0.32;

/**
 * The content of a paused or ended call: the portrait in `ring`, with `icon` as its badge. It announces `title`,
 * so render it only while the microphone is closed.
 */
export default function CallMessage({
	scenario,
	mood = 'neutral',
	ring,
	icon,
	isLoading = false,
	title,
	children,
}) {
	const styles = useCallStyles();
	const { largeRing } = useCallSizes();
	const isCompactLayout = useIsCompactLayout();
	const badgeSize = Math.round(largeRing * BADGE_RATIO);
	useAnnouncement(title);

	return (
		<View style={styles.message}>
			<View>
				<CounterpartPortrait name={scenario.counterpartName} size={largeRing} mood={mood} ring={ring} />
				<View style={[styles.portraitBadge, { width: badgeSize, height: badgeSize }]}>
					{isLoading ? (
						<LoadingRing icon={icon} size={badgeSize} />
					) : (
						<AppIcon name={icon} size={badgeSize / 2} color={ring?.tone} />
					)}
				</View>
			</View>
			<AppText variant="secondary" color="textMuted" align="center">
				{getCounterpartFirstName(scenario)} · voce AI
			</AppText>
			<AppText
				role="heading"
				variant={isCompactLayout ? 'heading' : 'title'}
				align="center"
				style={!isCompactLayout && styles.messageTitle}
			>
				{title}
			</AppText>
			<AppText color="textMuted" align="center" style={styles.tabularFigures}>
				{children}
			</AppText>
		</View>
	);
}
