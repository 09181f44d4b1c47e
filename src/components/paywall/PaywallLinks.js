import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { usePaywallStyles } from '../../styles/screens/paywall.js';
import AppText from '../ui/AppText.js';
import ConfirmDialog from '../ui/ConfirmDialog.js';
import IconBadge from '../ui/IconBadge.js';
import LegalLinks from '../ui/LegalLinks.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import ScalePressable from '../ui/ScalePressable.js';

/** The two ways to restore a subscription that is bound to another uid. */
function TransferDialog({ onTransfer, onClose }) {
	const navigation = useNavigation();

	function openRecoverySignIn() {
		onClose();
		navigation.navigate('RecoverySignIn');
	}

	return (
		<ConfirmDialog
			title="L’abbonamento è su un altro account"
			message="Succede quando cambi telefono o reinstalli l’app. Se lo sposti qui, l’altro account lo perde ma conserva i suoi dati."
			confirmLabel="Sposta qui l’abbonamento"
			onConfirm={onTransfer}
			onCancel={onClose}
		>
			<ListGroup>
				<ListRow
					leading={<IconBadge icon="key" isFilled />}
					title="Usa il codice di recupero"
					description="Torni in quell’account, con le tue call e i tuoi progressi"
					onPress={openRecoverySignIn}
				/>
			</ListGroup>
		</ConfirmDialog>
	);
}

export default function PaywallLinks({ purchaseFlow }) {
	const { pendingAction, outcome, startRestore, confirmTransfer, clearOutcome } = purchaseFlow;
	const styles = usePaywallStyles();
	const colors = usePalette();
	const isRestoring = pendingAction === 'restore';

	return (
		<View style={styles.links}>
			<ScalePressable
				aria-busy={isRestoring}
				disabled={pendingAction !== null}
				onPress={startRestore}
				style={styles.restoreButton}
			>
				{isRestoring && <ActivityIndicator color={colors.accent} />}
				<AppText variant="captionStrong" color="accent">
					Ripristina acquisti
				</AppText>
			</ScalePressable>
			<LegalLinks />
			{outcome?.name === 'transferOffered' && (
				<TransferDialog onTransfer={confirmTransfer} onClose={clearOutcome} />
			)}
		</View>
	);
}
