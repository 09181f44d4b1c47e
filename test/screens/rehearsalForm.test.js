import { screen } from '@testing-library/react-native';
import { advanceTime, fillField, pressText, setAppState, triggerEvent } from '../support/interactions.js';
import { buildCall, buildProfile } from '../support/recordBuilders.js';
import { GOAL, SITUATION } from '../support/rehearsalBuilder.js';
import {
	describeRealCall,
	FEARED_OBJECTION_LABEL,
	GOAL_LABEL,
	openRehearsalPage,
} from '../support/rehearsalSteps.js';
import { readStoredRecords, renderSignedInApp } from '../support/renderApp.js';

describe('A new real call', () => {
	async function openFirstStep(options) {
		await renderSignedInApp(options);
		await pressText('Hai una call vera in arrivo?');
	}

	async function openSecondStep() {
		const services = await renderSignedInApp();
		await describeRealCall();
		return services;
	}

	it('needs a subscription', async () => {
		await openFirstStep({ subscription: null });

		expect(screen.getByText('Ripristina acquisti')).toBeOnTheScreen();
	});

	it('requires the situation and the goal', async () => {
		await openFirstStep();
		fillField(GOAL_LABEL, '   ');

		await pressText('Avanti');

		expect(screen.getByText('Descrivi la call in una o due frasi.')).toBeOnTheScreen();
		expect(screen.getByText('Scrivi che cosa vuoi ottenere.')).toBeOnTheScreen();
	});

	it('refuses a feared objection that is too long', async () => {
		await openSecondStep();
		fillField(FEARED_OBJECTION_LABEL, 'a'.repeat(201));

		await pressText('Crea la simulazione');

		expect(screen.getByText('Usa al massimo 200 caratteri.')).toBeOnTheScreen();
	});

	it('sends both steps, at the difficulty of the toughness', async () => {
		const { backend } = await openSecondStep();
		fillField('Ruolo e paese', ' Buyer, Germania ');
		await pressText('Inflessibile');
		fillField(FEARED_OBJECTION_LABEL, 'Che costa troppo');
		fillField('Che cosa puoi offrire in cambio?', 'La formazione');

		await pressText('Crea la simulazione');

		expect(backend.languageModel.listInputs('generateScenario')).toMatchObject([
			{
				difficulty: 8,
				rehearsal: {
					situation: SITUATION,
					goal: GOAL,
					counterpart: 'Buyer, Germania',
					toughness: 'inflexible',
					fearedObjection: 'Che costa troppo',
					concessions: 'La formazione',
				},
			},
		]);
	});

	it('keeps the first step when the user goes back to it', async () => {
		await openSecondStep();

		await pressText('Indietro');

		expect(screen.getByDisplayValue(SITUATION)).toBeOnTheScreen();
	});

	it('is stored for today when the form was left on "Oggi" past midnight', async () => {
		const services = await openSecondStep();
		await pressText('Indietro');
		await pressText('Oggi');
		await pressText('Avanti');
		jest.setSystemTime(new Date('2027-01-09T00:05'));
		await setAppState(services.appState, 'active');

		await pressText('Crea la simulazione');

		expect(await readStoredRecords(services, 'rehearsals')).toMatchObject([{ date: '2027-01-09' }]);
	});

	it('is stored even when its scenario cannot be generated', async () => {
		const services = await openSecondStep();
		services.transport.setFault('generateScenario', { code: 'unavailable' });

		await pressText('Crea la simulazione');

		expect(await readStoredRecords(services, 'rehearsals')).toMatchObject([
			{ situation: SITUATION, scenario: null },
		]);
	});

	it('is stored once when a failed request is retried', async () => {
		const services = await openSecondStep();
		services.backend.languageModel.failNextRequests('generateScenario');
		await pressText('Crea la simulazione');

		await pressText('Riprova');

		expect(await readStoredRecords(services, 'rehearsals')).toMatchObject([{ scenario: { userGoal: GOAL } }]);
	});

	it('asks before discarding typed text', async () => {
		await openFirstStep();
		fillField(GOAL_LABEL, GOAL);

		await pressText('Indietro');

		expect(screen.getByText('Uscire senza salvare?')).toBeOnTheScreen();
	});

	it('closes once discarding is confirmed', async () => {
		await openFirstStep();
		fillField(GOAL_LABEL, GOAL);
		await pressText('Indietro');

		await pressText('Esci senza salvare');

		expect(screen.getByText('Inizia una call')).toBeOnTheScreen();
	});
});

describe('Editing a real call', () => {
	async function openEditor(options) {
		const services = await openRehearsalPage({}, options);
		await pressText('Modifica la call');
		return services;
	}

	async function submitEditor() {
		await pressText('Avanti');
		await pressText('Salva le modifiche');
	}

	it('changes the day offline, and keeps the scenario', async () => {
		const { network } = await openEditor();
		await triggerEvent(() => network.setOnline(false));
		await pressText('mar 12');

		await submitEditor();

		expect(screen.getByText('Martedì 12 · fra 4 giorni')).toBeOnTheScreen();
		expect(screen.getByText('Prezzo della linea')).toBeOnTheScreen();
	});

	it('generates nothing for text that differs only in surrounding spaces', async () => {
		const { backend } = await openEditor();
		fillField(GOAL_LABEL, `${GOAL} `);

		await submitEditor();

		expect(backend.languageModel.requests).toEqual([]);
	});

	it('generates a new scenario for a new goal', async () => {
		const services = await openEditor();
		fillField(GOAL_LABEL, 'Nessuno sconto');

		await submitEditor();

		expect(await readStoredRecords(services, 'rehearsals')).toMatchObject([
			{ scenario: { userGoal: 'Nessuno sconto' } },
		]);
	});

	it('keeps the attempts of the previous scenario', async () => {
		await openEditor({ records: { calls: [buildCall({ outcome: 'achieved' })] } });
		fillField(GOAL_LABEL, 'Nessuno sconto');

		await submitEditor();

		expect(screen.getByText('Obiettivo raggiunto')).toBeOnTheScreen();
	});

	it('keeps the typed text while the user opens the consent setting', async () => {
		await openEditor({ records: { profiles: [buildProfile({ aiConsentVersion: null })] } });
		await pressText('Avanti');
		fillField(FEARED_OBJECTION_LABEL, 'Che non hanno budget');
		await pressText('Salva le modifiche');

		await pressText('Apri Privacy e dati');
		await pressText('Indietro');

		expect(screen.getByDisplayValue('Che non hanno budget')).toBeOnTheScreen();
	});

	it('returns to the typed text, not to Home, after the purchase that it needs', async () => {
		await openEditor({ subscription: null });
		await pressText('Avanti');
		fillField(FEARED_OBJECTION_LABEL, 'Che non hanno budget');
		await pressText('Salva le modifiche');
		await pressText('Vedi gli abbonamenti');

		await pressText('Inizia la prova gratuita');
		await advanceTime(5000);

		expect(screen.getByDisplayValue('Che non hanno budget')).toBeOnTheScreen();
	});

	it('loses neither the stored scenario nor the typed text when the request fails', async () => {
		const services = await openEditor();
		services.transport.setFault('generateScenario', { code: 'unavailable' });
		await pressText('Avanti');
		fillField(FEARED_OBJECTION_LABEL, 'Che non hanno budget');

		await pressText('Salva le modifiche');
		await pressText('Non ora');

		expect(screen.getByDisplayValue('Che non hanno budget')).toBeOnTheScreen();
		expect(await readStoredRecords(services, 'rehearsals')).toMatchObject([
			{ scenario: { id: 'scenario-1' } },
		]);
	});
});
