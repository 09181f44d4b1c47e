import { StyleSheet, View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { SPACING } from '../../styles/tokens.js';
import AppText from './AppText.js';

/** A row with `label` and `valueText` above `children`, the bar that draws the value. */
export default function MeterRow({ leading, label, valueText, children }) {
	return (
		<View accessible aria-label={`${label}: ${valueText}`} style={styles.row}>
			{leading}
			<View style={[layouts.fill, layouts.tightStack]}>
				<View style={styles.labels}>
					<AppText variant="bodyStrong">{label}</AppText>
					<AppText variant="secondary" color="textMuted">
						{valueText}
					</AppText>
				</View>
				{children}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { ...layouts.row, paddingVertical: SPACING.md },
	labels: { ...layouts.wrappingRow, justifyContent: 'space-between', rowGap: 0 },
});
