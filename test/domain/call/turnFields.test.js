import { buildSegment } from '../../../src/domain/call/userTurn/segments.js';
import { buildTurnFields } from '../../../src/domain/call/userTurn/turnFields.js';

function buildSpokenSegment(text, ...ranges) {
	return { ...buildSegment(ranges.map(([startMs, endMs]) => ({ startMs, endMs }))), text };
}

function measureTurn(...segments) {
	return buildTurnFields({
		transcript: { segments, text: segments.map((segment) => segment.text).join(' '), isComplete: true },
		onset: { timeMs: 0, callTimeMs: 10_000, latencyMs: 700 },
		endOfTurnTimeoutMs: 2000,
	});
}

describe('buildTurnFields', () => {
	it.each([
		{ text: 'We agree', silenceMs: 1199, pauseCount: 0, speakingMs: 3199 },
		{ text: 'We agree', silenceMs: 1200, pauseCount: 1, speakingMs: 3200 },
		{ text: 'We agree', silenceMs: 2000, pauseCount: 1, speakingMs: 4000 },
		{ text: 'We agree', silenceMs: 2001, pauseCount: 0, speakingMs: 2000 },
		{ text: 'We agree because', silenceMs: 3500, pauseCount: 1, speakingMs: 5500 },
		{ text: 'We agree because', silenceMs: 3501, pauseCount: 0, speakingMs: 2000 },
	])(
		'counts $pauseCount pauses and $speakingMs ms with $silenceMs ms of silence after "$text"',
		({ text, silenceMs, pauseCount, speakingMs }) => {
			const fields = measureTurn(
				buildSpokenSegment(text, [0, 1000]),
				buildSpokenSegment('it works.', [1000 + silenceMs, 2000 + silenceMs])
			);

			expect(fields.pauses).toHaveLength(pauseCount);
			expect(fields.speakingMs).toBe(speakingMs);
		}
	);

	it('gives a pause between segments the offset of the end of the preceding text', () => {
		const fields = measureTurn(
			buildSpokenSegment('We agree', [0, 1000]),
			buildSpokenSegment('on price.', [2500, 3500])
		);

		expect(fields.pauses).toEqual([{ textOffset: 8, durationMs: 1500 }]);
	});

	it('estimates the offset of a pause inside a segment', () => {
		const fields = measureTurn(buildSpokenSegment('We agree on price.', [0, 200], [1700, 3000]));

		expect(fields.pauses).toEqual([{ textOffset: 2, durationMs: 1500 }]);
	});

	it('starts the turn at its first words when a noise preceded them', () => {
		const fields = measureTurn(buildSpokenSegment('We agree.', [1800, 2800]));

		expect(fields).toMatchObject({ startMs: 11_800, endMs: 12_800, speakingMs: 1000, latencyMs: 2500 });
	});

	it('returns null for a transcript without words', () => {
		expect(measureTurn()).toBeNull();
	});
});
