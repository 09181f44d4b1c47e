import { useSyncExternalStore } from 'react';
import AiConsentRow from '../../components/account/AiConsentRow.js';
import BackupStatusRow from '../../components/account/BackupStatusRow.js';
import ExportGroup from '../../components/account/ExportGroup.js';
import SettingsRow from '../../components/settings/SettingsRow.js';
import AppText from '../../components/ui/AppText.js';
import GroupTitle from '../../components/ui/GroupTitle.js';
import ListGroup from '../../components/ui/ListGroup.js';
import NoticeBanner from '../../components/ui/NoticeBanner.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import TopBar from '../../components/ui/TopBar.js';
import { useBackupStatus } from '../../hooks/account/useBackupStatus.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { formatCount } from '../../utils/formatNumber.js';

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
