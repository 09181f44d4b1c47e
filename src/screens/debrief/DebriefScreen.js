// UNBUILT
export default function DebriefScreen() {
	return null;
}
