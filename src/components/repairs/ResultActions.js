import { View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import { useRepairStyles } from '../../styles/screens/repairs.js';
import AppButton from '../ui/AppButton.js';

/** Only a review without a card can be retried: a card is graded on the first attempt. */
export default function ResultActions({ review, onRetry, onAdvance }) {
	const styles = useRepairStyles();

	return (
		<View style={layouts.wrappingRow}>
			{review.card === null && (
				<AppButton label="Riprova" variant="secondary" onPress={onRetry} style={styles.resultButton} />
			)}
			<AppButton
				label="Avanti"
				isDisabled={review.grade === null}
				onPress={onAdvance}
				style={styles.resultButton}
			/>
		</View>
	);
}
