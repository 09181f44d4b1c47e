import { checkPracticePhrases } from '../../domain/debrief/strategy.js';
import AppIcon from '../ui/AppIcon.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import SectionTitle from '../ui/SectionTitle.js';

function PracticePhraseRow({ phrase, isUsed }) {
	const icon = isUsed ? (
		<AppIcon name="checkmark-circle" size={24} color="success" />
	) : (
		<AppIcon name="remove-circle-outline" size={24} color="textMuted" />
	);

	return (
		<ListRow
			leading={icon}
			title={phrase}
			description={isUsed ? 'Usata in questa call' : 'Non usata questa volta'}
			isEnglish
		/>
	);
}

/** Renders nothing for a scenario without practice phrases. */
export default function PracticePhraseList({ detail }) {
	const results = checkPracticePhrases(detail);

	if (results.length === 0) {
		return null;
	}
	return (
		<>
			<SectionTitle title="Le frasi dei tuoi ripassi" />
			<ListGroup>
				{results.map((result) => (
					<PracticePhraseRow key={result.phrase} {...result} />
				))}
			</ListGroup>
		</>
	);
}
