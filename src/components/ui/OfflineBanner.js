import { useIsOnline } from '../../hooks/useIsOnline.js';
import NoticeBanner from './NoticeBanner.js';

export default function OfflineBanner({ message = 'Sei offline. Per le call serve la rete.' }) {
	const isOnline = useIsOnline();

	return isOnline ? null : <NoticeBanner icon="cloud-offline" tone="danger" message={message} />;
}
