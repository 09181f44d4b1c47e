import { screen } from '@testing-library/react-native';
import { completeProfileSteps, openOnboarding } from '../support/firstRunSteps.js';
import { pressText } from '../support/interactions.js';

describe('Acceptance check 1: fresh install', () => {
	it('explains the denied microphone instead of recording', async () => {
		const { microphone } = await openOnboarding();
		microphone.setRequestResult('denied');
		await completeProfileSteps({ industry: 'SaaS' });
		await pressText('Accetto, attiva il microfono');
		await pressText('Usa questa voce');

		await pressText('Inizia una call');

		expect(screen.getByText('Serve il microfono')).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Apri impostazioni' })).toBeOnTheScreen();
		expect(microphone.getStartCount()).toBe(0);
	});
});
