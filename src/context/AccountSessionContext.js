import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { createAccountManager } from '../services/account/accountManager.js';
import { useServices } from './ServicesContext.js';

const AccountSessionContext = createContext(null);

/** Provides the account manager's snapshot and its actions. A failed launch goes to the error boundary. */
export function AccountSessionProvider({ children }) {
	const services = useServices();
	const [accountManager] = useState(() => createAccountManager(services));
	const snapshot = useSyncExternalStore(accountManager.subscribe, accountManager.getSnapshot);
	const [launch, setLaunch] = useState({ isLoading: true, error: null });

	useEffect(() => {
		accountManager.resumeAccountSession().then(
			() => setLaunch({ isLoading: false, error: null }),
			(error) => setLaunch({ isLoading: false, error })
		);
		return accountManager.stopAccountSession;
	}, [accountManager]);

	if (launch.error) {
		throw launch.error;
	}
	if (launch.isLoading && !snapshot.task) {
		return null;
	}
	return <AccountSessionContext value={{ ...accountManager, ...snapshot }}>{children}</AccountSessionContext>;
}

export function useAccountSession() {
	return useContext(AccountSessionContext);
}
