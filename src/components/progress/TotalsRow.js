import { View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { useProgressStyles } from '../../styles/screens/progress.js';
import { formatNumber } from '../../utils/formatNumber.js';
import AppText from '../ui/AppText.js';

function Total({ count, singular, plural, color }) {
	const label = count === 1 ? singular : plural;

	return (
		<View accessible aria-label={`${count} ${label}`} style={layouts.grow}>
			<AppText variant="metric" color={color}>
				{formatNumber(count)}
			</AppText>
			<AppText variant="caption" color={color}>
				{label}
			</AppText>
		</View>
	);
}

/** The calls and minutes of `summary`, a result of `summarizePeriod`, then `phraseTotal`: `{ count, singular, plural }`. */
export default function TotalsRow({ summary, phraseTotal, color }) {
	const styles = useProgressStyles();

	return (
		<View style={styles.totals}>
			<Total count={summary.callCount} singular="call" plural="call" color={color} />
			<Total count={summary.practiceMinutes} singular="minuto" plural="minuti" color={color} />
			<Total {...phraseTotal} color={color} />
		</View>
	);
}
