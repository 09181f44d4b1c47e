import { getAccent } from '../../../constants/accents.js';

describe('getAccent', () => {
	it.each([
		['en-GB', 'Regno Unito', 'Accento britannico'],
		['en_us', 'Stati Uniti', 'Accento americano'],
		['en-GB-u-sd-gbsct', 'Regno Unito', 'Accento britannico'],
		['en-KE', 'Internazionale', 'Accento internazionale'],
		['en', 'Internazionale', 'Accento internazionale'],
	])('labels %s as %s', (language, countryLabel, accentLabel) => {
		expect(getAccent(language)).toMatchObject({ countryLabel, accentLabel });
	});
});
