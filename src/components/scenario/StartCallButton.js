import { useNavigation } from '@react-navigation/native';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import AppButton from '../ui/AppButton.js';

export default function StartCallButton({ variant }) {
	const navigation = useNavigation();
	const isOnline = useIsOnline();

	return (
		<AppButton
			label="Inizia una call"
			icon="call"
			variant={variant}
			isDisabled={!isOnline}
			onPress={() => navigation.navigate('ScenarioPicker')}
		/>
	);
}
