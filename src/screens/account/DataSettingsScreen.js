// UNBUILT
export default function DataSettingsScreen() {
	return null;
}
