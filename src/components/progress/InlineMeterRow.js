import { View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/ui/useLayout.js';
import { layouts } from '../../styles/layouts.js';
import { useProgressStyles } from '../../styles/screens/progress.js';
import AppText from '../ui/AppText.js';
import MeterRow from '../ui/MeterRow.js';

/** A MeterRow on one line, where `shortValue` replaces `valueText`. A narrow layout keeps the two lines. */
export default function InlineMeterRow({ leading, label, valueText, shortValue, children }) {
	const styles = useProgressStyles();
	const isNarrowLayout = useIsNarrowLayout();

	if (isNarrowLayout) {
		return (
			<MeterRow leading={leading} label={label} valueText={valueText}>
				{children}
			</MeterRow>
		);
	}
	return (
		<View accessible aria-label={`${label}: ${valueText}`} style={styles.meterRow}>
			<View style={styles.meterLabel}>
				{leading}
				<AppText variant="secondary" style={layouts.shrink}>
					{label}
				</AppText>
			</View>
			<View style={layouts.fill}>{children}</View>
			<AppText variant="secondaryStrong" align="right" style={styles.meterValue}>
				{shortValue}
			</AppText>
		</View>
	);
}
