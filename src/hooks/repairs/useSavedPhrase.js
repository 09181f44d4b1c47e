import { useServices } from '../../context/ServicesContext.js';
import { getSavedPhrase } from '../../domain/records/selectors.js';
import { setPhraseSaved } from '../../services/repairs.js';
import { useRecords, useRecordStore } from '../useRecords.js';

/** Whether `phrase`, as `setPhraseSaved` takes it, is in the repairs. */
export function useSavedPhrase(phrase) {
	const { clock, random } = useServices();
	const recordStore = useRecordStore();
	const storedPhrase = useRecords(getSavedPhrase, phrase.native);

	return {
		isSaved: storedPhrase?.saved ?? false,
		setSaved: (isSaved) => setPhraseSaved({ recordStore, clock, random, phrase, isSaved }),
	};
}
