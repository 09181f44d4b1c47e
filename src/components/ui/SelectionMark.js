import AppIcon from './AppIcon.js';

const ICONS = {
	radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
	checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

export default function SelectionMark({ role = 'radio', isSelected }) {
	return isSelected ? (
		<AppIcon name={ICONS[role].selected} size={25} color="accent" />
	) : (
		<AppIcon name={ICONS[role].unselected} size={25} color="textMuted" />
	);
}
