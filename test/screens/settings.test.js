import { screen } from '@testing-library/react-native';
import { PALETTES } from '../../src/styles/palettes.js';
import { fillField, pressText } from '../support/interactions.js';
import { buildProfile } from '../support/recordBuilders.js';
import {
	createSignedInServices,
	readStoredRecords,
	relaunchApp,
	renderApp,
	renderSignedInApp,
} from '../support/renderApp.js';
import { createTestServices } from '../support/testServices.js';

async function openSettings(profileFields) {
	const services = await renderSignedInApp({ records: { profiles: [buildProfile(profileFields)] } });
	await pressText('Impostazioni');
	return services;
}

async function openProfileEditor(profileFields) {
	const services = await openSettings(profileFields);
	await pressText('Account executive');
	return services;
}

async function openFromWelcome(linkLabel) {
	const services = createTestServices();
	await renderApp(services);
	await pressText(linkLabel);
	return services;
}

describe('Settings menu', () => {
	it('shows the current value of each setting', async () => {
		await openSettings({
			voiceId: 'com.apple.voice.premium.en-GB.Serena',
			speechRate: 1.1,
			reminderTime: '19:05',
		});

		for (const value of ['SaaS · 10 minuti al giorno', 'Serena · 1,1×', '19:05', 'Sistema', 'Attivo']) {
			expect(screen.getByText(value)).toBeOnTheScreen();
		}
	});

	it('asks for a voice when the chosen one is not installed', async () => {
		await openSettings({ voiceId: 'removed-voice' });

		expect(screen.getByText('Da scegliere')).toBeOnTheScreen();
	});

	it('leads to onboarding when there is no profile', async () => {
		await openSettings();
		await pressText('Elimina tutti i dati');
		await pressText('Elimina per sempre');
		await pressText('Impostazioni');

		await pressText('Crea il tuo profilo');

		expect(screen.getByText('Di che cosa ti occupi?')).toBeOnTheScreen();
	});

	it('opens the page with the app version', async () => {
		await openSettings();

		await pressText('Informazioni');

		expect(screen.getByText('Versione 1.0.0')).toBeOnTheScreen();
	});

	it('opens the configured support URL', async () => {
		const services = await createSignedInServices();
		const supportUrl = 'https://sciolto.example/assistenza';
		await renderApp({ ...services, config: { ...services.config, supportUrl } });
		await pressText('Impostazioni');

		await pressText('Assistenza');

		expect(services.linking.openURL).toHaveBeenCalledWith(supportUrl);
	});

	it('has no support row without a support URL', async () => {
		await openSettings();

		expect(screen.queryByText('Assistenza')).toBeNull();
	});
});

describe('Profile editor', () => {
	it('stores the edited fields and keeps the others', async () => {
		const services = await openProfileEditor({ speechRate: 0.9 });

		fillField('Settore', '  Moda   e lusso ');
		await pressText('Parlo con sicurezza');
		await pressText('Salva');

		expect(await readStoredRecords(services, 'profiles')).toEqual([
			buildProfile({ industry: 'Moda e lusso', level: 'C1', speechRate: 0.9 }),
		]);
	});

	it('returns to the updated menu after saving', async () => {
		await openProfileEditor();

		await pressText('Logistica');
		await pressText('Salva');

		expect(screen.getByText('Logistica · 10 minuti al giorno')).toBeOnTheScreen();
	});

	it('counts the invalid fields and stores nothing', async () => {
		const services = await openProfileEditor();

		fillField('Settore', 'S');
		await pressText('Negoziazione');
		await pressText('Salva');

		expect(screen.getByText('2 campi da sistemare')).toBeOnTheScreen();
		expect(await readStoredRecords(services, 'profiles')).toEqual([buildProfile()]);
	});

	it('asks before discarding a change', async () => {
		await openProfileEditor();
		fillField('Ruolo', 'Founder');

		await pressText('Indietro');

		expect(screen.getByText('Uscire senza salvare?')).toBeOnTheScreen();
	});

	it('closes without asking after a change is reverted', async () => {
		await openProfileEditor({ focusTypes: ['negotiation', 'pitch'] });
		await pressText('Negoziazione');
		await pressText('Negoziazione');

		await pressText('Indietro');

		expect(screen.getByText('Preferenze')).toBeOnTheScreen();
	});
});

describe('Theme sheet', () => {
	it('applies a theme while the sheet is open', async () => {
		await openSettings();
		await pressText('Tema');

		await pressText('Attenuato');

		expect(screen.getByText('Scegli il tema')).toHaveStyle({ color: PALETTES.dimmed.text });
	});

	it('keeps the theme after a restart', async () => {
		const services = await openSettings();
		await pressText('Tema');
		await pressText('Scuro');

		await relaunchApp(services);
		await pressText('Impostazioni');

		expect(screen.getByText('Scuro')).toBeOnTheScreen();
	});

	it('reports a theme that could not be stored', async () => {
		const { storage } = await openSettings();
		await pressText('Tema');
		storage.setFull(true);

		await pressText('Scuro');

		expect(screen.getByText(/Il tema non è stato salvato/)).toBeOnTheScreen();
	});
});

describe.each([
	{ linkLabel: 'Termini', url: 'https://sciolto.example/termini' },
	{ linkLabel: 'Privacy', url: 'https://sciolto.example/privacy' },
])('$linkLabel while signed out', ({ linkLabel, url }) => {
	it('names the configured AI providers', async () => {
		await openFromWelcome(linkLabel);

		expect(screen.getByText(/Alfa AI e Beta Speech/)).toBeOnTheScreen();
	});

	it('opens the configured URL', async () => {
		const { linking } = await openFromWelcome(linkLabel);

		await pressText('Leggi la versione completa');

		expect(linking.openURL).toHaveBeenCalledWith(url);
	});

	it('shows the URL when it cannot be opened', async () => {
		const { linking } = await openFromWelcome(linkLabel);
		linking.openURL.mockRejectedValue(new Error('No browser is installed'));

		await pressText('Leggi la versione completa');

		expect(screen.getByText(`La pagina non si è aperta. La trovi su ${url}`)).toBeOnTheScreen();
	});
});
