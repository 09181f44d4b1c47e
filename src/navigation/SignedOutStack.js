import { createNativeStackNavigator } from '@react-navigation/native-stack';
import RecoverySignInScreen from '../screens/account/RecoverySignInScreen.js';
import LegalScreen from '../screens/settings/LegalScreen.js';
import WelcomeScreen from '../screens/welcome/WelcomeScreen.js';
import { renderNightLayout } from './screenLayouts.js';

const Stack = createNativeStackNavigator();

export default function SignedOutStack() {
	return (
		<Stack.Navigator screenOptions={{ headerShown: false }}>
			<Stack.Screen name="Welcome" component={WelcomeScreen} layout={renderNightLayout} />
			<Stack.Screen name="RecoverySignIn" component={RecoverySignInScreen} />
			<Stack.Screen name="Legal" component={LegalScreen} />
		</Stack.Navigator>
	);
}
