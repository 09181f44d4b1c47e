import { View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { layouts } from '../../styles/layouts.js';
import { getTint } from '../../styles/palettes.js';
import { RADIUS, SIZES } from '../../styles/tokens.js';
import AppIcon from './AppIcon.js';
import AppText from './AppText.js';

const RADIUS_RATIO = RADIUS.badge / SIZES.touchTarget;
const ICON_SIZE_RATIO = 0.48;

/** A rounded square that holds `icon`, or a short `text` such as "B1". */
export default function IconBadge({
	icon,
	text,
	tone = 'accent',
	size = SIZES.touchTarget,
	isFilled = false,
}) {
	const colors = usePalette();
	const contentColor = isFilled ? 'onFill' : tone;
	const badgeStyle = {
		width: size,
		height: size,
		borderRadius: size * RADIUS_RATIO,
		backgroundColor: isFilled ? colors.buttonFill : getTint(colors, tone),
	};

	return (
		<View style={[layouts.centered, badgeStyle]}>
			{icon ? (
				<AppIcon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={contentColor} />
			) : (
				<AppText variant="bodyStrong" color={contentColor} allowFontScaling={false}>
					{text}
				</AppText>
			)}
		</View>
	);
}
