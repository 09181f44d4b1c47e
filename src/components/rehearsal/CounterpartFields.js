import { View } from 'react-native';
import { TOUGHNESS_OPTIONS } from '../../../constants/rehearsals.js';
import { useRecords } from '../../hooks/useRecords.js';
import { getRehearsalDifficulty } from '../../services/scenarios.js';
import { layouts } from '../../styles/layouts.js';
import { useScenarioStyles } from '../../styles/screens/scenario.js';
import { getRehearsalPortraitName } from '../../utils/rehearsalMessages.js';
import AppText from '../ui/AppText.js';
import Portrait from '../ui/Portrait.js';
import TextField from '../ui/TextField.js';
import ChoiceTiles from './ChoiceTiles.js';

/** The second step of the rehearsal form. It takes the `fieldProps` of useRehearsalForm. */
export default function CounterpartFields({ form, errors, onChange }) {
	const styles = useScenarioStyles();
	const difficulty = useRecords(getRehearsalDifficulty, form);

	return (
		<>
			<TextField
				label="Ruolo e paese"
				placeholder="Es. Buyer, Germania"
				value={form.counterpart}
				errorMessage={errors.counterpart}
				onChangeText={(counterpart) => onChange({ counterpart })}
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
					renderIllustration={({ mood }) => (
						<Portrait name={getRehearsalPortraitName(form)} size={64} mood={mood} />
					)}
					onChange={(toughness) => onChange({ toughness })}
				/>
			</View>
			<TextField
				label="Che cosa temi di sentirti dire?"
				placeholder="Facoltativo. Es. Che un concorrente costa meno."
				multiline
				value={form.fearedObjection}
				errorMessage={errors.fearedObjection}
				onChangeText={(fearedObjection) => onChange({ fearedObjection })}
				style={styles.shortMultilineField}
			/>
			<TextField
				label="Che cosa puoi offrire in cambio?"
				placeholder="Facoltativo. Es. La formazione inclusa nel prezzo."
				multiline
				value={form.concessions}
				errorMessage={errors.concessions}
				onChangeText={(concessions) => onChange({ concessions })}
				style={styles.shortMultilineField}
			/>
		</>
	);
}
