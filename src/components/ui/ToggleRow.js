import { Switch } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import ListRow from './ListRow.js';

export default function ToggleRow({ title, switchLabel = title, isOn, onChange, ...rowProps }) {
	const colors = usePalette();

	return (
		<ListRow
			title={title}
			trailing={
				<Switch
					// The native switch ignores aria-label.
					accessibilityLabel={switchLabel}
					value={isOn}
					onValueChange={onChange}
					thumbColor={colors.onFill}
					trackColor={{ true: colors.buttonFill, false: colors.textMuted }}
				/>
			}
			{...rowProps}
		/>
	);
}
