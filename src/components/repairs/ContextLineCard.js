import { View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { layouts } from '../../styles/layouts.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import PlayButton from '../ui/PlayButton.js';

/** Plays `text` when it appears. It cannot be played during capture, which would record it as the answer. */
export default function ContextLineCard({ text, isCapturing }) {
	const textVariant = useIsCompactLayout() ? 'secondary' : 'body';

	return (
		<Card style={layouts.row}>
			<PlayButton text={text} shouldAutoPlay isDisabled={isCapturing} />
			<View style={layouts.fill}>
				<AppText variant="caption" color="textMuted">
					Ti hanno detto
				</AppText>
				<AppText variant={textVariant} isEnglish>
					{text}
				</AppText>
			</View>
		</Card>
	);
}
