import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 640;

/** Returns true on a short phone or with large text, where screens reduce or omit their illustrations. */
export function useIsCompactLayout() {
	const { height, fontScale } = useWindowDimensions();

	return height / fontScale < MIN_REGULAR_HEIGHT;
}
