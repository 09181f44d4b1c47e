import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useContext, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { DEVICE_KEYS, parseValue, serializeValue } from '../services/storage/storedFormat.js';
import { PALETTES } from '../styles/palettes.js';
import { PaletteProvider } from './PaletteContext.js';
import { useServices } from './ServicesContext.js';

const AppearanceContext = createContext(null);

async function loadThemeName({ errorReporter, storage }) {
	try {
		return parseValue(await storage.getItem(DEVICE_KEYS.theme)) ?? 'system';
	} catch (error) {
		errorReporter.reportError(error);
		return 'system';
	}
}

/** Provides `themeName` ('system', 'light', 'dark' or 'dimmed'), its `palette` and `selectTheme`. */
export function AppearanceProvider({ children }) {
	const { errorReporter, storage } = useServices();
	const systemPalette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
	const [themeName, setThemeName] = useState(null);
	const palette = PALETTES[themeName] ?? systemPalette;

	useEffect(() => {
		loadThemeName({ errorReporter, storage }).then(setThemeName);
	}, [errorReporter, storage]);
	useEffect(() => {
		setBackgroundColorAsync(palette.background);
	}, [palette]);

	function selectTheme(nextThemeName) {
		setThemeName(nextThemeName);
		return storage.setItem(DEVICE_KEYS.theme, serializeValue(nextThemeName));
	}

	if (themeName === null) {
		return null;
	}
	return (
		<AppearanceContext value={{ themeName, palette, selectTheme }}>
			<PaletteProvider palette={palette}>{children}</PaletteProvider>
		</AppearanceContext>
	);
}

export function useAppearance() {
	return useContext(AppearanceContext);
}
