import { MISTAKE_CATEGORIES } from '../../../constants/mistakeCategories.js';
import { getPeriodStartDate } from '../../domain/progress/period.js';
import { listMistakes } from '../../domain/records/selectors.js';
import { countMistakesByCategory } from '../../domain/scenario/weakPoints.js';
import { getStartOfDay } from '../../domain/time/localDate.js';
import { useAreMistakesLoaded, useRecords } from '../../hooks/useRecords.js';
import { useProgressStyles } from '../../styles/screens/progress.js';
import { formatCount } from '../../utils/formatNumber.js';
import Card from '../ui/Card.js';
import ProgressBar from '../ui/ProgressBar.js';
import SkeletonCard from '../ui/SkeletonCard.js';
import InlineMeterRow from './InlineMeterRow.js';
import PeriodSectionTitle from './PeriodSectionTitle.js';

function CategoryCard({ period }) {
	const styles = useProgressStyles();
	const mistakes = useRecords(listMistakes);
	const categoryCounts = countMistakesByCategory(mistakes, getStartOfDay(getPeriodStartDate(period)));
	const maxCount = Math.max(1, categoryCounts[0].count);

	return (
		<Card style={styles.meterCard}>
			{categoryCounts.map(({ category, count }) => (
				<InlineMeterRow
					key={category}
					label={MISTAKE_CATEGORIES[category].label}
					valueText={formatCount(count, 'errore', 'errori')}
					shortValue={count}
				>
					<ProgressBar progress={count / maxCount} tone={MISTAKE_CATEGORIES[category].tone} />
				</InlineMeterRow>
			))}
		</Card>
	);
}

/** The only part of Progress that waits for the mistakes to load. */
export default function MistakeCategorySection({ period }) {
	const areMistakesLoaded = useAreMistakesLoaded();

	return (
		<>
			<PeriodSectionTitle title="Errori per categoria" period={period} />
			{areMistakesLoaded ? <CategoryCard period={period} /> : <SkeletonCard />}
		</>
	);
}
