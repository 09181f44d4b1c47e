import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { openDebrief } from '../support/debriefSteps.js';
import { pressText, setSwitch } from '../support/interactions.js';
import { buildCall, buildMistake, buildScenario } from '../support/recordBuilders.js';
import { readStoredRecords } from '../support/renderApp.js';

const NATIVE_PHRASE = 'It depends on the volume.';
const SAVE_SWITCH_LABEL = `Salva nei ripassi: ${NATIVE_PHRASE}`;
const MENU_LABEL = `Altre azioni: ${NATIVE_PHRASE}`;
const PATTERN_LABEL = 'Preposizioni: vedi la regola';
const LOOKUP = {
	italian: 'acconto',
	english: 'down payment',
	example: 'We ask for a down payment.',
	contextLine: 'Can you do better on the price?',
};
const UPGRADE = {
	said: 'How many seats?',
	native: 'How many people would use it?',
	intentIt: 'Quante persone lo userebbero?',
	explanationIt: 'Una domanda intera è meno brusca.',
};

describe('Inglese tab', () => {
	it('shows a mistake with its pattern, changed words and explanation', async () => {
		await openDebrief();

		expect(screen.getByLabelText(PATTERN_LABEL)).toBeOnTheScreen();
		expect(screen.getByText('of')).toHaveStyle({ textDecorationLine: 'line-through' });
		expect(screen.getByText('on')).toHaveStyle({ textDecorationLine: 'underline' });
		expect(screen.getByText('«Dipendere da» vuole sempre «on».')).toBeOnTheScreen();
	});

	it('shows the category of a mistake that has no pattern', async () => {
		await openDebrief({ analysis: { mistakes: [buildMistake({ patternId: null })] } });

		expect(screen.getByText('Grammatica')).toBeOnTheScreen();
	});

	it('opens the lesson of a pattern from its tag', async () => {
		await openDebrief();

		await pressText(PATTERN_LABEL);

		expect(screen.getByText('Preposizioni dopo il verbo')).toBeOnTheScreen();
	});

	it('counts the occurrences of a repeated pattern', async () => {
		const mistakes = ['mistake-a', 'mistake-b'].map((id) =>
			buildMistake({
				id,
				callId: 'call-0',
				patternId: 'verbPreposition',
				createdAt: '2027-01-02T08:00:00.000Z',
			})
		);

		await openDebrief({ records: { mistakes } });

		expect(screen.getByText('3ª volta')).toBeOnTheScreen();
	});

	it('shows no count at the first occurrence of a pattern', async () => {
		await openDebrief();

		expect(screen.queryByText(/ª volta/)).toBeNull();
	});

	it('speaks the native phrasing', async () => {
		const { speech } = await openDebrief();

		await pressText(`Ascolta: ${NATIVE_PHRASE}`);

		expect(speech.utterances).toMatchObject([{ text: NATIVE_PHRASE }]);
	});

	it('deletes the repair card when the toggle is switched off', async () => {
		const services = await openDebrief();

		await setSwitch(SAVE_SWITCH_LABEL, false);

		expect(await readStoredRecords(services, 'mistakes')).toMatchObject([{ saved: false }]);
		expect(await readStoredRecords(services, 'repairCards')).toEqual([]);
	});

	it('creates the repair card when the toggle is switched on again', async () => {
		const services = await openDebrief();
		await setSwitch(SAVE_SWITCH_LABEL, false);

		await setSwitch(SAVE_SWITCH_LABEL, true);

		expect(await readStoredRecords(services, 'repairCards')).toMatchObject([{ dueAt: '2027-01-09' }]);
	});

	it('removes a misheard mistake and recomputes the score', async () => {
		await openDebrief();

		await pressText(MENU_LABEL);
		await pressText('Non l’ho detto');
		await pressText('Togli l’errore');

		expect(screen.queryByText(NATIVE_PHRASE)).toBeNull();
		expect(screen.getByLabelText('Punteggio: 72 su 100')).toBeOnTheScreen();
	});

	it('stops counting a removed mistake as a recurring pattern', async () => {
		const calls = [
			buildCall({ id: 'call-0', startedAt: '2027-01-07T08:00:00.000Z', patternIds: ['verbPreposition'] }),
		];
		await openDebrief({ records: { calls } });
		await pressText(MENU_LABEL);
		await pressText('Non l’ho detto');
		await pressText('Togli l’errore');

		await pressText('Chiudi');
		await pressText('Progressi');

		expect(screen.getByText('Per ora non ne vediamo')).toBeOnTheScreen();
	});

	it('keeps the mistake when its removal is cancelled', async () => {
		await openDebrief();

		await pressText(MENU_LABEL);
		await pressText('Non l’ho detto');
		await pressText('Annulla');

		expect(screen.getByText(NATIVE_PHRASE)).toBeOnTheScreen();
	});

	it('confirms a removal in the modal of the menu, because iOS cannot replace a modal', async () => {
		await openDebrief();
		await pressText(MENU_LABEL);
		const menuModal = screen.UNSAFE_getByType(Modal).instance;

		await pressText('Non l’ho detto');

		expect(screen.UNSAFE_getByType(Modal).instance).toBe(menuModal);
	});

	it('reports a correction', async () => {
		const { api } = await openDebrief();
		jest.spyOn(api, 'reportContent');

		await pressText(MENU_LABEL);
		await pressText('Segnala questa correzione');
		await pressText('Sbagliato');
		await pressText('Invia la segnalazione');

		expect(api.reportContent).toHaveBeenCalledWith(
			expect.objectContaining({ reason: 'incorrect', content: expect.stringContaining(NATIVE_PHRASE) })
		);
	});

	it('shows a looked-up word with its example', async () => {
		await openDebrief({ detail: { lookups: [LOOKUP] } });

		expect(screen.getByText('acconto')).toBeOnTheScreen();
		expect(screen.getByLabelText('Ascolta: down payment')).toBeOnTheScreen();
		expect(screen.getByText(LOOKUP.example)).toBeOnTheScreen();
	});

	it('saves an upgrade as a phrase that is no mistake', async () => {
		const services = await openDebrief({ analysis: { mistakes: [], upgrades: [UPGRADE] } });

		await pressText(`Salva nei ripassi: ${UPGRADE.native}`);

		expect(await readStoredRecords(services, 'mistakes')).toMatchObject([
			{ native: UPGRADE.native, intentIt: UPGRADE.intentIt, said: null, turnId: null, saved: true },
		]);
	});

	it('starts a practice with the mistakes, before the lookups and the upgrades', async () => {
		await openDebrief({ detail: { lookups: [LOOKUP] }, analysis: { upgrades: [UPGRADE] } });

		await pressText('Allena queste 3 frasi');

		expect(screen.getByText(/Dipende dai volumi/)).toBeOnTheScreen();
	});

	it('practises a lookup when there is no mistake', async () => {
		await openDebrief({ detail: { lookups: [LOOKUP] }, analysis: { mistakes: [] } });

		await pressText('Allena questa frase');

		expect(screen.getByText('«acconto»')).toBeOnTheScreen();
	});

	it('has a state for no mistakes, without the practice offer', async () => {
		await openDebrief({ analysis: { mistakes: [] } });

		expect(screen.getByText('Nessun errore')).toBeOnTheScreen();
		expect(screen.queryByText(/^Allena/)).toBeNull();
	});

	it.each([
		['How many seats?', 'Usata in questa call'],
		[NATIVE_PHRASE, 'Non usata questa volta'],
	])('shows whether the practice phrase "%s" was used', async (phrase, expectedText) => {
		await openDebrief({ detail: { scenario: buildScenario({ practicePhrases: [phrase] }) } });

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});
});
