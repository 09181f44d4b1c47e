import { fireEvent, screen } from '@testing-library/react-native';
import { completeProfileSteps, openOnboarding } from '../support/firstRunSteps.js';
import { fillField, pressText } from '../support/interactions.js';
import { readStoredRecords } from '../support/renderApp.js';

const LEVEL_STEP_TITLE = 'Come te la cavi al telefono in inglese?';

async function submitJobStep({ industry, role = 'Buyer' }) {
	fillField('Settore', industry);
	fillField('Ruolo', role);
	await pressText('Avanti');
}

describe('Onboarding', () => {
	it('shows the error of an invalid industry and stays on the step', async () => {
		await openOnboarding();

		await submitJobStep({ industry: 'S' });

		expect(screen.getByText('Scrivi almeno 2 caratteri.')).toBeOnTheScreen();
		expect(screen.queryByText(LEVEL_STEP_TITLE)).toBeNull();
	});

	it('counts the invalid fields beside the button', async () => {
		await openOnboarding();

		await submitJobStep({ industry: 'SaaS', role: '' });

		expect(screen.getByText('1 campo da sistemare')).toBeOnTheScreen();
	});

	it('removes the error once the field is valid', async () => {
		await openOnboarding();
		await submitJobStep({ industry: 'S' });

		await pressText('Moda');

		expect(screen.queryByText('Scrivi almeno 2 caratteri.')).toBeNull();
	});

	it('keeps the typed text after going back a step', async () => {
		await openOnboarding();
		await submitJobStep({ industry: 'Arredamento' });

		await pressText('Indietro');

		expect(screen.getByLabelText('Settore')).toHaveDisplayValue('Arredamento');
	});

	it('requires at least one call type', async () => {
		await openOnboarding();
		await submitJobStep({ industry: 'SaaS' });
		await pressText('Avanti');

		await pressText('Avanti');

		expect(screen.getByText('Scegli almeno un tipo di call.')).toBeOnTheScreen();
	});

	it('limits the daily goal to 5 through 30 minutes', async () => {
		await openOnboarding();
		await completeProfileSteps();

		await pressText('Indietro');

		expect(screen.getByTestId('slider').props).toMatchObject({
			minimumValue: 5,
			maximumValue: 30,
		});
	});

	it('shows the monthly total of the selected daily goal', async () => {
		await openOnboarding();
		await completeProfileSteps();
		await pressText('Indietro');

		fireEvent(screen.getByTestId('slider'), 'valueChange', 15);

		expect(screen.getByText('In un mese sono 7,5 ore di inglese.')).toBeOnTheScreen();
	});

	it('divides the selected daily goal among the activities', async () => {
		await openOnboarding();
		await completeProfileSteps();
		await pressText('Indietro');

		fireEvent(screen.getByTestId('slider'), 'valueChange', 15);

		expect(screen.getByLabelText('Call: 9 minuti')).toBeOnTheScreen();
		expect(screen.getByLabelText('Ripassi: 3 minuti')).toBeOnTheScreen();
		expect(screen.getByLabelText('Allenamenti rapidi: 3 minuti')).toBeOnTheScreen();
	});

	it('names the configured AI providers on the consent step', async () => {
		await openOnboarding();

		await completeProfileSteps();

		expect(screen.getByText(/Alfa AI e Beta Speech/)).toBeOnTheScreen();
	});

	it('stores the trimmed answers with the consent', async () => {
		const services = await openOnboarding();
		await completeProfileSteps({ industry: '  SaaS ' });

		await pressText('Accetto, attiva il microfono');

		expect(await readStoredRecords(services, 'profiles')).toMatchObject([
			{
				industry: 'SaaS',
				role: 'Account executive',
				level: 'B2',
				focusTypes: ['negotiation'],
				dailyGoalMin: 10,
				aiConsentVersion: 1,
			},
		]);
	});

	it('stores what the user sells', async () => {
		const services = await openOnboarding();
		fillField(/Che cosa vendi/, ' Valvole a cantieri navali ');
		await completeProfileSteps();

		await pressText('Non ora');

		expect(await readStoredRecords(services, 'profiles')).toMatchObject([
			{ offering: 'Valvole a cantieri navali' },
		]);
	});

	it('requests the microphone after consent', async () => {
		const { microphone } = await openOnboarding();
		await completeProfileSteps();

		await pressText('Accetto, attiva il microfono');

		expect(await microphone.getPermission()).toBe('granted');
	});

	it('stores no consent and requests no microphone after "Non ora"', async () => {
		const services = await openOnboarding();
		await completeProfileSteps();

		await pressText('Non ora');

		expect(await readStoredRecords(services, 'profiles')).toMatchObject([{ aiConsentVersion: null }]);
		expect(await services.microphone.getPermission()).toBe('undetermined');
	});
});
