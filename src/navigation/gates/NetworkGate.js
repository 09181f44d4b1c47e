import StatusScreen from '../../components/ui/StatusScreen.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useLatch } from '../../hooks/useLatch.js';

export default function NetworkGate({ children }) {
	const isOpen = useLatch(useIsOnline());

	if (isOpen) {
		return children;
	}
	return (
		<StatusScreen
			icon="cloud-offline"
			tone="danger"
			title="Sei offline"
			description="Per le call serve la rete. Appena torna, ripartiamo da qui."
		/>
	);
}
