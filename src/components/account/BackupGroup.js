import { useNavigation } from '@react-navigation/native';
import { useBackupStatus } from '../../hooks/account/useBackupStatus.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { formatCount } from '../../utils/formatNumber.js';
import SettingsRow from '../settings/SettingsRow.js';
import IconBadge from '../ui/IconBadge.js';
import IconButton from '../ui/IconButton.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';

const STATUS_ROWS = {
	inactive: {
		icon: 'cloud-offline',
		tone: 'warning',
		title: 'Backup non ancora attivo',
		description: 'Parte con il primo abbonamento, prova gratuita inclusa.',
	},
	synced: {
		icon: 'cloud-done',
		tone: 'success',
		title: 'Backup aggiornato',
		description: 'C’è tutto, tranne l’audio delle call.',
	},
	uploading: { icon: 'cloud-upload', tone: 'accent', title: 'Backup in corso' },
	pending: { icon: 'cloud-upload', tone: 'warning', title: 'Backup in attesa' },
	failed: { icon: 'alert-circle', tone: 'danger', title: 'Backup incompleto' },
};

function describePendingChanges(pendingCount, isOnline) {
	const changes = formatCount(pendingCount, 'modifica', 'modifiche');
	return isOnline ? `${changes} da salvare.` : `${changes} da salvare appena torna la rete.`;
}

export default function BackupGroup() {
	const navigation = useNavigation();
	const isOnline = useIsOnline();
	const { status, pendingCount, flushSyncQueue } = useBackupStatus();
	const { icon, tone, title, description } = STATUS_ROWS[status];
	const canFlush = isOnline && ['pending', 'failed'].includes(status);

	return (
		<ListGroup>
			<ListRow
				leading={<IconBadge icon={icon} tone={tone} size={32} />}
				title={title}
				description={description ?? describePendingChanges(pendingCount, isOnline)}
				trailing={
					canFlush && (
						<IconButton icon="refresh" label="Aggiorna il backup" color="accent" onPress={flushSyncQueue} />
					)
				}
			/>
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
	);
}
