// UNBUILT
export default function RecoveryCodeScreen() {
	return null;
}
