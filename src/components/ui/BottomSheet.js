import { useRef } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/AppearanceContext.js';
import { PaletteProvider } from '../../context/PaletteContext.js';
import { useScrollToFocusedField } from '../../hooks/ui/useScrollToFocusedField.js';
import { RADIUS, SPACING } from '../../styles/tokens.js';
import AppText from './AppText.js';

/** A modal sheet that is open while it is mounted. It has the user's theme, also over an always-dark screen. */
export default function BottomSheet({ title, onClose, children }) {
	const { palette } = useAppearance();
	const insets = useSafeAreaInsets();
	const scrollViewRef = useRef(null);
	useScrollToFocusedField(scrollViewRef);

	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			animationType="fade"
			onRequestClose={() => onClose()}
		>
			<PaletteProvider palette={palette}>
				<KeyboardAvoidingView
					behavior="padding"
					style={[styles.backdrop, { paddingTop: insets.top, backgroundColor: palette.scrim }]}
				>
					<Pressable aria-hidden focusable={false} onPress={() => onClose()} style={styles.dismissArea} />
					<View
						onAccessibilityEscape={() => onClose()}
						style={[styles.sheet, { backgroundColor: palette.background, borderColor: palette.divider }]}
					>
						<ScrollView
							ref={scrollViewRef}
							alwaysBounceVertical={false}
							keyboardShouldPersistTaps="handled"
							contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.sm }]}
						>
							<AppText role="heading" variant="heading">
								{title}
							</AppText>
							{children}
						</ScrollView>
					</View>
				</KeyboardAvoidingView>
			</PaletteProvider>
		</Modal>
	);
}

const styles = StyleSheet.create({
	backdrop: { flex: 1 },
	dismissArea: { flexGrow: 1, minHeight: SPACING.page },
	sheet: {
		flexShrink: 1,
		overflow: 'hidden',
		borderWidth: 1,
		borderBottomWidth: 0,
		borderTopLeftRadius: RADIUS.hero,
		borderTopRightRadius: RADIUS.hero,
	},
	content: { gap: SPACING.md, paddingHorizontal: SPACING.page, paddingTop: RADIUS.hero },
});
