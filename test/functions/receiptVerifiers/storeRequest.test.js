import { sendStoreRequest } from '../../../functions/src/receiptVerifiers/storeRequest.js';
import { startStoreServer } from './storeServer.js';

const OPTIONS = { apiName: 'Store API', accessToken: 'access-token' };

describe('sendStoreRequest', () => {
	let server;

	beforeEach(async () => {
		server = await startStoreServer();
	});

	afterEach(() => server.close());

	it('reports a timeout as unavailable', async () => {
		const result = sendStoreRequest(server.baseUrl, { ...OPTIONS, timeoutMs: 20 });

		await expect(result).rejects.toMatchObject({
			code: 'unavailable',
			message: 'Store API request failed (TimeoutError)',
		});
	});

	it('reports a closed connection as unavailable', async () => {
		server.dropRequests();

		await expect(sendStoreRequest(server.baseUrl, OPTIONS)).rejects.toMatchObject({ code: 'unavailable' });
	});

	it('keeps the purchase token out of the error message', async () => {
		server.setResponse(502, 'token-1 is unreachable');

		const result = sendStoreRequest(`${server.baseUrl}/tokens/token-1`, OPTIONS);

		await expect(result).rejects.toMatchObject({ message: 'Store API request failed (SyntaxError)' });
	});
});
