import { useSavedPhrase } from '../../hooks/repairs/useSavedPhrase.js';
import ToggleRow from '../ui/ToggleRow.js';

/** A row whose switch adds `phrase`, as `setPhraseSaved` takes it, to the repairs or removes it. */
export default function SavePhraseToggle({ phrase }) {
	const { isSaved, setSaved } = useSavedPhrase(phrase);

	return (
		<ToggleRow
			title="Salva nei ripassi"
			switchLabel={`Salva nei ripassi: ${phrase.native}`}
			isOn={isSaved}
			onChange={setSaved}
		/>
	);
}
