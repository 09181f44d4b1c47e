import { View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { formatSeconds } from '../../utils/formatNumber.js';
import MetricTile from '../metrics/MetricTile.js';
import AppText from '../ui/AppText.js';

const TRENDS = {
	better: { arrow: '↓ ', color: 'success', label: 'Meglio che in call' },
	worse: { arrow: '↑ ', color: 'warning', label: 'Peggio che in call' },
	equal: { arrow: '', color: 'textMuted', label: 'Come in call' },
};

function OriginalValue({ value, trend }) {
	const { arrow, color, label } = TRENDS[trend];

	return (
		<AppText variant="captionStrong" color={color} align="center" aria-label={`${label}: ${value}`}>
			{arrow}in call {value}
		</AppText>
	);
}

/** `comparison` is the result of compareAttempts. */
export default function RetryTiming({ comparison: { original, latest, trends }, areFillersCounted }) {
	const [singular, plural] = areFillersCounted
		? ['esitazione', 'esitazioni']
		: ['pausa lunga', 'pause lunghe'];

	return (
		<View style={layouts.row}>
			<MetricTile value={formatSeconds(latest.latencyMs)} label="per rispondere">
				<OriginalValue value={formatSeconds(original.latencyMs)} trend={trends.latencyMs} />
			</MetricTile>
			<MetricTile value={latest.hesitations} label={latest.hesitations === 1 ? singular : plural}>
				<OriginalValue value={original.hesitations} trend={trends.hesitations} />
			</MetricTile>
		</View>
	);
}
