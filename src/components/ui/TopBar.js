import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { MAX_FONT_SCALES, SIZES, SPACING } from '../../styles/tokens.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

const EXIT_BUTTONS = {
	back: { icon: 'chevron-back', label: 'Indietro' },
	close: { icon: 'close', label: 'Chiudi' },
};

/** The middle shows `title` or `children`. The exit button goes back unless `onExit` is given. */
export default function TopBar({ exitType = 'back', onExit, title, trailing, children }) {
	const navigation = useNavigation();
	const canExit = Boolean(onExit) || navigation.canGoBack();

	return (
		<View style={styles.bar}>
			{canExit ? (
				<IconButton {...EXIT_BUTTONS[exitType]} onPress={onExit ?? navigation.goBack} />
			) : (
				<View style={styles.spacer} />
			)}
			<View style={layouts.fill}>
				{title && (
					<AppText
						role="heading"
						variant="label"
						align="center"
						numberOfLines={1}
						maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
					>
						{title}
					</AppText>
				)}
				{children}
			</View>
			<View style={styles.trailing}>{trailing}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.xs,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.xs,
	},
	spacer: { width: SPACING.xs, height: SIZES.touchTarget },
	trailing: { minWidth: SIZES.touchTarget, alignItems: 'center' },
});
