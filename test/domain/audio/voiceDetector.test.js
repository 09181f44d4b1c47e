import * as fc from 'fast-check';
import { concatenateSamples } from '../../../src/domain/audio/pcm.js';
import { createVoiceDetector } from '../../../src/domain/audio/voiceDetector.js';
import { synthesizeNoise, synthesizeSpeech, synthesizeTone } from '../../fakes/syntheticAudio.js';

function detectEvents(chunks, sampleRate = 16_000) {
	return createVoiceDetector({ sampleRate }).pushSamples(concatenateSamples(chunks));
}

function createDetectorAfter(...chunks) {
	const detector = createVoiceDetector({ sampleRate: 16_000 });
	detector.pushSamples(concatenateSamples(chunks));
	return detector;
}

/** A boundary matches within 50 ms, because the filters ring into the next frame. */
function buildEvents(...intervals) {
	return intervals.flatMap(([startMs, endMs]) => [
		{ type: 'speechStart', timeMs: expect.closeTo(startMs, -2) },
		{ type: 'speechEnd', timeMs: expect.closeTo(endMs, -2) },
	]);
}

function surroundWithNoise(...chunks) {
	return [synthesizeNoise(2000), ...chunks, synthesizeNoise(1000)];
}

function synthesizeConsonant(durationMs) {
	return synthesizeNoise(durationMs, { amplitude: 1000 });
}

describe('pushSamples', () => {
	it('reports the start and the end of speech', () => {
		const chunks = surroundWithNoise(synthesizeSpeech(800));

		expect(detectEvents(chunks)).toEqual(buildEvents([2000, 2800]));
	});

	it('reports speechStart within 100 ms of the onset', () => {
		const chunks = [synthesizeNoise(2000), synthesizeSpeech(100)];

		expect(detectEvents(chunks)).toEqual([{ type: 'speechStart', timeMs: 2000 }]);
	});

	it('reports speechEnd within 250 ms of the end', () => {
		const chunks = [synthesizeNoise(2000), synthesizeSpeech(800), synthesizeNoise(250)];

		expect(detectEvents(chunks)).toEqual(buildEvents([2000, 2800]));
	});

	it('bridges a gap of 160 ms between words', () => {
		const chunks = surroundWithNoise(synthesizeSpeech(500), synthesizeNoise(160), synthesizeSpeech(500));

		expect(detectEvents(chunks)).toEqual(buildEvents([2000, 3160]));
	});

	it('splits speech at a gap of 240 ms', () => {
		const chunks = surroundWithNoise(synthesizeSpeech(500), synthesizeNoise(240), synthesizeSpeech(500));

		expect(detectEvents(chunks)).toEqual(buildEvents([2000, 2500], [2740, 3240]));
	});

	it('includes the consonants on each side of a vowel', () => {
		const chunks = surroundWithNoise(
			synthesizeConsonant(100),
			synthesizeSpeech(500),
			synthesizeConsonant(160)
		);

		expect(detectEvents(chunks)).toEqual(buildEvents([2000, 2760]));
	});

	it('ends speech 200 ms after the last vowel when a noise follows it', () => {
		const chunks = surroundWithNoise(synthesizeSpeech(500), synthesizeConsonant(2000));

		expect(detectEvents(chunks)).toEqual(buildEvents([2000, 2700]));
	});

	it('detects speech that starts at the first sample', () => {
		const chunks = [synthesizeSpeech(3000), synthesizeNoise(500)];

		expect(detectEvents(chunks)).toEqual(buildEvents([0, 3000]));
	});

	it('detects speech between digital zeros', () => {
		const chunks = [new Int16Array(32_000), synthesizeSpeech(800), new Int16Array(16_000)];

		expect(detectEvents(chunks)).toEqual(buildEvents([2000, 2800]));
	});

	it.each([200, 12_000])('detects speech of amplitude %i', (amplitude) => {
		const chunks = surroundWithNoise(synthesizeSpeech(800, { amplitude }));

		expect(detectEvents(chunks)).toEqual(buildEvents([2000, 2800]));
	});

	it.each([75, 220, 380])('detects a voice pitched at %i Hz', (pitchHz) => {
		const chunks = surroundWithNoise(synthesizeSpeech(800, { pitchHz }));

		expect(detectEvents(chunks)).toEqual(buildEvents([2000, 2800]));
	});

	it.each([8000, 44_100, 48_000])('detects speech sampled at %i Hz', (sampleRate) => {
		const noise = synthesizeNoise(2000, { sampleRate });
		const chunks = [noise, synthesizeSpeech(800, { sampleRate }), noise];

		expect(detectEvents(chunks, sampleRate)).toEqual(buildEvents([2000, 2800]));
	});

	it('ignores a loud noise that has no pitch', () => {
		const chunks = surroundWithNoise(synthesizeNoise(2000, { amplitude: 10_000 }));

		expect(detectEvents(chunks)).toEqual([]);
	});

	it('ignores a voice 26 dB quieter than the user', () => {
		const userSpeech = synthesizeSpeech(800, { amplitude: 8000 });
		const distantSpeech = synthesizeSpeech(800, { amplitude: 400 });

		const events = detectEvents(surroundWithNoise(userSpeech, synthesizeNoise(500), distantSpeech));

		expect(events).toEqual(buildEvents([2000, 2800]));
	});

	it.each([0, 2000])('retracts a hum that starts at %i ms', (startMs) => {
		const chunks = [synthesizeNoise(startMs), synthesizeTone(20_000)];

		expect(detectEvents(chunks)).toEqual([
			{ type: 'speechStart', timeMs: startMs },
			{ type: 'speechEnd', timeMs: startMs },
		]);
	});

	it('ends speech where a hum follows it', () => {
		const chunks = [synthesizeNoise(2000), synthesizeSpeech(800), synthesizeTone(5000, { amplitude: 4000 })];

		expect(detectEvents(chunks)).toEqual(buildEvents([2000, 2800]));
	});

	it('detects speech that is louder than a hum', () => {
		const hum = synthesizeTone(2000, { amplitude: 300 });

		expect(detectEvents([hum, synthesizeSpeech(800), hum])).toEqual(buildEvents([0, 0], [2000, 2800]));
	});

	it('reports the same events for any buffer boundaries', () => {
		const samples = concatenateSamples([synthesizeNoise(310), synthesizeSpeech(430), synthesizeNoise(1200)]);
		const expectedEvents = detectEvents([samples]);

		const property = fc.property(fc.array(fc.nat(samples.length), { maxLength: 200 }), (splitIndexes) => {
			const detector = createVoiceDetector({ sampleRate: 16_000 });
			const offsets = [0, ...splitIndexes].sort((first, second) => first - second);
			const events = offsets.flatMap((offset, index) =>
				detector.pushSamples(samples.subarray(offset, offsets[index + 1]))
			);
			expect(events).toEqual(expectedEvents);
		});

		expect(expectedEvents).toHaveLength(2);
		fc.assert(property, { seed: 1, numRuns: 30 });
	});
});

describe('a voice 10 dB softer than the user', () => {
	const userSpeech = synthesizeSpeech(2000);
	const synthesizeSoftSpeech = (durationMs, options) =>
		synthesizeSpeech(durationMs, { amplitude: 630, ...options });
	const secondVoiceTurn = [synthesizeSoftSpeech(1000), userSpeech, synthesizeSoftSpeech(10_000)];

	it('stops counting as speech within 4 s of the last word of the user', () => {
		const lastEvent = detectEvents(secondVoiceTurn).at(-1);

		expect(lastEvent.type).toBe('speechEnd');
		expect(lastEvent.timeMs).toBeLessThanOrEqual(7000);
	});

	it('is background speech when it preceded the user', () => {
		expect(createDetectorAfter(...secondVoiceTurn).hasBackgroundSpeech()).toBe(true);
	});

	it('is background speech when it has another pitch', () => {
		const detector = createDetectorAfter(
			synthesizeNoise(1500),
			userSpeech,
			synthesizeSoftSpeech(5000, { pitchHz: 210 })
		);

		expect(detector.hasBackgroundSpeech()).toBe(true);
	});

	it('is not background speech when it is only an occasional crackle', () => {
		const crackle = concatenateSamples([synthesizeNoise(900), synthesizeSoftSpeech(40, { pitchHz: 300 })]);

		expect(createDetectorAfter(userSpeech, ...Array(8).fill(crackle)).hasBackgroundSpeech()).toBe(false);
	});

	it('is the user when it follows the user at the same pitch', () => {
		const chunks = surroundWithNoise(userSpeech, synthesizeSoftSpeech(20_000));

		expect(detectEvents(chunks)).toEqual(buildEvents([2000, 24_000]));
	});

	it('is the user when it starts in a quiet room and one phrase is louder', () => {
		expect(detectEvents(surroundWithNoise(...secondVoiceTurn))).toEqual(buildEvents([2000, 15_000]));
	});

	it('is the user when the louder sound was a cough of 400 ms', () => {
		const cough = synthesizeSpeech(400, { pitchHz: 300 });

		const events = detectEvents(surroundWithNoise(cough, synthesizeNoise(600), synthesizeSoftSpeech(10_000)));

		expect(events).toEqual(buildEvents([2000, 2400], [3000, 13_000]));
	});

	it('is the user when it is the only voice of the next capture', () => {
		const detector = createDetectorAfter(userSpeech);
		detector.endSpeech();

		const events = detector.pushSamples(synthesizeSoftSpeech(10_000, { pitchHz: 210 }));

		expect(events).toEqual([{ type: 'speechStart', timeMs: 2000 }]);
	});

	it('starts no speech in the next capture once it is background speech', () => {
		const detector = createDetectorAfter(...secondVoiceTurn);
		detector.endSpeech();

		const events = detector.pushSamples(concatenateSamples([synthesizeSoftSpeech(3000), userSpeech]));

		expect(events).toEqual([{ type: 'speechStart', timeMs: expect.closeTo(16_000, -2.5) }]);
	});

	it('is no longer background speech after 2 s of silence', () => {
		expect(createDetectorAfter(...secondVoiceTurn, synthesizeNoise(2000)).hasBackgroundSpeech()).toBe(false);
	});
});

describe('endSpeech', () => {
	it('closes open speech at the current sample', () => {
		const detector = createDetectorAfter(synthesizeNoise(2000), synthesizeSpeech(505));

		expect(detector.endSpeech()).toEqual([{ type: 'speechEnd', timeMs: 2505 }]);
	});

	it('returns no event during silence', () => {
		const detector = createDetectorAfter(synthesizeNoise(2000));

		expect(detector.endSpeech()).toEqual([]);
	});

	it('does not backdate the next speech into the previous capture', () => {
		const detector = createDetectorAfter(synthesizeNoise(2000), synthesizeSpeech(505));

		detector.endSpeech();

		expect(detector.pushSamples(synthesizeSpeech(500))).toEqual([{ type: 'speechStart', timeMs: 2505 }]);
	});

	it('keeps the noise floor', () => {
		const detector = createDetectorAfter(synthesizeTone(4000));

		detector.endSpeech();

		expect(detector.pushSamples(synthesizeTone(2000))).toEqual([]);
	});
});

describe('createVoiceDetector', () => {
	it('rejects a missing sampleRate', () => {
		expect(() => createVoiceDetector({})).toThrow(
			'sampleRate must be a positive integer, received undefined'
		);
	});
});
