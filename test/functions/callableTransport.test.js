import { deleteApp, initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
import { createCallableTransport } from '../../src/services/callableTransport.js';
import { describeRequestError } from '../../src/utils/errorMessages.js';
import { startProviderServer } from './support/providerServer.js';

const OUTAGE_MESSAGE = 'Il servizio non risponde in questo momento. Riprova tra poco.';

describe('createCallableTransport, with the Firebase SDK and a loopback server', () => {
	let server;
	let app;
	let callFunction;

	const captureError = () => callFunction('deleteAllData').catch((error) => error);

	beforeEach(async () => {
		server = await startProviderServer();
		app = initializeApp({ projectId: 'demo-sciolto' });
		callFunction = createCallableTransport(getFunctions(app, server.baseUrl));
	});

	afterEach(async () => {
		server.close();
		await deleteApp(app);
	});

	it('resolves with the result', async () => {
		server.setReply({ result: { text: 'Hello.' } });

		expect(await callFunction('transcribe', {})).toEqual({ text: 'Hello.' });
	});

	it.each([200, 400, 403, 404, 429, 500, 502, 504])('treats a bare HTTP %i as an outage', async (status) => {
		server.setReply({}, status);

		const error = await captureError();

		expect([error.code, describeRequestError(error)]).toEqual(['unavailable', OUTAGE_MESSAGE]);
	});

	it("treats an error in the format of Google's APIs as an outage", async () => {
		server.setReply(
			{ error: { status: 'PERMISSION_DENIED', details: [{ reason: 'BILLING_DISABLED' }] } },
			403
		);

		expect(await captureError()).toMatchObject({ code: 'unavailable' });
	});

	it.each([
		['permission-denied', 'PERMISSION_DENIED', 403, { reason: 'entitlementRequired' }],
		['not-found', 'NOT_FOUND', 404, { reason: 'notFound' }],
		['resource-exhausted', 'RESOURCE_EXHAUSTED', 429, { reason: 'quotaExhausted', quota: 'calls' }],
	])('keeps the code %s of an error with a reason', async (code, status, httpStatus, details) => {
		server.setReply({ error: { status, details } }, httpStatus);

		expect(await captureError()).toMatchObject({ code, details });
	});

	it("keeps the runtime's rejection of an ID token, so that the app signs in again", async () => {
		server.setReply({ error: { status: 'UNAUTHENTICATED', message: 'Unauthenticated' } }, 401);

		expect(await captureError()).toMatchObject({ code: 'unauthenticated' });
	});

	it('blames the connection when no response arrives', async () => {
		const pendingError = captureError();
		await server.waitForRequests(1);

		server.close();

		expect(describeRequestError(await pendingError)).toBe('Controlla la connessione e riprova.');
	});

	it('warms up the hint and the translation after a greeting', async () => {
		server.setReply({ result: {} });

		await callFunction('nextTurn', { history: [] });
		await server.waitForRequests(3);

		const warmUpRequests = server.requests.slice(1);
		expect(warmUpRequests.map(({ url }) => url.split('/').at(-1)).sort()).toEqual([
			'suggestReply',
			'translateText',
		]);
		expect(await warmUpRequests[0].json()).toEqual({ data: { isWarmUp: true } });
	});
});
