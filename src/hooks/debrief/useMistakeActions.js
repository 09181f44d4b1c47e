import { useServices } from '../../context/ServicesContext.js';
import { dismissMistake } from '../../services/debriefs.js';
import { setMistakeSaved } from '../../services/repairs.js';
import { useRecordStore } from '../useRecords.js';

export function useMistakeActions(mistake) {
	const { clock, random } = useServices();
	const recordStore = useRecordStore();

	return {
		setSaved: (isSaved) => setMistakeSaved({ recordStore, clock, random, mistake, isSaved }),
		confirmDismissal: () => dismissMistake({ recordStore, clock, mistake }),
	};
}
