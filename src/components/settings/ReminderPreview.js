import { View } from 'react-native';
import { DAILY_REMINDER } from '../../services/dailyReminder.js';
import { layouts } from '../../styles/layouts.js';
import AppText from '../ui/AppText.js';
import BrandMark from '../ui/BrandMark.js';
import Card from '../ui/Card.js';

export default function ReminderPreview({ time }) {
	return (
		<Card accessible style={layouts.row}>
			<BrandMark />
			<View style={layouts.fill}>
				<View style={layouts.spreadRow}>
					<AppText variant="secondaryStrong" style={layouts.shrink}>
						{DAILY_REMINDER.title}
					</AppText>
					<AppText variant="caption" color="textMuted">
						{time}
					</AppText>
				</View>
				<AppText variant="secondary">{DAILY_REMINDER.body}</AppText>
			</View>
		</Card>
	);
}
