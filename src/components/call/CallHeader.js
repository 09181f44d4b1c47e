import { View } from 'react-native';
import { CALL_TYPES } from '../../../constants/callTypes.js';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useCallStyles } from '../../styles/screens/call.js';
import { SIZES } from '../../styles/tokens.js';
import AppIcon from '../ui/AppIcon.js';
import ScalePressable from '../ui/ScalePressable.js';
import Tag from '../ui/Tag.js';
import CallTimer from './CallTimer.js';
import ControlCircle from './ControlCircle.js';

function CaptionsToggle() {
	const { profile, saveProfile } = useProfile();
	const { areCaptionsEnabled } = profile;

	return (
		<ScalePressable
			role="switch"
			aria-label="Sottotitoli"
			aria-checked={areCaptionsEnabled}
			onPress={() => saveProfile({ areCaptionsEnabled: !areCaptionsEnabled })}
		>
			<ControlCircle size={SIZES.touchTarget} isActive={areCaptionsEnabled}>
				<AppIcon name="text" />
			</ControlCircle>
		</ScalePressable>
	);
}

export default function CallHeader({ scenario, getElapsedMs }) {
	const styles = useCallStyles();
	const isCompact = useIsCompactLayout();

	return (
		<View style={styles.header}>
			{!isCompact && (
				<View style={styles.headerTag}>
					<Tag
						tone="neutral"
						label={`${CALL_TYPES[scenario.callType].label} · Livello ${scenario.difficulty}`}
					/>
				</View>
			)}
			<CallTimer getElapsedMs={getElapsedMs} />
			<CaptionsToggle />
		</View>
	);
}
