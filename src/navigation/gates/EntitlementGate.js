import { useEntitlement } from '../../context/EntitlementContext.js';
import { useLatch } from '../../hooks/useLatch.js';
import EntitlementCheckScreen from '../../screens/paywall/EntitlementCheckScreen.js';
import Redirect from './Redirect.js';

export default function EntitlementGate({ children }) {
	const { accessStatus, isRefreshing } = useEntitlement();
	const isOpen = useLatch(accessStatus === 'granted');

	if (isOpen) {
		return children;
	}
	// A check in progress can still find a purchase that completed while the app was closed.
	return accessStatus === 'inactive' && !isRefreshing ? (
		<Redirect routeName="Paywall" />
	) : (
		<EntitlementCheckScreen />
	);
}
