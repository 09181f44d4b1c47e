import IconBadge from '../ui/IconBadge.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import SectionTitle from '../ui/SectionTitle.js';
import { CHART_METRICS } from './chartMetrics.js';
import NoCallsCard from './NoCallsCard.js';

/** Replaces the charts until the first scored call. */
export default function ProgressIntroduction() {
	return (
		<>
			<NoCallsCard
				icon="trending-up"
				title="Ancora nessun dato"
				description="I grafici partono dalla prima call di 2 minuti in cui dici almeno 20 parole."
			/>
			<SectionTitle title="Che cosa misuriamo" />
			<ListGroup>
				{CHART_METRICS.map(({ name, label, description, icon, tone }) => (
					<ListRow
						key={name}
						leading={<IconBadge icon={icon} tone={tone} />}
						title={label}
						description={description}
					/>
				))}
			</ListGroup>
		</>
	);
}
