import { DAILY_GOAL_RANGE } from '../../domain/profile/profile.js';
import NoticeBanner from '../ui/NoticeBanner.js';
import SliderCard from '../ui/SliderCard.js';

function describeDailyGoal(dailyGoalMin) {
	if (dailyGoalMin < 10) {
		return 'Il tempo di una call breve o dei ripassi del giorno.';
	}
	return dailyGoalMin < 20
		? 'Il tempo di una call e dei ripassi del giorno.'
		: 'Il tempo di due call, dei ripassi e di un allenamento rapido.';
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
			<NoticeBanner icon="time" message={describeDailyGoal(form.dailyGoalMin)} />
		</>
	);
}
