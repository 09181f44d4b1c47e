import { useState } from 'react';
import { View } from 'react-native';
import { DEFAULT_PORTRAIT_NAME } from '../../components/answer/PortraitMessage.js';
import CallHistoryLink from '../../components/progress/CallHistoryLink.js';
import { CHART_METRICS } from '../../components/progress/chartMetrics.js';
import DifficultySection from '../../components/progress/DifficultySection.js';
import EarAccuracySection from '../../components/progress/EarAccuracySection.js';
import MetricChartCard from '../../components/progress/MetricChartCard.js';
import MistakeCategorySection from '../../components/progress/MistakeCategorySection.js';
import PatternSection from '../../components/progress/PatternSection.js';
import TotalsRow from '../../components/progress/TotalsRow.js';
import PastRehearsalSection from '../../components/rehearsal/PastRehearsalSection.js';
import StartCallButton from '../../components/scenario/StartCallButton.js';
import AppText from '../../components/ui/AppText.js';
import HeroCard from '../../components/ui/HeroCard.js';
import IconBadge from '../../components/ui/IconBadge.js';
import ListGroup from '../../components/ui/ListGroup.js';
import ListRow from '../../components/ui/ListRow.js';
import OfflineBanner from '../../components/ui/OfflineBanner.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import SectionTitle from '../../components/ui/SectionTitle.js';
import SegmentedTabs from '../../components/ui/SegmentedTabs.js';
import { isScoredCall } from '../../domain/debrief/callRecords.js';
import { countLearnedPhrases, summarizePeriod } from '../../domain/progress/totals.js';
import { buildDailySeries, calculateRecentMeans } from '../../domain/progress/trends.js';
import { listRepairCards } from '../../domain/records/selectors.js';
import { useToday } from '../../hooks/useClockValue.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useActivityRecords, useRecords } from '../../hooks/useRecords.js';
import { useProgressStyles } from '../../styles/screens/progress.js';
import { describePeriod } from '../../utils/progressMessages.js';

const PERIOD_OPTIONS = [7, 30, 90].map((dayCount) => ({ value: dayCount, label: `${dayCount} giorni` }));
const DEFAULT_DAY_COUNT = 30;

/** Replaces the charts until the first scored call. */
function ProgressIntroduction() {
	return (
		<>
			<OfflineBanner />
			<HeroCard
				title="Ancora nessun dato"
				description="I grafici partono dalla prima call di 2 minuti in cui dici almeno 20 parole."
				portraitName={DEFAULT_PORTRAIT_NAME}
			>
				<StartCallButton variant="inverse" />
			</HeroCard>
			<SectionTitle title="Che cosa misuriamo" />
			<ListGroup>
				{CHART_METRICS.map(({ name, label, description, icon, tone }) => (
					<ListRow
						key={name}
						leading={<IconBadge icon={icon} tone={tone} />}
						title={label}
						description={description}
					/>
				))}
			</ListGroup>
		</>
	);
}

function PeriodCard({ summary, period }) {
	const learnedPhraseCount = countLearnedPhrases(useRecords(listRepairCards));
	const hasNoCalls = summary.scoredCalls.length === 0;

	return (
		<>
			{hasNoCalls && <OfflineBanner />}
			<HeroCard {...describePeriod(summary, period)}>
				<TotalsRow
					summary={summary}
					phraseTotal={{
						count: learnedPhraseCount,
						singular: 'frase imparata finora',
						plural: 'frasi imparate finora',
					}}
					color="onFill"
				/>
				{hasNoCalls && <StartCallButton variant="inverse" />}
			</HeroCard>
		</>
	);
}

function MetricCharts({ summary: { scoredCalls, comparison }, today }) {
	const series = buildDailySeries(scoredCalls);
	const recentMeans = calculateRecentMeans(scoredCalls);

	return CHART_METRICS.map((metric) => (
		<MetricChartCard
			key={metric.name}
			metric={metric}
			series={series}
			recentMeans={recentMeans}
			change={comparison?.changes.find(({ metricName }) => metricName === metric.name)}
			today={today}
		/>
	));
}

export default function ProgressScreen() {
	const styles = useProgressStyles();
	const today = useToday();
	const { profile } = useProfile();
	const activityRecords = useActivityRecords();
	const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
	const { callRecords, drillSessions } = activityRecords;
	const period = { endDate: today, dayCount };
	const summary = summarizePeriod(activityRecords, period);
	const hasScoredCalls = callRecords.some(isScoredCall);

	return (
		<ScrollScreen>
			<View style={styles.header}>
				<AppText role="heading" variant="title">
					Progressi
				</AppText>
				{callRecords.length > 0 && <CallHistoryLink />}
			</View>
			{hasScoredCalls ? (
				<>
					<SegmentedTabs options={PERIOD_OPTIONS} value={dayCount} onChange={setDayCount} />
					<PeriodCard summary={summary} period={period} />
					{/* The key clears the selected points and replays the reveal animation. */}
					{summary.scoredCalls.length > 0 && <MetricCharts key={dayCount} summary={summary} today={today} />}
					<PatternSection callRecords={callRecords} today={today} />
				</>
			) : (
				<ProgressIntroduction />
			)}
			<PastRehearsalSection today={today} />
			<EarAccuracySection drillSessions={drillSessions} period={period} />
			{profile && <DifficultySection profile={profile} />}
			{hasScoredCalls && <MistakeCategorySection period={period} />}
		</ScrollScreen>
	);
}
