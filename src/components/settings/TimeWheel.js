import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { useSettingsStyles } from '../../styles/screens/settingsScreens.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';

function buildOptions({ count, step }) {
	return Array.from({ length: count }, (_, index) => String(index * step).padStart(2, '0'));
}

const HOUR_OPTIONS = buildOptions({ count: 24, step: 1 });
const MINUTE_OPTIONS = buildOptions({ count: 12, step: 5 });

function WheelColumn({ label, options, value, onChange }) {
	const colors = usePalette();
	const styles = useSettingsStyles();

	// The iOS wheel takes its text style from `itemStyle`, and the Android dropdown from each item's `style`.
	return (
		<View style={styles.timeWheelColumn}>
			<Picker
				accessibilityLabel={label}
				mode="dropdown"
				selectedValue={value}
				onValueChange={(option) => onChange(option)}
				dropdownIconColor={colors.textMuted}
				itemStyle={styles.timePickerText}
				style={[styles.timePicker, styles.timePickerText]}
			>
				{options.map((option) => (
					<Picker.Item
						key={option}
						label={option}
						value={option}
						color={colors.text}
						style={styles.timePickerText}
					/>
				))}
			</Picker>
		</View>
	);
}

/** `time` is 'HH:mm'. */
export default function TimeWheel({ time, onChange }) {
	const styles = useSettingsStyles();
	const [hour, minute] = time.split(':');

	return (
		<Card style={styles.timeWheel}>
			<WheelColumn
				label="Ore"
				options={HOUR_OPTIONS}
				value={hour}
				onChange={(nextHour) => onChange(`${nextHour}:${minute}`)}
			/>
			<AppText aria-hidden variant="heading">
				:
			</AppText>
			<WheelColumn
				label="Minuti"
				options={MINUTE_OPTIONS}
				value={minute}
				onChange={(nextMinute) => onChange(`${hour}:${nextMinute}`)}
			/>
		</Card>
	);
}
