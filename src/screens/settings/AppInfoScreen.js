// UNBUILT
export default function AppInfoScreen() {
	return null;
}
