import { useServices } from '../context/ServicesContext.js';
import { useErrorToast } from '../context/ToastContext.js';

/** Returns `openUrl(url)`, which shows `url` in a toast when no app can open it. */
export function useOpenUrl() {
	const { linking } = useServices();
	const showErrorToast = useErrorToast();

	return async function openUrl(url) {
		try {
			await linking.openURL(url);
		} catch (error) {
			showErrorToast(`La pagina non si è aperta. La trovi su ${url}`, error);
		}
	};
}
