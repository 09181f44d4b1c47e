import { CALL_TYPES } from '../../../constants/callTypes.js';
import { MAX_DIFFICULTY } from '../../../constants/difficulty.js';
import { getDifficulty } from '../../domain/debrief/difficulty.js';
import { listDifficulties } from '../../domain/records/selectors.js';
import { useRecords } from '../../hooks/useRecords.js';
import DifficultyMeter from '../metrics/DifficultyMeter.js';
import IconBadge from '../ui/IconBadge.js';
import ListGroup from '../ui/ListGroup.js';
import MeterRow from '../ui/MeterRow.js';
import SectionTitle from '../ui/SectionTitle.js';

export default function DifficultySection({ profile }) {
	const difficulties = useRecords(listDifficulties);

	return (
		<>
			<SectionTitle title="Livello per tipo di call" />
			<ListGroup>
				{Object.entries(CALL_TYPES).map(([callType, { label, icon, tone }]) => {
					const { level } = getDifficulty({ difficulties, callType, profile });
					return (
						<MeterRow
							key={callType}
							leading={<IconBadge icon={icon} tone={tone} />}
							label={label}
							valueText={`${level} su ${MAX_DIFFICULTY}`}
						>
							<DifficultyMeter level={level} tone={tone} />
						</MeterRow>
					);
				})}
			</ListGroup>
		</>
	);
}
