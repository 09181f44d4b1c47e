import { screen } from '@testing-library/react-native';
import { completeCall } from '../support/callSteps.js';
import { buildDifficulty } from '../support/recordBuilders.js';
import { readStoredRecords, renderSignedInApp } from '../support/renderApp.js';

// Spoken fluently, with one mistake each: 30 points for fluency and 24 for accuracy.
const LINES = [
	'Good morning and thank you for your time today. It depends of the volume.',
	'I am agree with you. If you sign for two years, I can offer eight percent.',
];
// 26 points for the goal.
const GOAL_PROGRESS = 0.65;

function setGoalProgress({ api }, goalProgress) {
	const { buildDebrief } = api;
	api.buildDebrief = async (request) => ({ ...(await buildDebrief(request)), goalProgress });
}

describe('Acceptance check 7: difficulty up', () => {
	it('raises the difficulty from 3 to 4 after a call that scores 80 with 2 mistakes', async () => {
		const services = await renderSignedInApp({ records: { difficulties: [buildDifficulty({ level: 3 })] } });
		setGoalProgress(services, GOAL_PROGRESS);

		await completeCall(services, LINES);

		expect(await readStoredRecords(services, 'calls')).toMatchObject([
			{ difficulty: 3, score: 80, mistakeCount: 2 },
		]);
		expect(await readStoredRecords(services, 'difficulties')).toMatchObject([{ level: 4 }]);
		expect(screen.getByText('Ora sei al livello 4')).toBeOnTheScreen();
	});
});
