import { useNavigation } from '@react-navigation/native';
import AppButton from './AppButton.js';

/** The next step after a paid request failed with `error`: the Paywall, the consent setting or a retry. */
export default function RetryButton({ error, onRetry }) {
	const navigation = useNavigation();

	if (error.code === 'permission-denied') {
		return <AppButton label="Vedi gli abbonamenti" onPress={() => navigation.navigate('Paywall')} />;
	}
	if (error.code === 'consent-required') {
		return <AppButton label="Apri Privacy e dati" onPress={() => navigation.navigate('DataSettings')} />;
	}
	return <AppButton label="Riprova" icon="refresh" onPress={onRetry} />;
}
