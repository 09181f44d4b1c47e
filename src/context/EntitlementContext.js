import { createContext, useContext } from 'react';

// Its provider needs hooks, so it is in components/providers/.
export const EntitlementContext = createContext(null);

/** Every screen describes the subscription from `subscription`. `accessStatus` is 'granted', 'unverified' or 'inactive'. */
export function useEntitlement() {
	return useContext(EntitlementContext);
}
