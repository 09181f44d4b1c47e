import { Platform } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { formatSharedDebrief } from '../../utils/debriefMessages.js';
import IconButton from '../ui/IconButton.js';

const SHARE_ICON = Platform.OS === 'android' ? 'share-social-outline' : 'share-outline';

export default function ShareButton({ call, debrief, mistakes }) {
	const { sharing } = useServices();
	const showErrorToast = useErrorToast();

	async function shareDebrief() {
		const text = formatSharedDebrief({ call, debrief, mistakes });
		try {
			await sharing.shareText(text);
		} catch (error) {
			showErrorToast('La condivisione non si è aperta. Riprova.', error);
		}
	}

	return <IconButton icon={SHARE_ICON} label="Condividi il debrief" onPress={shareDebrief} />;
}
