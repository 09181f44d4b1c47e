import { screen } from '@testing-library/react-native';
import { dialCall, endCall, advanceCallTime, speakLine, waitForUserTurn } from '../support/callSteps.js';
import { readStoredRecords, renderSignedInApp } from '../support/renderApp.js';

describe('Acceptance check 4: short call', () => {
	it('marks a call ended at 60 s as abandoned and creates no debrief', async () => {
		const services = await renderSignedInApp();
		const buildDebrief = jest.spyOn(services.api, 'buildDebrief');
		await dialCall();
		const endMs = Date.now() + 60_000;
		await waitForUserTurn(services);
		await speakLine(services, 'It depends of the volume.');
		await advanceCallTime(endMs - Date.now());

		await endCall();

		expect(screen.getByText('Call troppo breve')).toBeOnTheScreen();
		expect(await readStoredRecords(services, 'calls')).toMatchObject([
			{ status: 'abandoned', durationSec: 60 },
		]);
		expect(await readStoredRecords(services, 'callDetails')).toMatchObject([{ debrief: null }]);
		expect(buildDebrief).not.toHaveBeenCalled();
	});
});
