import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 640;

/** Returns true on a short phone or with large text, where screens reduce or omit their illustrations. */
export function useIsCompactLayout() {
	const { height, fontScale } = useWindowDimensions();

	return height / fontScale < MIN_REGULAR_HEIGHT;
}

const MIN_TALL_HEIGHT = 800;

/** Returns true on a phone with room for a large illustration, a large title and a footer of several rows. */
export function useIsTallLayout() {
	const { height, fontScale } = useWindowDimensions();

	return height / fontScale >= MIN_TALL_HEIGHT;
}

const MIN_REGULAR_WIDTH = 360;

/** Returns true on a narrow phone or with large text, where a row puts its graphic below its text. */
export function useIsNarrowLayout() {
	const { width, fontScale } = useWindowDimensions();

	return width / fontScale < MIN_REGULAR_WIDTH;
}

const MAX_REGULAR_FONT_SCALE = 1.15;

/** Returns true when the system text size is too large for more than two columns. */
export function useHasLargeText() {
	return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}

/** Returns the bottom safe-area inset, or 0 inside a tab, where the tab bar covers it. */
export function useBottomInset() {
	const insets = useSafeAreaInsets();
	const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;

	return isInsideTab ? 0 : insets.bottom;
}
