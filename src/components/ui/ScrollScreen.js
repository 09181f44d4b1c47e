import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '../../hooks/ui/useBottomInset.js';
import { useScrollToFocusedField } from '../../hooks/ui/useScrollToFocusedField.js';
import { SPACING } from '../../styles/tokens.js';
import ScreenFrame from './ScreenFrame.js';

const CONTENT_PADDING = SPACING.sm;

/** A ScreenFrame whose content scrolls. A new `contentKey` remounts the content, scrolled to the top. */
export default function ScrollScreen({ header, footer, contentKey, children }) {
	const bottomInset = useBottomInset();
	const [viewportHeight, setViewportHeight] = useState(Infinity);
	const [contentHeight, setContentHeight] = useState(0);
	const isOverflowing = contentHeight - CONTENT_PADDING > viewportHeight;
	const scrollViewRef = useRef(null);
	useScrollToFocusedField(scrollViewRef);

	return (
		<ScreenFrame header={header} footer={footer} hasFooterDivider={isOverflowing}>
			<ScrollView
				key={contentKey}
				ref={scrollViewRef}
				keyboardShouldPersistTaps="handled"
				onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
				onContentSizeChange={(_, height) => setContentHeight(height)}
				contentContainerStyle={[styles.content, !footer && { paddingBottom: bottomInset + SPACING.page }]}
			>
				{children}
			</ScrollView>
		</ScreenFrame>
	);
}

const styles = StyleSheet.create({
	content: {
		flexGrow: 1,
		gap: SPACING.md,
		paddingHorizontal: SPACING.page,
		paddingVertical: CONTENT_PADDING,
	},
});
