import StartCallButton from '../scenario/StartCallButton.js';
import Card from '../ui/Card.js';
import OfflineBanner from '../ui/OfflineBanner.js';
import StatusMessage from '../ui/StatusMessage.js';

/** An empty state that offers to start a call. */
export default function NoCallsCard({ icon, title, description }) {
	return (
		<Card>
			<StatusMessage icon={icon} iconSize={72} title={title} description={description} />
			<OfflineBanner />
			<StartCallButton />
		</Card>
	);
}
