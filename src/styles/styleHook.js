import { StyleSheet } from 'react-native';
import { usePalette } from '../context/PaletteContext.js';

/** Returns a hook that gives the style sheet for the current palette. `buildStyles` runs once per palette. */
export function createStyleHook(buildStyles) {
	const styleSheets = new Map();

	function getStyleSheet(colors) {
		if (!styleSheets.has(colors)) {
			styleSheets.set(colors, StyleSheet.create(buildStyles(colors)));
		}
		return styleSheets.get(colors);
	}

	return function useStyleSheet() {
		return getStyleSheet(usePalette());
	};
}
