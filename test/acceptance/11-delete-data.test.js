import { screen } from '@testing-library/react-native';
import { deleteAllData, PRACTICE_RECORDS } from '../support/accountSteps.js';
import { pressText } from '../support/interactions.js';
import { renderSignedInApp } from '../support/renderApp.js';

function countCharts() {
	return screen.queryAllByRole('img', { name: /^(Parole al minuto|Esitazioni al minuto|Tempo di risposta)/ })
		.length;
}

describe('Acceptance check 11: delete data', () => {
	it('shows the empty state on Home', async () => {
		await renderSignedInApp({ records: PRACTICE_RECORDS });

		await deleteAllData();

		expect(screen.getByText('Ancora nessuna call: inizia la prima')).toBeOnTheScreen();
		expect(screen.getByText('Nessun ripasso per oggi')).toBeOnTheScreen();
		expect(screen.queryByText('Ultima call')).toBeNull();
	});

	it('leaves no points in Progress', async () => {
		await renderSignedInApp({ records: PRACTICE_RECORDS });
		await pressText('Progressi');
		const initialChartCount = countCharts();

		await deleteAllData();
		await pressText('Progressi');

		expect([initialChartCount, countCharts()]).toEqual([3, 0]);
		expect(screen.getByText('Ancora nessun dato')).toBeOnTheScreen();
	});
});
