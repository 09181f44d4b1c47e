import RecoveryPrompt from '../../components/account/RecoveryPrompt.js';
import DebriefBanner from '../../components/home/DebriefBanner.js';
import DrillTiles from '../../components/home/DrillTiles.js';
import DueRepairsRow from '../../components/home/DueRepairsRow.js';
import HomeHeader from '../../components/home/HomeHeader.js';
import LatestCallSection from '../../components/home/LatestCallSection.js';
import RehearsalCard from '../../components/home/RehearsalCard.js';
import StartCallCard from '../../components/home/StartCallCard.js';
import VoiceBanner from '../../components/home/VoiceBanner.js';
import SubscriptionNotice from '../../components/paywall/SubscriptionNotice.js';
import OfflineBanner from '../../components/ui/OfflineBanner.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import SectionTitle from '../../components/ui/SectionTitle.js';
import { countPracticeMinutes, countStreakDays } from '../../domain/progress/activity.js';
import {
	listCalls,
	listDrillSessions,
	listRehearsals,
	listRepairSessions,
} from '../../domain/records/selectors.js';
import { getUpcomingRehearsals } from '../../domain/scenario/rehearsal.js';
import { useToday } from '../../hooks/useClockValue.js';
import { useRecords } from '../../hooks/useRecords.js';

export default function HomeScreen() {
	const today = useToday();
	const calls = useRecords(listCalls);
	const repairSessions = useRecords(listRepairSessions);
	const drillSessions = useRecords(listDrillSessions);
	const rehearsals = useRecords(listRehearsals);
	const activityRecords = { calls, repairSessions, drillSessions };

	return (
		<ScrollScreen>
			<HomeHeader today={today} streakDayCount={countStreakDays(activityRecords, today)} />
			<OfflineBanner />
			<DebriefBanner calls={calls} today={today} />
			<SubscriptionNotice />
			<VoiceBanner />
			<RecoveryPrompt />
			<StartCallCard calls={calls} practiceMinutes={countPracticeMinutes(activityRecords, today)} />
			{getUpcomingRehearsals(rehearsals, today).map((rehearsal) => (
				<RehearsalCard key={rehearsal.id} rehearsal={rehearsal} today={today} />
			))}
			<DueRepairsRow />
			<SectionTitle title="Allenamenti rapidi" />
			<DrillTiles />
			{calls.length > 0 && <LatestCallSection calls={calls} />}
		</ScrollScreen>
	);
}
