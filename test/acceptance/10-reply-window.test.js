import { screen } from '@testing-library/react-native';
import { endCall, advanceCallTime, renderCall, speakLine, waitForUserTurn } from '../support/callSteps.js';
import { advanceTime } from '../support/interactions.js';
import { buildDifficulty } from '../support/recordBuilders.js';
import { readStoredRecords } from '../support/renderApp.js';

const RECORDS = { difficulties: [buildDifficulty({ level: 10 })] };

describe('Acceptance check 10: reply window', () => {
	it('has the counterpart prompt after 4 s of silence at difficulty 10', async () => {
		const { speech } = await renderCall({ records: RECORDS });

		await advanceTime(4000);

		expect(speech.utterances.at(-1).text).toBe('Are you still there?');
		expect(screen.getByText('Are you still there?')).toBeOnTheScreen();
	});

	it.each([
		{ silenceMs: 0, hesitations: 0 },
		{ silenceMs: 4000, hesitations: 1 },
	])('counts $hesitations hesitations after $silenceMs ms of silence', async ({ silenceMs, hesitations }) => {
		const services = await renderCall({ records: RECORDS });

		await advanceTime(silenceMs);
		await waitForUserTurn(services);
		await speakLine(services, 'I am calling about the renewal.');
		await advanceCallTime(120_000);
		await endCall();

		expect(await readStoredRecords(services, 'calls')).toMatchObject([
			{ status: 'done', metrics: { hesitations } },
		]);
	});
});
