import { MAX_FONT_SCALES } from '../../styles/tokens.js';
import AppText from '../ui/AppText.js';
import TopBar from '../ui/TopBar.js';

export default function DebriefTopBar({ call, title = 'Debrief', trailing }) {
	return (
		<TopBar exitType="close" title={title} trailing={trailing}>
			<AppText
				variant="caption"
				color="textMuted"
				align="center"
				numberOfLines={1}
				maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
			>
				{call.title}
			</AppText>
		</TopBar>
	);
}
