import { View } from 'react-native';
import { useCallSizes } from '../../hooks/call/useCallSizes.js';
import { useCallStyles } from '../../styles/screens/call.js';
import { MAX_FONT_SCALES } from '../../styles/tokens.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import ScalePressable from '../ui/ScalePressable.js';
import ControlCircle from './ControlCircle.js';

function CallControl({ icon, iconStyle, label, fill, isActive, isDisabled = false, ...pressableProps }) {
	const styles = useCallStyles();
	const sizes = useCallSizes();

	return (
		<ScalePressable aria-label={label} disabled={isDisabled} style={styles.control} {...pressableProps}>
			<View style={isDisabled && styles.disabledControl}>
				<ControlCircle size={sizes.control} fill={fill} isActive={isActive}>
					<View style={iconStyle}>
						<AppIcon name={icon} size={26} />
					</View>
				</ControlCircle>
			</View>
			<View style={styles.controlLabel}>
				<AppText
					variant="captionStrong"
					color={isDisabled ? 'textMuted' : 'text'}
					align="center"
					maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
				>
					{label}
				</AppText>
			</View>
		</ScalePressable>
	);
}

export default function CallControls({ callSession, snapshot, onOpenLookup, onEnd, onConfirmEnd }) {
	const styles = useCallStyles();
	const { sectionMargin } = useCallSizes();
	const { isMuted, hint, canRequestHint } = snapshot;

	return (
		<View style={[styles.controls, { marginTop: sectionMargin }]}>
			<CallControl
				role="switch"
				aria-checked={isMuted}
				icon="mic-off"
				label="Muto"
				isActive={isMuted}
				onPress={() => callSession.setMuted(!isMuted)}
			/>
			<CallControl icon="chatbubble-ellipses" label="Come si dice?" onPress={onOpenLookup} />
			<CallControl
				icon="bulb"
				label="Spunto"
				isActive={hint !== null}
				isDisabled={!canRequestHint}
				onPress={callSession.requestHint}
			/>
			<CallControl
				icon="call"
				iconStyle={styles.endIcon}
				label="Termina"
				fill="dangerFill"
				onPress={onEnd}
				onRepeatedTap={onConfirmEnd}
			/>
		</View>
	);
}
