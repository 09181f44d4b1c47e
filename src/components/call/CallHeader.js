import { useWindowDimensions, View } from 'react-native';
import { CALL_TYPES } from '../../../constants/callTypes.js';
import { useCallStyles } from '../../styles/screens/call.js';
import { SIZES } from '../../styles/tokens.js';
import AppIcon from '../ui/AppIcon.js';
import ScalePressable from '../ui/ScalePressable.js';
import Tag from '../ui/Tag.js';
import CallTimer from './CallTimer.js';
import ControlCircle from './ControlCircle.js';

// The window widths, at the default text size, from which each label fits beside the timer.
const FULL_TAG_MIN_WIDTH = 375;
const SHORT_TAG_MIN_WIDTH = 300;

function ScenarioTag({ scenario }) {
	const styles = useCallStyles();
	const { width, fontScale } = useWindowDimensions();
	const scaledWidth = width / fontScale;
	const shortLabel = `Livello ${scenario.difficulty}`;
	const fullLabel = `${CALL_TYPES[scenario.callType].label} · ${shortLabel}`;

	if (scaledWidth < SHORT_TAG_MIN_WIDTH) {
		return null;
	}
	return (
		<View style={styles.headerTag}>
			<Tag tone="neutral" label={scaledWidth < FULL_TAG_MIN_WIDTH ? shortLabel : fullLabel} />
		</View>
	);
}

export default function CallHeader({ scenario, getElapsedMs, onOpenOptions }) {
	const styles = useCallStyles();

	return (
		<View style={styles.header}>
			<ScenarioTag scenario={scenario} />
			<CallTimer getElapsedMs={getElapsedMs} />
			<ScalePressable aria-label="Opzioni" onPress={onOpenOptions}>
				<ControlCircle size={SIZES.touchTarget}>
					<AppIcon name="options" />
				</ControlCircle>
			</ScalePressable>
		</View>
	);
}
