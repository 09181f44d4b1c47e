import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader announce `message` each time it changes. A null `message` is not announced. */
export function useAnnouncement(message) {
	useEffect(() => {
		if (message) {
			AccessibilityInfo.announceForAccessibility(message);
		}
	}, [message]);
}
