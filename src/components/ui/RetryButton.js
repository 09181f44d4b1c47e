import { useNavigation } from '@react-navigation/native';
import AppButton from './AppButton.js';

/** The next step after a paid request failed with `error`: the Paywall when it was refused, otherwise a retry. */
export default function RetryButton({ error, onRetry }) {
	const navigation = useNavigation();

	if (error.code === 'permission-denied') {
		return <AppButton label="Vedi gli abbonamenti" onPress={() => navigation.navigate('Paywall')} />;
	}
	return <AppButton label="Riprova" icon="refresh" onPress={onRetry} />;
}
