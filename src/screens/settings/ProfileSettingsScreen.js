// UNBUILT
export default function ProfileSettingsScreen() {
	return null;
}
