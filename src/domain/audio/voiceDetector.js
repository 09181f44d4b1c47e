import { SECOND_MS } from '../time/units.js';
import { createBackgroundSpeechFilter } from './detector/backgroundSpeech.js';
import { createFrameAnalyzer } from './detector/frameAnalyzer.js';
import { createFrameSplitter, FRAME_MS } from './detector/frames.js';
import { createSpeechSegmenter } from './detector/speechSegmenter.js';

/**
 * Finds speech in a stream of mono 16-bit PCM; docs/calls.md explains how.
 * `pushSamples` and `endSpeech` return `[{ type: 'speechStart' | 'speechEnd', timeMs }]`. `timeMs` counts from
 * the first sample pushed and marks the boundary itself, which usually precedes the event by up to 200 ms.
 * A speechEnd with the `timeMs` of its speechStart retracts it: the sound was a hum.
 * `hasBackgroundSpeech()` is true while a second voice is being excluded.
 */
export function createVoiceDetector({ sampleRate }) {
	if (!Number.isInteger(sampleRate) || sampleRate <= 0) {
		throw new RangeError(`sampleRate must be a positive integer, received ${sampleRate}`);
	}
	const splitter = createFrameSplitter(sampleRate);
	const analyzer = createFrameAnalyzer();
	const backgroundFilter = createBackgroundSpeechFilter();
	const segmenter = createSpeechSegmenter();
	let sampleCount = 0;
	let frameEndMs = 0;

	function pushSamples(samples) {
		sampleCount += samples.length;
		const events = [];
		for (const frameSamples of splitter.splitFrames(samples)) {
			frameEndMs += FRAME_MS;
			const frame = backgroundFilter.filterFrame(analyzer.analyzeFrame(frameSamples), frameEndMs);
			events.push(...segmenter.pushFrame(frame, frameEndMs));
		}
		return events;
	}

	/** Closes any open speech at the current sample, when capture stops. The noise floor is kept. */
	function endSpeech() {
		backgroundFilter.endCapture();
		return segmenter.endSpeech((sampleCount * SECOND_MS) / sampleRate);
	}

	return { pushSamples, endSpeech, hasBackgroundSpeech: backgroundFilter.hasBackgroundSpeech };
}
