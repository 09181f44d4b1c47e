import { useIsOnline } from '../../hooks/useIsOnline.js';
import { formatCount } from '../../utils/formatNumber.js';
import { formatList } from '../../utils/formatText.js';
import IconBadge from '../ui/IconBadge.js';
import IconButton from '../ui/IconButton.js';
import ListRow from '../ui/ListRow.js';

const STATUS_ROWS = {
	inactive: {
		icon: 'cloud-offline',
		tone: 'warning',
		title: 'Backup non ancora attivo',
		description: 'Parte con l’abbonamento. Per ora i tuoi dati sono solo su questo telefono.',
	},
	stopped: {
		icon: 'cloud-offline',
		tone: 'warning',
		title: 'Backup fermo',
		description: 'L’abbonamento è passato a un altro account.',
	},
	downloading: {
		icon: 'cloud-download',
		tone: 'accent',
		title: 'Controllo del backup',
		description: 'Cerchiamo novità da altri telefoni.',
	},
	uploading: { icon: 'cloud-upload', tone: 'accent', title: 'Backup in corso' },
	pending: { icon: 'cloud-upload', tone: 'warning', title: 'Backup in attesa' },
	failed: { icon: 'alert-circle', tone: 'danger', title: 'Backup non riuscito' },
	synced: {
		icon: 'cloud-done',
		tone: 'success',
		title: 'Backup aggiornato',
		description: 'C’è tutto, tranne l’audio delle call.',
	},
};

function describeQueuedChanges({ callCount, mistakeCount, otherCount }) {
	const parts = [
		callCount > 0 && formatCount(callCount, 'call', 'call'),
		mistakeCount > 0 && formatCount(mistakeCount, 'frase', 'frasi'),
		otherCount > 0 && formatCount(otherCount, 'modifica', 'modifiche'),
	]
		.filter(Boolean)
		.map((part) => part.replace(' ', '\u00A0'));
	return parts.length === 0 ? null : `Solo su questo telefono: ${formatList(parts)}.`;
}

/** Says whether the backup works, and names what it lacks. `backupStatus` is the result of useBackupStatus. */
export default function BackupStatusRow({ backupStatus: { status, queuedCounts, flushSyncQueue } }) {
	const isOnline = useIsOnline();
	const { icon, tone, title, description } = STATUS_ROWS[status];
	const isWaiting = ['pending', 'failed'].includes(status);
	const sentences = [
		description,
		status !== 'inactive' && describeQueuedChanges(queuedCounts),
		isWaiting && (isOnline ? 'Riprende tra poco.' : 'Riprende appena torna la rete.'),
	];

	return (
		<ListRow
			leading={<IconBadge icon={icon} tone={tone} size={32} />}
			title={title}
			description={sentences.filter(Boolean).join(' ')}
			trailing={
				isWaiting &&
				isOnline && (
					<IconButton icon="refresh" label="Aggiorna il backup" color="accent" onPress={flushSyncQueue} />
				)
			}
		/>
	);
}
