import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { layouts } from '../../styles/layouts.js';
import { getTint } from '../../styles/palettes.js';
import { RADIUS, SPACING } from '../../styles/tokens.js';
import AppIcon from './AppIcon.js';
import AppText from './AppText.js';

/** Place it in a row: in a column it stretches to the full width. */
export default function Tag({ label, icon, tone = 'accent' }) {
	const colors = usePalette();

	return (
		<View style={[styles.tag, { backgroundColor: getTint(colors, tone) }]}>
			{icon && <AppIcon name={icon} size={13} color={tone} />}
			<AppText variant="captionStrong" color={tone} style={layouts.shrink}>
				{label}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	tag: {
		flexDirection: 'row',
		alignItems: 'center',
		flexShrink: 1,
		gap: SPACING.xs,
		paddingHorizontal: 10,
		paddingVertical: SPACING.xs,
		borderRadius: RADIUS.badge,
	},
});
