import { useNavigation } from '@react-navigation/native';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import AppButton from '../ui/AppButton.js';
import Card from '../ui/Card.js';
import OfflineBanner from '../ui/OfflineBanner.js';
import StatusMessage from '../ui/StatusMessage.js';

/** An empty state that offers to start a call. */
export default function NoCallsCard({ icon, title, description }) {
	const navigation = useNavigation();
	const isOnline = useIsOnline();

	return (
		<Card>
			<StatusMessage icon={icon} iconSize={72} title={title} description={description} />
			<OfflineBanner />
			<AppButton
				label="Inizia una call"
				icon="call"
				isDisabled={!isOnline}
				onPress={() => navigation.navigate('ScenarioPicker')}
			/>
		</Card>
	);
}
