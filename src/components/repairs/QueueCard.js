import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import { layouts } from '../../styles/layouts.js';
import { GRADIENTS } from '../../styles/palettes.js';
import { useRepairStyles } from '../../styles/screens/repairs.js';
import {
	describeCarryOver,
	describeDueCount,
	describeNextReview,
	describeReviewDuration,
} from '../../utils/repairMessages.js';
import AppButton from '../ui/AppButton.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import StatusMessage from '../ui/StatusMessage.js';

const ALL_SUSPENDED_TEXT = 'Hai sospeso tutte le frasi. Aprine una per riattivarla.';

function describeEmptyQueue({ carriedOverCount, nextReviewDate }) {
	if (carriedOverCount > 0) {
		return { title: 'Per oggi hai finito', description: describeCarryOver(carriedOverCount) };
	}
	return {
		title: 'Niente da ripassare',
		description: nextReviewDate ? describeNextReview(nextReviewDate) : ALL_SUSPENDED_TEXT,
	};
}

/** `queue` is the result of useRepairQueue. */
export default function QueueCard({ queue }) {
	const styles = useRepairStyles();
	const navigation = useNavigation();
	const isCompact = useIsCompactLayout();
	const dueCount = queue.dueItems.length;

	if (dueCount === 0) {
		return (
			<Card style={styles.nothingDueCard}>
				<StatusMessage icon="checkmark-done" iconSize={72} tone="success" {...describeEmptyQueue(queue)} />
			</Card>
		);
	}
	return (
		<LinearGradient {...GRADIENTS.brand} style={styles.dueCard}>
			<View style={layouts.row}>
				<View style={styles.dueCardText}>
					<AppText variant="secondary" color="onFill">
						{describeReviewDuration(dueCount)}, ad alta voce
					</AppText>
					<AppText role="heading" variant="heading" color="onFill">
						{describeDueCount(dueCount)}
					</AppText>
					{queue.carriedOverCount > 0 && (
						<AppText variant="secondary" color="onFill">
							{describeCarryOver(queue.carriedOverCount)}
						</AppText>
					)}
				</View>
				{!isCompact && (
					<View style={styles.dueCardIcon}>
						<AppIcon name="repeat" size={48} color="onFill" />
					</View>
				)}
			</View>
			<AppButton
				label="Inizia il ripasso"
				icon="mic"
				variant="inverse"
				onPress={() => navigation.navigate('RepairSession')}
			/>
		</LinearGradient>
	);
}
