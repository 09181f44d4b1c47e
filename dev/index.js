import { registerRootComponent } from 'expo';
import { useSyncExternalStore } from 'react';
import App from '../App.js';
import { createDevControls } from './devControls.js';
import { createDevServices } from './devServices.js';
import DeveloperMenu from './menu/DeveloperMenu.js';

const services = createDevServices();
const devControls = createDevControls(services);

// For browser automation and the debugger's console.
globalThis.devControls = devControls;

function DevApp() {
	const isAppMounted = useSyncExternalStore(devControls.subscribe, devControls.isAppMounted);

	return (
		<>
			{isAppMounted && <App services={services} />}
			<DeveloperMenu devControls={devControls} />
		</>
	);
}

registerRootComponent(DevApp);
