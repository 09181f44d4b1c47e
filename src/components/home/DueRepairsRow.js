import { useNavigation } from '@react-navigation/native';
import { useDueSummary } from '../../hooks/repairs/useRepairQueue.js';
import { useToday } from '../../hooks/useClockValue.js';
import { describeDueCount, describeNextReview, describeReviewDuration } from '../../utils/repairMessages.js';
import IconBadge from '../ui/IconBadge.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';

export default function DueRepairsRow() {
	const navigation = useNavigation();
	const today = useToday();
	const { dueCount, nextReviewDate } = useDueSummary();

	return (
		<ListGroup>
			<ListRow
				leading={<IconBadge icon="repeat" />}
				title={describeDueCount(dueCount)}
				description={
					dueCount > 0 ? describeReviewDuration(dueCount) : describeNextReview(nextReviewDate, today)
				}
				onPress={() => navigation.navigate('Repairs')}
			/>
		</ListGroup>
	);
}
