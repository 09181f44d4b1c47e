import { View } from 'react-native';
import { getTileLabel } from '../../domain/drills/chunks.js';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import { useDrillStyles } from '../../styles/screens/drills.js';
import AppText from '../ui/AppText.js';
import ScalePressable from '../ui/ScalePressable.js';

/** With `isPlaceholder` the tile is an empty shape of the same size, so that its neighbours do not move. */
export default function ChunkTile({ tile, actionLabel, isPlaceholder = false, onPress }) {
	const styles = useDrillStyles();
	const textVariant = useIsCompactLayout() ? 'secondaryStrong' : 'label';
	const label = getTileLabel(tile);
	const content = (
		<AppText variant={textVariant} isEnglish style={isPlaceholder && styles.invisible}>
			{label}
		</AppText>
	);

	if (isPlaceholder) {
		return (
			<View aria-hidden style={[styles.tile, styles.tilePlaceholder]}>
				{content}
			</View>
		);
	}
	return (
		<ScalePressable
			allowsRapidTaps
			aria-label={`${actionLabel}: ${label}`}
			onPress={onPress}
			style={styles.tile}
		>
			{content}
		</ScalePressable>
	);
}
