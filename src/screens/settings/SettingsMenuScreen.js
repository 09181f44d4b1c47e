import { useState } from 'react';
import { THEME_LABELS } from '../../../constants/themes.js';
import AccountActions from '../../components/account/AccountActions.js';
import ProfileCard from '../../components/settings/ProfileCard.js';
import SettingsRow from '../../components/settings/SettingsRow.js';
import ThemeSheet from '../../components/settings/ThemeSheet.js';
import GroupTitle from '../../components/ui/GroupTitle.js';
import ListGroup from '../../components/ui/ListGroup.js';
import ScreenTitle from '../../components/ui/ScreenTitle.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import { useAppearance } from '../../context/AppearanceContext.js';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useInstalledVoices } from '../../hooks/audio/useInstalledVoices.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { useProfile } from '../../hooks/useProfile.js';
import { formatDecimal } from '../../utils/formatNumber.js';
import { describeSubscriptionStatus } from '../../utils/subscriptionMessages.js';

function describeVoice({ voiceId, speechRate }, voices) {
	const voice = voices.find(({ id }) => id === voiceId);
	return voice ? `${voice.name} · ${formatDecimal(speechRate)}×` : 'Da scegliere';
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
