import { StyleSheet } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { SIZES } from '../../styles/tokens.js';
import AppText from './AppText.js';
import ScalePressable from './ScalePressable.js';

export default function TextLink({ label, variant = 'caption', onPress }) {
	return (
		<ScalePressable role="link" onPress={onPress} style={styles.link}>
			<AppText variant={variant} color="textMuted" style={styles.label}>
				{label}
			</AppText>
		</ScalePressable>
	);
}

const styles = StyleSheet.create({
	link: { ...layouts.centered, minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
	label: { textDecorationLine: 'underline' },
});
