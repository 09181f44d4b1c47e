import ChunkItem from '../../components/drills/ChunkItem.js';
import DrillFrame from '../../components/drills/DrillFrame.js';
import { joinTiles } from '../../domain/drills/chunks.js';
import { useDrillSession } from '../../hooks/drills/useDrillSession.js';

function describeChunk({ tiles, meaningIt }) {
	return { english: joinTiles(tiles), italian: meaningIt };
}

export default function ChunkMachineScreen() {
	const drill = useDrillSession('chunk');

	return (
		<DrillFrame drill={drill} describeItem={describeChunk}>
			<ChunkItem drill={drill} />
		</DrillFrame>
	);
}
