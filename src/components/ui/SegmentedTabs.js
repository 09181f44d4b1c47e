import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { FONTS, SIZES } from '../../styles/tokens.js';
import ChipScroller from './ChipScroller.js';

// The window width, at the default text size, from which three segment labels fit without overlapping.
const MIN_SEGMENTED_WIDTH = 320;

/** `options` is `[{ value, label }]`. With large text they become scrolling chips. */
export default function SegmentedTabs({ options, value, onChange }) {
	const colors = usePalette();
	const { width, fontScale } = useWindowDimensions();
	const labels = options.map((option) => option.label);
	const fontStyle = { fontFamily: FONTS.semibold, fontSize: 14, fontWeight: 'normal' };

	if (width / fontScale < MIN_SEGMENTED_WIDTH) {
		return <ChipScroller options={options} value={value} onChange={onChange} />;
	}
	return (
		<SegmentedControl
			values={labels}
			// On Android the library uses each segment's test id as its accessibility label.
			testIDS={labels}
			accessibilityHintSeperator="di"
			selectedIndex={options.findIndex((option) => option.value === value)}
			onChange={(event) => onChange(options[event.nativeEvent.selectedSegmentIndex].value)}
			appearance={colors.colorScheme}
			backgroundColor={colors.card}
			tintColor={colors.raised}
			fontStyle={{ ...fontStyle, color: colors.textMuted }}
			activeFontStyle={{ ...fontStyle, color: colors.text }}
			sliderStyle={styles.selectedSegment}
			style={styles.control}
		/>
	);
}

const styles = StyleSheet.create({
	control: { height: SIZES.touchTarget, borderRadius: 12 },
	selectedSegment: { borderRadius: 10 },
});
