// UNBUILT
export default function CallScreen() {
	return null;
}
