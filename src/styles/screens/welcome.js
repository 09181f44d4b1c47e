import { layouts } from '../layouts.js';
import { createStyleHook } from '../styleHook.js';
import { SPACING } from '../tokens.js';

export const SAMPLE_AVATAR_SIZE = 34;

export const useWelcomeStyles = createStyleHook((colors) => ({
	brand: { ...layouts.row, flexWrap: 'wrap', marginTop: SPACING.sm },
	conversation: { ...layouts.stack, flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xs },
	counterpartRow: { ...layouts.tightRow, alignItems: 'flex-end' },
	counterpartBubble: { ...layouts.incomingBubble, backgroundColor: colors.raised },
	userRow: { ...layouts.tightRow, justifyContent: 'space-between' },
	playButton: { flexShrink: 1, paddingHorizontal: SPACING.sm },
	userBubble: { ...layouts.outgoingBubble, backgroundColor: colors.buttonFill },
	suggestion: { gap: SPACING.xs, marginLeft: SAMPLE_AVATAR_SIZE + SPACING.sm },
	playingLine: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.accent },
	legalRow: { ...layouts.wrappingRow, justifyContent: 'center', rowGap: 0, marginBottom: -SPACING.sm },
}));
