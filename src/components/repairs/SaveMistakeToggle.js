import { useServices } from '../../context/ServicesContext.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { setMistakeSaved } from '../../services/repairs.js';
import ToggleRow from '../ui/ToggleRow.js';

/** A row whose switch adds `mistake`, a stored mistake of a call, to the repairs or removes it. */
export default function SaveMistakeToggle({ mistake }) {
	const { clock, random } = useServices();
	const recordStore = useRecordStore();

	return (
		<ToggleRow
			title="Salva nei ripassi"
			switchLabel={`Salva nei ripassi: ${mistake.native}`}
			isOn={mistake.saved}
			onChange={(isSaved) => setMistakeSaved({ recordStore, clock, random, mistake, isSaved })}
		/>
	);
}
