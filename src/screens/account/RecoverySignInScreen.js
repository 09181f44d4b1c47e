import ErasureNotice from '../../components/account/ErasureNotice.js';
import AppButton from '../../components/ui/AppButton.js';
import AppText from '../../components/ui/AppText.js';
import ConfirmDialog from '../../components/ui/ConfirmDialog.js';
import ErrorBanner from '../../components/ui/ErrorBanner.js';
import OfflineBanner from '../../components/ui/OfflineBanner.js';
import ScreenTitle from '../../components/ui/ScreenTitle.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import TextField from '../../components/ui/TextField.js';
import TopBar from '../../components/ui/TopBar.js';
import { useAccountSession } from '../../context/AccountSessionContext.js';
import { useBackupStatus } from '../../hooks/account/useBackupStatus.js';
import { useRecoveryForm } from '../../hooks/account/useRecoveryForm.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useAccountStyles } from '../../styles/screens/account.js';
import {
	describeErasure,
	describeRecoveryCodeError,
	describeRecoveryError,
} from '../../utils/accountMessages.js';

function ReplacementDialog({ form, backupStatus }) {
	return (
		<ConfirmDialog
			title="Sostituire l’account?"
			message={`Rimuoviamo l’account che è ora su questo telefono. ${describeErasure(backupStatus?.status)}`}
			confirmLabel="Sostituisci"
			isDestructive
			isConfirmDisabled={backupStatus?.status === 'uploading'}
			onConfirm={form.confirmReplacement}
			onCancel={form.cancelReplacement}
		>
			<ErasureNotice backupStatus={backupStatus} />
		</ConfirmDialog>
	);
}

// Only an open account has a backup status.
function OpenAccountReplacementDialog({ form }) {
	return <ReplacementDialog form={form} backupStatus={useBackupStatus()} />;
}

export default function RecoverySignInScreen() {
	const { account } = useAccountSession();
	const styles = useAccountStyles();
	const isOnline = useIsOnline();
	const form = useRecoveryForm();

	const footer = (
		<>
			{form.requestError && <ErrorBanner message={describeRecoveryError(form.requestError)} />}
			<AppButton
				label="Recupera i dati"
				isDisabled={!isOnline}
				isLoading={form.isPending}
				onPress={form.submitCode}
			/>
		</>
	);

	return (
		<ScrollScreen header={<TopBar />} footer={footer}>
			<ScreenTitle
				title="Ritrova i tuoi dati"
				subtitle="Scrivi o incolla il codice di recupero. Se l’account ha un backup, lo riportiamo qui."
			/>
			<OfflineBanner message="Sei offline. Per recuperare i dati serve la rete." />
			<TextField
				label="Codice di recupero"
				placeholder="XXXXX-XXXXX-XXXXX-XXXXX-XXXXX-XXXXX"
				value={form.codeText}
				errorMessage={describeRecoveryCodeError(form.fieldErrorCode)}
				readOnly={form.isPending || form.isConfirming}
				multiline
				autoCapitalize="characters"
				autoComplete="off"
				autoCorrect={false}
				returnKeyType="done"
				submitBehavior="blurAndSubmit"
				onChangeText={form.changeCodeText}
				onSubmitEditing={form.submitCode}
				style={styles.codeInput}
			/>
			<AppText variant="secondary" color="textMuted">
				Maiuscole, spazi e trattini non contano. Sul vecchio telefono trovi il codice in Impostazioni ›
				Privacy e dati.
			</AppText>
			{form.isConfirming &&
				(account ? (
					<OpenAccountReplacementDialog form={form} />
				) : (
					<ReplacementDialog form={form} backupStatus={null} />
				))}
		</ScrollScreen>
	);
}
