import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import WriteFailureBanner from '../components/system/WriteFailureBanner.js';
import { useAccountSession } from '../context/AccountSessionContext.js';
import { DebriefRequestsProvider } from '../context/DebriefRequestsContext.js';
import { EntitlementProvider } from '../context/EntitlementContext.js';
import { usePalette } from '../context/PaletteContext.js';
import AccountTaskScreen from '../screens/account/AccountTaskScreen.js';
import AccountStack from './AccountStack.js';
import SignedOutStack from './SignedOutStack.js';

function buildNavigationTheme(colors) {
	return {
		...DefaultTheme,
		dark: colors.colorScheme === 'dark',
		colors: {
			primary: colors.accent,
			background: colors.background,
			card: colors.background,
			text: colors.text,
			border: colors.divider,
			notification: colors.buttonFill,
		},
	};
}

export default function RootNavigator() {
	const colors = usePalette();
	const { account, task } = useAccountSession();

	if (task) {
		return <AccountTaskScreen task={task} />;
	}
	return (
		// The key discards the navigation state and every provider's state when the account changes.
		<NavigationContainer key={account?.uid} theme={buildNavigationTheme(colors)} onReady={hideSplashScreen}>
			{account ? (
				<EntitlementProvider>
					<DebriefRequestsProvider>
						<AccountStack />
						<WriteFailureBanner />
					</DebriefRequestsProvider>
				</EntitlementProvider>
			) : (
				<SignedOutStack />
			)}
		</NavigationContainer>
	);
}
