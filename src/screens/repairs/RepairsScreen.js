// UNBUILT
export default function RepairsScreen() {
	return null;
}
