import { getUpcomingRehearsals, validateRehearsalFields } from '../../../src/domain/scenario/rehearsal.js';

const VALID_FIELDS = {
	situation: 'Rinnovo con un cliente storico',
	goal: 'Sconto entro l’8%',
	fearedObjection: '',
};

describe.each([
	['situation', 500],
	['goal', 200],
	['fearedObjection', 200],
])('validateRehearsalFields: %s', (fieldName, maxLength) => {
	function validateLength(length) {
		return validateRehearsalFields({ ...VALID_FIELDS, [fieldName]: 'a'.repeat(length) })[fieldName];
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
		const rehearsals = [{ date: '2027-01-12' }, { date: '2027-01-07' }, { date: '2027-01-08' }];

		expect(getUpcomingRehearsals(rehearsals, '2027-01-08')).toEqual([
			{ date: '2027-01-08' },
			{ date: '2027-01-12' },
		]);
	});
});
