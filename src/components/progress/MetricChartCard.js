import { useState } from 'react';
import { View } from 'react-native';
import { useProgressStyles } from '../../styles/screens/progress.js';
import { describeChange, describePoint, TREND_DESCRIPTIONS } from '../../utils/progressMessages.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Tag from '../ui/Tag.js';
import LineChart from './LineChart.js';

const TREND_TAG_PROPS = {
	better: { tone: 'success' },
	worse: { tone: 'warning', icon: 'alert-circle' },
	equal: { tone: 'neutral' },
};

/** Shows `recentMeans` and their `change`, which is undefined with too few calls, or the selected point. */
export default function MetricChartCard({ metric, series, recentMeans, change, today }) {
	const styles = useProgressStyles();
	const [selectedDate, setSelectedDate] = useState(null);
	const selectedPoint = series.find(({ date }) => date === selectedDate);
	const recentCallsText =
		recentMeans.callCount === 1 ? 'ultima call' : `ultime ${recentMeans.callCount} call`;

	return (
		<Card style={styles.chartCard}>
			<View accessible aria-valuetext={change && TREND_DESCRIPTIONS[change.trend]}>
				<AppText variant="caption" color="textMuted">
					{selectedPoint ? metric.label : `${metric.label} · ${recentCallsText}`}
				</AppText>
				<View style={styles.chartValueRow}>
					<AppText variant="metric">
						{metric.formatValue((selectedPoint ?? recentMeans)[metric.name])}
					</AppText>
					{selectedPoint && <Tag label={describePoint(selectedPoint, today)} tone="neutral" />}
					{!selectedPoint && change && (
						<Tag label={describeChange(metric, change)} {...TREND_TAG_PROPS[change.trend]} />
					)}
				</View>
			</View>
			<LineChart
				metric={metric}
				series={series}
				today={today}
				selectedPoint={selectedPoint}
				onSelectDate={setSelectedDate}
			/>
		</Card>
	);
}
