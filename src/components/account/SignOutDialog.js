import { useState } from 'react';
import { useAccountSession } from '../../context/AccountSessionContext.js';
import { useBackupStatus } from '../../hooks/account/useBackupStatus.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { describeActionError, describeErasure } from '../../utils/accountMessages.js';
import ConfirmDialog from '../ui/ConfirmDialog.js';
import ErrorBanner from '../ui/ErrorBanner.js';
import IconBadge from '../ui/IconBadge.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import BackupStatusRow from './BackupStatusRow.js';
import ErasureNotice from './ErasureNotice.js';

// Both steps render one ConfirmDialog in the same position, so its sheet stays open between them.
export default function SignOutDialog({ onClose }) {
	const accountSession = useAccountSession();
	const backupStatus = useBackupStatus();
	const isUploading = backupStatus.status === 'uploading';
	const [isErasing, setIsErasing] = useState(false);
	const signOut = useAsyncAction(isErasing ? accountSession.signOutAndErase : accountSession.signOut);
	const errorBanner = signOut.error && <ErrorBanner message={describeActionError(signOut.error)} />;

	if (isErasing) {
		return (
			<ConfirmDialog
				title="Rimuovere i dati dal telefono?"
				message={describeErasure(backupStatus.status)}
				confirmLabel="Rimuovi ed esci"
				isDestructive
				isConfirmDisabled={isUploading}
				onConfirm={signOut.runAction}
				onCancel={onClose}
			>
				<ErasureNotice backupStatus={backupStatus} />
				{errorBanner}
			</ConfirmDialog>
		);
	}
	return (
		<ConfirmDialog
			title="Uscire da Sciolto?"
			message="I tuoi dati restano su questo telefono: con «Continua» li ritrovi tutti."
			confirmLabel="Esci da Sciolto"
			isConfirmDisabled={isUploading}
			onConfirm={signOut.runAction}
			onCancel={onClose}
		>
			<ListGroup>
				<BackupStatusRow backupStatus={backupStatus} />
				<ListRow
					leading={<IconBadge icon="phone-portrait" tone="danger" size={32} />}
					title="Rimuovi anche i dati"
					description="Se cambi o cedi il telefono"
					onPress={() => setIsErasing(true)}
				/>
			</ListGroup>
			{errorBanner}
		</ConfirmDialog>
	);
}
