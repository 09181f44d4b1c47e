import { useNavigation } from '@react-navigation/native';
import ConsentNotice from '../../components/profile/ConsentNotice.js';
import AppButton from '../../components/ui/AppButton.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import TopBar from '../../components/ui/TopBar.js';
import { AI_CONSENT_VERSION } from '../../domain/account/profile.js';
import { useProfile } from '../../hooks/useProfile.js';

export default function AiConsentScreen() {
	const navigation = useNavigation();
	const { saveProfile } = useProfile();

	const footer = (
		<>
			<AppButton label="Accetto" onPress={() => saveProfile({ aiConsentVersion: AI_CONSENT_VERSION })} />
			<AppButton label="Non ora" variant="text" onPress={navigation.goBack} />
		</>
	);

	return (
		<ScrollScreen header={<TopBar exitType="close" />} footer={footer}>
			<ConsentNotice />
		</ScrollScreen>
	);
}
