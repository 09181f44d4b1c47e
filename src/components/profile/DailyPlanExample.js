import { DAILY_GOAL_RANGE } from '../../domain/account/profile.js';
import { formatCount } from '../../utils/formatNumber.js';
import GroupTitle from '../ui/GroupTitle.js';
import IconBadge from '../ui/IconBadge.js';
import ListGroup from '../ui/ListGroup.js';
import MeterRow from '../ui/MeterRow.js';
import ProgressBar from '../ui/ProgressBar.js';

const ACTIVITIES = [
	{ label: 'Call', icon: 'call', tone: 'accent', timeShare: 0.6 },
	{ label: 'Ripassi', icon: 'repeat', tone: 'success', timeShare: 0.2 },
	{ label: 'Allenamenti rapidi', icon: 'flash', tone: 'warning', timeShare: 0.2 },
];
const FULL_BAR_MINUTES = ACTIVITIES[0].timeShare * DAILY_GOAL_RANGE.max;

/** One way to divide `dailyGoalMin`. It sets no rule: the minutes of any activity count towards the goal. */
export default function DailyPlanExample({ dailyGoalMin }) {
	return (
		<>
			<GroupTitle title="Una giornata tipo" />
			<ListGroup>
				{ACTIVITIES.map(({ label, icon, tone, timeShare }) => {
					const minutes = Math.round(timeShare * dailyGoalMin);
					return (
						<MeterRow
							key={label}
							leading={<IconBadge icon={icon} tone={tone} />}
							label={label}
							valueText={formatCount(minutes, 'minuto', 'minuti')}
						>
							<ProgressBar progress={minutes / FULL_BAR_MINUTES} tone={tone} />
						</MeterRow>
					);
				})}
			</ListGroup>
		</>
	);
}
