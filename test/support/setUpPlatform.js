import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
	'react-native-safe-area-context',
	() => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@gorhom/bottom-sheet', () => {
	const libraryMock = require('@gorhom/bottom-sheet/mock');

	// The library's mock ignores close(), whereas the real sheet slides out and calls onClose.
	class ClosableSheet extends libraryMock.default {
		close() {
			this.props.onClose();
		}
	}
	return { __esModule: true, ...libraryMock, default: ClosableSheet };
});
// Animations jump to their end value. Otherwise each second of virtual time runs 60 frames of each one.
jest.mock('react-native-reanimated', () => ({
	__esModule: true,
	...jest.requireActual('react-native-reanimated'),
	withTiming: (endValue) => endValue,
	withRepeat: (endValue) => endValue,
}));

setUpTests();

// Jest raises the limit to 100, and a stack is captured for every React element and every worklet.
Error.stackTraceLimit = 10;

// A warning fails its test. A test that expects one calls mockClear() on the spy.
beforeEach(() => {
	jest.spyOn(console, 'error').mockClear();
	jest.spyOn(console, 'warn').mockClear();
});

afterEach(() => {
	expect(console.error).not.toHaveBeenCalled();
	expect(console.warn).not.toHaveBeenCalled();
});
