import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import AppButton from '../../components/ui/AppButton.js';
import ErrorBanner from '../../components/ui/ErrorBanner.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import StatusMessage from '../../components/ui/StatusMessage.js';
import { useSession } from '../../context/SessionContext.js';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { describeTask, SESSION_WRITE_ERROR_MESSAGE } from '../../utils/accountMessages.js';

function FailureActions({ task }) {
	const { deleteAllData, retryTask, signOut } = useSession();
	const { error, runAction } = useAsyncAction((action) => action());

	return (
		<>
			{error && <ErrorBanner message={SESSION_WRITE_ERROR_MESSAGE} />}
			{task.error.code === 'account-not-found' ? (
				<AppButton label="Elimina e ricomincia" variant="danger" onPress={() => runAction(deleteAllData)} />
			) : (
				<AppButton label="Riprova" icon="refresh" onPress={() => runAction(retryTask)} />
			)}
			{['restoreBackup', 'renewSignIn'].includes(task.name) && (
				<AppButton label="Esci" variant="text" onPress={() => runAction(signOut)} />
			)}
		</>
	);
}

/** The progress or the failure of a restore or a deletion. It replaces the navigator, so it cannot be left. */
export default function AccountTaskScreen({ task }) {
	const message = describeTask(task);
	useAnnouncement(message.title);

	useEffect(() => {
		hideSplashScreen();
	}, []);

	return (
		<ScrollScreen footer={task.error && <FailureActions task={task} />}>
			<StatusMessage {...message} isLoading={!task.error} />
		</ScrollScreen>
	);
}
