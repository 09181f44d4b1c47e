import AppButton from '../components/ui/AppButton.js';
import ScrollScreen from '../components/ui/ScrollScreen.js';
import StatusMessage from '../components/ui/StatusMessage.js';

export default function FatalErrorScreen({ onRetry }) {
	return (
		<ScrollScreen footer={<AppButton label="Riapri Sciolto" onPress={onRetry} />}>
			<StatusMessage
				icon="construct"
				tone="warning"
				title="Qualcosa è andato storto"
				description="Sciolto si è fermato per un errore. Quello che avevi già salvato è ancora sul telefono."
			/>
		</ScrollScreen>
	);
}
