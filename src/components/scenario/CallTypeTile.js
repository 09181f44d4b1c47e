import { View } from 'react-native';
import { CALL_TYPES } from '../../../constants/callTypes.js';
import { MAX_DIFFICULTY } from '../../../constants/difficulty.js';
import { scenarioStyles as styles } from '../../styles/screens/scenario.js';
import DifficultyMeter from '../metrics/DifficultyMeter.js';
import AppText from '../ui/AppText.js';
import IconBadge from '../ui/IconBadge.js';
import SelectableCard from '../ui/SelectableCard.js';

export default function CallTypeTile({ callType, level, isSelected, onPress }) {
	const { label, description, icon, tone } = CALL_TYPES[callType];

	return (
		<SelectableCard isSelected={isSelected} onPress={onPress} style={styles.callTypeTile}>
			<IconBadge icon={icon} tone={tone} isFilled={isSelected} />
			<View>
				<AppText variant="bodyStrong">{label}</AppText>
				<AppText variant="secondary" color="textMuted">
					{description}
				</AppText>
			</View>
			<View style={styles.callTypeLevel}>
				<AppText variant="caption" color="textMuted">
					Livello {level} su {MAX_DIFFICULTY}
				</AppText>
				<DifficultyMeter level={level} tone={tone} />
			</View>
		</SelectableCard>
	);
}
