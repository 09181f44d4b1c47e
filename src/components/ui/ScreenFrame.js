import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/ui/useLayout.js';
import { layouts } from '../../styles/layouts.js';
import { createStyleHook } from '../../styles/styleHook.js';
import { SPACING } from '../../styles/tokens.js';

/**
 * Places `header` below the status bar and pins `footer` above the bottom inset or the keyboard.
 * `children` is the scrolling content: use this with a virtualized list, and ScrollScreen otherwise.
 */
export default function ScreenFrame({ header, footer, hasFooterDivider = true, onFooterLayout, children }) {
	const styles = useFrameStyles();
	const { top: topInset } = useSafeAreaInsets();
	const bottomInset = useBottomInset();

	return (
		// The keyboard covers the bottom inset, so the offset removes that part of the footer's padding.
		<KeyboardAvoidingView
			behavior="padding"
			keyboardVerticalOffset={-bottomInset}
			style={[styles.frame, { paddingTop: topInset }]}
		>
			{header}
			<View style={layouts.fill}>{children}</View>
			{footer && (
				<View
					onLayout={onFooterLayout}
					style={[
						styles.footer,
						hasFooterDivider && styles.footerDivider,
						{ paddingBottom: bottomInset + SPACING.sm },
					]}
				>
					{footer}
				</View>
			)}
		</KeyboardAvoidingView>
	);
}

const useFrameStyles = createStyleHook((colors) => ({
	frame: { flex: 1, backgroundColor: colors.background },
	footer: {
		gap: SPACING.sm,
		paddingHorizontal: SPACING.page,
		paddingTop: SPACING.md,
		borderTopWidth: 1,
		borderTopColor: 'transparent',
	},
	footerDivider: { borderTopColor: colors.divider },
}));
