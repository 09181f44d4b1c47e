import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { FONTS, SIZES } from '../../styles/tokens.js';

/** `options` is `[{ value, label }]`. */
export default function SegmentedTabs({ options, value, onChange }) {
	const colors = usePalette();
	const labels = options.map((option) => option.label);
	const fontStyle = { fontFamily: FONTS.semibold, fontSize: 14, fontWeight: 'normal' };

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
