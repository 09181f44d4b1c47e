import { createActivityTimer } from '../../../src/domain/time/activityTimer.js';
import { createVirtualClock } from '../../fakes/virtualClock.js';

function startTimer() {
	const clock = createVirtualClock();
	return { clock, timer: createActivityTimer(clock) };
}

describe('createActivityTimer', () => {
	it.each([
		[29_999, 29_999],
		[30_001, 30_000],
	])('counts an interval of %i ms as %i ms', async (elapsedMs, expectedMs) => {
		const { clock, timer } = startTimer();

		await clock.advanceTime(elapsedMs);

		expect(timer.consumeElapsedMs()).toBe(expectedMs);
	});

	it('starts each interval from zero', async () => {
		const { clock, timer } = startTimer();
		await clock.advanceTime(5000);
		timer.consumeElapsedMs();

		await clock.advanceTime(2000);

		expect(timer.consumeElapsedMs()).toBe(2000);
	});

	it('excludes paused time', async () => {
		const { clock, timer } = startTimer();
		await clock.advanceTime(1000);

		timer.setPaused(true);
		await clock.advanceTime(9000);
		timer.setPaused(false);
		await clock.advanceTime(2000);

		expect(timer.consumeElapsedMs()).toBe(3000);
	});

	it('returns 0 when the clock is set back', () => {
		const now = jest.fn().mockReturnValueOnce(5000).mockReturnValueOnce(1000);

		expect(createActivityTimer({ now }).consumeElapsedMs()).toBe(0);
	});
});
