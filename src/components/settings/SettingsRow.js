import { View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { useSettingsStyles } from '../../styles/screens/settingsScreens.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import IconBadge from '../ui/IconBadge.js';
import ScalePressable from '../ui/ScalePressable.js';

export default function SettingsRow({ icon, tone, title, value, onPress }) {
	const styles = useSettingsStyles();

	return (
		<ScalePressable onPress={onPress} style={styles.row}>
			<IconBadge icon={icon} tone={tone} size={32} />
			<View style={styles.rowText}>
				<AppText style={layouts.shrink}>{title}</AppText>
				{value && (
					<AppText variant="secondary" color="textMuted" style={layouts.shrink}>
						{value}
					</AppText>
				)}
			</View>
			<AppIcon name="chevron-forward" size={18} color="textMuted" />
		</ScalePressable>
	);
}
