import {
	DEFAULT_PROFILE_FORM,
	hasAiConsent,
	parseProfileForm,
	validateProfileForm,
} from '../../../src/domain/account/profile.js';
import { buildProfile } from '../../support/recordBuilders.js';

describe.each(['industry', 'role'])('validateProfileForm: %s', (fieldName) => {
	function validateField(text) {
		return validateProfileForm({ ...DEFAULT_PROFILE_FORM, [fieldName]: text })[fieldName];
	}

	it.each([2, 60])('accepts %i characters', (length) => {
		expect(validateField('a'.repeat(length))).toBeNull();
	});

	it('rejects 1 character', () => {
		expect(validateField('a')).toBe('Scrivi almeno 2 caratteri.');
	});

	it('counts an emoji as one character', () => {
		expect(validateField('🍷')).toBe('Scrivi almeno 2 caratteri.');
	});

	it('rejects 61 characters', () => {
		expect(validateField('a'.repeat(61))).toBe('Usa al massimo 60 caratteri.');
	});

	it('rejects text of zero-width characters', () => {
		expect(validateField('\u200B\u200B\u200D\u2060')).toBe('Scrivi almeno 2 caratteri.');
	});

	it('does not count surrounding whitespace', () => {
		expect(validateField('  a \u00A0')).toBe('Scrivi almeno 2 caratteri.');
	});
});

describe('validateProfileForm: offering', () => {
	it.each([
		[0, null],
		[200, null],
		[201, 'Usa al massimo 200 caratteri.'],
	])('gives %i characters the error %j', (length, expectedError) => {
		expect(validateProfileForm({ ...DEFAULT_PROFILE_FORM, offering: 'a'.repeat(length) }).offering).toBe(
			expectedError
		);
	});
});

describe('parseProfileForm', () => {
	it('trims and collapses whitespace', () => {
		const form = { ...DEFAULT_PROFILE_FORM, industry: ' Alta   moda ', role: 'Export\u00A0manager\n' };

		expect(parseProfileForm(form)).toMatchObject({ industry: 'Alta moda', role: 'Export manager' });
	});
});

describe('hasAiConsent', () => {
	it('is false for consent to an earlier version', () => {
		expect(hasAiConsent(buildProfile({ aiConsentVersion: 0 }))).toBe(false);
	});

	it('is false without a profile', () => {
		expect(hasAiConsent(null)).toBe(false);
	});
});
