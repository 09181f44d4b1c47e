import { View } from 'react-native';
import { addDays } from '../../domain/time/localDate.js';
import { layouts } from '../../styles/layouts.js';
import { formatRelativeDate, formatShortWeekday, formatWeekdayDate } from '../../utils/formatDate.js';
import AppText from '../ui/AppText.js';
import ChipScroller from '../ui/ChipScroller.js';

const SELECTABLE_DAY_COUNT = 28;

export default function DayField({ today, value, onChange }) {
	const options = Array.from({ length: SELECTABLE_DAY_COUNT }, (_, dayCount) => {
		const date = addDays(today, dayCount);
		return { value: date, label: dayCount < 2 ? formatRelativeDate(date, today) : formatShortWeekday(date) };
	});

	return (
		<View style={layouts.tightStack}>
			<View style={layouts.spreadRow}>
				<AppText variant="secondaryStrong">Quando?</AppText>
				<AppText variant="secondary" color="textMuted" align="right" style={layouts.shrink}>
					{formatWeekdayDate(value)}
				</AppText>
			</View>
			<ChipScroller options={options} value={value} onChange={onChange} />
		</View>
	);
}
