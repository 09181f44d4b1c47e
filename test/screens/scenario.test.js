import { screen } from '@testing-library/react-native';
import { advanceTime, fillField, pressText, triggerEvent } from '../support/interactions.js';
import {
	buildCall,
	buildDifficulty,
	buildMistake,
	buildProfile,
	buildRepairCard,
} from '../support/recordBuilders.js';
import { relaunchApp, renderSignedInApp } from '../support/renderApp.js';

async function openPicker(records) {
	const services = await renderSignedInApp({ records });
	await pressText('Inizia una call');
	return services;
}

async function openBrief(records) {
	const services = await openPicker(records);
	await pressText('Genera per me');
	return services;
}

describe('Scenario Picker', () => {
	it('preselects the focus type that was practised least recently', async () => {
		await openPicker({
			profiles: [buildProfile({ focusTypes: ['negotiation', 'pitch'] })],
			calls: [buildCall()],
		});

		expect(screen.getByRole('radio', { name: 'Pitch' })).toBeChecked();
	});

	it('shows the difficulty of each call type', async () => {
		await openPicker({ difficulties: [buildDifficulty({ callType: 'pitch', level: 7 })] });

		expect(screen.getByRole('radio', { name: 'Pitch' })).toHaveTextContent(/Livello 7 su 10/);
		expect(screen.getByRole('radio', { name: 'Discovery' })).toHaveTextContent(/Livello 3 su 10/);
	});

	it('disables generation when the network is lost', async () => {
		const { network } = await openPicker();

		await triggerEvent(() => network.setOnline(false));

		expect(screen.getByLabelText('Genera per me')).toBeDisabled();
	});

	it('generates from the profile, the selected type, its difficulty and the weak points', async () => {
		const { backend } = await openPicker({
			difficulties: [buildDifficulty({ callType: 'pitch', level: 7 })],
			mistakes: [buildMistake({ category: 'vocabulary', patternId: 'falseFriend' })],
			profiles: [buildProfile({ offering: 'Un CRM per le banche' })],
		});
		await pressText('Pitch');

		await pressText('Genera per me');

		expect(backend.languageModel.listInputs('generateScenario')).toMatchObject([
			{
				profile: {
					industry: 'SaaS',
					role: 'Account executive',
					level: 'B2',
					offering: 'Un CRM per le banche',
				},
				callType: 'pitch',
				difficulty: 7,
				topCategories: ['vocabulary'],
			},
		]);
	});

	it('stays on the picker when a cancelled request succeeds', async () => {
		const { transport } = await openPicker();
		transport.setFault('generateScenario', { delayMs: 3000 });
		await pressText('Genera per me');

		await pressText('Annulla');
		await advanceTime(5000);

		expect(screen.getByText('Che call vuoi fare?')).toBeOnTheScreen();
	});

	it('is shown again, without a new request, on the way back from the brief', async () => {
		const { backend } = await openBrief();

		await pressText('Indietro');

		expect(screen.getByText('Che call vuoi fare?')).toBeOnTheScreen();
		expect(backend.languageModel.requests).toHaveLength(1);
	});
});

describe('Scenario brief', () => {
	it('shows the counterpart, the company and the goal', async () => {
		await openBrief();

		expect(screen.getByText('Sam Whitfield')).toBeOnTheScreen();
		expect(screen.getByText('Head of Procurement, Norvale')).toBeOnTheScreen();
		expect(screen.getByText(/Rinnova il contratto/)).toBeOnTheScreen();
	});

	it('shows the objection count and the reply window of the difficulty', async () => {
		await openBrief({ difficulties: [buildDifficulty({ level: 4 })] });

		expect(screen.getByText('2 obiezioni nascoste')).toBeOnTheScreen();
		expect(screen.getByText('6,5 secondi per rispondere')).toBeOnTheScreen();
	});

	it('shows the target and the limit of a negotiation', async () => {
		await openBrief();

		expect(screen.getByLabelText('Sconto. Punti a: 5%. Il tuo limite: 10%')).toBeOnTheScreen();
	});

	it.each(['discovery', 'objection', 'pitch'])(
		'shows what to find out or get across in a call of type %s',
		async (callType) => {
			await openBrief({ profiles: [buildProfile({ focusTypes: [callType] })] });

			expect(screen.getAllByText(/^Da (scoprire|far capire) · /).length).toBeGreaterThanOrEqual(2);
		}
	);

	it('names the recurring mistake that the scenario trains', async () => {
		await openBrief({ mistakes: [buildMistake({ category: 'vocabulary', patternId: 'falseFriend' })] });

		expect(screen.getByText('Falsi amici')).toBeOnTheScreen();
	});

	it('says before the first call that a Bluetooth microphone is not used', async () => {
		await openBrief({ profiles: [buildProfile({ hasSeenHeadsetNotice: false })] });

		expect(screen.getByText(/Bluetooth/)).toBeOnTheScreen();
	});

	it('drops the Bluetooth notice after the first call', async () => {
		const services = await openBrief({ profiles: [buildProfile({ hasSeenHeadsetNotice: false })] });
		await pressText('Chiama Sam');
		await relaunchApp(services);

		await pressText('Inizia una call');
		await pressText('Genera per me');

		expect(screen.queryByText(/Bluetooth/)).toBeNull();
	});

	it('lists the phrases that are being learned', async () => {
		await openBrief({ mistakes: [buildMistake()], repairCards: [buildRepairCard()] });

		expect(screen.getByText('It depends on the volume.')).toBeOnTheScreen();
	});

	it('avoids the scenario of a recent call', async () => {
		const { backend } = await openBrief({ calls: [buildCall({ title: 'Rinnovo con Norvale' })] });

		expect(backend.languageModel.listInputs('generateScenario')).toMatchObject([
			{ recentTitles: ['Rinnovo con Norvale'] },
		]);
	});

	it('replaces the scenario with a different one on request', async () => {
		await openBrief();
		await pressText('Altre azioni');

		await pressText('Genera un altro scenario');

		expect(screen.getByText('Il tuo scenario')).toBeOnTheScreen();
		expect(screen.queryByText('Sam Whitfield')).toBeNull();
	});

	it('keeps the scenario when its replacement fails', async () => {
		const { transport } = await openBrief();
		transport.setFault('generateScenario', { code: 'unavailable' });
		await pressText('Altre azioni');
		await pressText('Genera un altro scenario');

		await pressText('Non ora');

		expect(screen.getByText('Chiama Sam')).toBeOnTheScreen();
	});

	it('recovers from a failed request with Retry', async () => {
		const { backend } = await openPicker();
		backend.languageModel.failNextRequests('generateScenario');
		await pressText('Genera per me');

		await pressText('Riprova');

		expect(screen.getByText('Chiama Sam')).toBeOnTheScreen();
	});

	it('explains an exhausted quota', async () => {
		const { transport } = await openPicker();
		transport.setFault('generateScenario', { code: 'resource-exhausted' });

		await pressText('Genera per me');

		expect(screen.getByText(/limite di oggi/)).toBeOnTheScreen();
	});
});

describe('Reporting a scenario', () => {
	async function fillReport() {
		const services = await openBrief();
		await pressText('Altre azioni');
		await pressText('Segnala questo scenario');
		await pressText('Sbagliato');
		fillField('Vuoi aggiungere qualcosa?', 'Le cifre non tornano');
		return services;
	}

	it('stores the report on the server', async () => {
		const { backend } = await fillReport();

		await pressText('Invia la segnalazione');

		const reportPath = backend.listDocumentPaths().find((path) => path.includes('/reports/'));
		expect(await backend.database.getDocument(reportPath)).toMatchObject({
			contentType: 'scenario',
			content: expect.stringContaining('Rinnovo con Norvale'),
			reason: 'incorrect',
			comment: 'Le cifre non tornano',
		});
	});

	it('keeps the comment when the request fails', async () => {
		const { transport } = await fillReport();
		transport.setFault('reportContent', { code: 'unavailable' });

		await pressText('Invia la segnalazione');

		expect(screen.getByText(/Invio non riuscito/)).toBeOnTheScreen();
		expect(screen.getByDisplayValue('Le cifre non tornano')).toBeOnTheScreen();
	});
});
