import { ENGLISH_LEVELS } from '../../../constants/englishLevels.js';
import IconBadge from '../ui/IconBadge.js';
import OptionRow from '../ui/OptionRow.js';

export default function LevelField({ form, onChange }) {
	return Object.entries(ENGLISH_LEVELS).map(([level, { label, description }]) => (
		<OptionRow
			key={level}
			leading={<IconBadge text={level} isFilled={level === form.level} />}
			title={label}
			description={description}
			isSelected={level === form.level}
			onPress={() => onChange({ level })}
		/>
	));
}
