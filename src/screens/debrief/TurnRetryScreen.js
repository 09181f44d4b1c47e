// UNBUILT
export default function TurnRetryScreen() {
	return null;
}
