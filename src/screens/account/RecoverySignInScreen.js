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
import { useRecoveryForm } from '../../hooks/account/useRecoveryForm.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useAccountStyles } from '../../styles/screens/account.js';
import { describeRecoveryCodeError, describeRecoveryError } from '../../utils/accountMessages.js';

export default function RecoverySignInScreen() {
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
				subtitle="Scrivi o incolla il codice che hai salvato: riportiamo qui profilo, call, ripassi e progressi."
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
			{form.isConfirming && (
				<ConfirmDialog
					title="Sostituire l’account?"
					message="Su questo telefono c’è già un altro account. Lo rimuoviamo da qui, registrazioni comprese: per riaprirlo servirà il suo codice."
					confirmLabel="Sostituisci"
					isDestructive
					onConfirm={form.confirmReplacement}
					onCancel={form.cancelReplacement}
				>
					<ErasureNotice />
				</ConfirmDialog>
			)}
		</ScrollScreen>
	);
}
