import AppButton from '../ui/AppButton.js';
import TransferSheet from './TransferSheet.js';

export default function RestoreButton({ purchaseFlow }) {
	const { status, startRestore, confirmTransfer, resetStatus } = purchaseFlow;

	return (
		<>
			<AppButton
				label="Ripristina acquisti"
				variant="text"
				isLoading={status === 'restoring'}
				isDisabled={status === 'purchasing'}
				onPress={startRestore}
			/>
			{status === 'boundElsewhere' && <TransferSheet onTransfer={confirmTransfer} onClose={resetStatus} />}
		</>
	);
}
