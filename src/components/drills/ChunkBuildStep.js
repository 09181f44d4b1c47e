import { useState } from 'react';
import { View } from 'react-native';
import { CHUNK_FUNCTIONS } from '../../../constants/drills/chunkItems.js';
import { useServices } from '../../context/ServicesContext.js';
import { shuffleTiles } from '../../domain/drills/chunks.js';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout.js';
import { layouts } from '../../styles/layouts.js';
import { useDrillStyles } from '../../styles/screens/drills.js';
import AppButton from '../ui/AppButton.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import ScrollScreen from '../ui/ScrollScreen.js';
import Tag from '../ui/Tag.js';
import ChunkTile from './ChunkTile.js';
import DrillTitle from './DrillTitle.js';

function ChunkPrompt({ chunk }) {
	const isCompactLayout = useIsCompactLayout();
	const { label, tone } = CHUNK_FUNCTIONS[chunk.functionId];
	const title = <DrillTitle text={`«${chunk.meaningIt}»`} />;

	if (isCompactLayout) {
		return title;
	}
	return (
		<View style={layouts.tightStack}>
			<AppText color="textMuted">Componi la frase, poi dilla ad alta voce</AppText>
			{title}
			<View style={layouts.row}>
				<Tag label={label} tone={tone} />
			</View>
		</View>
	);
}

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
			footer={<AppButton label="Controlla" isDisabled={isEmpty} onPress={() => onSubmit(selectedTiles)} />}
		>
			<ChunkPrompt chunk={chunk} />
			<Card style={[styles.selectedTiles, isEmpty && styles.emptySelection]}>
				{isEmpty && (
					<AppText variant="secondary" color="textMuted" align="center">
						Tocca le tessere nell’ordine giusto.{'\n'}Non servono tutte.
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
