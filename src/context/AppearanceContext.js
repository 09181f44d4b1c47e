import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useContext, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { useAsyncValue } from '../hooks/useAsyncValue.js';
import { DEVICE_KEYS, parseValue, serializeValue } from '../services/storage/storedFormat.js';
import { PALETTES } from '../styles/palettes.js';
import { PaletteProvider } from './PaletteContext.js';
import { useServices } from './ServicesContext.js';

const AppearanceContext = createContext(null);

/** Provides `themeName` ('system', 'light', 'dark' or 'dimmed'), its `palette` and `selectTheme`. */
export function AppearanceProvider({ children }) {
	const { storage } = useServices();
	const systemPalette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
	const storedTheme = useAsyncValue(async () => parseValue(await storage.getItem(DEVICE_KEYS.theme)));
	const [selectedThemeName, setSelectedThemeName] = useState(null);
	const themeName = selectedThemeName ?? storedTheme.value ?? 'system';
	const palette = PALETTES[themeName] ?? systemPalette;

	useEffect(() => {
		setBackgroundColorAsync(palette.background);
	}, [palette]);

	function selectTheme(nextThemeName) {
		setSelectedThemeName(nextThemeName);
		return storage.setItem(DEVICE_KEYS.theme, serializeValue(nextThemeName));
	}

	if (storedTheme.isLoading) {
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
