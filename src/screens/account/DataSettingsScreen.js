import AiConsentRow from '../../components/account/AiConsentRow.js';
import BackupGroup from '../../components/account/BackupGroup.js';
import ExportGroup from '../../components/account/ExportGroup.js';
import UnreadableRecordsBanner from '../../components/account/UnreadableRecordsBanner.js';
import SettingsRow from '../../components/settings/SettingsRow.js';
import AppText from '../../components/ui/AppText.js';
import GroupTitle from '../../components/ui/GroupTitle.js';
import ListGroup from '../../components/ui/ListGroup.js';
import ScrollScreen from '../../components/ui/ScrollScreen.js';
import TopBar from '../../components/ui/TopBar.js';

export default function DataSettingsScreen({ navigation }) {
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
			<BackupGroup />
			<GroupTitle title="Esporta" />
			<ExportGroup />
			<AppText variant="caption" color="textMuted">
				I file esportati contengono testo generato da un’AI.
			</AppText>
		</ScrollScreen>
	);
}
