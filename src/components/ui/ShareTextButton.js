import { useServices } from '../../context/ServicesContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { SHARE_ICON } from './AppIcon.js';
import IconButton from './IconButton.js';

/** Opens the system's share sheet with `text`. */
export default function ShareTextButton({ label, text }) {
	const { sharing } = useServices();
	const showErrorToast = useErrorToast();

	function shareText() {
		sharing.shareText(text).catch((error) => showErrorToast('Condivisione non riuscita. Riprova.', error));
	}

	return <IconButton icon={SHARE_ICON} label={label} onPress={shareText} />;
}
