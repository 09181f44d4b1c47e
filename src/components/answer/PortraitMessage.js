import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import { layouts } from '../../styles/layouts.js';
import { SPACING } from '../../styles/tokens.js';
import AppText from '../ui/AppText.js';
import Portrait from '../ui/Portrait.js';

/** Selects the portrait of a screen that has no counterpart. The name is never shown. */
export const DEFAULT_PORTRAIT_NAME = 'Sam Whitfield';

/** A centred portrait above a title and a description. It fills the free height. */
export default function PortraitMessage({ gesture, title, description }) {
	const portraitSize = useIsCompactLayout() ? 80 : 120;

	return (
		<View style={styles.message}>
			<Portrait name={DEFAULT_PORTRAIT_NAME} size={portraitSize} gesture={gesture} />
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
	message: { ...layouts.centered, flexGrow: 1, gap: SPACING.xs, padding: SPACING.sm },
	title: { marginTop: SPACING.sm },
});
