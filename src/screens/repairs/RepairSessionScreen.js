// UNBUILT
export default function RepairSessionScreen() {
	return null;
}
