import { useState } from 'react';
import { THEME_LABELS } from '../../../constants/themes.js';
import DeletionDialog from '../../components/account/DeletionDialog.js';
import SignOutDialog from '../../components/account/SignOutDialog.js';
import SettingsRow from '../../components/settings/SettingsRow.js';
import ThemeSheet from '../../components/settings/ThemeSheet.js';
import AppText from '../../components/ui/AppText.js';
import GroupTitle from '../../components/ui/GroupTitle.js';
import IconBadge from '../../components/ui/IconBadge.js';
import ListGroup from '../../components/ui/ListGroup.js';
import ListRow from '../../components/ui/ListRow.js';
import ScalePressable from '../../components/ui/ScalePressable.js';
import ScreenTitle from '../../components/ui/ScreenTitle.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import { useAppearance } from '../../context/AppearanceContext.js';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useInstalledVoices } from '../../hooks/audio/useInstalledVoices.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useAccountStyles } from '../../styles/screens/account.js';
import { formatDecimal } from '../../utils/formatNumber.js';
import { describeSubscriptionStatus } from '../../utils/subscriptionMessages.js';

function describeVoice({ voiceId, speechRate }, voices) {
	const voice = voices.find(({ id }) => id === voiceId);
	return voice ? `${voice.name} · ${formatDecimal(speechRate)}×` : 'Da scegliere';
}

function ProfileCard({ profile, onPress }) {
	return (
		<ListGroup>
			{profile ? (
				<ListRow
					leading={<IconBadge text={profile.level} isFilled />}
					title={profile.role}
					description={`${profile.industry} · ${profile.dailyGoalMin} minuti al giorno`}
					onPress={onPress}
				/>
			) : (
				<ListRow
					leading={<IconBadge icon="person" isFilled />}
					title="Crea il tuo profilo"
					description="Settore, ruolo e livello di inglese"
					onPress={onPress}
				/>
			)}
		</ListGroup>
	);
}

function AccountActions() {
	const styles = useAccountStyles();
	const [openDialogName, setOpenDialogName] = useState(null);
	const closeDialog = () => setOpenDialogName(null);

	return (
		<>
			<ListGroup>
				<ScalePressable onPress={() => setOpenDialogName('signOut')} style={styles.actionRow}>
					<AppText color="accent">Esci</AppText>
				</ScalePressable>
				<ScalePressable onPress={() => setOpenDialogName('deletion')} style={styles.actionRow}>
					<AppText color="danger">Elimina tutti i dati</AppText>
				</ScalePressable>
			</ListGroup>
			{openDialogName === 'signOut' && <SignOutDialog onClose={closeDialog} />}
			{openDialogName === 'deletion' && <DeletionDialog onClose={closeDialog} />}
		</>
	);
}

export default function SettingsMenuScreen({ navigation }) {
	const { config } = useServices();
	const openUrl = useOpenUrl();
	const { profile } = useProfile();
	const { subscription } = useEntitlement();
	const { themeName } = useAppearance();
	const voices = useInstalledVoices();
	const [isThemeSheetOpen, setIsThemeSheetOpen] = useState(false);

	return (
		<ScrollScreen>
			<ScreenTitle title="Impostazioni" />
			<ProfileCard profile={profile} onPress={() => navigation.navigate('ProfileSettings')} />
			<GroupTitle title="Preferenze" />
			<ListGroup>
				<SettingsRow
					icon="volume-high"
					tone="violet"
					title="Voce e velocità"
					value={profile && voices && describeVoice(profile, voices)}
					onPress={() => navigation.navigate('VoiceSettings')}
				/>
				<SettingsRow
					icon="notifications"
					tone="warning"
					title="Promemoria"
					value={profile?.reminderTime ?? 'Disattivato'}
					onPress={() => navigation.navigate('ReminderSettings')}
				/>
				<SettingsRow
					icon="moon"
					title="Tema"
					value={THEME_LABELS[themeName]}
					onPress={() => setIsThemeSheetOpen(true)}
				/>
			</ListGroup>
			<GroupTitle title="Abbonamento e dati" />
			<ListGroup>
				<SettingsRow
					icon="star"
					tone="success"
					title="Abbonamento"
					value={describeSubscriptionStatus(subscription)}
					onPress={() => navigation.navigate('Subscription')}
				/>
				<SettingsRow
					icon="shield-checkmark"
					title="Privacy e dati"
					onPress={() => navigation.navigate('DataSettings')}
				/>
				{config.supportUrl && (
					<SettingsRow
						icon="help-buoy"
						tone="warning"
						title="Assistenza"
						onPress={() => openUrl(config.supportUrl)}
					/>
				)}
				<SettingsRow
					icon="information-circle"
					tone="violet"
					title="Informazioni"
					onPress={() => navigation.navigate('AppInfo')}
				/>
			</ListGroup>
			<AccountActions />
			{isThemeSheetOpen && <ThemeSheet onClose={() => setIsThemeSheetOpen(false)} />}
		</ScrollScreen>
	);
}
