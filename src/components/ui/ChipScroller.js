import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALES, SPACING } from '../../styles/tokens.js';
import ChoiceChip from './ChoiceChip.js';

/** One line of choices that scrolls horizontally across the whole window. `options` is `[{ value, label }]`. */
export default function ChipScroller({ options, value, onChange }) {
	const { width: windowWidth } = useWindowDimensions();
	const scrollViewRef = useRef(null);

	function scrollToChip({ nativeEvent: { layout } }) {
		const hiddenWidth = layout.x + layout.width + SPACING.page - windowWidth;
		if (hiddenWidth > 0) {
			scrollViewRef.current?.scrollTo({ x: hiddenWidth, animated: false });
		}
	}

	return (
		<ScrollView
			ref={scrollViewRef}
			horizontal
			role="radiogroup"
			keyboardShouldPersistTaps="handled"
			showsHorizontalScrollIndicator={false}
			style={styles.scrollView}
			contentContainerStyle={styles.chips}
		>
			{options.map((option) => (
				<ChoiceChip
					key={option.value}
					label={option.label}
					isSelected={option.value === value}
					maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
					onPress={() => onChange(option.value)}
					onLayout={option.value === value ? scrollToChip : undefined}
				/>
			))}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	scrollView: { flexGrow: 0, marginHorizontal: -SPACING.page },
	chips: { gap: SPACING.sm, paddingHorizontal: SPACING.page },
});
