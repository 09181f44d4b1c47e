import { buildUserTurnRecord, insertSegmentText } from '../../../src/domain/call/turnRecords.js';
import { addSpeechInterval, createUserTurn, updateSegment } from '../../../src/domain/call/userTurn.js';

/** Each segment lasts 1 s, and is a text or the fields to set. `silenceMs` separates them. */
function buildRecord(segments, silenceMs = 1500) {
	let userTurn = createUserTurn({ id: 'turn', onsetMs: 0, latencyMs: 700, hintCount: 0 });
	for (const [index, segment] of segments.entries()) {
		const startMs = index * (1000 + silenceMs);
		const fields = typeof segment === 'string' ? { status: 'done', text: segment } : segment;
		userTurn = addSpeechInterval(userTurn, { startMs, endMs: startMs + 1000, callTimeOffsetMs: 10_000 });
		userTurn = updateSegment(userTurn, userTurn.segments.at(-1), fields);
	}
	return buildUserTurnRecord(userTurn, 'call-1');
}

describe('buildUserTurnRecord', () => {
	it.each([
		{ silenceMs: 1199, pauseCount: 0, speakingMs: 3199 },
		{ silenceMs: 1200, pauseCount: 1, speakingMs: 3200 },
	])('counts $pauseCount pauses for a silence of $silenceMs ms', ({ silenceMs, ...expectedFields }) => {
		expect(buildRecord(['We agree', 'it works.'], silenceMs)).toMatchObject(expectedFields);
	});

	it('gives a pause the offset of the end of the preceding text', () => {
		expect(buildRecord(['We agree', 'on price.']).pauses).toEqual([{ textOffset: 8, durationMs: 1500 }]);
	});

	it('starts the turn at its first words when a noise preceded them', () => {
		expect(buildRecord(['', 'We agree.'])).toMatchObject({
			startMs: 12_500,
			endMs: 13_500,
			speakingMs: 1000,
			latencyMs: 3200,
		});
	});

	it('returns null for a turn without words', () => {
		expect(buildRecord([''])).toBeNull();
	});
});

describe('insertSegmentText', () => {
	const TEXTS = ['We agree', 'on the price', 'for now.'];
	const FAILED = { status: 'failed' };

	it.each([
		['the first segment', [FAILED, TEXTS[1], TEXTS[2]], [0]],
		['a middle segment', [TEXTS[0], FAILED, TEXTS[2]], [1]],
		['the last segment', [TEXTS[0], TEXTS[1], FAILED], [2]],
		['a segment whose first words were known', [TEXTS[0], { ...FAILED, text: 'on the' }, TEXTS[2]], [1]],
		['every segment', [FAILED, FAILED, FAILED], [0, 1, 2]],
		['every segment, last first', [FAILED, FAILED, FAILED], [2, 1, 0]],
	])('gives the record of a timely transcript after a late one of %s', (_, segments, pendingIndexes) => {
		const turnRecord = pendingIndexes.reduce(
			(record, index) => insertSegmentText(record, `turn-${index}`, TEXTS[index]),
			buildRecord(segments)
		);

		expect(turnRecord).toEqual(buildRecord(TEXTS));
	});
});
