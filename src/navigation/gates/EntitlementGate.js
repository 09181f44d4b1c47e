import { useEntitlement } from '../../context/EntitlementContext.js';
import { useLatch } from '../../hooks/useLatch.js';
import EntitlementCheckScreen from '../../screens/paywall/EntitlementCheckScreen.js';
import Redirect from './Redirect.js';

export default function EntitlementGate({ children }) {
	const { accessStatus, subscription } = useEntitlement();
	const isOpen = useLatch(accessStatus === 'granted');
	// A verification in progress can still find a purchase that completed while the app was closed.
	const isAwaitingVerification = accessStatus === 'inactive' && subscription.isVerifying;

	if (isOpen) {
		return children;
	}
	if (subscription.status === 'unverified' || isAwaitingVerification) {
		return <EntitlementCheckScreen />;
	}
	return <Redirect routeName="Paywall" />;
}
