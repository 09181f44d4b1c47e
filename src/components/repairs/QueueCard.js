import { useNavigation } from '@react-navigation/native';
import { useRepairStyles } from '../../styles/screens/repairs.js';
import {
	describeCarryOver,
	describeDueCount,
	describeNextReview,
	describeReviewDuration,
} from '../../utils/repairMessages.js';
import PortraitMessage from '../answer/PortraitMessage.js';
import AppButton from '../ui/AppButton.js';
import AppIcon from '../ui/AppIcon.js';
import Card from '../ui/Card.js';
import HeroCard from '../ui/HeroCard.js';

const ALL_SUSPENDED_TEXT = 'Hai sospeso tutte le frasi. Aprine una per riattivarla.';

function describeEmptyQueue({ carriedOverCount, nextReviewDate }, today) {
	if (carriedOverCount > 0) {
		return { title: 'Per oggi hai finito', description: describeCarryOver(carriedOverCount) };
	}
	return {
		title: 'Niente da ripassare',
		description: nextReviewDate ? describeNextReview(nextReviewDate, today) : ALL_SUSPENDED_TEXT,
	};
}

/** `queue` is the result of useRepairQueue. */
export default function QueueCard({ queue, today }) {
	const styles = useRepairStyles();
	const navigation = useNavigation();
	const dueCount = queue.dueItems.length;

	if (dueCount === 0) {
		return (
			<Card tone="success" style={styles.nothingDueCard}>
				<PortraitMessage {...describeEmptyQueue(queue, today)} />
			</Card>
		);
	}
	return (
		<HeroCard
			caption={`${describeReviewDuration(dueCount)}, ad alta voce`}
			title={describeDueCount(dueCount)}
			description={queue.carriedOverCount > 0 && describeCarryOver(queue.carriedOverCount)}
			renderIllustration={(color) => <AppIcon name="repeat" size={56} color={color} />}
		>
			<AppButton
				label="Inizia il ripasso"
				icon="mic"
				variant="inverse"
				onPress={() => navigation.navigate('RepairSession')}
			/>
		</HeroCard>
	);
}
