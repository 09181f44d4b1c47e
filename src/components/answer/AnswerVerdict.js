import { StyleSheet, View } from 'react-native';
import { useVerdictFeedback } from '../../hooks/ui/useAnnouncement.js';
import { useIsCompactLayout } from '../../hooks/ui/useLayout.js';
import { layouts } from '../../styles/layouts.js';
import { SPACING } from '../../styles/tokens.js';
import AppText from '../ui/AppText.js';
import IconBadge from '../ui/IconBadge.js';
import LoadingRing from '../ui/LoadingRing.js';

/** The heading of a graded answer. It is announced and plays a haptic when it appears. */
export default function AnswerVerdict({ icon, tone, title, subtitle, isPending = false, isCompact = false }) {
	const isCompactLayout = useIsCompactLayout();
	const Badge = isPending ? LoadingRing : IconBadge;
	useVerdictFeedback(title);

	if (isCompact || isCompactLayout) {
		return (
			<View style={layouts.row}>
				<Badge icon={icon} tone={tone} size={52} />
				<View style={layouts.fill}>
					<AppText role="heading" variant="heading">
						{title}
					</AppText>
					<AppText variant="secondary" color="textMuted">
						{subtitle}
					</AppText>
				</View>
			</View>
		);
	}
	return (
		<View style={styles.verdict}>
			<Badge icon={icon} tone={tone} size={72} />
			<AppText role="heading" variant="title" align="center" style={styles.title}>
				{title}
			</AppText>
			<AppText color="textMuted" align="center">
				{subtitle}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	verdict: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
	title: { marginTop: SPACING.xs },
});
