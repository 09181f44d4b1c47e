import { View } from 'react-native';
import { usePaywallStyles } from '../../styles/screens/paywall.js';
import LegalLinks from '../ui/LegalLinks.js';
import RestoreButton from './RestoreButton.js';

export default function PaywallLinks({ purchaseFlow }) {
	const styles = usePaywallStyles();

	return (
		<View style={styles.links}>
			<RestoreButton purchaseFlow={purchaseFlow} />
			<LegalLinks />
		</View>
	);
}
