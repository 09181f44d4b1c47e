import { buildTurnRequest } from './support/requestBuilders.js';
import { createSubscribedBackend, createTestBackend } from './support/testBackend.js';

const MINUTE_MS = 60_000;
const PAID_CALLABLES = [
	'generateScenario',
	'nextTurn',
	'transcribe',
	'suggestReply',
	'buildDebrief',
	'evaluateAnswer',
	'translateText',
];

describe('authorization', () => {
	it.each([...PAID_CALLABLES, 'verifyEntitlement', 'reportContent', 'deleteAllData'])(
		'rejects %s when signed out',
		async (name) => {
			const response = createTestBackend().callFunction(name, {}, null);

			await expect(response).rejects.toMatchObject({ code: 'unauthenticated' });
		}
	);

	it.each(PAID_CALLABLES)('rejects %s without an entitlement, before validating the input', async (name) => {
		const response = createTestBackend().callFunction(name, {});

		await expect(response).rejects.toMatchObject({ code: 'permission-denied' });
	});

	describe.each([
		['30 minutes after expiresAt', { expiresAt: '2027-01-08T09:00:00.000Z' }, 90 * MINUTE_MS],
		['24 hours 30 minutes after verifiedAt', {}, 1470 * MINUTE_MS],
	])('%s', (description, purchase, elapsedMs) => {
		it('still accepts the entitlement', async () => {
			const backend = await createSubscribedBackend(purchase);

			await backend.clock.advanceTime(elapsedMs);

			await expect(backend.callFunction('nextTurn', buildTurnRequest())).resolves.toHaveProperty('text');
		});

		it('rejects the entitlement 1 ms later', async () => {
			const backend = await createSubscribedBackend(purchase);

			await backend.clock.advanceTime(elapsedMs + 1);

			await expect(backend.callFunction('nextTurn', buildTurnRequest())).rejects.toMatchObject({
				code: 'permission-denied',
			});
		});
	});
});
