import ChunkItem from '../../components/drills/ChunkItem.js';
import DrillFrame from '../../components/drills/DrillFrame.js';
import DrillSummary from '../../components/drills/DrillSummary.js';
import { joinTiles } from '../../domain/drills/chunks.js';
import { useDrillSession } from '../../hooks/drills/useDrillSession.js';

function describeChunk({ tiles, meaningIt }) {
	return { english: joinTiles(tiles), italian: meaningIt };
}

export default function ChunkMachineScreen() {
	const session = useDrillSession('chunk');

	if (session.record) {
		return <DrillSummary session={session} describeItem={describeChunk} />;
	}
	return (
		<DrillFrame session={session}>
			<ChunkItem session={session} />
		</DrillFrame>
	);
}
