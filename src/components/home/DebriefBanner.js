import { useNavigation } from '@react-navigation/native';
import { useDebriefRequests } from '../../context/DebriefRequestsContext.js';
import { isAwaitingDebrief, sortCalls } from '../../domain/debrief/callRecords.js';
import { countDaysBetween, getLocalDate } from '../../domain/time/localDate.js';
import NoticeBanner from '../ui/NoticeBanner.js';

// An older call is offered only in the history, so a debrief that cannot be built does not stay on Home.
const MAX_CALL_AGE_DAYS = 7;

function getBannerProps(call, request) {
	if (call.status === 'done') {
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

export default function DebriefBanner({ calls, today }) {
	const navigation = useNavigation();
	const { requestsByCallId, requestDebrief } = useDebriefRequests();
	const latestCall = sortCalls(calls.filter((call) => isAwaitingDebrief(call) || call.isDebriefUnread)).at(
		-1
	);

	function openDebrief() {
		requestDebrief(latestCall.id);
		navigation.navigate('Debrief', { callId: latestCall.id });
	}

	if (!latestCall || countDaysBetween(getLocalDate(latestCall.startedAt), today) > MAX_CALL_AGE_DAYS) {
		return null;
	}
	return (
		<NoticeBanner {...getBannerProps(latestCall, requestsByCallId[latestCall.id])} onPress={openDebrief} />
	);
}
