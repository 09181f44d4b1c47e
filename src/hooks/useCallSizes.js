import { CALL_SIZES } from '../styles/screens/call.js';
import { useIsCompactLayout } from './useIsCompactLayout.js';

export function useCallSizes() {
	return useIsCompactLayout() ? CALL_SIZES.compact : CALL_SIZES.regular;
}
