// UNBUILT
export default function ReminderSettingsScreen() {
	return null;
}
