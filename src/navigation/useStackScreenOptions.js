import { usePalette } from '../context/PaletteContext.js';

/** The native stack sets the status bar's style, because React Native's StatusBar predates iOS scenes. */
export function useStackScreenOptions() {
	const { colorScheme } = usePalette();

	return { headerShown: false, statusBarStyle: colorScheme === 'dark' ? 'light' : 'dark' };
}
