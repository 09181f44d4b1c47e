import { View } from 'react-native';
import { useAnimatedProgress } from '../../hooks/ui/useAnimation.js';
import { useHomeStyles, WEEK_DAY_SIZE } from '../../styles/screens/home.js';
import { MAX_FONT_SCALES } from '../../styles/tokens.js';
import { formatWeekdayDate } from '../../utils/formatDate.js';
import { describeGoalProgress } from '../../utils/progressMessages.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import Ring from '../ui/Ring.js';

function WeekDay({ date, practiceMinutes, dailyGoalMin, today }) {
	const styles = useHomeStyles();
	const animatedProgress = useAnimatedProgress(Math.min(1, practiceMinutes / dailyGoalMin));
	const dateText = formatWeekdayDate(date);

	return (
		<View
			accessible
			aria-label={
				date > today ? dateText : `${dateText}, ${describeGoalProgress(practiceMinutes, dailyGoalMin)}`
			}
			style={styles.weekDay}
		>
			<AppText
				variant="captionStrong"
				color={date === today ? 'accent' : 'textMuted'}
				maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
			>
				{dateText[0]}
			</AppText>
			{practiceMinutes >= dailyGoalMin ? (
				<View style={styles.reachedDay}>
					<AppIcon name="checkmark" color="onFill" />
				</View>
			) : (
				<Ring animatedProgress={animatedProgress} size={WEEK_DAY_SIZE} strokeWidth={4}>
					{date === today && <View style={styles.todayMark} />}
				</Ring>
			)}
		</View>
	);
}

/** One ring for each of `weekDays`, which fills up to the daily goal. */
export default function WeekStrip({ weekDays, dailyGoalMin, today }) {
	const styles = useHomeStyles();

	return (
		<View style={styles.week}>
			{weekDays.map((weekDay) => (
				<WeekDay key={weekDay.date} {...weekDay} dailyGoalMin={dailyGoalMin} today={today} />
			))}
		</View>
	);
}
