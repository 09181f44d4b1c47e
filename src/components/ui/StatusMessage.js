import { StyleSheet, View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { SPACING } from '../../styles/tokens.js';
import AppText from './AppText.js';
import IconBadge from './IconBadge.js';
import LoadingRing from './LoadingRing.js';

/** The centred `icon` or `illustration` and the text of an empty, loading or error state. It fills the free height. */
export default function StatusMessage({
	icon,
	iconSize = 96,
	tone,
	illustration,
	title,
	description,
	isLoading = false,
}) {
	const badge = isLoading ? (
		<LoadingRing icon={icon} />
	) : (
		<IconBadge icon={icon} tone={tone} size={iconSize} />
	);

	return (
		<View style={styles.message}>
			{illustration ?? badge}
			<AppText role="heading" variant="heading" align="center" style={styles.title}>
				{title}
			</AppText>
			<AppText color="textMuted" align="center">
				{description}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	message: { ...layouts.centered, flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
	title: { marginTop: SPACING.md },
});
