import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { act, fireEvent, screen } from '@testing-library/react-native';

// React renders when an act() scope ends, so time advances in steps between which effects can start timers.
const TIME_STEP_MS = 1000;
const POLL_INTERVAL_MS = 100;
const PRESS_INTERVAL_MS = 1000;

let lastPressTimeMs = 0;

export async function advanceTime(durationMs) {
	for (let remainingMs = durationMs; remainingMs >= 0; remainingMs -= TIME_STEP_MS) {
		await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, TIME_STEP_MS)));
	}
}

/** Runs `emitEvent`, such as a change to a fake service, and lets the app react to it. */
export async function triggerEvent(emitEvent) {
	await act(async () => emitEvent());
	await advanceTime(0);
}

/** `state` is 'active', 'inactive' or 'background'. */
export function setAppState(appState, state) {
	return triggerEvent(() => appState.setState(state));
}

/** Advances virtual time until `isConditionMet()` is true. */
export async function waitUntil(isConditionMet, timeoutMs = 60_000) {
	for (let elapsedMs = 0; !isConditionMet(); elapsedMs += POLL_INTERVAL_MS) {
		if (elapsedMs >= timeoutMs) {
			throw new Error(`The condition was not met within ${timeoutMs} ms: ${isConditionMet}`);
		}
		await advanceTime(POLL_INTERVAL_MS);
	}
}

/**
 * The event's timestamp is `intervalMs` after that of the previous press. The clock does not advance.
 * `position` is `{ pageX, pageY }`; without it the press is never a repeated tap.
 */
export async function pressElement(element, { intervalMs = PRESS_INTERVAL_MS, position = {} } = {}) {
	lastPressTimeMs += intervalMs;
	fireEvent.press(element, { timeStamp: lastPressTimeMs, nativeEvent: position });
	await advanceTime(0);
}

/** Presses the control that has `text` as its accessibility label or visible text. */
export async function pressText(text, options) {
	await pressElement(screen.queryByLabelText(text) ?? screen.getByText(text), options);
}

export function fillField(label, text) {
	fireEvent.changeText(screen.getByLabelText(label), text);
}

export function setSwitch(label, isOn) {
	return triggerEvent(() => fireEvent(screen.getByLabelText(label), 'valueChange', isOn));
}

export function listSegmentLabels() {
	return screen.UNSAFE_queryAllByType(SegmentedControl).flatMap(({ props }) => props.values);
}

/** On iOS the segments are native views, which a test cannot press. */
export function selectSegment(label) {
	const control = screen
		.UNSAFE_getAllByType(SegmentedControl)
		.findLast(({ props }) => props.values.includes(label));
	const selectedSegmentIndex = control.props.values.indexOf(label);
	return triggerEvent(() => fireEvent(control, 'change', { nativeEvent: { selectedSegmentIndex } }));
}
