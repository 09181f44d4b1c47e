import { useState } from 'react';
import { View } from 'react-native';
import { compareMetric } from '../../domain/debrief/metricComparison.js';
import { progressStyles as styles } from '../../styles/screens/progress.js';
import { describeChange, describePoint, summarizeSeries } from '../../utils/progressMessages.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Tag from '../ui/Tag.js';
import LineChart from './LineChart.js';

const TREND_TONES = { better: 'success', worse: 'warning', equal: 'neutral' };

/** Shows the latest value and the change over `period`, or the value and date of the selected point. */
export default function MetricChartCard({ metric, series, period }) {
	const [selectedDate, setSelectedDate] = useState(null);
	const latestPoint = series.at(-1);
	// A single point has no change to show, so it is always selected.
	const selectedPoint = series.length === 1 ? latestPoint : series.find(({ date }) => date === selectedDate);
	const { difference, trend } = compareMetric(metric.name, latestPoint[metric.name], series[0][metric.name]);

	return (
		<Card style={styles.chartCard}>
			<View accessible>
				<AppText variant="secondary" color="textMuted">
					{metric.label}
				</AppText>
				<View style={styles.chartValueRow}>
					<AppText variant="metric">
						{metric.formatValue((selectedPoint ?? latestPoint)[metric.name])}
					</AppText>
					{selectedPoint ? (
						<Tag label={describePoint(selectedPoint, period.today)} tone="neutral" />
					) : (
						<Tag
							label={describeChange({ metric, difference, dayCount: period.dayCount })}
							tone={TREND_TONES[trend]}
						/>
					)}
				</View>
			</View>
			<LineChart
				metric={metric}
				series={series}
				period={period}
				summary={summarizeSeries({ metric, series, trend })}
				selectedPoint={selectedPoint}
				onSelectDate={setSelectedDate}
			/>
		</Card>
	);
}
