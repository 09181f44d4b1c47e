import { SECOND_MS } from '../../domain/time/units.js';
import { useClockValue } from '../useClockValue.js';

// A timer's seconds are out of phase with the clock's, so the clock is read several times a second.
const POLL_INTERVAL_MS = 250;

export function useElapsedSeconds(getElapsedMs) {
	return useClockValue(() => Math.floor(getElapsedMs() / SECOND_MS), POLL_INTERVAL_MS);
}

/** Returns the seconds until `deadlineMs` (epoch), rounded up, and 0 after it. */
export function useRemainingSeconds(deadlineMs) {
	return useClockValue((nowMs) => Math.max(0, Math.ceil((deadlineMs - nowMs) / SECOND_MS)), POLL_INTERVAL_MS);
}
