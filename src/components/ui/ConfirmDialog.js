import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens.js';
import AppButton from './AppButton.js';
import AppText from './AppText.js';
import BottomSheet from './BottomSheet.js';

/** A question that is open while it is mounted. `children` appear between the message and the buttons. */
export default function ConfirmDialog({
	title,
	message,
	confirmLabel,
	cancelLabel = 'Annulla',
	isDestructive = false,
	isConfirmDisabled = false,
	onConfirm,
	onCancel,
	children,
}) {
	return (
		<BottomSheet title={title} onClose={onCancel}>
			<AppText color="textMuted">{message}</AppText>
			{children}
			<View style={styles.buttons}>
				<AppButton
					label={confirmLabel}
					variant={isDestructive ? 'danger' : 'primary'}
					isDisabled={isConfirmDisabled}
					onPress={onConfirm}
				/>
				<AppButton label={cancelLabel} variant="text" onPress={onCancel} />
			</View>
		</BottomSheet>
	);
}

const styles = StyleSheet.create({
	buttons: { gap: SPACING.sm, marginTop: SPACING.sm },
});
