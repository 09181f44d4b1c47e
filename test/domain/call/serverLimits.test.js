import { getDurationSeconds } from '../../../functions/src/wavAudio.js';
import { connectCall, REPLY } from './callHarness.js';

// What the server allows for one call: functions/src/quotas.js and functions/src/schemas.js.
const MAX_TURN_COUNT = 1500;
const MAX_TURN_REQUEST_COUNT = 1500;
const MAX_AUDIO_SECONDS = 6000;

/** Repeats `runStep` for a call of 12 minutes with instant responses, and returns what the server would count. */
async function measureUsage(runStep) {
	const call = await connectCall();
	const usage = { turnRequestCount: 0, audioSeconds: 0 };
	call.api.transcribe = async ({ audio }) => {
		usage.audioSeconds += Math.ceil(getDurationSeconds(Buffer.from(audio, 'base64')));
		return { text: 'Yes.' };
	};
	call.api.nextTurn = async () => {
		usage.turnRequestCount += 1;
		return { text: REPLY };
	};
	while (call.getState() !== 'ended') {
		await runStep(call);
	}
	return { ...usage, turnCount: call.turns.length, durationMs: call.getElapsedMs() };
}

describe('a call of 12 minutes', () => {
	it('fits the turn limit with one-word answers to interrupted lines', async () => {
		const { turnCount } = await measureUsage(async (call) => {
			call.microphone.speakLine('Yes.', { durationMs: 200, leadingSilenceMs: 200 });
			await call.advanceTime(1000);
			call.finishTurn();
			await call.advanceTime(200);
			call.interruptCounterpart();
		});

		expect(turnCount).toBeGreaterThan(400);
		expect(turnCount).toBeLessThanOrEqual(MAX_TURN_COUNT);
	});

	it('fits the request and audio quotas with a silence after every word', async () => {
		const usage = await measureUsage(async (call) => {
			call.microphone.speakLine('Yes.', { durationMs: 200 });
			await call.advanceTime(600);
		});

		expect(usage.durationMs).toBe(720_000);
		expect(usage.turnRequestCount).toBeLessThanOrEqual(MAX_TURN_REQUEST_COUNT);
		expect(usage.audioSeconds).toBeLessThanOrEqual(MAX_AUDIO_SECONDS);
	});
});
