import { layouts } from '../../styles/layouts.js';
import RowText from './RowText.js';
import SelectableCard from './SelectableCard.js';
import SelectionMark from './SelectionMark.js';

export default function OptionRow({ role, leading, title, titleTag, description, isSelected, onPress }) {
	return (
		<SelectableCard role={role} isSelected={isSelected} onPress={onPress} style={layouts.row}>
			{leading}
			<RowText title={title} titleTag={titleTag} description={description} />
			<SelectionMark role={role} isSelected={isSelected} />
		</SelectableCard>
	);
}
