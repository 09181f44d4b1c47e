import { layouts } from '../layouts.js';
import { createStyleHook } from '../styleHook.js';
import { RADIUS } from '../tokens.js';

export const useVoiceStyles = createStyleHook((colors) => ({
	stepNumber: {
		...layouts.centered,
		width: 26,
		height: 26,
		borderRadius: RADIUS.pill,
		backgroundColor: colors.buttonFill,
	},
}));
