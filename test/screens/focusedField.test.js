import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useScrollToFocusedField } from '../../src/hooks/ui/useScrollToFocusedField.js';

function renderScrollView({ containsField = true } = {}) {
	const scrollView = {
		scrollTop: 100,
		contains: () => containsField,
		getBoundingClientRect: () => ({ bottom: 400 }),
		scrollTo: jest.fn(),
	};
	renderHook(() => useScrollToFocusedField({ current: scrollView }));
	return scrollView;
}

function showKeyboard({ fieldBottom }) {
	jest
		.spyOn(TextInput.State, 'currentlyFocusedInput')
		.mockReturnValue({ getBoundingClientRect: () => ({ bottom: fieldBottom }) });
	DeviceEventEmitter.emit('keyboardDidShow', {});
}

describe('useScrollToFocusedField', () => {
	it('scrolls a hidden field into view, with space for its error message', () => {
		const scrollView = renderScrollView();

		showKeyboard({ fieldBottom: 450 });

		expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 182 });
	});

	it('does not scroll when the field is visible', () => {
		const scrollView = renderScrollView();

		showKeyboard({ fieldBottom: 368 });

		expect(scrollView.scrollTo).not.toHaveBeenCalled();
	});

	it('ignores a field of another screen', () => {
		const scrollView = renderScrollView({ containsField: false });

		showKeyboard({ fieldBottom: 450 });

		expect(scrollView.scrollTo).not.toHaveBeenCalled();
	});
});
