import BackupStatusRow from '../../components/account/BackupStatusRow.js';
import RecoveryCodeCard from '../../components/account/RecoveryCodeCard.js';
import AppButton from '../../components/ui/AppButton.js';
import { SHARE_ICON } from '../../components/ui/AppIcon.js';
import IconBadge from '../../components/ui/IconBadge.js';
import ListGroup from '../../components/ui/ListGroup.js';
import ListRow from '../../components/ui/ListRow.js';
import ScreenTitle from '../../components/ui/ScreenTitle.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import TopBar from '../../components/ui/TopBar.js';
import { useBackupStatus } from '../../hooks/account/useBackupStatus.js';
import { useRecoveryCode } from '../../hooks/account/useRecoveryCode.js';
import { useProfile } from '../../hooks/useProfile.js';

export default function RecoveryCodeScreen() {
	const recoveryCode = useRecoveryCode();
	const backupStatus = useBackupStatus();
	const { profile, saveProfile } = useProfile();

	function saveCode() {
		recoveryCode.shareCode();
		if (profile) {
			saveProfile({ hasSeenRecoveryPrompt: true });
		}
	}

	const footer = (
		<AppButton
			label="Salva il codice"
			icon={SHARE_ICON}
			isDisabled={recoveryCode.code === null}
			onPress={saveCode}
		/>
	);

	return (
		<ScrollScreen header={<TopBar />} footer={footer}>
			<ScreenTitle
				title="Il tuo codice di recupero"
				subtitle="Niente nome, niente e-mail: solo questo codice riapre il tuo account."
			/>
			<RecoveryCodeCard recoveryCode={recoveryCode} />
			<ListGroup>
				<BackupStatusRow backupStatus={backupStatus} />
				<ListRow
					leading={<IconBadge icon="phone-portrait" size={32} />}
					title="Su un nuovo telefono"
					description="Tocca «Ho già un account» e riprendi quello che è nel backup."
				/>
				<ListRow
					leading={<IconBadge icon="lock-closed" tone="violet" size={32} />}
					title="Tienilo per te"
					description="Chi ha il codice può leggere ed eliminare i tuoi dati. Conservalo come una password."
				/>
			</ListGroup>
		</ScrollScreen>
	);
}
