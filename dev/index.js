import { registerRootComponent } from 'expo';
import { useSyncExternalStore } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../App.js';
import { ServicesProvider } from '../src/context/ServicesContext.js';
import { createDevControls } from './devControls.js';
import { createDevServices } from './devServices.js';
import DeveloperMenu from './menu/DeveloperMenu.js';
import SimulationPanel from './menu/SimulationPanel.js';

// scripts/expoServer.js sets these variables.
const fakeProviders = {
	isLanguageModelFake: process.env.EXPO_PUBLIC_HAS_LANGUAGE_MODEL !== 'true',
	isTranscriberFake: process.env.EXPO_PUBLIC_HAS_TRANSCRIBER !== 'true',
};

// A fake transcriber understands only the fake microphone, and a real one only the device's.
const services = createDevServices({ microphoneSource: fakeProviders.isTranscriberFake ? 'fake' : 'device' });
const devControls = createDevControls(services);

// For browser automation and the debugger's console.
globalThis.devControls = devControls;

function DevApp() {
	const { isAppMounted, areToolsVisible } = useSyncExternalStore(
		devControls.subscribe,
		devControls.getSnapshot
	);

	return (
		<SafeAreaProvider>
			<ServicesProvider services={services}>
				{areToolsVisible && <SimulationPanel devControls={devControls} {...fakeProviders} />}
				{isAppMounted && <App services={services} />}
				{areToolsVisible && <DeveloperMenu devControls={devControls} />}
			</ServicesProvider>
		</SafeAreaProvider>
	);
}

registerRootComponent(DevApp);
