import { useRecoveryCode } from '../../hooks/account/useRecoveryCode.js';
import AppButton from '../ui/AppButton.js';
import { SHARE_ICON } from '../ui/AppIcon.js';
import ListGroup from '../ui/ListGroup.js';
import BackupStatusRow from './BackupStatusRow.js';
import RecoveryCodeCard from './RecoveryCodeCard.js';

/**
 * What the user needs before the account is erased from this phone: what the backup lacks, and the recovery code.
 * `backupStatus` is null for an account that is signed out.
 */
export default function ErasureNotice({ backupStatus }) {
	const recoveryCode = useRecoveryCode();

	return (
		<>
			{backupStatus && (
				<ListGroup>
					<BackupStatusRow backupStatus={backupStatus} />
				</ListGroup>
			)}
			<RecoveryCodeCard recoveryCode={recoveryCode} />
			<AppButton
				label="Salva il codice"
				icon={SHARE_ICON}
				variant="secondary"
				isDisabled={recoveryCode.code === null}
				onPress={recoveryCode.shareCode}
			/>
		</>
	);
}
