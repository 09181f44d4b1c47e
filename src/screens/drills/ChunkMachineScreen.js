// UNBUILT
export default function ChunkMachineScreen() {
	return null;
}
