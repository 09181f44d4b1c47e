// UNBUILT
export default function EarGymScreen() {
	return null;
}
