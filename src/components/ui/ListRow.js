import { StyleSheet, View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { SIZES, SPACING } from '../../styles/tokens.js';
import AppIcon from './AppIcon.js';
import RowText from './RowText.js';
import ScalePressable from './ScalePressable.js';

/** With `onPress` the row is a button, and `trailing` defaults to a chevron. */
export default function ListRow({ leading, trailing, onPress, ...textProps }) {
	if (!onPress) {
		return (
			<View style={styles.row}>
				{leading}
				<RowText {...textProps} />
				{trailing}
			</View>
		);
	}
	return (
		<ScalePressable onPress={onPress} style={styles.row}>
			{leading}
			<RowText {...textProps} />
			{trailing ?? <AppIcon name="chevron-forward" size={18} color="textMuted" />}
		</ScalePressable>
	);
}

const styles = StyleSheet.create({
	row: { ...layouts.row, minHeight: SIZES.touchTarget, paddingVertical: SPACING.md },
});
