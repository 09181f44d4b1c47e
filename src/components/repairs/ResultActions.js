import AppButton from '../ui/AppButton.js';
import EqualColumns from '../ui/EqualColumns.js';

/** Only a review without a card can be retried: a card is graded on the first attempt. */
export default function ResultActions({ review, onRetry, onAdvance }) {
	return (
		<EqualColumns>
			{review.card === null && <AppButton label="Riprova" variant="secondary" onPress={onRetry} />}
			<AppButton label="Avanti" isDisabled={review.grade === null} onPress={onAdvance} />
		</EqualColumns>
	);
}
