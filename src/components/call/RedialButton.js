import { useNavigation } from '@react-navigation/native';
import { getCounterpartFirstName } from '../../domain/scenario/counterpart.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import AppButton from '../ui/AppButton.js';

export default function RedialButton({ scenario }) {
	const navigation = useNavigation();
	const isOnline = useIsOnline();

	return (
		<AppButton
			label={`Richiama ${getCounterpartFirstName(scenario)}`}
			icon="call"
			isDisabled={!isOnline}
			onPress={() => navigation.replace('Call', { scenario })}
		/>
	);
}
