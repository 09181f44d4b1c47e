import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZES, SPACING } from '../../styles/tokens.js';

/** Floats `children` over the current screen, below its top bar. */
export default function ToastOverlay({ children }) {
	const insets = useSafeAreaInsets();

	return <View style={[styles.overlay, { top: insets.top + SIZES.button }]}>{children}</View>;
}

const styles = StyleSheet.create({
	overlay: {
		position: 'absolute',
		left: SPACING.page,
		right: SPACING.page,
		borderRadius: RADIUS.badge,
		boxShadow: '0 6px 24px rgba(4, 7, 16, 0.25)',
	},
});
