import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';

export const SHARE_ICON = Platform.OS === 'android' ? 'share-social-outline' : 'share-outline';

/** A decorative icon, hidden from screen readers. `color` is a key of the palette. */
export default function AppIcon({ name, size = 20, color = 'text' }) {
	const colors = usePalette();

	return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
