import { useSession } from '../../context/SessionContext.js';
import { useRecoveryCode } from '../../hooks/account/useRecoveryCode.js';
import AppButton from '../ui/AppButton.js';
import NoticeBanner from '../ui/NoticeBanner.js';
import BackupStatusBanner from './BackupStatusBanner.js';
import RecoveryCodeCard from './RecoveryCodeCard.js';

/** What the user needs before the account is erased from this phone: what would be lost, and the recovery code. */
export default function ErasureNotice() {
	const { account } = useSession();
	const recoveryCode = useRecoveryCode();

	return (
		<>
			{account ? (
				<BackupStatusBanner />
			) : (
				<NoticeBanner icon="warning" tone="warning" message="Quello che non è nel backup andrà perso." />
			)}
			<RecoveryCodeCard recoveryCode={recoveryCode} />
			<AppButton
				label="Salva il codice"
				icon="share-outline"
				variant="secondary"
				isDisabled={recoveryCode.code === null}
				onPress={recoveryCode.shareCode}
			/>
		</>
	);
}
