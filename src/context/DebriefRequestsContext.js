import { createContext, useContext } from 'react';

// Its provider needs hooks, so it is in components/providers/.
export const DebriefRequestsContext = createContext(null);

export function useDebriefRequests() {
	return useContext(DebriefRequestsContext);
}
