import { useState } from 'react';
import AppButton from '../../components/ui/AppButton.js';
import ConfirmDialog from '../../components/ui/ConfirmDialog.js';
import ErrorBanner from '../../components/ui/ErrorBanner.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import StatusMessage from '../../components/ui/StatusMessage.js';
import { useAccountSession } from '../../context/AccountSessionContext.js';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { describeActionError, describeTask } from '../../utils/accountMessages.js';

function FailureActions({ task }) {
	const { deleteAllData, retryTask, signOut } = useAccountSession();
	const { error, runAction } = useAsyncAction((action) => action());
	const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

	function confirmDeletion() {
		setIsConfirmingDeletion(false);
		runAction(deleteAllData);
	}

	return (
		<>
			{error && <ErrorBanner message={describeActionError(error)} />}
			{task.error.code === 'account-not-found' ? (
				<AppButton
					label="Elimina e ricomincia"
					variant="danger"
					onPress={() => setIsConfirmingDeletion(true)}
				/>
			) : (
				<AppButton label="Riprova" icon="refresh" onPress={() => runAction(retryTask)} />
			)}
			{['restoreBackup', 'renewSignIn'].includes(task.name) && (
				<AppButton label="Esci" variant="text" onPress={() => runAction(signOut)} />
			)}
			{isConfirmingDeletion && (
				<ConfirmDialog
					title="Eliminare i dati rimasti qui?"
					message="Sono l’ultima copia di profilo, call, ripassi e progressi. Non si può annullare."
					confirmLabel="Elimina per sempre"
					isDestructive
					onConfirm={confirmDeletion}
					onCancel={() => setIsConfirmingDeletion(false)}
				/>
			)}
		</>
	);
}

/** The progress or the failure of a restore or a deletion. It replaces the navigator, so it cannot be left. */
export default function AccountTaskScreen({ task }) {
	const message = describeTask(task, { isOnline: useIsOnline() });
	useAnnouncement(message.title);

	return (
		<ScrollScreen footer={task.error && <FailureActions task={task} />}>
			<StatusMessage {...message} isLoading={!task.error} />
		</ScrollScreen>
	);
}
