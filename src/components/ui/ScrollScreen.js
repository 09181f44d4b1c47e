import { ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '../../hooks/ui/useBottomInset.js';
import { SPACING } from '../../styles/tokens.js';
import ScreenFrame from './ScreenFrame.js';

/** A ScreenFrame whose content scrolls. A new `contentKey` remounts the content, scrolled to the top. */
export default function ScrollScreen({ header, footer, contentKey, children, ...scrollViewProps }) {
	const bottomInset = useBottomInset();

	return (
		<ScreenFrame header={header} footer={footer}>
			<ScrollView
				key={contentKey}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={[styles.content, !footer && { paddingBottom: bottomInset + SPACING.page }]}
				{...scrollViewProps}
			>
				{children}
			</ScrollView>
		</ScreenFrame>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.page, paddingVertical: SPACING.sm },
});
