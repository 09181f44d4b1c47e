import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Returns true on a narrow phone or with large text, where a row puts its graphic below its text. */
export function useIsNarrowLayout() {
	const { width, fontScale } = useWindowDimensions();

	return width / fontScale < MIN_REGULAR_WIDTH;
}
