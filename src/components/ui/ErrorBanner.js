import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import NoticeBanner from './NoticeBanner.js';

/** A failure notice that screen readers announce when it appears. */
export default function ErrorBanner({ message, onPress }) {
	useAnnouncement(message);

	return <NoticeBanner icon="alert-circle" tone="danger" message={message} onPress={onPress} />;
}
