import { screen } from '@testing-library/react-native';
import { fillField, pressText, setAppState } from '../support/interactions.js';
import { buildRepairSession } from '../support/recordBuilders.js';
import { readStoredRecords, renderSignedInApp } from '../support/renderApp.js';
import { BARE_PHRASE_FIELDS, buildRepairRecords, openRepairs } from '../support/repairSteps.js';

const SEARCH_LABEL = 'Cerca tra le tue frasi';
const NATIVE = 'It depends on the volume.';
const INTENT = '«Dipende dai volumi.»';
const OTHER_MISTAKE = { said: 'I am agree.', native: 'I agree.', intentIt: 'Sono d’accordo.' };
const TWO_PHRASES = buildRepairRecords([{}, { mistake: OTHER_MISTAKE }]);

describe('Repairs queue', () => {
	it('leads to a call when there is no phrase', async () => {
		await openRepairs({ records: {} });

		await pressText('Inizia una call');

		expect(screen.getByText('Che call vuoi fare?')).toBeOnTheScreen();
	});

	it.each([
		['2027-01-09', 'Prossimo ripasso domani'],
		['2027-01-11', 'Prossimo ripasso l’11 gennaio'],
		['2028-01-07', 'Prossimo ripasso il 7 gennaio 2028'],
	])('shows the next review on %s as %j when nothing is due', async (dueAt, expectedText) => {
		await openRepairs({ records: buildRepairRecords([{ card: { dueAt, lastReviewedOn: '2027-01-07' } }]) });

		expect(screen.getByText('Niente da ripassare')).toBeOnTheScreen();
		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});

	it('shows 20 due cards and carries over the rest', async () => {
		await openRepairs({ records: buildRepairRecords(Array(23).fill({})) });

		expect(screen.getByText('20 ripassi per oggi')).toBeOnTheScreen();
		expect(screen.getByText('Altre 3 frasi ti aspettano da domani')).toBeOnTheScreen();
	});

	it('offers no session after 20 reviews in a day', async () => {
		const reviewedCards = Array(20).fill({ card: { lastReviewedOn: '2027-01-08', dueAt: '2027-01-11' } });

		await openRepairs({ records: buildRepairRecords([...reviewedCards, {}]) });

		expect(screen.getByText('Un’altra frase ti aspetta domani')).toBeOnTheScreen();
		expect(screen.queryByText('Inizia il ripasso')).toBeNull();
	});

	it('keeps the daily limit after a reviewed card is deleted', async () => {
		const reviewedCardIds = Array.from({ length: 20 }, (_, index) => `deleted-card-${index}`);
		const repairSessions = [buildRepairSession({ reviewedCardIds })];

		await openRepairs({ records: { ...buildRepairRecords(), repairSessions } });

		expect(screen.getByText('Per oggi hai finito')).toBeOnTheScreen();
	});

	it('shows a card that became due while the app was in the background', async () => {
		const { appState } = await openRepairs({
			records: buildRepairRecords([{ card: { dueAt: '2027-01-09' } }]),
		});

		jest.setSystemTime(new Date('2027-01-09T07:00:00.000Z'));
		await setAppState(appState, 'active');

		expect(screen.getByText('1 ripasso per oggi')).toBeOnTheScreen();
	});

	it('does not count a card whose mistake is missing on Home', async () => {
		await renderSignedInApp({ records: { ...TWO_PHRASES, mistakes: TWO_PHRASES.mistakes.slice(1) } });

		expect(screen.getByText('1 ripasso per oggi')).toBeOnTheScreen();
	});
});

describe('Phrase list', () => {
	it('renders only the first rows of a long list', async () => {
		await openRepairs({ records: buildRepairRecords(Array(200).fill({})) });

		expect(screen.getAllByText(INTENT)).toHaveLength(10);
	});

	it('shows only the phrases that match the search', async () => {
		await openRepairs({ records: TWO_PHRASES });

		fillField(SEARCH_LABEL, " D'ACCORDO ");

		expect(screen.getByText('«Sono d’accordo.»')).toBeOnTheScreen();
		expect(screen.queryByText(INTENT)).toBeNull();
	});

	it.each(['cannot', 'fifteen percent', '15 %'])(
		'finds "We can’t offer 15%." by searching %j',
		async (query) => {
			await openRepairs({ records: buildRepairRecords([{ mistake: { native: 'We can’t offer 15%.' } }]) });

			fillField(SEARCH_LABEL, query);

			expect(screen.getByText(INTENT)).toBeOnTheScreen();
		}
	);

	it('shows the empty state when no phrase matches', async () => {
		await openRepairs();

		fillField(SEARCH_LABEL, 'invoice');

		expect(screen.getByText('Nessuna frase trovata')).toBeOnTheScreen();
	});

	it('restores the queue and the phrases when the search is closed', async () => {
		await openRepairs();
		fillField(SEARCH_LABEL, 'invoice');

		await pressText('Chiudi la ricerca');

		expect(screen.getByText('Inizia il ripasso')).toBeOnTheScreen();
		expect(screen.getByText(INTENT)).toBeOnTheScreen();
	});

	it('closes the search when the tab is left', async () => {
		await openRepairs();
		fillField(SEARCH_LABEL, 'invoice');

		await pressText('Home');
		await pressText('Ripassi');

		expect(screen.getByText('Inizia il ripasso')).toBeOnTheScreen();
	});

	it('hides the English of a due card, also in its sheet', async () => {
		await openRepairs();

		await pressText(INTENT);

		expect(screen.queryByText(NATIVE, { includeHiddenElements: true })).toBeNull();
		expect(screen.queryByLabelText(`Ascolta: ${NATIVE}`, { includeHiddenElements: true })).toBeNull();
	});

	it('opens a saved phrase that has no mistake', async () => {
		await openRepairs({ records: buildRepairRecords([{ mistake: BARE_PHRASE_FIELDS }]) });
		await pressText(INTENT);

		await pressText('Mostra l’inglese');

		expect(screen.getByText(NATIVE)).toBeOnTheScreen();
		expect(screen.queryByText('Avevi detto')).toBeNull();
	});

	it('plays a phrase that is not due', async () => {
		const { speech } = await openRepairs({
			records: buildRepairRecords([{ card: { dueAt: '2027-01-09' } }]),
		});

		await pressText(`Ascolta: ${NATIVE}`);

		expect(speech.utterances).toMatchObject([{ text: NATIVE }]);
	});

	it('opens a phrase with its mistake and explanation', async () => {
		await openRepairs();
		await pressText(INTENT);

		await pressText('Mostra l’inglese');

		expect(screen.getByText('It depends of the volume.')).toBeOnTheScreen();
		expect(screen.getByText('«Dipendere da» in inglese vuole sempre on.')).toBeOnTheScreen();
	});

	it('removes a suspended phrase from the queue', async () => {
		await openRepairs();
		await pressText(INTENT);

		await pressText('Sospendi');
		await pressText('Chiudi');

		expect(screen.getByText('Hai sospeso tutte le frasi. Aprine una per riattivarla.')).toBeOnTheScreen();
	});

	it('returns a resumed phrase to the queue', async () => {
		await openRepairs({ records: buildRepairRecords([{ card: { suspended: true } }]) });
		await pressText(NATIVE);

		await pressText('Riattiva');
		await pressText('Chiudi');

		expect(screen.getByText('1 ripasso per oggi')).toBeOnTheScreen();
	});

	it('keeps the card when its deletion is cancelled', async () => {
		const services = await openRepairs();
		await pressText(INTENT);

		await pressText('Elimina la frase');
		await pressText('Annulla');

		expect(await readStoredRecords(services, 'repairCards')).toHaveLength(1);
	});

	it('deletes the card and keeps its mistake as not saved', async () => {
		const services = await openRepairs();
		await pressText(INTENT);

		await pressText('Elimina la frase');
		await pressText('Elimina');

		expect(await readStoredRecords(services, 'repairCards')).toEqual([]);
		expect(await readStoredRecords(services, 'mistakes')).toMatchObject([{ saved: false }]);
	});
});
