import { DRILL_MODES } from '../../../constants/drillModes.js';
import SessionSummary from '../answer/SessionSummary.js';
import AppButton from '../ui/AppButton.js';
import PhraseSection from '../ui/PhraseSection.js';

const MIN_HIGH_SCORE = 8;
const MIN_MEDIUM_SCORE = 5;
const HIGH_SCORE_TITLES = { quickReply: 'Che prontezza', chunk: 'Le hai in tasca', ear: 'Buon orecchio' };

function getTitle({ mode, correct }) {
	if (correct >= MIN_HIGH_SCORE) {
		return HIGH_SCORE_TITLES[mode];
	}
	return correct >= MIN_MEDIUM_SCORE ? 'Ci sei quasi' : 'Un passo alla volta';
}

/**
 * Lists the missed items of a finished `session`, or all of them when none was missed.
 * `describeItem(item)` returns a phrase of PhraseSection.
 */
export default function DrillSummary({ session, detail, describeItem }) {
	const { record, items, missedItems, restartSession } = session;
	const hasMissedItems = missedItems.length > 0;
	const phrases = (hasMissedItems ? missedItems : items).map(describeItem);

	return (
		<SessionSummary
			correctCount={record.correct}
			itemCount={record.items}
			title={getTitle(record)}
			subtitle={[DRILL_MODES[record.mode].label, detail].filter(Boolean).join(' · ')}
			secondaryAction={
				<AppButton label={`Altre ${record.items} frasi`} variant="text" onPress={restartSession} />
			}
		>
			<PhraseSection title={hasMissedItems ? 'Da riascoltare' : 'Tutte giuste'} phrases={phrases} />
		</SessionSummary>
	);
}
