import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.15;

/** Returns true when the system text size is too large for more than two columns. */
export function useHasLargeText() {
	return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
