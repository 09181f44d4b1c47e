import { CALL_TYPES } from '../../../constants/callTypes.js';
import { MISTAKE_CATEGORIES } from '../../../constants/mistakeCategories.js';
import { MISTAKE_PATTERNS } from '../../../constants/mistakePatterns.js';
import { getReplyWindowMs } from '../../domain/call/callRules.js';
import { getCounterpartFirstName } from '../../domain/scenario/counterpart.js';
import { SECOND_MS } from '../../domain/time/units.js';
import { formatNumber } from '../../utils/formatNumber.js';
import IconBadge from '../ui/IconBadge.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import SectionTitle from '../ui/SectionTitle.js';

const BADGE_SIZE = 38;

function listWeakPointLabels({ targetPatternIds, targetWeakPoints }) {
	return targetPatternIds.length > 0
		? targetPatternIds.map((patternId) => MISTAKE_PATTERNS[patternId].title)
		: targetWeakPoints.map((category) => MISTAKE_CATEGORIES[category].label);
}

export default function ScenarioConditions({ scenario }) {
	const { label, icon, tone } = CALL_TYPES[scenario.callType];
	const weakPointLabels = listWeakPointLabels(scenario);

	return (
		<>
			<SectionTitle title="Che cosa ti aspetta" />
			<ListGroup>
				<ListRow
					leading={<IconBadge icon={icon} tone={tone} size={BADGE_SIZE} />}
					title={label}
					description="Servono almeno 2 minuti per avere il debrief"
				/>
				<ListRow
					leading={<IconBadge icon="timer" tone="warning" size={BADGE_SIZE} />}
					title={`${formatNumber(getReplyWindowMs(scenario.difficulty) / SECOND_MS)} secondi per rispondere`}
					description={`Poi ${getCounterpartFirstName(scenario)} ti incalza`}
				/>
				{weakPointLabels.length > 0 && (
					<ListRow
						leading={<IconBadge icon="locate" tone="success" size={BADGE_SIZE} />}
						title={weakPointLabels.length === 1 ? 'Alleni un punto debole' : 'Alleni i tuoi punti deboli'}
						description={weakPointLabels.join('\n')}
					/>
				)}
			</ListGroup>
		</>
	);
}
