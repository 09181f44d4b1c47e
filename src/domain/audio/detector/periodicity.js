const MIN_PITCH_HZ = 70;
const MAX_PITCH_HZ = 400;
// A waveform also repeats after two periods, so a longer lag must match better to give the pitch.
const PENALTY_PER_OCTAVE = 0.1;

/** Returns how closely `samples` match themselves `lag` samples later: 1 for an exact repeat, near 0 for noise. */
function measureAutocorrelation(samples, lag) {
	let sumOfProducts = 0;
	let currentEnergy = 0;
	let delayedEnergy = 0;
	for (let index = lag; index < samples.length; index++) {
		const current = samples[index];
		const delayed = samples[index - lag];
		sumOfProducts += current * delayed;
		currentEnergy += current * current;
		delayedEnergy += delayed * delayed;
	}
	return sumOfProducts > 0 ? sumOfProducts / Math.sqrt(currentEnergy * delayedEnergy) : 0;
}

/**
 * A vowel repeats the same waveform at the pitch of the voice, and most noise does not.
 * Returns `periodicity`, the best match from 0 to 1 over every pitch of a speaking voice, and `pitchHz`.
 */
export function measurePeriodicity(samples, sampleRate) {
	const minLag = Math.round(sampleRate / MAX_PITCH_HZ);
	const maxLag = Math.round(sampleRate / MIN_PITCH_HZ);
	let periodicity = 0;
	let pitchHz = 0;
	let bestPitchScore = -Infinity;
	for (let lag = minLag; lag <= maxLag; lag++) {
		const correlation = measureAutocorrelation(samples, lag);
		const pitchScore = correlation - PENALTY_PER_OCTAVE * Math.log2(lag);
		periodicity = Math.max(periodicity, correlation);
		if (pitchScore > bestPitchScore) {
			bestPitchScore = pitchScore;
			pitchHz = sampleRate / lag;
		}
	}
	return { periodicity, pitchHz };
}
