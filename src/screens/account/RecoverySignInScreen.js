// UNBUILT
export default function RecoverySignInScreen() {
	return null;
}
