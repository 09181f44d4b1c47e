import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../src/domain/time/units.js';
import { pressText } from '../support/interactions.js';
import { readStoredRecords, relaunchApp } from '../support/renderApp.js';
import { openRepairSession, speakAnswer } from '../support/repairSteps.js';

const NATIVE = 'It depends on the volume.';

describe('Acceptance check 6: repair grading', () => {
	it('grades the exact native phrase good, with an interval of 1 day on the first review', async () => {
		const services = await openRepairSession();

		await speakAnswer(services, NATIVE);

		expect(screen.getByText('Torna domani')).toBeOnTheScreen();
		expect(await readStoredRecords(services, 'repairCards')).toMatchObject([
			{ lastGrade: 'good', intervalDays: 1, dueAt: '2027-01-09' },
		]);
	});

	it('sets an interval of 3 days on the second review', async () => {
		const services = await openRepairSession();
		await speakAnswer(services, NATIVE);
		jest.setSystemTime(Date.now() + DAY_MS);
		await relaunchApp(services);
		await pressText('Ripassi');
		await pressText('Inizia il ripasso');

		await speakAnswer(services, NATIVE);

		expect(screen.getByText('Torna fra 3 giorni')).toBeOnTheScreen();
		expect(await readStoredRecords(services, 'repairCards')).toMatchObject([
			{ lastGrade: 'good', intervalDays: 3, dueAt: '2027-01-12' },
		]);
	});
});
