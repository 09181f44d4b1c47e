import { useNavigation } from '@react-navigation/native';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import BottomSheet from '../ui/BottomSheet.js';
import IconBadge from '../ui/IconBadge.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';

/** The two ways to restore a subscription that is bound to another uid. */
export default function TransferSheet({ onTransfer, onClose }) {
	const navigation = useNavigation();

	function openRecoverySignIn() {
		onClose();
		navigation.navigate('RecoverySignIn');
	}

	return (
		<BottomSheet title="L’abbonamento è su un altro account" onClose={onClose}>
			<AppText color="textMuted">
				Succede quando cambi telefono o reinstalli l’app. Scegli come continuare.
			</AppText>
			<ListGroup>
				<ListRow
					leading={<IconBadge icon="key" isFilled />}
					title="Usa il codice di recupero"
					description="Torni in quell’account, con le tue call e i tuoi progressi"
					onPress={openRecoverySignIn}
				/>
				<ListRow
					leading={<IconBadge icon="swap-horizontal" />}
					title="Sposta qui l’abbonamento"
					description="L’altro account lo perde, e i suoi dati restano lì"
					onPress={onTransfer}
				/>
			</ListGroup>
			<AppButton label="Annulla" variant="text" onPress={onClose} />
		</BottomSheet>
	);
}
