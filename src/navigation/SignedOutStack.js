import { createNativeStackNavigator } from '@react-navigation/native-stack';
import NavyBackdrop from '../components/ui/NavyBackdrop.js';
import RecoverySignInScreen from '../screens/account/RecoverySignInScreen.js';
import WelcomeScreen from '../screens/onboarding/WelcomeScreen.js';
import LegalScreen from '../screens/settings/LegalScreen.js';
import { useStackScreenOptions } from './useStackScreenOptions.js';

const Stack = createNativeStackNavigator();

function renderNavyLayout({ children }) {
	return <NavyBackdrop>{children}</NavyBackdrop>;
}

export default function SignedOutStack() {
	const screenOptions = useStackScreenOptions();

	return (
		<Stack.Navigator screenOptions={screenOptions}>
			<Stack.Screen name="Welcome" component={WelcomeScreen} layout={renderNavyLayout} />
			<Stack.Screen name="RecoverySignIn" component={RecoverySignInScreen} />
			<Stack.Screen name="Legal" component={LegalScreen} />
		</Stack.Navigator>
	);
}
