import { useServices } from '../../context/ServicesContext.js';
import { dismissMistake, setMistakeSaved } from '../../services/debriefs.js';
import { useRecordStore } from '../useRecords.js';

export function useMistakeActions(mistake) {
	const { clock, random } = useServices();
	const store = useRecordStore();

	return {
		setSaved: (isSaved) => setMistakeSaved({ store, clock, random, mistake, isSaved }),
		confirmDismissal: () => dismissMistake({ store, clock, mistake }),
	};
}
