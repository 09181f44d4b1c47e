import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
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

function describeEmptyQueue({ carriedOverCount, nextReviewDate }) {
	if (nextReviewDate === null) {
		return 'Hai sospeso tutte le frasi. Aprine una per riattivarla.';
	}
	return carriedOverCount > 0
		? `Hai finito i ripassi di oggi. ${describeCarryOver(carriedOverCount)}.`
		: describeNextReview(nextReviewDate);
}

/** `queue` is the result of useRepairQueue. */
export default function QueueCard({ queue }) {
	const styles = useRepairStyles();
	const navigation = useNavigation();
	const dueCount = queue.dueItems.length;

	if (dueCount === 0) {
		return (
			<Card style={styles.nothingDueCard}>
				<StatusMessage
					icon="checkmark-done"
					iconSize={72}
					tone="success"
					title="Niente da ripassare"
					description={describeEmptyQueue(queue)}
				/>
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
				<View style={styles.dueCardIcon}>
					<AppIcon name="repeat" size={48} color="onFill" />
				</View>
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
