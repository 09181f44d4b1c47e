import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** A loopback store API that records each request, and sends no response unless one is set. */
export async function startStoreServer() {
	const requests = [];
	const queuedResponders = [];
	let defaultResponder = null;

	const server = createServer(async (request, response) => {
		const { method, url, headers } = request;
		requests.push({ method, url, authorization: headers.authorization, body: await text(request) });
		const responder = queuedResponders.shift() ?? defaultResponder;
		responder?.(response);
	});
	await once(server.listen(0, '127.0.0.1'), 'listening');

	return {
		baseUrl: `http://127.0.0.1:${server.address().port}`,
		requests,
		setResponse(status, body) {
			defaultResponder = createResponder(status, body);
		},
		setNextResponse(status, body) {
			queuedResponders.push(createResponder(status, body));
		},
		dropRequests() {
			defaultResponder = (response) => response.destroy();
		},
		async close() {
			server.close().closeAllConnections();
			await once(server, 'close');
		},
	};
}

function createResponder(status, body = '') {
	return (response) => response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}
