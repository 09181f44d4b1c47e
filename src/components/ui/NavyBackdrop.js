import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useLayoutEffect } from 'react';
import { PaletteProvider } from '../../context/PaletteContext.js';
import { layouts } from '../../styles/layouts.js';
import { GRADIENTS, NAVY_PALETTE } from '../../styles/palettes.js';

/** Makes a stack screen dark in every theme, with a light status bar. */
export default function NavyBackdrop({ children }) {
	const navigation = useNavigation();

	useLayoutEffect(() => {
		navigation.setOptions({ statusBarStyle: 'light' });
	}, [navigation]);

	return (
		<PaletteProvider palette={NAVY_PALETTE}>
			<LinearGradient {...GRADIENTS.navy} style={layouts.fill}>
				{children}
			</LinearGradient>
		</PaletteProvider>
	);
}
