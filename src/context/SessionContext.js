export {
	AccountSessionProvider as SessionProvider,
	useAccountSession as useSession,
} from './AccountSessionContext.js';
