import { CALL_TYPES } from '../../../constants/callTypes.js';
import { MAX_DIFFICULTY } from '../../../constants/difficulty.js';
import { getDifficulty } from '../../domain/debrief/difficulty.js';
import { listDifficulties } from '../../domain/records/selectors.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useProgressStyles } from '../../styles/screens/progress.js';
import DifficultyMeter from '../metrics/DifficultyMeter.js';
import Card from '../ui/Card.js';
import IconBadge from '../ui/IconBadge.js';
import SectionTitle from '../ui/SectionTitle.js';
import InlineMeterRow from './InlineMeterRow.js';

export default function DifficultySection({ profile }) {
	const styles = useProgressStyles();
	const difficulties = useRecords(listDifficulties);

	return (
		<>
			<SectionTitle title="Livello per tipo di call" />
			<Card style={styles.meterCard}>
				{Object.entries(CALL_TYPES).map(([callType, { label, icon, tone }]) => {
					const difficulty = getDifficulty({ difficulties, callType, profile }).level;
					return (
						<InlineMeterRow
							key={callType}
							leading={<IconBadge icon={icon} tone={tone} size={32} />}
							label={label}
							valueText={`${difficulty} su ${MAX_DIFFICULTY}`}
							shortValue={difficulty}
						>
							<DifficultyMeter difficulty={difficulty} tone={tone} />
						</InlineMeterRow>
					);
				})}
			</Card>
		</>
	);
}
