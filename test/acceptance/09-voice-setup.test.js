import { screen } from '@testing-library/react-native';
import { openVoiceSetup } from '../support/firstRunSteps.js';
import { pressText } from '../support/interactions.js';

const VOICE_WARNING = 'Scegli una voce più naturale';

describe('Acceptance check 9: Voice Setup', () => {
	it('shows the voice warning on Home after Skip', async () => {
		await openVoiceSetup();

		await pressText('Salta');

		expect(screen.getByText(VOICE_WARNING)).toBeOnTheScreen();
	});

	it('removes the warning once a voice is chosen in Settings', async () => {
		await openVoiceSetup();
		await pressText('Salta');

		await pressText('Impostazioni');
		await pressText('Voce e velocità');
		await pressText('Serena');
		await pressText('Indietro');
		await pressText('Home');

		expect(screen.getByText('Allenamenti rapidi')).toBeOnTheScreen();
		expect(screen.queryByText(VOICE_WARNING)).toBeNull();
	});
});
