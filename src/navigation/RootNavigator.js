import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import DebriefRequestsProvider from '../components/providers/DebriefRequestsProvider.js';
import EntitlementProvider from '../components/providers/EntitlementProvider.js';
import WriteFailureBanner from '../components/system/WriteFailureBanner.js';
import { useAccountSession } from '../context/AccountSessionContext.js';
import { usePalette } from '../context/PaletteContext.js';
import AccountTaskScreen from '../screens/account/AccountTaskScreen.js';
import AccountStack from './AccountStack.js';
import SignedOutStack from './SignedOutStack.js';
import SingleScreenNavigator from './SingleScreenNavigator.js';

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
		return (
			<SingleScreenNavigator>
				<AccountTaskScreen task={task} />
			</SingleScreenNavigator>
		);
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
