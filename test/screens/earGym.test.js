import { screen } from '@testing-library/react-native';
import { EAR_ITEMS } from '../../constants/drills/earItems.js';
import { normalizeText } from '../../src/domain/text/normalizer.js';
import { buildFirstItemOptions, openDrill, repeatStep } from '../support/drillSteps.js';
import { advanceTime, fillField, pressElement, pressText, setAppState } from '../support/interactions.js';
import { readStoredRecords } from '../support/renderApp.js';

const DRILL_LABEL = 'Palestra d’ascolto';
const FIELD_LABEL = 'La frase, in inglese';
const SINGLE_ACCENT_NOTICE = /un solo accento/;
const BRITISH_VOICE = { id: 'serena', name: 'Serena', language: 'en-GB', quality: 'premium' };

function getLastUtterance({ speech }) {
	return speech.utterances.at(-1);
}

/** Resolves with the text of the option that was spoken. */
async function pickOption(services, { isCorrect }) {
	const spokenText = normalizeText(getLastUtterance(services).text);
	// The first match is the title.
	const [, ...options] = screen.getAllByText(/[.?]$/).map((element) => element.children[0]);
	const spokenOption = options.find((option) => normalizeText(option) === spokenText);
	await pressText(isCorrect ? spokenOption : options.find((option) => option !== spokenOption));
	return spokenOption;
}

async function typeAnswer(text) {
	fillField(FIELD_LABEL, text);
	await pressText('Controlla');
}

function answerCorrectly(services) {
	return screen.queryByLabelText(FIELD_LABEL)
		? typeAnswer(getLastUtterance(services).text)
		: pickOption(services, { isCorrect: true });
}

function completeItems(services, itemCount) {
	return repeatStep(itemCount, async () => {
		await answerCorrectly(services);
		await pressText('Avanti');
	});
}

async function openTypedItem() {
	const services = await openDrill(DRILL_LABEL);
	await completeItems(services, 3);
	return services;
}

describe('Ear gym', () => {
	it('uses a different voice for consecutive items', async () => {
		const services = await openDrill(DRILL_LABEL);

		await completeItems(services, 2);

		expect(new Set(services.speech.utterances.map(({ voiceId }) => voiceId)).size).toBe(3);
	});

	it('replays the sentence at speed 0.7', async () => {
		const services = await openDrill(DRILL_LABEL);
		const utterance = getLastUtterance(services);

		await pressText('Riascolta più lentamente');

		expect(getLastUtterance(services)).toEqual({ ...utterance, speed: 0.7 });
	});

	it('plays the other side of the pair in the same voice', async () => {
		const services = await openDrill(DRILL_LABEL);
		const { text, voiceId } = getLastUtterance(services);
		await pickOption(services, { isCorrect: false });

		await pressElement(screen.getAllByLabelText(/^Ascolta: /)[1]);

		expect(getLastUtterance(services).text).not.toBe(text);
		expect(getLastUtterance(services).voiceId).toBe(voiceId);
	});

	it('retries with another voice after one fails', async () => {
		const services = await openDrill(DRILL_LABEL);
		const { voiceId } = getLastUtterance(services);
		services.speech.failNextUtterance();
		await pressText('Riascolta');

		await pressText('Riascolta');

		expect(getLastUtterance(services).voiceId).not.toBe(voiceId);
	});

	it('disables autocorrection in the typed answer', async () => {
		await openTypedItem();

		expect(screen.getByLabelText(FIELD_LABEL)).toHaveProp('autoCorrect', false);
	});

	it('accepts a typed answer in any case', async () => {
		const services = await openTypedItem();

		await typeAnswer(` ${getLastUtterance(services).text.toUpperCase()} `);

		expect(screen.getByText('Esatto')).toBeOnTheScreen();
	});

	it('shows a wrong typed answer beside the sentence', async () => {
		await openTypedItem();

		await typeAnswer('Something else');

		expect(screen.getByText('Something else')).toBeOnTheScreen();
		expect(screen.getByText('La frase era')).toBeOnTheScreen();
	});

	it('does not call a typed answer exact when only the sound under test is right', async () => {
		const drillPool = {
			id: 'ear',
			usedItemIds: EAR_ITEMS.map(({ id }) => id).filter((id) => id !== 'can-cant-open'),
			missedItemIds: ['th-three-free', 'th-theme-team', 'th-then-ten'],
		};
		const services = await openDrill(DRILL_LABEL, { records: { drillPools: [drillPool] } });
		await completeItems(services, 3);

		await typeAnswer(getLastUtterance(services).text.replace('the', 'a'));

		expect(screen.getByText('Il suono è quello giusto')).toBeOnTheScreen();
	});

	it('stores a miss under its contrast', async () => {
		const services = await openDrill(DRILL_LABEL, buildFirstItemOptions('ear', 'can-cant-sign'));

		await pickOption(services, { isCorrect: false });

		const [drillSession] = await readStoredRecords(services, 'drillSessions');
		expect(drillSession.contrastResults).toEqual({ canCant: { itemCount: 1, correctCount: 0 } });
	});

	it('reveals the sentence after "Non lo so"', async () => {
		await openTypedItem();

		await pressText('Non lo so');

		expect(screen.getByText('Ecco che cosa diceva')).toBeOnTheScreen();
	});
});

describe('Ear gym voices', () => {
	it('shows no notice with several accents', async () => {
		await openDrill(DRILL_LABEL);

		expect(screen.queryByText(SINGLE_ACCENT_NOTICE)).toBeNull();
	});

	it('links to the voice settings with a single accent', async () => {
		await openDrill(DRILL_LABEL, { voices: [BRITISH_VOICE] });

		await pressText(SINGLE_ACCENT_NOTICE);

		expect(screen.getByText('Aggiungi voci e accenti')).toBeOnTheScreen();
	});

	it('explains that an English voice is missing', async () => {
		await openDrill(DRILL_LABEL, { voices: [] });

		expect(screen.getByText('Serve una voce inglese')).toBeOnTheScreen();
	});

	it('starts once a voice has been installed', async () => {
		const services = await openDrill(DRILL_LABEL, { voices: [] });
		services.speech.setVoices([BRITISH_VOICE]);

		await setAppState(services.appState, 'active');

		expect(getLastUtterance(services).voiceId).toBe(BRITISH_VOICE.id);
	});
});

describe('A drill session', () => {
	it.each([
		['online', {}],
		['offline', { isOnline: false }],
		['without entitlement', { subscription: null }],
	])('reaches a summary with the missed sentence %s', async (_, options) => {
		const services = await openDrill(DRILL_LABEL, options);

		const missedSentence = await pickOption(services, { isCorrect: false });
		await pressText('Avanti');
		await completeItems(services, 9);

		expect(screen.getByLabelText('9 su 10')).toBeOnTheScreen();
		expect(screen.getByText(missedSentence)).toBeOnTheScreen();
	});

	it('is stored as soon as its last item is answered', async () => {
		const services = await openDrill(DRILL_LABEL);
		await completeItems(services, 9);

		await answerCorrectly(services);

		expect(await readStoredRecords(services, 'drillSessions')).toMatchObject([
			{ mode: 'ear', items: 10, correct: 10, avgLatencyMs: null },
		]);
	});

	it('updates the pool when it is left early', async () => {
		const services = await openDrill(DRILL_LABEL);
		await completeItems(services, 9);

		await pressText('Chiudi');

		const [drillPool] = await readStoredRecords(services, 'drillPools');
		expect(drillPool.usedItemIds).toHaveLength(9);
	});

	it('stores the items played so far when it is left early', async () => {
		const services = await openDrill(DRILL_LABEL);
		await completeItems(services, 2);

		await pressText('Chiudi');

		expect(await readStoredRecords(services, 'drillSessions')).toMatchObject([{ items: 2 }]);
	});

	it('excludes time in the background from durationSec', async () => {
		const services = await openDrill(DRILL_LABEL);
		await advanceTime(4000);
		await setAppState(services.appState, 'background');
		await advanceTime(20_000);
		await setAppState(services.appState, 'active');

		await completeItems(services, 10);

		expect(await readStoredRecords(services, 'drillSessions')).toMatchObject([{ durationSec: 4 }]);
	});

	it('counts at most 30 s of an idle period in durationSec', async () => {
		const services = await openDrill(DRILL_LABEL);
		await advanceTime(45_000);

		await completeItems(services, 10);

		expect(await readStoredRecords(services, 'drillSessions')).toMatchObject([{ durationSec: 30 }]);
	});

	it('is followed by a session of unused items after one tap', async () => {
		const services = await openDrill(DRILL_LABEL);
		await completeItems(services, 10);

		await pressText('Altre 10 frasi');
		await completeItems(services, 10);

		const [drillPool] = await readStoredRecords(services, 'drillPools');
		expect(drillPool.usedItemIds).toHaveLength(20);
		expect(await readStoredRecords(services, 'drillSessions')).toHaveLength(2);
	});
});
