import { View } from 'react-native';
import { useCallSizes } from '../../hooks/call/useCallSizes.js';
import { useCallStyles } from '../../styles/screens/call.js';
import { MAX_FONT_SCALES } from '../../styles/tokens.js';
import AppIcon from '../ui/AppIcon.js';
import AppText from '../ui/AppText.js';
import ScalePressable from '../ui/ScalePressable.js';
import ControlCircle from './ControlCircle.js';

function CallControl({
	icon,
	iconStyle,
	label,
	fill,
	isActive,
	isDisabled = false,
	onPress,
	...pressableProps
}) {
	const styles = useCallStyles();
	const sizes = useCallSizes();

	return (
		<ScalePressable
			aria-label={label}
			disabled={isDisabled}
			onPress={onPress}
			style={styles.control}
			{...pressableProps}
		>
			<View style={isDisabled && styles.disabledControl}>
				<ControlCircle size={sizes.control} fill={fill} isActive={isActive}>
					<View style={iconStyle}>
						<AppIcon name={icon} size={28} />
					</View>
				</ControlCircle>
			</View>
			<AppText
				variant="captionStrong"
				color={isDisabled ? 'textMuted' : 'text'}
				maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
			>
				{label}
			</AppText>
		</ScalePressable>
	);
}

export default function CallControls({ callSession, snapshot, onEnd, onConfirmEnd }) {
	const styles = useCallStyles();
	const { isMuted, hint, canRepeatLine, canRequestHint } = snapshot;

	return (
		<View style={styles.controls}>
			<CallControl
				role="switch"
				aria-checked={isMuted}
				icon="mic-off"
				label="Muto"
				isActive={isMuted}
				onPress={() => callSession.setMuted(!isMuted)}
			/>
			<CallControl
				icon="refresh"
				label="Ripeti"
				isDisabled={!canRepeatLine}
				onPress={callSession.repeatLastLine}
			/>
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
