/**
 * Converts a stream from `inputRate` to `outputRate` (integers, in Hz). Each output sample is the mean of
 * the input during its interval, which also attenuates the frequencies that `outputRate` cannot represent.
 */
export function createResampler({ inputRate, outputRate }) {
	// With a tick of 1 / (inputRate * outputRate) s both intervals are integers, so no error accumulates.
	const ticksPerInputSample = outputRate;
	const ticksPerOutputSample = inputRate;
	let accumulatedTicks = 0;
	let weightedSum = 0;

	function resampleChunk(input) {
		const totalTicks = accumulatedTicks + input.length * ticksPerInputSample;
		const output = new Int16Array(Math.floor(totalTicks / ticksPerOutputSample));
		let outputIndex = 0;
		for (let inputIndex = 0; inputIndex < input.length; inputIndex++) {
			const sample = input[inputIndex];
			let remainingTicks = ticksPerInputSample;
			while (accumulatedTicks + remainingTicks >= ticksPerOutputSample) {
				const consumedTicks = ticksPerOutputSample - accumulatedTicks;
				output[outputIndex++] = (weightedSum + sample * consumedTicks) / ticksPerOutputSample;
				remainingTicks -= consumedTicks;
				accumulatedTicks = 0;
				weightedSum = 0;
			}
			accumulatedTicks += remainingTicks;
			weightedSum += sample * remainingTicks;
		}
		return output;
	}

	return { resampleChunk };
}
