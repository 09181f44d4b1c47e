import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import BackupStatusRow from '../../components/account/BackupStatusRow.js';
import SettingsRow from '../../components/settings/SettingsRow.js';
import AppText from '../../components/ui/AppText.js';
import GroupTitle from '../../components/ui/GroupTitle.js';
import ListGroup from '../../components/ui/ListGroup.js';
import ListRow from '../../components/ui/ListRow.js';
import NoticeBanner from '../../components/ui/NoticeBanner.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import ToggleRow from '../../components/ui/ToggleRow.js';
import TopBar from '../../components/ui/TopBar.js';
import { useServices } from '../../context/ServicesContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { AI_CONSENT_VERSION, hasAiConsent } from '../../domain/account/profile.js';
import { listRepairCards } from '../../domain/records/selectors.js';
import { useBackupStatus } from '../../hooks/account/useBackupStatus.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useRecords, useRecordStore } from '../../hooks/useRecords.js';
import { exportData, exportPhrases } from '../../services/account/dataExport.js';
import { useAccountStyles } from '../../styles/screens/account.js';
import { formatCount } from '../../utils/formatNumber.js';
import { formatList } from '../../utils/formatText.js';

function UnreadableRecordsBanner() {
	const recordStore = useRecordStore();
	const recordCount = useSyncExternalStore(recordStore.subscribe, recordStore.countUnreadableRecords);

	if (recordCount === 0) {
		return null;
	}
	return (
		<NoticeBanner
			icon="warning"
			tone="warning"
			message={`Non riusciamo a leggere ${formatCount(recordCount, 'elemento salvato', 'elementi salvati')}. Il contenuto resta sul telefono e nell’esportazione di tutti i dati.`}
		/>
	);
}

const CONSENT_TITLE = 'Consenso all’uso dell’AI';

function describeConsent(profile, aiProviderNames) {
	const description = `Per risponderti e correggerti inviamo voce, trascrizioni, profilo e i testi che scrivi ai servizi AI: ${formatList(aiProviderNames)}.`;
	if (!profile) {
		return `Te lo chiediamo prima della prossima call. ${description}`;
	}
	return hasAiConsent(profile) ? description : `${description} Senza consenso, call e debrief sono in pausa.`;
}

function AiConsentRow() {
	const styles = useAccountStyles();
	const { config } = useServices();
	const { profile, saveProfile } = useProfile();

	function saveConsent(hasConsented) {
		saveProfile({ aiConsentVersion: hasConsented ? AI_CONSENT_VERSION : null });
	}

	// Without `profile` there is no switch: saving the consent alone would create one that has no industry or role.
	return (
		<View>
			{profile ? (
				<ToggleRow title={CONSENT_TITLE} isOn={hasAiConsent(profile)} onChange={saveConsent} />
			) : (
				<ListRow title={CONSENT_TITLE} />
			)}
			<AppText variant="secondary" color="textMuted" style={styles.consentDescription}>
				{describeConsent(profile, config.aiProviderNames)}
			</AppText>
		</View>
	);
}

function ExportRow({ exportFile, formatLabel, ...rowProps }) {
	const { clock, sharing } = useServices();
	const recordStore = useRecordStore();
	const showErrorToast = useErrorToast();
	const { isPending, runAction } = useAsyncAction(() =>
		exportFile({ clock, sharing, recordStore }).catch((error) =>
			showErrorToast('Esportazione non riuscita. Libera spazio sul telefono e riprova.', error)
		)
	);

	return (
		<SettingsRow
			{...rowProps}
			tone="success"
			value={isPending ? 'In corso…' : formatLabel}
			onPress={runAction}
		/>
	);
}

function ExportGroup() {
	const hasPhrases = useRecords(listRepairCards).length > 0;

	return (
		<ListGroup>
			<ExportRow icon="archive" title="Tutti i dati" formatLabel="JSON" exportFile={exportData} />
			{hasPhrases && (
				<ExportRow
					icon="grid"
					title="Le tue frasi"
					formatLabel="CSV per Anki o Excel"
					exportFile={exportPhrases}
				/>
			)}
		</ListGroup>
	);
}

export default function DataSettingsScreen({ navigation }) {
	const backupStatus = useBackupStatus();

	return (
		<ScrollScreen header={<TopBar title="Privacy e dati" />}>
			<UnreadableRecordsBanner />
			<ListGroup>
				<AiConsentRow />
				<SettingsRow
					icon="shield-checkmark"
					title="Informativa sulla privacy"
					onPress={() => navigation.navigate('Legal', { documentName: 'privacy' })}
				/>
			</ListGroup>
			<GroupTitle title="Backup e recupero" />
			<ListGroup>
				<BackupStatusRow backupStatus={backupStatus} />
				<SettingsRow
					icon="key"
					title="Codice di recupero"
					onPress={() => navigation.navigate('RecoveryCode')}
				/>
				<SettingsRow
					icon="swap-horizontal"
					title="Usa un altro codice"
					onPress={() => navigation.navigate('RecoverySignIn')}
				/>
			</ListGroup>
			<GroupTitle title="Esporta" />
			<ExportGroup />
			<AppText variant="caption" color="textMuted">
				I file esportati contengono testo generato da un’AI. L’audio delle call non è incluso.
			</AppText>
		</ScrollScreen>
	);
}
