import { ENGLISH_LEVELS } from '../../../constants/englishLevels.js';
import IconBadge from '../ui/IconBadge.js';
import OptionRow from '../ui/OptionRow.js';

export default function LevelField({ form, onChange }) {
	return Object.entries(ENGLISH_LEVELS).map(([cefrLevel, { label, description }]) => (
		<OptionRow
			key={cefrLevel}
			leading={<IconBadge text={cefrLevel} isFilled={cefrLevel === form.level} />}
			title={label}
			description={description}
			isSelected={cefrLevel === form.level}
			onPress={() => onChange({ level: cefrLevel })}
		/>
	));
}
