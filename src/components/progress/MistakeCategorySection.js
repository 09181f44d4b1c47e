import { MISTAKE_CATEGORIES } from '../../../constants/mistakeCategories.js';
import { getPeriodStartDate } from '../../domain/progress/dailySeries.js';
import { listMistakes } from '../../domain/records/selectors.js';
import { countMistakesByCategory } from '../../domain/scenario/weakPoints.js';
import { getStartOfDay } from '../../domain/time/localDate.js';
import { useRecords } from '../../hooks/useRecords.js';
import { progressStyles as styles } from '../../styles/screens/progress.js';
import { formatCount } from '../../utils/formatNumber.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import MeterRow from '../ui/MeterRow.js';
import ProgressBar from '../ui/ProgressBar.js';
import SectionTitle from '../ui/SectionTitle.js';

export default function MistakeCategorySection({ period }) {
	const mistakes = useRecords(listMistakes);
	const categoryCounts = countMistakesByCategory(mistakes, getStartOfDay(getPeriodStartDate(period)));
	const fullBarCount = Math.max(1, categoryCounts[0].count);
	const periodLabel = (
		<AppText variant="secondary" color="textMuted">
			in {period.dayCount} giorni
		</AppText>
	);

	return (
		<>
			<SectionTitle title="Errori per categoria" trailing={periodLabel} />
			<Card style={styles.categoryCard}>
				{categoryCounts.map(({ category, count }) => (
					<MeterRow
						key={category}
						label={MISTAKE_CATEGORIES[category].label}
						valueText={formatCount(count, 'errore', 'errori')}
					>
						<ProgressBar progress={count / fullBarCount} tone={MISTAKE_CATEGORIES[category].tone} />
					</MeterRow>
				))}
			</Card>
		</>
	);
}
