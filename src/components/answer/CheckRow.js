import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { layouts } from '../../styles/layouts.js';
import AppIcon from '../ui/AppIcon.js';
import ListRow from '../ui/ListRow.js';

const ICON_SIZE = 26;
const ICONS_BY_STATUS = {
	passed: { name: 'checkmark-circle', color: 'success' },
	failed: { name: 'close-circle', color: 'danger' },
	warning: { name: 'alert-circle', color: 'warning' },
	neutral: { name: 'remove-circle', color: 'textMuted' },
};

/** One finding about an answer or a call, for a ListGroup. `status` is 'pending' or a key of ICONS_BY_STATUS. */
export default function CheckRow({ status, ...textProps }) {
	const colors = usePalette();
	const indicator = (
		<View style={[layouts.centered, { width: ICON_SIZE }]}>
			{status === 'pending' ? (
				<ActivityIndicator color={colors.accent} />
			) : (
				<AppIcon size={ICON_SIZE} {...ICONS_BY_STATUS[status]} />
			)}
		</View>
	);

	return <ListRow leading={indicator} {...textProps} />;
}
