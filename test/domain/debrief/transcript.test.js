import { annotateTurn, findAnsweredLine } from '../../../src/domain/debrief/transcript.js';
import { buildMistake, buildTurn } from '../../support/recordBuilders.js';

describe('annotateTurn', () => {
	it('marks a filler', () => {
		expect(annotateTurn(buildTurn({ text: 'Ehm, I agree.' }), [])).toEqual([
			{ type: 'filler', text: 'Ehm' },
			{ type: 'plain', text: ', I agree.' },
		]);
	});

	it.each([6, 7])('puts a pause at textOffset %i directly after the preceding word', (textOffset) => {
		const turn = buildTurn({ text: 'I see. We can.', pauses: [{ textOffset, durationMs: 1600 }] });

		expect(annotateTurn(turn, [])).toEqual([
			{ type: 'plain', text: 'I see.' },
			{ type: 'pause', durationMs: 1600 },
			{ type: 'plain', text: ' We can.' },
		]);
	});

	it('keeps a pause after the last word', () => {
		const turn = buildTurn({ text: 'I see.', pauses: [{ textOffset: 6, durationMs: 1200 }] });

		expect(annotateTurn(turn, []).at(-1)).toEqual({ type: 'pause', durationMs: 1200 });
	});

	it('marks only the wrong words of a mistake, whatever its case and punctuation', () => {
		const turn = buildTurn({ text: 'Well, it depends, of the volume' });

		expect(annotateTurn(turn, [buildMistake()])).toEqual([
			{ type: 'plain', text: 'Well, it depends, ' },
			{ type: 'mistake', text: 'of' },
			{ type: 'plain', text: ' the volume' },
		]);
	});

	it('marks the whole phrase when the correction only adds a word', () => {
		const mistake = buildMistake({ said: 'Is important', native: 'It is important' });

		expect(annotateTurn(buildTurn({ text: 'Is important.' }), [mistake])).toEqual([
			{ type: 'omission', text: 'Is important' },
			{ type: 'plain', text: '.' },
		]);
	});

	it('marks a filler inside a mistake as a filler', () => {
		const mistake = buildMistake({ said: 'Is um important', native: 'It is important' });

		const parts = annotateTurn(buildTurn({ text: 'Is um important' }), [mistake]);

		expect(parts.map((part) => part.type)).toEqual(['omission', 'filler', 'omission']);
	});

	it.each([
		['belongs to another turn', { turnId: 'turn-2' }],
		['is not in the text', { said: 'I am agree.' }],
	])('ignores a mistake that %s', (_, mistakeFields) => {
		const parts = annotateTurn(buildTurn(), [buildMistake(mistakeFields)]);

		expect(parts).toEqual([{ type: 'plain', text: 'It depends of the volume.' }]);
	});
});

describe('findAnsweredLine', () => {
	const buildLine = (text) => buildTurn({ speaker: 'ai', text });

	it('returns the latest line of the counterpart before the turn', () => {
		const turn = buildTurn();
		const turns = [buildLine('Hello.'), buildLine('How much?'), buildTurn(), turn, buildLine('No.')];

		expect(findAnsweredLine(turns, turn)).toBe('How much?');
	});

	it('returns null when the counterpart has not spoken yet', () => {
		const turn = buildTurn();

		expect(findAnsweredLine([turn, buildLine('Hello.')], turn)).toBeNull();
	});
});
