import { View } from 'react-native';
import { THEME_LABELS } from '../../../constants/themes.js';
import { useAppearance } from '../../context/AppearanceContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useSettingsStyles } from '../../styles/screens/settingsScreens.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import BottomSheet from '../ui/BottomSheet.js';
import EqualColumns from '../ui/EqualColumns.js';
import ErrorBanner from '../ui/ErrorBanner.js';
import SelectableCard from '../ui/SelectableCard.js';
import SelectionMark from '../ui/SelectionMark.js';
import ThemePreview from './ThemePreview.js';

/** Applies each theme as soon as it is selected. */
export default function ThemeSheet({ onClose }) {
	const styles = useSettingsStyles();
	const { themeName: selectedThemeName, selectTheme } = useAppearance();
	const selection = useAsyncAction(selectTheme);

	return (
		<BottomSheet title="Scegli il tema" onClose={onClose}>
			<EqualColumns role="radiogroup">
				{Object.entries(THEME_LABELS).map(([themeName, label]) => (
					<SelectableCard
						key={themeName}
						aria-label={label}
						isSelected={themeName === selectedThemeName}
						onPress={() => selection.runAction(themeName)}
						style={styles.themeOption}
					>
						<ThemePreview themeName={themeName} />
						<View style={styles.themeOptionLabel}>
							<AppText variant="secondaryStrong">{label}</AppText>
							<SelectionMark isSelected={themeName === selectedThemeName} />
						</View>
					</SelectableCard>
				))}
			</EqualColumns>
			{selection.error && <ErrorBanner message="Il tema non è stato salvato. Sceglilo di nuovo." />}
			<AppButton label="Fatto" onPress={onClose} />
		</BottomSheet>
	);
}
