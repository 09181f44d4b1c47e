import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Marks the user's turn and a graded answer. */
export function playLightHaptic() {
	impactAsync(ImpactFeedbackStyle.Light);
}
