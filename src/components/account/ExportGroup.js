import { useServices } from '../../context/ServicesContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { listRepairCards } from '../../domain/records/selectors.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useRecords, useRecordStore } from '../../hooks/useRecords.js';
import { exportData, exportPhrases } from '../../services/account/dataExport.js';
import SettingsRow from '../settings/SettingsRow.js';
import ListGroup from '../ui/ListGroup.js';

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

export default function ExportGroup() {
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
