import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import TimeWheel from '../../components/settings/TimeWheel.js';
import AppButton from '../../components/ui/AppButton.js';
import AppText from '../../components/ui/AppText.js';
import BrandMark from '../../components/ui/BrandMark.js';
import Card from '../../components/ui/Card.js';
import ErrorBanner from '../../components/ui/ErrorBanner.js';
import GroupTitle from '../../components/ui/GroupTitle.js';
import IconBadge from '../../components/ui/IconBadge.js';
import ListGroup from '../../components/ui/ListGroup.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import ToggleRow from '../../components/ui/ToggleRow.js';
import TopBar from '../../components/ui/TopBar.js';
import { PaletteProvider } from '../../context/PaletteContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useReminderSettings } from '../../hooks/settings/useReminderSettings.js';
import { DAILY_REMINDER } from '../../services/dailyReminder.js';
import { layouts } from '../../styles/layouts.js';
import { GRADIENTS, NAVY_PALETTE } from '../../styles/palettes.js';
import { useSettingsStyles } from '../../styles/screens/settingsScreens.js';

/** The notification on a lock screen whose clock shows `time`. It fills the free height. */
function ReminderPreview({ time }) {
	const styles = useSettingsStyles();

	return (
		<PaletteProvider palette={NAVY_PALETTE}>
			<LinearGradient accessible colors={GRADIENTS.navy.colors} style={styles.lockScreen}>
				<AppText variant="display" align="center" style={styles.lockScreenTime}>
					{time}
				</AppText>
				<Card style={layouts.row}>
					<BrandMark />
					<View style={layouts.fill}>
						<AppText variant="secondaryStrong">{DAILY_REMINDER.title}</AppText>
						<AppText variant="secondary">{DAILY_REMINDER.body}</AppText>
					</View>
				</Card>
			</LinearGradient>
		</PaletteProvider>
	);
}

export default function ReminderSettingsScreen() {
	const { linking } = useServices();
	const { isEnabled, isBlocked, selectedTime, setEnabled, selectTime } = useReminderSettings();

	return (
		<ScrollScreen
			header={<TopBar title="Promemoria" />}
			footer={isBlocked && <AppButton label="Apri impostazioni" onPress={() => linking.openSettings()} />}
		>
			<ListGroup>
				<ToggleRow
					leading={<IconBadge icon="notifications" tone="warning" />}
					title="Avvisami ogni giorno"
					description="Una notifica che apre i ripassi"
					isOn={isEnabled}
					onChange={setEnabled}
				/>
			</ListGroup>
			{isBlocked && (
				<ErrorBanner message="Le notifiche di Sciolto sono disattivate. Attivale nelle impostazioni del telefono, poi torna qui." />
			)}
			{isEnabled && (
				<>
					<GroupTitle title="A che ora?" />
					<TimeWheel time={selectedTime} onChange={selectTime} />
				</>
			)}
			<GroupTitle title="Anteprima" />
			<ReminderPreview time={selectedTime} />
		</ScrollScreen>
	);
}
