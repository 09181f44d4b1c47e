import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** A loopback provider. It records each request as a fetch Request, and does not answer until `setReply`. */
export async function startProviderServer() {
	const requests = [];
	let reply = null;

	const server = createServer(async (message, response) => {
		const { method, headers, url } = message;
		const request = new Request(`http://${headers.host}${url}`, {
			method,
			headers,
			body: await buffer(message),
		});
		requests.push(request);
		if (reply) {
			const body = typeof reply.body === 'function' ? await reply.body(request) : reply.body;
			response.writeHead(reply.status, reply.headers).end(JSON.stringify(body));
		}
		server.emit('requestRecorded');
	}).listen(0, '127.0.0.1');
	await once(server, 'listening');

	return {
		baseUrl: `http://127.0.0.1:${server.address().port}/v1`,
		requests,
		/** `body` is an object, or an async function of the Request. */
		setReply(body, status = 200, headers = {}) {
			reply = { body, status, headers };
		},
		async waitForRequests(requestCount) {
			while (requests.length < requestCount) {
				await once(server, 'requestRecorded');
			}
		},
		close: () => server.close().closeAllConnections(),
	};
}
