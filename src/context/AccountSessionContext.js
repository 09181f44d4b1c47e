import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { createSessionManager } from '../services/account/sessionManager.js';
import { useServices } from './ServicesContext.js';

const AccountSessionContext = createContext(null);

/** Provides the session manager's snapshot and its actions. A failed launch goes to the error boundary. */
export function AccountSessionProvider({ children }) {
	const services = useServices();
	const [sessionManager] = useState(() => createSessionManager(services));
	const snapshot = useSyncExternalStore(sessionManager.subscribe, sessionManager.getSnapshot);
	const [launch, setLaunch] = useState({ isLoading: true, error: null });

	useEffect(() => {
		sessionManager.resumeSession().then(
			() => setLaunch({ isLoading: false, error: null }),
			(error) => setLaunch({ isLoading: false, error })
		);
		return sessionManager.stopSession;
	}, [sessionManager]);

	if (launch.error) {
		throw launch.error;
	}
	if (launch.isLoading && !snapshot.task) {
		return null;
	}
	return <AccountSessionContext value={{ ...sessionManager, ...snapshot }}>{children}</AccountSessionContext>;
}

export function useAccountSession() {
	return useContext(AccountSessionContext);
}
