import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';

/** Has the screen reader announce `message` each time it changes. A null `message` is not announced. */
export function useAnnouncement(message) {
	useEffect(() => {
		if (message) {
			AccessibilityInfo.announceForAccessibility(message);
		}
	}, [message]);
}

/** Plays a haptic on mount, and has the screen reader announce `verdictTitle`. */
export function useVerdictFeedback(verdictTitle) {
	const { haptics } = useServices();
	useAnnouncement(verdictTitle);
	useEffect(() => haptics.playLightImpact(), [haptics]);
}
