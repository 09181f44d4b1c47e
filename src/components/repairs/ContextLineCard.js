import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import { layouts } from '../../styles/layouts.js';
import AppText from '../ui/AppText.js';
import CaptionedText from '../ui/CaptionedText.js';
import Card from '../ui/Card.js';
import PlayButton from '../ui/PlayButton.js';

/** Plays `text` when it appears. It cannot be played during capture, which would record it as the answer. */
export default function ContextLineCard({ text, isCapturing }) {
	const textVariant = useIsCompactLayout() ? 'secondary' : 'body';

	return (
		<Card style={layouts.row}>
			<PlayButton text={text} shouldAutoPlay isDisabled={isCapturing} />
			<CaptionedText caption="Ti hanno detto" style={layouts.fill}>
				<AppText variant={textVariant} isEnglish>
					{text}
				</AppText>
			</CaptionedText>
		</Card>
	);
}
