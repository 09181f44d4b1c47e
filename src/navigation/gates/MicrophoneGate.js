import { useEffect, useState } from 'react';
import AppButton from '../../components/ui/AppButton.js';
import StatusScreen from '../../components/ui/StatusScreen.js';
import { useServices } from '../../context/ServicesContext.js';
import { useForegroundListener } from '../../hooks/useAppStateListener.js';

async function resolvePermission(microphone) {
	const permission = await microphone.getPermission();
	return permission === 'undetermined' ? microphone.requestPermission() : permission;
}

export default function MicrophoneGate({ children }) {
	const { linking, microphone } = useServices();
	const [permission, setPermission] = useState(null);

	useEffect(() => {
		resolvePermission(microphone).then(setPermission);
	}, [microphone]);
	useForegroundListener(() => microphone.getPermission().then(setPermission));

	if (permission === null) {
		return null;
	}
	if (permission === 'granted') {
		return children;
	}
	return (
		<StatusScreen
			icon="mic-off"
			tone="danger"
			title="Serve il microfono"
			description="Con Sciolto ti alleni parlando. Attiva il microfono nelle impostazioni del telefono, poi torna qui."
			action={<AppButton label="Apri impostazioni" onPress={() => linking.openSettings()} />}
		/>
	);
}
