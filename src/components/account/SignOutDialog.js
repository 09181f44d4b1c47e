import { useState } from 'react';
import { useSession } from '../../context/SessionContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { SESSION_WRITE_ERROR_MESSAGE } from '../../utils/accountMessages.js';
import ConfirmDialog from '../ui/ConfirmDialog.js';
import ErrorBanner from '../ui/ErrorBanner.js';
import IconBadge from '../ui/IconBadge.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import ErasureNotice from './ErasureNotice.js';

// Both steps render one ConfirmDialog in the same position, so its Modal stays open between them.
export default function SignOutDialog({ onClose }) {
	const session = useSession();
	const [isErasing, setIsErasing] = useState(false);
	const signOut = useAsyncAction(isErasing ? session.signOutAndErase : session.signOut);
	const errorBanner = signOut.error && <ErrorBanner message={SESSION_WRITE_ERROR_MESSAGE} />;

	if (isErasing) {
		return (
			<ConfirmDialog
				title="Rimuovere i dati dal telefono?"
				message="Potrai riprenderli dal backup solo con questo codice. L’audio delle call non è nel backup."
				confirmLabel="Rimuovi ed esci"
				isDestructive
				onConfirm={signOut.runAction}
				onCancel={onClose}
			>
				<ErasureNotice />
				{errorBanner}
			</ConfirmDialog>
		);
	}
	return (
		<ConfirmDialog
			title="Uscire da Sciolto?"
			message="I tuoi dati restano su questo telefono: con «Continua» riprendi da dove eri."
			confirmLabel="Esci da Sciolto"
			onConfirm={signOut.runAction}
			onCancel={onClose}
		>
			<ListGroup>
				<ListRow
					leading={<IconBadge icon="phone-portrait" tone="danger" />}
					title="Rimuovi anche i dati"
					description="Se cambi o cedi il telefono"
					onPress={() => setIsErasing(true)}
				/>
			</ListGroup>
			{errorBanner}
		</ConfirmDialog>
	);
}
