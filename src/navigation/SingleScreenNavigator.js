import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useStackScreenOptions } from './useStackScreenOptions.js';

const Stack = createNativeStackNavigator();

/** Shows a screen that replaces the whole app. Only a stack screen can set the status bar's style. */
export default function SingleScreenNavigator({ children }) {
	const screenOptions = useStackScreenOptions();

	return (
		<NavigationContainer onReady={hideSplashScreen}>
			<Stack.Navigator screenOptions={screenOptions}>
				<Stack.Screen name="Sciolto">{() => children}</Stack.Screen>
			</Stack.Navigator>
		</NavigationContainer>
	);
}
