import { createContext, useContext } from 'react';
import { PALETTES } from '../styles/palettes.js';

const PaletteContext = createContext(PALETTES.light);

export function PaletteProvider({ palette, children }) {
	return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function usePalette() {
	return useContext(PaletteContext);
}
