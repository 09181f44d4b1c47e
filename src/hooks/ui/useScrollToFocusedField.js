import { useEffect } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { SPACING } from '../../styles/tokens.js';

// The height of the error message below a field.
const FIELD_MARGIN = SPACING.xl;

function scrollToField(scrollView, field) {
	const hiddenHeight =
		field.getBoundingClientRect().bottom + FIELD_MARGIN - scrollView.getBoundingClientRect().bottom;
	if (hiddenHeight > 0) {
		scrollView.scrollTo({ y: scrollView.scrollTop + hiddenHeight });
	}
}

/** Keeps the focused field visible when the keyboard shrinks the scroll view. Only Android does so natively. */
export function useScrollToFocusedField(scrollViewRef) {
	useEffect(() => {
		const subscription = Keyboard.addListener('keyboardDidShow', () => {
			const field = TextInput.State.currentlyFocusedInput();
			if (field && scrollViewRef.current?.contains(field)) {
				scrollToField(scrollViewRef.current, field);
			}
		});
		return () => subscription.remove();
	}, [scrollViewRef]);
}
