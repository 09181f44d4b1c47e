// UNBUILT
export default function RecoveryPrompt() {
	return null;
}
