import { useNavigation } from '@react-navigation/native';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import AppButton from '../ui/AppButton.js';
import OfflineBanner from '../ui/OfflineBanner.js';
import ScreenTitle from '../ui/ScreenTitle.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import StatusMessage from '../ui/StatusMessage.js';

export default function NoPhrasesMessage() {
	const navigation = useNavigation();
	const isOnline = useIsOnline();
	const callButton = (
		<AppButton
			label="Inizia una call"
			icon="call"
			isDisabled={!isOnline}
			onPress={() => navigation.navigate('ScenarioPicker')}
		/>
	);

	return (
		<ScrollScreen footer={callButton}>
			<ScreenTitle title="Ripassi" />
			<OfflineBanner />
			<StatusMessage
				icon="repeat"
				title="Ancora nessuna frase"
				description="Fai una call: gli errori che salvi dal debrief tornano qui, da ridire a voce finché non ti vengono naturali."
			/>
		</ScrollScreen>
	);
}
