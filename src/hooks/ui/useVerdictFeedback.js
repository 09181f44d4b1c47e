import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { useAnnouncement } from './useAnnouncement.js';

/** Plays a haptic on mount, and has the screen reader announce `verdictTitle`. */
export function useVerdictFeedback(verdictTitle) {
	const { haptics } = useServices();
	useAnnouncement(verdictTitle);
	useEffect(() => haptics.playLightImpact(), [haptics]);
}
