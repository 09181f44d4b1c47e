import { View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import AppIcon from './AppIcon.js';
import AppText from './AppText.js';

export default function TipText({ text }) {
	return (
		<View style={layouts.tightRow}>
			<AppIcon name="bulb" size={18} color="warning" />
			<AppText variant="secondary" color="textMuted" style={layouts.fill}>
				{text}
			</AppText>
		</View>
	);
}
