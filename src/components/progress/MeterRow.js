import { View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { progressStyles as styles } from '../../styles/screens/progress.js';
import AppText from '../ui/AppText.js';

/** A row with `label` and `valueText` above `children`, the bar that draws the value. */
export default function MeterRow({ leading, label, valueText, children }) {
	return (
		<View accessible aria-label={`${label}: ${valueText}`} style={styles.meterRow}>
			{leading}
			<View style={[layouts.fill, layouts.tightStack]}>
				<View style={styles.meterLabels}>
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
