import { View } from 'react-native';
import { CALL_TYPES } from '../../../constants/callTypes.js';
import { addDays } from '../../domain/time/localDate.js';
import { useToday } from '../../hooks/useClockValue.js';
import { layouts } from '../../styles/layouts.js';
import { useScenarioStyles } from '../../styles/screens/scenario.js';
import { formatRelativeDate, formatShortWeekday, formatWeekdayDate } from '../../utils/formatDate.js';
import AppText from '../ui/AppText.js';
import ChipScroller from '../ui/ChipScroller.js';
import ChoiceChip from '../ui/ChoiceChip.js';
import EqualColumns from '../ui/EqualColumns.js';
import NoticeBanner from '../ui/NoticeBanner.js';
import RehearsalTextField from './RehearsalTextField.js';

const SELECTABLE_DAY_COUNT = 28;

function DayField({ value, onChange }) {
	const today = useToday();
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

/** The first step of the rehearsal form. It takes the `fieldProps` of useRehearsalForm. */
export default function CallFields(fieldProps) {
	const { form, onChange } = fieldProps;
	const styles = useScenarioStyles();

	return (
		<View style={styles.fields}>
			<DayField value={form.date} onChange={(date) => onChange({ date })} />
			<View style={layouts.tightStack}>
				<AppText variant="secondaryStrong">Che tipo di call è?</AppText>
				<EqualColumns role="radiogroup">
					{Object.entries(CALL_TYPES).map(([callType, { label }]) => (
						<ChoiceChip
							key={callType}
							label={label}
							isSelected={callType === form.callType}
							onPress={() => onChange({ callType })}
						/>
					))}
				</EqualColumns>
			</View>
			<NoticeBanner icon="lock-closed" message="Scrivi le cifre, ma non i nomi veri di persone o aziende." />
			<RehearsalTextField
				fieldName="situation"
				fieldProps={fieldProps}
				label="Di che cosa parlerete?"
				placeholder="Es. Rinnovo da 48.000 € con un cliente storico, che vuole il 20% di sconto."
				multiline
			/>
			<RehearsalTextField
				fieldName="goal"
				fieldProps={fieldProps}
				label="Che cosa vuoi ottenere?"
				placeholder="Es. Chiudere con al massimo l’8% di sconto."
				multiline
				style={styles.shortMultilineField}
			/>
		</View>
	);
}
