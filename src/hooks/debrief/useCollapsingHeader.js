import { useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Measures a SectionList and its header, so that `collapseHeader` can scroll the header out of view. */
export function useCollapsingHeader() {
	const isMotionReduced = useReducedMotion();
	const listRef = useRef(null);
	const [listHeight, setListHeight] = useState(0);
	const [headerHeight, setHeaderHeight] = useState(0);

	return {
		listRef,
		minContentHeight: headerHeight + listHeight,
		measureList: (event) => setListHeight(event.nativeEvent.layout.height),
		measureHeader: (event) => setHeaderHeight(event.nativeEvent.layout.height),
		collapseHeader: () =>
			listRef.current.getScrollResponder()?.scrollTo({ y: headerHeight, animated: !isMotionReduced }),
	};
}
