import { useEffect } from 'react';
import { playLightHaptic } from '../../services/device/haptics.js';
import { useAnnouncement } from './useAnnouncement.js';

/** Plays a haptic on mount, and has the screen reader announce `verdictTitle`. */
export function useVerdictFeedback(verdictTitle) {
	useAnnouncement(verdictTitle);
	useEffect(playLightHaptic, []);
}
