import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { layouts } from '../../styles/layouts.js';
import AppIcon from './AppIcon.js';
import AppText from './AppText.js';

export default function FieldError({ message }) {
	useAnnouncement(message);

	return (
		<View style={layouts.tightRow}>
			<AppIcon name="alert-circle" size={16} color="danger" />
			<AppText variant="secondary" color="danger" style={layouts.fill}>
				{message}
			</AppText>
		</View>
	);
}
