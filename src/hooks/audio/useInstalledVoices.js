import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { useForegroundListener } from '../useAppStateListener.js';

/** Returns the English voices, best first, or null while they load. Reloads after a visit to the system settings. */
export function useInstalledVoices() {
	const { speech } = useServices();
	const [voices, setVoices] = useState(null);

	useEffect(() => {
		speech.listVoices().then(setVoices);
	}, [speech]);
	useForegroundListener(() => speech.listVoices().then(setVoices));

	return voices;
}
