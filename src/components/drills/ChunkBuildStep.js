import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import { getTileLabel, joinTiles, shuffleTiles } from '../../domain/drills/chunks.js';
import { useIsCompactLayout } from '../../hooks/ui/useLayout.js';
import { useDrillStyles } from '../../styles/screens/drills.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import ScalePressable from '../ui/ScalePressable.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import DrillHero from './DrillHero.js';

/** With `isPlaceholder` the tile is an empty shape of the same size, so that its neighbours do not move. */
function ChunkTile({ tile, actionLabel, isPlaceholder = false, onPress }) {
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

/** `onSubmit` receives the text of the selected tiles. */
export default function ChunkBuildStep({ chunk, onSubmit }) {
	const styles = useDrillStyles();
	const { random } = useServices();
	const [tiles] = useState(() => shuffleTiles(chunk, random.createNumber));
	const [selectedTiles, setSelectedTiles] = useState([]);
	const isEmpty = selectedTiles.length === 0;

	function toggleTile(tile) {
		setSelectedTiles((currentTiles) =>
			currentTiles.includes(tile)
				? currentTiles.filter((currentTile) => currentTile !== tile)
				: [...currentTiles, tile]
		);
	}

	return (
		<ScrollScreen
			footer={
				<AppButton
					label="Controlla"
					isDisabled={isEmpty}
					onPress={() => onSubmit(joinTiles(selectedTiles))}
				/>
			}
		>
			<DrillHero
				tone="violet"
				portrait={{ gesture: 'handPhone' }}
				title={`«${chunk.meaningIt}»`}
				subtitle={chunk.topicIt}
			/>
			<Card style={[styles.selectedTiles, isEmpty && styles.emptySelection]}>
				{isEmpty && (
					<AppText variant="secondary" color="textMuted" align="center">
						Componi la frase in inglese.{'\n'}Non servono tutte le tessere.
					</AppText>
				)}
				{selectedTiles.map((tile) => (
					<ChunkTile key={tile} tile={tile} actionLabel="Togli" onPress={() => toggleTile(tile)} />
				))}
			</Card>
			<View style={styles.availableTiles}>
				{tiles.map((tile) => (
					<ChunkTile
						key={tile}
						tile={tile}
						actionLabel="Aggiungi"
						isPlaceholder={selectedTiles.includes(tile)}
						onPress={() => toggleTile(tile)}
					/>
				))}
			</View>
		</ScrollScreen>
	);
}
