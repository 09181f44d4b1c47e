import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useBottomInset } from '../../hooks/ui/useLayout.js';
import { SPACING } from '../../styles/tokens.js';
import FormScrollView from './FormScrollView.js';
import ScreenFrame from './ScreenFrame.js';

const CONTENT_PADDING = SPACING.sm;

/** A ScreenFrame whose content scrolls. A new `contentKey` remounts the content, scrolled to the top. */
export default function ScrollScreen({ header, footer, contentKey, children }) {
	const bottomInset = useBottomInset();
	const [viewportHeight, setViewportHeight] = useState(Infinity);
	const [contentHeight, setContentHeight] = useState(0);
	const [footerHeight, setFooterHeight] = useState(0);
	const isOverflowing = contentHeight - CONTENT_PADDING > viewportHeight;

	return (
		<ScreenFrame
			header={header}
			footer={footer}
			hasFooterDivider={isOverflowing}
			onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
		>
			<FormScrollView
				key={contentKey}
				footerHeight={footer ? footerHeight : 0}
				onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
				onContentSizeChange={(_, height) => setContentHeight(height)}
				contentContainerStyle={[styles.content, !footer && { paddingBottom: bottomInset + SPACING.page }]}
			>
				{children}
			</FormScrollView>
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
