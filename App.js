import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/system/ErrorBoundary.js';
import { AccountSessionProvider } from './src/context/AccountSessionContext.js';
import { AppearanceProvider } from './src/context/AppearanceContext.js';
import { ServicesProvider } from './src/context/ServicesContext.js';
import { ToastProvider } from './src/context/ToastContext.js';
import RootNavigator from './src/navigation/RootNavigator.js';
import SingleScreenNavigator from './src/navigation/SingleScreenNavigator.js';
import FatalErrorScreen from './src/screens/FatalErrorScreen.js';
import { layouts } from './src/styles/layouts.js';

const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

function renderFatalError(resetError) {
	return (
		<SingleScreenNavigator>
			<FatalErrorScreen onRetry={resetError} />
		</SingleScreenNavigator>
	);
}

export default function App({ services }) {
	const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

	// After a fontError the text renders in the system font.
	if (!areFontsLoaded && !fontError) {
		return null;
	}
	return (
		<GestureHandlerRootView style={layouts.fill}>
			<SafeAreaProvider>
				<KeyboardProvider>
					<ServicesProvider services={services}>
						<AppearanceProvider>
							<ErrorBoundary onError={services.errorReporter.reportError} renderFallback={renderFatalError}>
								<ToastProvider>
									<AccountSessionProvider>
										<RootNavigator />
									</AccountSessionProvider>
								</ToastProvider>
							</ErrorBoundary>
						</AppearanceProvider>
					</ServicesProvider>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}
