import { MISTAKE_CATEGORIES } from '../../../constants/mistakeCategories.js';
import { getReplyWindowMs } from '../../domain/call/callRules.js';
import { getCounterpartFirstName } from '../../domain/scenario/counterpart.js';
import { SECOND_MS } from '../../domain/time/units.js';
import { formatCount, formatNumber } from '../../utils/formatNumber.js';
import { capitalizeText, formatList } from '../../utils/formatText.js';
import IconBadge from '../ui/IconBadge.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';

const BADGE_SIZE = 38;

export default function ScenarioConditions({ scenario }) {
	const objectionCount = scenario.hiddenObjections.length;
	const weakPointLabels = scenario.targetWeakPoints.map((category) =>
		MISTAKE_CATEGORIES[category].label.toLowerCase()
	);

	return (
		<ListGroup>
			<ListRow
				leading={<IconBadge icon="eye-off" tone="warning" size={BADGE_SIZE} />}
				title={formatCount(objectionCount, 'obiezione nascosta', 'obiezioni nascoste')}
				description={objectionCount === 1 ? 'Scoprila e rispondi' : 'Scoprile e rispondi'}
			/>
			<ListRow
				leading={<IconBadge icon="timer" size={BADGE_SIZE} />}
				title={`${formatNumber(getReplyWindowMs(scenario.difficulty) / SECOND_MS)} secondi per rispondere`}
				description={`Poi ${getCounterpartFirstName(scenario)} ti incalza`}
			/>
			{weakPointLabels.length > 0 && (
				<ListRow
					leading={<IconBadge icon="locate" tone="success" size={BADGE_SIZE} />}
					title={capitalizeText(formatList(weakPointLabels))}
					description={
						weakPointLabels.length === 1 ? 'Il punto debole su cui lavori' : 'I punti deboli su cui lavori'
					}
				/>
			)}
		</ListGroup>
	);
}
