import { MAX_FONT_SCALES } from '../../styles/tokens.js';
import AppText from './AppText.js';
import ProgressBar from './ProgressBar.js';
import TopBar from './TopBar.js';

/** A TopBar that shows the position in a sequence. `stepNumber` starts at 1. */
export default function StepBar({ stepNumber, stepCount, ...topBarProps }) {
	const counter = (
		<AppText
			variant="secondaryStrong"
			color="textMuted"
			maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
			aria-label={`${stepNumber} di ${stepCount}`}
		>
			{stepNumber}/{stepCount}
		</AppText>
	);

	return (
		<TopBar trailing={counter} {...topBarProps}>
			<ProgressBar progress={stepNumber / stepCount} />
		</TopBar>
	);
}
