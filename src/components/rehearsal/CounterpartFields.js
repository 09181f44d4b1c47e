import { View } from 'react-native';
import { TOUGHNESS_OPTIONS } from '../../../constants/rehearsals.js';
import { useRecords } from '../../hooks/useRecords.js';
import { getRehearsalDifficulty } from '../../services/scenarios.js';
import { layouts } from '../../styles/layouts.js';
import { useScenarioStyles } from '../../styles/screens/scenario.js';
import AppText from '../ui/AppText.js';
import Portrait from '../ui/Portrait.js';
import ChoiceTiles from './ChoiceTiles.js';
import RehearsalTextField from './RehearsalTextField.js';

/** The second step of the rehearsal form. It takes the `fieldProps` of useRehearsalForm. */
export default function CounterpartFields(fieldProps) {
	const { form, onChange } = fieldProps;
	const styles = useScenarioStyles();
	const difficulty = useRecords(getRehearsalDifficulty, form);

	return (
		<View style={styles.fields}>
			<RehearsalTextField
				fieldName="counterpart"
				fieldProps={fieldProps}
				label="Ruolo e paese"
				placeholder="Es. Buyer, Germania"
			/>
			<View style={layouts.tightStack}>
				<View style={layouts.spreadRow}>
					<AppText variant="secondaryStrong">Che tipo è?</AppText>
					<AppText variant="secondary" color="textMuted">
						Livello {difficulty}
					</AppText>
				</View>
				<ChoiceTiles
					label="Che tipo è?"
					options={TOUGHNESS_OPTIONS}
					value={form.toughness}
					renderIllustration={({ portraitName, mood }) => (
						<Portrait name={portraitName} size={64} mood={mood} />
					)}
					onChange={(toughness) => onChange({ toughness })}
				/>
			</View>
			<RehearsalTextField
				fieldName="fearedObjection"
				fieldProps={fieldProps}
				label="Che cosa temi di sentirti dire?"
				placeholder="Facoltativo. Es. Che un concorrente costa meno."
				multiline
				style={styles.shortMultilineField}
			/>
			<RehearsalTextField
				fieldName="concessions"
				fieldProps={fieldProps}
				label="Che cosa puoi offrire in cambio?"
				placeholder="Facoltativo. Es. La formazione inclusa nel prezzo."
				multiline
				style={styles.shortMultilineField}
			/>
		</View>
	);
}
