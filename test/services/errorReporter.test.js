import { reportUncaughtErrors } from '../../src/services/device/uncaughtErrors.js';
import { createErrorReporter } from '../../src/services/errorReporter.js';
import { createVirtualClock } from '../fakes/virtualClock.js';

let api;
let errorReporter;

beforeEach(() => {
	api = { reportError: jest.fn().mockResolvedValue({}) };
	errorReporter = createErrorReporter({ api, appVersion: '1.2.0', platform: 'android' });
});

function buildError(fields) {
	return Object.assign(new Error(), fields);
}

describe('reportError', () => {
	it('sends the name, code, stack frames, app version and platform', async () => {
		const frame = '    at saveTurn (address at index.android.bundle:1:48213)';

		await errorReporter.reportError(
			buildError({
				name: 'TypeError',
				code: 13,
				message: 'Disk full',
				stack: `TypeError: Disk full\n${frame}`,
			})
		);

		expect(api.reportError).toHaveBeenCalledWith({
			name: 'TypeError',
			code: '13',
			stack: frame,
			appVersion: '1.2.0',
			platform: 'android',
		});
	});

	it.each([
		['the message', new Error('Cannot parse "our offer to Rossi"')],
		['a message line that resembles a frame', new Error('Cannot parse:\n    at Rossi by 10:30:00')],
		['a message that was replaced', Object.assign(new Error('We met\n at Rossi SpA'), { message: 'Failed' })],
		['the cause', new Error('Failed', { cause: new Error('Rossi') })],
		['the details', buildError({ details: { transcript: 'Rossi' } })],
		['free text in the name or code', { name: 'Mario Rossi', code: 'offer to Rossi' }],
		['a thrown string', 'Rossi'],
	])('sends no user content from %s', async (_, thrownValue) => {
		await errorReporter.reportError(thrownValue);

		expect(JSON.stringify(api.reportError.mock.lastCall)).not.toContain('Rossi');
	});

	it.each([undefined, null, { stack: null }])(
		'reports the thrown value %j as UnknownError',
		async (thrownValue) => {
			await errorReporter.reportError(thrownValue);

			expect(api.reportError.mock.lastCall).toMatchObject([{ name: 'UnknownError', code: null, stack: '' }]);
		}
	);

	it('sends a repeated error once', async () => {
		const error = new Error('Failed');

		await errorReporter.reportError(error);
		await errorReporter.reportError(error);

		expect(api.reportError).toHaveBeenCalledTimes(1);
	});

	it('sends at most 20 reports per launch', async () => {
		for (let code = 0; code < 25; code += 1) {
			await errorReporter.reportError(buildError({ code }));
		}

		expect(api.reportError).toHaveBeenCalledTimes(20);
	});

	it('sends an error again when its first report failed', async () => {
		const error = new Error('Failed');
		api.reportError.mockRejectedValueOnce(new Error('Offline'));

		await errorReporter.reportError(error);
		await errorReporter.reportError(error);

		expect(api.reportError).toHaveBeenCalledTimes(2);
	});

	it.each([
		['a decision of our server', { code: 'resource-exhausted', details: { reason: 'quotaExceeded' } }],
		['a network failure', { code: 'internal' }],
		['a missing consent', { code: 'consent-required' }],
		['an unknown recovery code', { code: 'account-not-found' }],
	])('does not report %s', async (_, fields) => {
		await errorReporter.reportError(buildError(fields));

		expect(api.reportError).not.toHaveBeenCalled();
	});

	it('reports a request that our server found invalid', async () => {
		await errorReporter.reportError(
			buildError({ code: 'invalid-argument', details: { reason: 'invalidInput' } })
		);

		expect(api.reportError.mock.lastCall).toMatchObject([{ code: 'invalid-argument' }]);
	});

	it('resolves when the request fails', async () => {
		api.reportError.mockRejectedValue(new Error('Offline'));

		await expect(errorReporter.reportError(new Error('Failed'))).resolves.toBeUndefined();
	});
});

describe('reportUncaughtErrors', () => {
	const { ErrorUtils } = globalThis;
	const error = new RangeError('Invalid length');
	let clock;
	let defaultHandler;

	beforeEach(() => {
		clock = createVirtualClock();
		defaultHandler = jest.fn();
		ErrorUtils.setGlobalHandler(defaultHandler);
		globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
		reportUncaughtErrors({ clock, errorReporter });
	});

	it('reports an uncaught exception', () => {
		ErrorUtils.reportFatalError(error);

		expect(api.reportError.mock.lastCall).toMatchObject([{ name: 'RangeError' }]);
	});

	it('reports an unhandled rejection', () => {
		const [{ onUnhandled }] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

		onUnhandled(1, error);

		expect(api.reportError.mock.lastCall).toMatchObject([{ name: 'RangeError' }]);
	});

	it('passes a fatal error to the default handler once it is reported', async () => {
		ErrorUtils.reportFatalError(error);
		await clock.advanceTime(0);

		expect(defaultHandler).toHaveBeenCalledWith(error, true);
	});

	it.each([
		[1999, 0],
		[2000, 1],
	])(
		'with a report pending for %i ms, has called the default handler %i times',
		async (elapsedMs, expectedCount) => {
			api.reportError.mockReturnValue(new Promise(() => {}));

			ErrorUtils.reportFatalError(error);
			await clock.advanceTime(elapsedMs);

			expect(defaultHandler).toHaveBeenCalledTimes(expectedCount);
		}
	);
});
