import { View } from 'react-native';
import { useCallStyles } from '../../styles/screens/call.js';
import { MAX_FONT_SCALES } from '../../styles/tokens.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import ScalePressable from '../ui/ScalePressable.js';

/** A text button at the bottom of a card on the Call screen. */
export default function CardAction({ icon, label, isDisabled = false, onPress }) {
	const styles = useCallStyles();
	const color = isDisabled ? 'textMuted' : 'accent';

	return (
		<ScalePressable aria-label={label} disabled={isDisabled} onPress={onPress}>
			<View style={[styles.cardAction, isDisabled && styles.disabledControl]}>
				<AppIcon name={icon} size={18} color={color} />
				<AppText variant="secondaryStrong" color={color} maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}>
					{label}
				</AppText>
			</View>
		</ScalePressable>
	);
}
