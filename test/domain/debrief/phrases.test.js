import { checkPracticePhrases, listLookupPhrases } from '../../../src/domain/debrief/phrases.js';
import { buildCallDetail, buildScenario, buildTurn } from '../../support/recordBuilders.js';

describe('listLookupPhrases', () => {
	it('returns one phrase for a word that was looked up twice', () => {
		const lookup = { italian: 'acconto', english: 'down payment', example: null, contextLine: 'Go on.' };

		const phrases = listLookupPhrases(buildCallDetail({ lookups: [lookup, lookup] }));

		expect(phrases).toMatchObject([{ native: 'down payment', intentIt: 'acconto' }]);
	});
});

describe('checkPracticePhrases', () => {
	function isPhraseUsed(phrase, turnFields) {
		const scenario = buildScenario({ practicePhrases: [phrase] });
		return checkPracticePhrases({ scenario, turns: [buildTurn(turnFields)] })[0].isUsed;
	}

	it('finds an equivalent form of the phrase inside a turn', () => {
		expect(isPhraseUsed('I will send it.', { text: 'Sure, I’ll, um, send it today.' })).toBe(true);
	});

	it('does not accept the uncorrected mistake', () => {
		expect(isPhraseUsed('It depends on the volume.', { text: 'It depends of the volume.' })).toBe(false);
	});

	it('does not accept a phrase that the counterpart said', () => {
		expect(isPhraseUsed('I agree.', { speaker: 'ai', text: 'I agree.' })).toBe(false);
	});
});
