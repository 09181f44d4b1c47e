// UNBUILT
export default function CallHistoryScreen() {
	return null;
}
