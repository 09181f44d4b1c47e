import { View } from 'react-native';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { useHomeStyles } from '../../styles/screens/home.js';
import { formatWeekdayDate } from '../../utils/formatDate.js';
import { formatCount } from '../../utils/formatNumber.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';

const MORNING_START_HOUR = 5;
const EVENING_START_HOUR = 16;

function getGreeting(nowMs) {
	const hour = new Date(nowMs).getHours();
	return hour >= MORNING_START_HOUR && hour < EVENING_START_HOUR ? 'Buongiorno' : 'Buonasera';
}

export default function HomeHeader({ today, streakDayCount }) {
	const styles = useHomeStyles();
	const greeting = useClockValue(getGreeting, MINUTE_MS);
	const streakText = formatCount(streakDayCount, 'giorno', 'giorni');

	return (
		<View style={styles.header}>
			<View>
				<AppText variant="secondary" color="textMuted">
					{formatWeekdayDate(today)}
				</AppText>
				<AppText role="heading" variant="title">
					{greeting}
				</AppText>
			</View>
			{streakDayCount > 0 && (
				<View accessible aria-label={`Serie di allenamento: ${streakText}`} style={styles.streak}>
					<AppIcon name="flame" size={17} color="warning" />
					<AppText variant="secondaryStrong" color="warning">
						{streakText}
					</AppText>
				</View>
			)}
		</View>
	);
}
