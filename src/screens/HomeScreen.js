import RecoveryPrompt from '../components/account/RecoveryPrompt.js';
import DebriefBanner from '../components/home/DebriefBanner.js';
import DrillTiles from '../components/home/DrillTiles.js';
import DueRepairsRow from '../components/home/DueRepairsRow.js';
import HomeHeader from '../components/home/HomeHeader.js';
import LatestCallSection from '../components/home/LatestCallSection.js';
import ReminderOffer from '../components/home/ReminderOffer.js';
import StartCallCard from '../components/home/StartCallCard.js';
import VoiceBanner from '../components/home/VoiceBanner.js';
import WeeklySummaryCard from '../components/home/WeeklySummaryCard.js';
import WeekStrip from '../components/home/WeekStrip.js';
import SubscriptionNotice from '../components/paywall/SubscriptionNotice.js';
import RehearsalDayHero from '../components/rehearsal/RehearsalDayHero.js';
import RehearsalRows from '../components/rehearsal/RehearsalRows.js';
import OfflineBanner from '../components/ui/OfflineBanner.js';
import ScrollScreen from '../components/ui/ScrollScreen.js';
import SectionTitle from '../components/ui/SectionTitle.js';
import { countPracticeMinutes, countStreakDays } from '../domain/progress/activity.js';
import { buildWeekDays } from '../domain/progress/week.js';
import { listRehearsals } from '../domain/records/selectors.js';
import { getRehearsalsAwaitingFollowUp, getUpcomingRehearsals } from '../domain/scenario/rehearsal.js';
import { useToday } from '../hooks/useClockValue.js';
import { useProfile } from '../hooks/useProfile.js';
import { useActivityRecords, useRecords } from '../hooks/useRecords.js';

/** The real calls before and after `today`, or the offer when there is none. RehearsalDayHero has those of `today`. */
function RehearsalSection({ today }) {
	const storedRehearsals = useRecords(listRehearsals);
	const rehearsals = [
		...getRehearsalsAwaitingFollowUp(storedRehearsals, today),
		...getUpcomingRehearsals(storedRehearsals, today),
	];

	return (
		<RehearsalRows
			rehearsals={rehearsals.filter(({ date }) => date !== today)}
			hasOffer={rehearsals.length === 0}
			today={today}
		/>
	);
}

export default function HomeScreen() {
	const today = useToday();
	const { profile } = useProfile();
	const activityRecords = useActivityRecords();
	const { callRecords, drillSessions } = activityRecords;

	return (
		<ScrollScreen>
			<HomeHeader today={today} streakDayCount={countStreakDays(activityRecords, today)} />
			{profile && (
				<WeekStrip
					weekDays={buildWeekDays(activityRecords, today)}
					dailyGoalMin={profile.dailyGoalMin}
					today={today}
				/>
			)}
			<OfflineBanner />
			<RehearsalDayHero today={today}>
				<StartCallCard
					profile={profile}
					callRecords={callRecords}
					practiceMinutes={countPracticeMinutes(activityRecords, today)}
				/>
			</RehearsalDayHero>
			<SubscriptionNotice />
			<DebriefBanner callRecords={callRecords} today={today} />
			<VoiceBanner />
			<RecoveryPrompt />
			{profile && <ReminderOffer profile={profile} callRecords={callRecords} />}
			{profile && <WeeklySummaryCard activityRecords={activityRecords} today={today} />}
			<RehearsalSection today={today} />
			<DueRepairsRow />
			<SectionTitle title="Allenamenti rapidi" />
			<DrillTiles drillSessions={drillSessions} today={today} />
			{callRecords.length > 0 && <LatestCallSection callRecords={callRecords} today={today} />}
		</ScrollScreen>
	);
}
