/** A first-order filter that attenuates frequencies under `cutoffHz`: rumble, mains hum and a constant offset. */
export function createHighPassFilter({ sampleRate, cutoffHz }) {
	const decayFactor = 1 / (1 + (2 * Math.PI * cutoffHz) / sampleRate);
	let previousInput = 0;
	let previousOutput = 0;

	function filterChunk(input) {
		const output = new Float32Array(input.length);
		for (let index = 0; index < input.length; index++) {
			// The output follows each change of the input, then decays to zero, so slow changes are lost.
			previousOutput = decayFactor * (previousOutput + input[index] - previousInput);
			previousInput = input[index];
			output[index] = previousOutput;
		}
		return output;
	}

	return { filterChunk };
}
