/**
 * Maps an Expo permission response to 'granted', 'denied', or 'undetermined' when the system can show its prompt.
 * Android reports 'denied' also after a single refusal and after a one-time permission has expired.
 */
export function getPermissionStatus({ status, canAskAgain }) {
	if (status === 'granted') {
		return 'granted';
	}
	return canAskAgain ? 'undetermined' : 'denied';
}
