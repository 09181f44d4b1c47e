import { View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';

export default function Divider() {
	const colors = usePalette();

	return <View style={{ height: 1, backgroundColor: colors.divider }} />;
}
