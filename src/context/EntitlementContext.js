import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import { getAccessStatus } from '../domain/access/entitlement.js';
import { getEntitlement } from '../domain/records/selectors.js';
import { MINUTE_MS } from '../domain/time/units.js';
import { useForegroundListener } from '../hooks/useAppStateListener.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useClockValue } from '../hooks/useClockValue.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { useRecords } from '../hooks/useRecords.js';
import { createEntitlementManager } from '../services/entitlementManager.js';
import { useServices } from './ServicesContext.js';
import { useSession } from './SessionContext.js';

const EntitlementContext = createContext(null);

/**
 * Verifies at launch, in the foreground, when the network returns and when the store reports a purchase.
 * After a failure the cache applies.
 */
export function EntitlementProvider({ children }) {
	const { billing, clock } = useServices();
	const { api, recordStore } = useSession().account;
	const [manager] = useState(() => createEntitlementManager({ api, billing, clock, recordStore }));
	const entitlement = useRecords(getEntitlement);
	const accessStatus = useClockValue((nowMs) => getAccessStatus(entitlement, nowMs), MINUTE_MS);
	const isOnline = useIsOnline();
	const refresh = useAsyncAction(manager.refreshEntitlement);
	const purchaseUpdate = useAsyncAction(manager.verifyReceipt);
	const handleOnline = useEffectEvent(refresh.runAction);
	const handlePurchaseUpdate = useEffectEvent(purchaseUpdate.runAction);

	useEffect(() => {
		if (isOnline) {
			handleOnline();
		}
	}, [isOnline]);
	useEffect(() => billing.subscribeToPurchases((receipt) => handlePurchaseUpdate({ receipt })), [billing]);
	useForegroundListener(refresh.runAction);

	const value = {
		entitlement,
		accessStatus,
		isRefreshing: refresh.isPending || purchaseUpdate.isPending,
		refreshError: refresh.error,
		refreshEntitlement: refresh.runAction,
		verifyReceipt: manager.verifyReceipt,
		purchasePlan: manager.purchasePlan,
		paidApi: manager.paidApi,
	};
	return <EntitlementContext value={value}>{children}</EntitlementContext>;
}

export function useEntitlement() {
	return useContext(EntitlementContext);
}
