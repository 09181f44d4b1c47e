import { useWindowDimensions } from 'react-native';

// By window height divided by the text scale. A line of up to `maxLargeLineLength` characters gets large type.
const SIZES_BY_MIN_HEIGHT = [
	{ minHeight: 780, ring: 128, largeRing: 200, control: 60, sectionMargin: 8, maxLargeLineLength: 190 },
	{ minHeight: 700, ring: 104, largeRing: 152, control: 56, sectionMargin: 4, maxLargeLineLength: 110 },
	{ minHeight: 640, ring: 80, largeRing: 120, control: 52, sectionMargin: 4, maxLargeLineLength: 90 },
	{ minHeight: 0, ring: 72, largeRing: 104, control: 48, sectionMargin: 0, maxLargeLineLength: 0 },
];

/** The portrait and the controls shrink with the window, so that a line of 45 words fits at 375 x 667. */
export function useCallSizes() {
	const { height, fontScale } = useWindowDimensions();

	return SIZES_BY_MIN_HEIGHT.find(({ minHeight }) => height / fontScale >= minHeight);
}
