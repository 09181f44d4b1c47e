import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { SPACING } from '../../styles/tokens.js';
import AppButton from './AppButton.js';
import AppText from './AppText.js';
import BottomSheet from './BottomSheet.js';

const LONG_PRESS_HINT = 'Per confermare, tieni premuto il pulsante.';

function LongPressHint() {
	useAnnouncement(LONG_PRESS_HINT);
	return (
		<AppText variant="bodyStrong" align="center">
			{LONG_PRESS_HINT}
		</AppText>
	);
}

/**
 * The content of a sheet that asks for confirmation. `children` appear between the message and the buttons.
 *
 * The confirm button can appear under the finger that opened the dialog. A tap at that position never confirms,
 * whatever the interval: from then on the button needs a long press.
 */
export function ConfirmForm({
	message,
	confirmLabel,
	cancelLabel = 'Annulla',
	isDestructive = false,
	isConfirmDisabled = false,
	onConfirm,
	onCancel,
	children,
}) {
	const [needsLongPress, setNeedsLongPress] = useState(false);
	const requireLongPress = () => setNeedsLongPress(true);

	return (
		<>
			<AppText color="textMuted">{message}</AppText>
			{children}
			<View style={styles.buttons}>
				{needsLongPress && <LongPressHint />}
				<AppButton
					label={confirmLabel}
					variant={isDestructive ? 'danger' : 'primary'}
					isDisabled={isConfirmDisabled}
					onPress={needsLongPress ? requireLongPress : onConfirm}
					onRepeatedTap={requireLongPress}
					onLongPress={() => onConfirm()}
					// Without it VoiceOver sends a touch at the button's centre, which can count as a repeated tap.
					onAccessibilityTap={isConfirmDisabled ? undefined : () => onConfirm()}
				/>
				<AppButton label={cancelLabel} variant="text" onPress={onCancel} />
			</View>
		</>
	);
}

/** A ConfirmForm in a sheet of its own, which is open while it is mounted. */
export default function ConfirmDialog({ title, palette, ...formProps }) {
	return (
		<BottomSheet title={title} palette={palette} onClose={formProps.onCancel}>
			<ConfirmForm {...formProps} />
		</BottomSheet>
	);
}

const styles = StyleSheet.create({
	buttons: { gap: SPACING.sm, marginTop: SPACING.sm },
});
