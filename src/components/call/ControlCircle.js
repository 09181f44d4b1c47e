import { View } from 'react-native';
import { PaletteProvider, usePalette } from '../../context/PaletteContext.js';
import { PALETTES } from '../../styles/palettes.js';
import { useCallStyles } from '../../styles/screens/call.js';

/** The round face of a call control. While `isActive` it is white, and its icon uses the light palette. */
export default function ControlCircle({ size, fill = 'raised', isActive = false, children }) {
	const colors = usePalette();
	const styles = useCallStyles();
	const backgroundColor = isActive ? colors.onFill : colors[fill];

	return (
		<View style={[styles.controlCircle, { width: size, height: size, backgroundColor }]}>
			<PaletteProvider palette={isActive ? PALETTES.light : colors}>{children}</PaletteProvider>
		</View>
	);
}
