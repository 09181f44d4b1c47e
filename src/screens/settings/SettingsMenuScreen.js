// UNBUILT
export default function SettingsMenuScreen() {
	return null;
}
