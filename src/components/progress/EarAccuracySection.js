import { useNavigation } from '@react-navigation/native';
import { DRILL_MODES } from '../../../constants/drillModes.js';
import { EAR_CONTRASTS } from '../../../constants/drills/earItems.js';
import { getContrastAccuracies, MIN_CONTRAST_ITEM_COUNT } from '../../domain/progress/totals.js';
import { useProgressStyles } from '../../styles/screens/progress.js';
import Card from '../ui/Card.js';
import IconBadge from '../ui/IconBadge.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import ProgressBar from '../ui/ProgressBar.js';
import InlineMeterRow from './InlineMeterRow.js';
import PeriodSectionTitle from './PeriodSectionTitle.js';

const MIN_STRONG_PERCENT = 80;
const MIN_FAIR_PERCENT = 60;

function getAccuracyTone(percent) {
	if (percent >= MIN_STRONG_PERCENT) {
		return 'success';
	}
	return percent >= MIN_FAIR_PERCENT ? 'accent' : 'danger';
}

function EarGymRow() {
	const navigation = useNavigation();
	const { label, icon, tone, routeName } = DRILL_MODES.ear;

	return (
		<ListGroup>
			<ListRow
				leading={<IconBadge icon={icon} tone={tone} />}
				title={label}
				description={`Dopo ${MIN_CONTRAST_ITEM_COUNT} risposte sullo stesso suono, qui vedi quanto lo riconosci.`}
				onPress={() => navigation.navigate(routeName)}
			/>
		</ListGroup>
	);
}

export default function EarAccuracySection({ drillSessions, period }) {
	const styles = useProgressStyles();
	const accuracies = getContrastAccuracies(drillSessions, period);

	return (
		<>
			<PeriodSectionTitle title="Il tuo orecchio" period={period} />
			{accuracies.length === 0 ? (
				<EarGymRow />
			) : (
				<Card style={styles.meterCard}>
					{accuracies.map(({ contrastId, percent }) => (
						<InlineMeterRow
							key={contrastId}
							label={EAR_CONTRASTS[contrastId].label}
							valueText={`${percent}% giuste`}
							shortValue={`${percent}%`}
						>
							<ProgressBar progress={percent / 100} tone={getAccuracyTone(percent)} />
						</InlineMeterRow>
					))}
				</Card>
			)}
		</>
	);
}
