import { useBackupStatus } from '../../hooks/account/useBackupStatus.js';
import { formatCount } from '../../utils/formatNumber.js';
import NoticeBanner from '../ui/NoticeBanner.js';

function getBannerProps({ status, pendingCount }) {
	if (status === 'synced') {
		return { icon: 'cloud-done', tone: 'success', message: 'Il backup è aggiornato.' };
	}
	if (status === 'uploading') {
		return { icon: 'cloud-upload', tone: 'warning', message: 'Backup in corso: aspetta che finisca.' };
	}
	const message =
		status === 'inactive'
			? 'Non c’è un backup: i dati andranno persi.'
			: formatCount(
					pendingCount,
					'modifica non è ancora nel backup e andrà persa.',
					'modifiche non sono ancora nel backup e andranno perse.'
				);
	return { icon: 'warning', tone: 'danger', message };
}

/** Says what would be lost if the open account were erased from this phone now. */
export default function BackupStatusBanner() {
	return <NoticeBanner {...getBannerProps(useBackupStatus())} />;
}
