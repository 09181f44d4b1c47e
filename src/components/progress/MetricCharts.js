import { buildDailySeries } from '../../domain/progress/dailySeries.js';
import NoticeBanner from '../ui/NoticeBanner.js';
import { CHART_METRICS } from './chartMetrics.js';
import MetricChartCard from './MetricChartCard.js';
import NoCallsCard from './NoCallsCard.js';

export default function MetricCharts({ calls, period }) {
	const series = buildDailySeries(calls, period);

	if (series.length === 0) {
		return (
			<NoCallsCard
				icon="calendar-clear"
				title={`Nessun dato in ${period.dayCount} giorni`}
				description="Fai una call: i grafici ripartono dal tuo prossimo debrief."
			/>
		);
	}
	return (
		<>
			{series.length === 1 && (
				<NoticeBanner
					icon="trending-up"
					message="In questo periodo c’è un solo giorno di call. Con il prossimo vedrai l’andamento."
				/>
			)}
			{CHART_METRICS.map((metric) => (
				<MetricChartCard key={metric.name} metric={metric} series={series} period={period} />
			))}
		</>
	);
}
