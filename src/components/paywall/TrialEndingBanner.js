import { useNavigation } from '@react-navigation/native';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { isTrialEnding } from '../../domain/access/trial.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useClockValue, useToday } from '../../hooks/useClockValue.js';
import { describeTrialEnd } from '../../utils/subscriptionMessages.js';
import NoticeBanner from '../ui/NoticeBanner.js';

export default function TrialEndingBanner() {
	const navigation = useNavigation();
	const { entitlement } = useEntitlement();
	const today = useToday();
	const isVisible = useClockValue((nowMs) => isTrialEnding(entitlement, nowMs), MINUTE_MS);

	if (!isVisible) {
		return null;
	}
	return (
		<NoticeBanner
			icon="notifications"
			tone="warning"
			message={describeTrialEnd(entitlement, today)}
			onPress={() => navigation.navigate('Subscription')}
		/>
	);
}
