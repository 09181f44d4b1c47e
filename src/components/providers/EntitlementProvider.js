import { useEffect, useState, useSyncExternalStore } from 'react';
import { useAccountSession } from '../../context/AccountSessionContext.js';
import { EntitlementContext } from '../../context/EntitlementContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { ACCESS_BY_SUBSCRIPTION_STATUS } from '../../domain/access/entitlement.js';
import { getEntitlement } from '../../domain/records/selectors.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useForegroundListener } from '../../hooks/useAppStateListener.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useRecords } from '../../hooks/useRecords.js';
import { createEntitlementManager } from '../../services/entitlementManager.js';

/** Verifies at launch, in the foreground, when the network returns and when the store reports a transaction. */
export default function EntitlementProvider({ children }) {
	const services = useServices();
	const { api, recordStore } = useAccountSession().account;
	const [entitlementManager] = useState(() => createEntitlementManager({ ...services, api, recordStore }));
	const snapshot = useSyncExternalStore(entitlementManager.subscribe, entitlementManager.getSnapshot);
	const entitlement = useRecords(getEntitlement);
	const status = useClockValue(entitlementManager.getStatus, MINUTE_MS);
	const accessStatus = ACCESS_BY_SUBSCRIPTION_STATUS[status];
	const isOnline = useIsOnline();

	useEffect(() => entitlementManager.startMonitoring(), [entitlementManager]);
	useEffect(() => {
		if (isOnline) {
			entitlementManager.restartVerification();
		}
	}, [entitlementManager, isOnline]);
	useForegroundListener(entitlementManager.requestRefresh);

	const subscription = {
		status,
		entitlement,
		purchaseIntent: snapshot.purchaseIntent,
		confirmation: accessStatus === 'granted' ? snapshot.confirmation : null,
		isVerifying: snapshot.pendingVerificationCount > 0,
		verificationError: snapshot.verificationError,
	};
	const value = { subscription, accessStatus, paidApi: entitlementManager.paidApi, entitlementManager };
	return <EntitlementContext value={value}>{children}</EntitlementContext>;
}
