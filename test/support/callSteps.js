import { screen } from '@testing-library/react-native';
import { MIN_DEBRIEF_DURATION_MS } from '../../src/domain/call/callRules.js';
import { systemClock } from '../../src/services/device/clock.js';
import { advanceTime, pressText, waitUntil } from './interactions.js';
import { renderSignedInApp } from './renderApp.js';

export function waitForUserTurn({ microphone }) {
	// Querying the tree is slow, so the microphone is checked first.
	return waitUntil(() => microphone.isCapturing() && screen.queryByLabelText('Tocca a te') !== null);
}

/** Goes from Home to the Call screen, with the suggested call type. */
export async function dialCall() {
	await pressText('Inizia una call');
	await pressText('Genera per me');
	await pressText(/^Chiama /);
}

/** Goes from Home to the user's first turn. */
export async function startCall(services) {
	await dialCall();
	await waitForUserTurn(services);
}

/** Opens the app at the user's first turn, and resolves with the services. `options` goes to renderSignedInApp. */
export async function renderCall(options) {
	const services = await renderSignedInApp(options);
	await startCall(services);
	return services;
}

/** Says `text` in the user's turn, and waits until the counterpart has replied. `options` goes to the microphone. */
export async function speakLine(services, text, options) {
	await advanceTime(services.microphone.speakLine(text, options));
	await waitUntil(services.speech.isSpeaking);
	await waitForUserTurn(services);
}

/** Adds `durationMs` to the call. The call is muted meanwhile, so its turns and metrics do not change. */
export async function advanceCallTime(durationMs) {
	await pressText('Muto');
	// Running every timer and animation frame would be slow, so both clocks jump.
	const offsetMs = systemClock.getMonotonicMs() - Date.now();
	jest.spyOn(systemClock, 'getMonotonicMs').mockImplementation(() => Date.now() + offsetMs);
	jest.setSystemTime(Date.now() + durationMs);
	await pressText('Muto');
}

/** Presses "Termina", and confirms when the call is too short for a debrief. */
export async function endCall() {
	await pressText('Termina');
	if (screen.queryByLabelText('Termina senza debrief')) {
		await pressText('Termina senza debrief');
	}
	await waitUntil(() => screen.queryByText('Chiudiamo la call') === null);
}

/** Goes from Home to the Debrief screen of a call in which the user says `lines`. */
export async function completeCall(services, lines) {
	await startCall(services);
	for (const line of lines) {
		await speakLine(services, line);
	}
	await advanceCallTime(MIN_DEBRIEF_DURATION_MS);
	await endCall();
}
