import { useWindowDimensions, View } from 'react-native';
import { layouts } from '../../styles/layouts.js';
import AppButton from '../ui/AppButton.js';

const MIN_BUTTON_WIDTH = 110;

/** Only a review without a card can be retried: a card is graded on the first attempt. */
export default function ResultActions({ review, onRetry, onAdvance }) {
	const { fontScale } = useWindowDimensions();
	const buttonStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };

	return (
		<View style={layouts.wrappingRow}>
			{review.card === null && (
				<AppButton label="Riprova" variant="secondary" onPress={onRetry} style={buttonStyle} />
			)}
			<AppButton label="Avanti" isDisabled={review.grade === null} onPress={onAdvance} style={buttonStyle} />
		</View>
	);
}
