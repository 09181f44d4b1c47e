import { hasPendingSegments } from '../../domain/call/turnRecords.js';
import { formatTimer } from '../../utils/formatNumber.js';
import NoticeBanner from '../ui/NoticeBanner.js';

/** Says that `turns` hold speech that could not be transcribed. */
export default function PendingSpeechNotice({ turns }) {
	const pendingTurn = turns.find(hasPendingSegments);

	if (!pendingTurn) {
		return null;
	}
	const message = `Non siamo riusciti a trascrivere tutto quello che hai detto dal minuto ${formatTimer(pendingTurn.startMs)}: qui quella parte manca.`;
	return <NoticeBanner icon="alert-circle" tone="warning" message={message} />;
}
