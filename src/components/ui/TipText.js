import { View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import AppIcon from './AppIcon.js';
import AppText from './AppText.js';

export default function TipText({ text, icon = 'bulb', tone = 'warning' }) {
	return (
		<View style={layouts.tightRow}>
			<AppIcon name={icon} size={18} color={tone} />
			<AppText variant="secondary" color="textMuted" style={layouts.fill}>
				{text}
			</AppText>
		</View>
	);
}
