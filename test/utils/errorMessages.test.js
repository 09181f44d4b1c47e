import { ServiceError } from '../../functions/src/errors.js';
import { describeRequestError } from '../../src/utils/errorMessages.js';

describe('describeRequestError', () => {
	it.each([
		['internal', 'serverFault', /sui nostri server\. Non dipende da te/],
		['internal', 'providerRejection', /sui nostri server\. Non dipende da te/],
		['internal', 'invalidModelOutput', /^L’AI .* Non dipende da te/],
		['unauthenticated', 'signInRequired', /sui nostri server/],
		['invalid-argument', 'invalidInput', /nell’app\. Non dipende da te/],
		['invalid-argument', 'textTooLong', /Accorcialo/],
	])('says whose fault %s with reason %s is', (code, reason, expectedMessage) => {
		expect(describeRequestError(new ServiceError(code, 'Failed', { reason }))).toMatch(expectedMessage);
	});

	it('attributes an exception to the app', () => {
		expect(describeRequestError(new TypeError('undefined is not a function'))).toMatch(/nell’app/);
	});

	it('does not blame the connection for a timeout', () => {
		expect(describeRequestError({ code: 'deadline-exceeded' })).not.toMatch(/connessione/);
	});
});
