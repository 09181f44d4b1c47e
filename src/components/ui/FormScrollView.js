import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';
import { SPACING } from '../../styles/tokens.js';

// From the caret to the end of the error message below its field.
const CARET_MARGIN = 2 * SPACING.xl;

/**
 * Keeps the focused field visible, inside a KeyboardAvoidingView.
 * `footerHeight` is the distance between this view and the open keyboard.
 */
export default function FormScrollView({ footerHeight = 0, ...scrollViewProps }) {
	const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

	return (
		<KeyboardAwareScrollView
			enabled={keyboardHeight > 0}
			mode="layout"
			bottomOffset={footerHeight + CARET_MARGIN}
			// The parent has already shrunk by keyboardHeight, so the content needs no padding.
			extraKeyboardSpace={-keyboardHeight}
			keyboardShouldPersistTaps="handled"
			{...scrollViewProps}
		/>
	);
}
