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

	it('rejects with deadline-exceeded when the transport never settles', async () => {
		const clock = createVirtualClock();
		const api = createApi({ callFunction: createPendingPromise, clock });
		const onError = jest.fn();

		api.nextTurn({}).catch(onError);
		await clock.advanceTime(12_000);

		expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'deadline-exceeded' }));
	});
});
