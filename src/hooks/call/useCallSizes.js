import { useWindowDimensions } from 'react-native';
import { useIsCompactLayout } from '../ui/useIsCompactLayout.js';

// The height of everything else on the Call screen, with a caption of four lines.
const RESERVED_HEIGHT = 600;
const MIN_RING_SIZE = 112;
const MAX_RING_SIZE = 212;
const AVATAR_RATIO = 0.7;

/** The ring takes the height that the text and the controls leave, so that a caption fits on a short phone. */
export function useCallSizes() {
	const { height, fontScale } = useWindowDimensions();
	const isCompact = useIsCompactLayout();
	const freeHeight = Math.round(height / fontScale) - RESERVED_HEIGHT;
	const ring = Math.min(MAX_RING_SIZE, Math.max(MIN_RING_SIZE, freeHeight));

	return { ring, avatar: ring * AVATAR_RATIO, ringStroke: isCompact ? 6 : 8, control: isCompact ? 54 : 68 };
}
