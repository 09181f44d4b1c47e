import { StyleSheet } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { SIZES } from '../../styles/tokens.js';
import AppIcon from './AppIcon.js';
import ScalePressable from './ScalePressable.js';

export default function IconButton({ icon, label, size = 24, color, onPress, style }) {
	return (
		<ScalePressable aria-label={label} onPress={onPress} style={[styles.button, style]}>
			<AppIcon name={icon} size={size} color={color} />
		</ScalePressable>
	);
}

const styles = StyleSheet.create({
	button: { ...layouts.centered, width: SIZES.touchTarget, height: SIZES.touchTarget },
});
