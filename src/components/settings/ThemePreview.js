import { View } from 'react-native';
import { PaletteProvider } from '../../context/PaletteContext.js';
import { PALETTES } from '../../styles/palettes.js';
import { useSettingsStyles, useThemePreviewStyles } from '../../styles/screens/settingsScreens.js';

function ScreenThumbnail() {
	const styles = useThemePreviewStyles();

	return (
		<View style={styles.page}>
			<View style={styles.title} />
			<View style={styles.card}>
				<View style={styles.badge} />
				<View style={styles.textLine} />
			</View>
			<View style={styles.button} />
		</View>
	);
}

/** A thumbnail in the colours of `themeName`. The system theme shows its two palettes side by side. */
export default function ThemePreview({ themeName }) {
	const styles = useSettingsStyles();
	const paletteNames = themeName === 'system' ? ['light', 'dark'] : [themeName];

	return (
		<View aria-hidden style={styles.themePreviewFrame}>
			{paletteNames.map((paletteName) => (
				<PaletteProvider key={paletteName} palette={PALETTES[paletteName]}>
					<ScreenThumbnail />
				</PaletteProvider>
			))}
		</View>
	);
}
