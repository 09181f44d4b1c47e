import { selectAttemptObjections } from '../../../src/domain/scenario/objections.js';
import {
	getAttempts,
	getRehearsalsAwaitingFollowUp,
	getUpcomingRehearsals,
} from '../../../src/domain/scenario/rehearsal.js';
import { validateRehearsalForm } from '../../../src/domain/scenario/rehearsalForm.js';
import { buildCall, buildScenario } from '../../support/recordBuilders.js';
import { buildRehearsal } from '../../support/rehearsalBuilder.js';

const TODAY = '2027-01-20';

describe.each([
	['situation', 500],
	['goal', 200],
	['counterpart', 100],
	['fearedObjection', 200],
	['concessions', 200],
])('validateRehearsalForm: %s', (fieldName, maxLength) => {
	function validateLength(length) {
		return validateRehearsalForm(buildRehearsal({ [fieldName]: 'a'.repeat(length) }))[fieldName];
	}

	it(`accepts ${maxLength} characters`, () => {
		expect(validateLength(maxLength)).toBeNull();
	});

	it(`rejects ${maxLength + 1} characters`, () => {
		expect(validateLength(maxLength + 1)).toBe(`Usa al massimo ${maxLength} caratteri.`);
	});
});

describe('getUpcomingRehearsals', () => {
	it('returns the rehearsals from today on, soonest first', () => {
		const rehearsals = [{ date: '2027-01-22' }, { date: '2027-01-19' }, { date: TODAY }];

		expect(getUpcomingRehearsals(rehearsals, TODAY)).toEqual([{ date: TODAY }, { date: '2027-01-22' }]);
	});
});

describe('getRehearsalsAwaitingFollowUp', () => {
	it.each([
		['today', { date: TODAY }, 0],
		['yesterday', { date: '2027-01-19' }, 1],
		['14 days ago', { date: '2027-01-06' }, 1],
		['15 days ago', { date: '2027-01-05' }, 0],
		['yesterday, with a complete follow-up', { date: '2027-01-19', followUp: { isComplete: true } }, 0],
	])('counts a call of %s (%j) %i times', (description, overrides, expectedCount) => {
		expect(getRehearsalsAwaitingFollowUp([buildRehearsal(overrides)], TODAY)).toHaveLength(expectedCount);
	});
});

describe('getAttempts', () => {
	it('omits a call that failed before 2 minutes', () => {
		expect(getAttempts(buildRehearsal(), [buildCall({ status: 'failed', durationSec: 5 })])).toEqual([]);
	});

	it('omits abandoned calls and those of other scenarios', () => {
		const attempt = buildCall();
		const callRecords = [attempt, buildCall({ status: 'abandoned' }), buildCall({ scenarioId: 'other' })];

		expect(getAttempts(buildRehearsal(), callRecords)).toEqual([attempt]);
	});
});

describe('selectAttemptObjections', () => {
	function selectForAttempts(rehearsal, difficulty) {
		return [0, 1].map((attemptIndex) => selectAttemptObjections({ rehearsal, difficulty, attemptIndex }));
	}

	it.each([
		[1, 1],
		[3, 1],
		[4, 2],
		[8, 3],
		[10, 4],
	])('gives difficulty %i %i distinct objections', (difficulty, expectedCount) => {
		const objections = selectAttemptObjections({ rehearsal: buildRehearsal(), difficulty, attemptIndex: 1 });

		expect(new Set(objections).size).toBe(expectedCount);
	});

	it('keeps the feared objection and changes the other', () => {
		expect(selectForAttempts(buildRehearsal(), 5)).toEqual([
			['Your competitor is cheaper.', 'We need ninety days.'],
			['Your competitor is cheaper.', 'Delivery is too slow.'],
		]);
	});

	it('changes every objection when none is feared', () => {
		expect(selectForAttempts(buildRehearsal({ fearedObjection: '' }), 1)).toEqual([
			['Your competitor is cheaper.'],
			['We need ninety days.'],
		]);
	});

	it('uses the hidden objections of a scenario without likely ones', () => {
		const rehearsal = buildRehearsal({ scenario: buildScenario({ hiddenObjections: ['Too expensive.'] }) });

		expect(selectForAttempts(rehearsal, 10)).toEqual([['Too expensive.'], ['Too expensive.']]);
	});
});
