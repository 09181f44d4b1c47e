import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { layouts } from '../../styles/layouts.js';
import { usePaywallStyles } from '../../styles/screens/paywall.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import IconButton from '../ui/IconButton.js';

function getTitle({ confirmation, status }) {
	if (confirmation === 'restore') {
		return 'Abbonamento ripristinato';
	}
	return status === 'trial' ? 'La prova gratuita è iniziata' : 'Il tuo abbonamento è attivo';
}

/** Shows `subscription.confirmation` until the user closes it or leaves the screen. */
export default function PurchaseConfirmation({ description }) {
	const styles = usePaywallStyles();
	const { subscription, entitlementManager } = useEntitlement();
	const { dismissConfirmation } = entitlementManager;
	const title = getTitle(subscription);

	useAnnouncement(title);
	useFocusEffect(useCallback(() => dismissConfirmation, [dismissConfirmation]));

	return (
		<View style={styles.confirmation}>
			<AppIcon name="checkmark-circle" size={22} color="success" />
			<View style={[layouts.fill, layouts.textStack]}>
				<AppText variant="bodyStrong" color="success">
					{title}
				</AppText>
				{description && <AppText variant="secondary">{description}</AppText>}
			</View>
			<IconButton
				icon="close"
				label="Chiudi la conferma"
				size={20}
				color="success"
				onPress={dismissConfirmation}
				style={styles.confirmationCloseButton}
			/>
		</View>
	);
}
