import { useState } from 'react';
import { useAccountStyles } from '../../styles/screens/account.js';
import AppText from '../ui/AppText.js';
import ListGroup from '../ui/ListGroup.js';
import ScalePressable from '../ui/ScalePressable.js';
import DeletionDialog from './DeletionDialog.js';
import SignOutDialog from './SignOutDialog.js';

export default function AccountActions() {
	const styles = useAccountStyles();
	const [openDialogName, setOpenDialogName] = useState(null);
	const closeDialog = () => setOpenDialogName(null);

	return (
		<>
			<ListGroup>
				<ScalePressable onPress={() => setOpenDialogName('signOut')} style={styles.actionRow}>
					<AppText color="accent">Esci</AppText>
				</ScalePressable>
				<ScalePressable onPress={() => setOpenDialogName('deletion')} style={styles.actionRow}>
					<AppText color="danger">Elimina tutti i dati</AppText>
				</ScalePressable>
			</ListGroup>
			{openDialogName === 'signOut' && <SignOutDialog onClose={closeDialog} />}
			{openDialogName === 'deletion' && <DeletionDialog onClose={closeDialog} />}
		</>
	);
}
