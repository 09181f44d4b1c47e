import { useNavigation } from '@react-navigation/native';
import { getDueCards, getNextReviewDate } from '../../domain/repairs/dueQueue.js';
import { useRecords } from '../../hooks/useRecords.js';
import { describeDueCount, describeNextReview, describeReviewDuration } from '../../utils/repairMessages.js';
import IconBadge from '../ui/IconBadge.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';

export default function DueRepairsRow({ today }) {
	const navigation = useNavigation();
	const cards = useRecords('repairCards');
	const dueCount = getDueCards(cards, today).length;

	return (
		<ListGroup>
			<ListRow
				leading={<IconBadge icon="repeat" />}
				title={describeDueCount(dueCount)}
				description={
					dueCount > 0
						? describeReviewDuration(dueCount)
						: describeNextReview(getNextReviewDate(cards, today))
				}
				onPress={() => navigation.navigate('Repairs')}
			/>
		</ListGroup>
	);
}
