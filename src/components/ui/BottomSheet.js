import DraggableSheet, {
	BottomSheetBackdrop,
	createBottomSheetScrollableComponent,
	SCROLLABLE_TYPE,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/AppearanceContext.js';
import { PaletteProvider, usePalette } from '../../context/PaletteContext.js';
import { layouts } from '../../styles/layouts.js';
import { RADIUS, SPACING } from '../../styles/tokens.js';
import AppText from './AppText.js';
import FormScrollView from './FormScrollView.js';

const SLIDE_ANIMATION = { duration: 250, easing: Easing.out(Easing.cubic) };

const SheetScrollView = createBottomSheetScrollableComponent(
	SCROLLABLE_TYPE.SCROLLVIEW,
	Animated.createAnimatedComponent(FormScrollView)
);

// The library's default backdrop, background and handle are accessibility elements with English labels.

function SheetBackdrop({ style, ...backdropProps }) {
	const colors = usePalette();

	return (
		<View aria-hidden style={StyleSheet.absoluteFill}>
			<BottomSheetBackdrop
				{...backdropProps}
				appearsOnIndex={0}
				disappearsOnIndex={-1}
				opacity={1}
				style={[style, { backgroundColor: colors.scrim }]}
			/>
		</View>
	);
}

function SheetBackground({ style }) {
	const { background, divider } = usePalette();

	return <View style={[style, styles.background, { backgroundColor: background, borderColor: divider }]} />;
}

function SheetHandle() {
	const colors = usePalette();

	return <View style={[styles.handle, { backgroundColor: colors.textMuted }]} />;
}

/**
 * A modal sheet that is open while it is mounted. It calls `onClose` once a drag, a tap on the backdrop or the
 * back button has slid it out. `palette` defaults to the user's theme, also over an always-dark screen.
 */
export default function BottomSheet({ title, titleButton, palette, onClose, children }) {
	const appearance = useAppearance();
	const insets = useSafeAreaInsets();
	const [availableHeight, setAvailableHeight] = useState(useWindowDimensions().height);
	const sheetRef = useRef(null);
	const [closeCount, setCloseCount] = useState(0);

	// If `onClose` leaves the sheet mounted, it reopens. Otherwise its invisible Modal would block every touch.
	useEffect(() => {
		if (closeCount > 0) {
			sheetRef.current.expand();
		}
	}, [closeCount]);

	function closeSheet() {
		sheetRef.current.close();
	}

	function handleClose() {
		setCloseCount((count) => count + 1);
		onClose();
	}

	return (
		// Unlike the library's portal, a Modal keeps the React contexts and confines the screen reader's focus.
		<Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={closeSheet}>
			<PaletteProvider palette={palette ?? appearance.palette}>
				<KeyboardAvoidingView
					behavior="padding"
					keyboardVerticalOffset={-insets.bottom}
					onAccessibilityEscape={closeSheet}
					style={layouts.fill}
				>
					<GestureHandlerRootView
						onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
						style={layouts.fill}
					>
						<DraggableSheet
							ref={sheetRef}
							enablePanDownToClose
							enableOverDrag={false}
							overDragResistanceFactor={0}
							accessible={false}
							accessibilityLabel={null}
							accessibilityRole={null}
							animationConfigs={SLIDE_ANIMATION}
							// With `topInset`, a full-height sheet has position 0, which the library ignores on a resize.
							maxDynamicContentSize={availableHeight - insets.top - SPACING.page}
							backdropComponent={SheetBackdrop}
							backgroundComponent={SheetBackground}
							handleComponent={SheetHandle}
							onClose={handleClose}
						>
							<SheetScrollView>
								<View style={[styles.content, { paddingBottom: insets.bottom + SPACING.sm }]}>
									<View style={layouts.row}>
										<AppText role="heading" variant="heading" style={layouts.fill}>
											{title}
										</AppText>
										{titleButton}
									</View>
									{children}
								</View>
							</SheetScrollView>
						</DraggableSheet>
					</GestureHandlerRootView>
				</KeyboardAvoidingView>
			</PaletteProvider>
		</Modal>
	);
}

const styles = StyleSheet.create({
	background: {
		borderWidth: 1,
		borderBottomWidth: 0,
		borderTopLeftRadius: RADIUS.hero,
		borderTopRightRadius: RADIUS.hero,
	},
	handle: {
		alignSelf: 'center',
		width: 36,
		height: 5,
		marginVertical: SPACING.sm,
		borderRadius: 2.5,
		opacity: 0.4,
	},
	content: { gap: SPACING.md, paddingHorizontal: SPACING.page, paddingTop: SPACING.sm },
});
