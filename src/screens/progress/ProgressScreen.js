import { useState } from 'react';
import { View } from 'react-native';
import DifficultySection from '../../components/progress/DifficultySection.js';
import MetricCharts from '../../components/progress/MetricCharts.js';
import MistakeCategorySection from '../../components/progress/MistakeCategorySection.js';
import ProgressIntroduction from '../../components/progress/ProgressIntroduction.js';
import AppButton from '../../components/ui/AppButton.js';
import ScreenTitle from '../../components/ui/ScreenTitle.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import SegmentedTabs from '../../components/ui/SegmentedTabs.js';
import { getScoredCalls } from '../../domain/debrief/callRecords.js';
import { listCalls } from '../../domain/records/selectors.js';
import { useToday } from '../../hooks/useClockValue.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useRecords } from '../../hooks/useRecords.js';
import { progressStyles as styles } from '../../styles/screens/progress.js';

const PERIOD_OPTIONS = [7, 30, 90].map((dayCount) => ({ value: dayCount, label: `${dayCount} giorni` }));
const DEFAULT_DAY_COUNT = 30;

export default function ProgressScreen({ navigation }) {
	const today = useToday();
	const { profile } = useProfile();
	const calls = useRecords(listCalls);
	const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
	const period = { today, dayCount };
	const hasScoredCalls = getScoredCalls(calls).length > 0;

	return (
		<ScrollScreen>
			<View style={styles.header}>
				<ScreenTitle title="Progressi" />
				{calls.length > 0 && (
					<AppButton
						label="Tutte le call"
						variant="text"
						onPress={() => navigation.navigate('CallHistory')}
						style={styles.historyLink}
					/>
				)}
			</View>
			{hasScoredCalls ? (
				<>
					<SegmentedTabs options={PERIOD_OPTIONS} value={dayCount} onChange={setDayCount} />
					{/* The key clears the selected points and replays the reveal animation. */}
					<MetricCharts key={dayCount} calls={calls} period={period} />
				</>
			) : (
				<ProgressIntroduction />
			)}
			{profile && <DifficultySection profile={profile} />}
			{hasScoredCalls && <MistakeCategorySection period={period} />}
		</ScrollScreen>
	);
}
