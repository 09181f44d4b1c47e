import { useNavigation } from '@react-navigation/native';
import { useDebriefRequests } from '../../context/DebriefRequestsContext.js';
import { isAwaitingDebrief, sortCalls } from '../../domain/debrief/callRecords.js';
import NoticeBanner from '../ui/NoticeBanner.js';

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

export default function DebriefBanner({ calls }) {
	const navigation = useNavigation();
	const { requestsByCallId } = useDebriefRequests();
	const latestCall = sortCalls(calls.filter((call) => isAwaitingDebrief(call) || call.isDebriefUnread)).at(
		-1
	);

	if (!latestCall) {
		return null;
	}
	return (
		<NoticeBanner
			{...getBannerProps(latestCall, requestsByCallId[latestCall.id])}
			onPress={() => navigation.navigate('Debrief', { callId: latestCall.id })}
		/>
	);
}
