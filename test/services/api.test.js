import { createApi } from '../../src/services/api.js';
import { createVirtualClock } from '../fakes/virtualClock.js';
import { createPendingPromise } from '../support/faults.js';

describe('createApi', () => {
	it('resolves with the response of the callable of the same name', async () => {
		const api = createApi({
			callFunction: async (name, request) => ({ name, request }),
			clock: createVirtualClock(),
		});

		expect(await api.nextTurn({ callId: 'call-1' })).toEqual({
			name: 'nextTurn',
			request: { callId: 'call-1' },
		});
	});

	it.each([
		['transcribe', 12_000],
		['buildDebrief', 100_000],
	])('rejects %s outside a call with deadline-exceeded after %i ms', async (name, timeoutMs) => {
		const clock = createVirtualClock();
		const api = createApi({ callFunction: createPendingPromise, clock });
		const onError = jest.fn();

		api[name]({}).catch(onError);
		await clock.advanceTime(timeoutMs);

		expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'deadline-exceeded' }));
	});

	it.each(['nextTurn', 'suggestReply', 'transcribe'])('adds no timeout to %s inside a call', async (name) => {
		const clock = createVirtualClock();
		const api = createApi({ callFunction: createPendingPromise, clock });
		const onError = jest.fn();

		api[name]({ callId: 'call-1' }).catch(onError);
		await clock.advanceTime(60_000);

		expect(onError).not.toHaveBeenCalled();
	});
});
