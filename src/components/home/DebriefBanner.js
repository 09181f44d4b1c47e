import { useNavigation } from '@react-navigation/native';
import { useDebriefRequests } from '../../context/DebriefRequestsContext.js';
import { findLatestCall, isAwaitingDebrief } from '../../domain/debrief/callRecords.js';
import { addDays } from '../../domain/time/localDate.js';
import NoticeBanner from '../ui/NoticeBanner.js';

// An older call appears only once its debrief is requested, so that one that cannot be built does not stay on Home.
const MAX_CALL_AGE_DAYS = 7;

function getBannerProps(callRecord, request) {
	if (callRecord.status === 'done') {
		return { icon: 'checkmark-circle', tone: 'success', message: 'Il tuo debrief è pronto' };
	}
	if (request?.isPending) {
		return { icon: 'sparkles', tone: 'accent', message: 'Stiamo preparando il tuo debrief' };
	}
	if (request?.error) {
		return { icon: 'refresh', tone: 'warning', message: 'Il debrief non è arrivato: riprova' };
	}
	return { icon: 'sparkles', tone: 'accent', message: 'Una call aspetta il suo debrief' };
}

export default function DebriefBanner({ callRecords, today }) {
	const navigation = useNavigation();
	const { requestsByCallId, requestDebrief } = useDebriefRequests();
	const earliestDate = addDays(today, -MAX_CALL_AGE_DAYS);
	const latestCall = findLatestCall(callRecords, needsBanner);

	function needsBanner(callRecord) {
		const isCurrent = callRecord.localDate >= earliestDate || callRecord.id in requestsByCallId;
		return callRecord.isDebriefUnread || (isAwaitingDebrief(callRecord) && isCurrent);
	}

	function openDebrief() {
		requestDebrief(latestCall.id);
		navigation.navigate('Debrief', { callId: latestCall.id });
	}

	if (latestCall === null) {
		return null;
	}
	return (
		<NoticeBanner {...getBannerProps(latestCall, requestsByCallId[latestCall.id])} onPress={openDebrief} />
	);
}
