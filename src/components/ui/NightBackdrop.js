import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { PaletteProvider } from '../../context/PaletteContext.js';
import { layouts } from '../../styles/layouts.js';
import { GRADIENTS, NIGHT_PALETTE } from '../../styles/palettes.js';

/** Makes a screen dark in every theme. */
export default function NightBackdrop({ children }) {
	const isFocused = useIsFocused();

	return (
		<PaletteProvider palette={NIGHT_PALETTE}>
			{isFocused && <StatusBar style="light" />}
			<LinearGradient {...GRADIENTS.night} style={layouts.fill}>
				{children}
			</LinearGradient>
		</PaletteProvider>
	);
}
