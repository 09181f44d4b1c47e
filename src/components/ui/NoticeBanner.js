import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { layouts } from '../../styles/layouts.js';
import { getTint } from '../../styles/palettes.js';
import { RADIUS, SIZES, SPACING } from '../../styles/tokens.js';
import AppIcon from './AppIcon.js';
import AppText from './AppText.js';
import ScalePressable from './ScalePressable.js';

export default function NoticeBanner({ icon, message, tone = 'accent', onPress }) {
	const colors = usePalette();
	const bannerStyle = [styles.banner, { backgroundColor: getTint(colors, tone) }];
	const content = (
		<>
			<AppIcon name={icon} color={tone} />
			<AppText variant="secondaryStrong" color={tone} style={layouts.fill}>
				{message}
			</AppText>
		</>
	);

	if (!onPress) {
		return <View style={bannerStyle}>{content}</View>;
	}
	return (
		<ScalePressable onPress={onPress} style={bannerStyle}>
			{content}
			<AppIcon name="chevron-forward" size={16} color={tone} />
		</ScalePressable>
	);
}

const styles = StyleSheet.create({
	banner: { ...layouts.row, minHeight: SIZES.touchTarget, padding: SPACING.md, borderRadius: RADIUS.badge },
});
