import { DAILY_GOAL_RANGE } from '../../domain/account/profile.js';
import { formatNumber } from '../../utils/formatNumber.js';
import NoticeBanner from '../ui/NoticeBanner.js';
import SliderCard from '../ui/SliderCard.js';
import DailyPlanExample from './DailyPlanExample.js';

const DAYS_PER_MONTH = 30;

function describeMonthlyTotal(dailyGoalMin) {
	const hourCount = (dailyGoalMin * DAYS_PER_MONTH) / 60;
	return `In un mese sono ${formatNumber(hourCount)} ore di inglese.`;
}

export default function DailyGoalField({ form, onChange }) {
	return (
		<>
			<SliderCard
				label="Obiettivo giornaliero"
				range={DAILY_GOAL_RANGE}
				value={form.dailyGoalMin}
				formatValue={(minutes) => `${minutes} minuti`}
				onChange={(dailyGoalMin) => onChange({ dailyGoalMin })}
			/>
			<NoticeBanner icon="time" message={describeMonthlyTotal(form.dailyGoalMin)} />
			<DailyPlanExample dailyGoalMin={form.dailyGoalMin} />
		</>
	);
}
