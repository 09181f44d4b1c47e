import { View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';

export default function DrillTip({ text }) {
	return (
		<View style={layouts.tightRow}>
			<AppIcon name="bulb" size={18} color="warning" />
			<AppText variant="secondary" color="textMuted" style={layouts.fill}>
				{text}
			</AppText>
		</View>
	);
}
