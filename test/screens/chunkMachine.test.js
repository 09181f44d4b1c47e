import { screen } from '@testing-library/react-native';
import { CHUNK_ITEMS } from '../../constants/drills/chunkItems.js';
import { getTileLabel, joinTiles } from '../../src/domain/drills/chunks.js';
import { buildFirstItemOptions, openDrill, repeatStep, SELF_CHECK_CASES } from '../support/drillSteps.js';
import { pressText, setAppState, waitUntil } from '../support/interactions.js';
import { readStoredRecords } from '../support/renderApp.js';

const DRILL_LABEL = 'Frasi pronte';

function getCurrentChunk() {
	const [title] = screen.getByRole('heading').children;
	return CHUNK_ITEMS.find((chunk) => `«${chunk.meaningIt}»` === title);
}

function listCalqueTiles({ tiles, calques }) {
	return tiles.map((tile) => calques[tile]?.[0] ?? tile);
}

async function addTiles(tiles) {
	for (const tile of tiles) {
		await pressText(`Aggiungi: ${getTileLabel(tile)}`);
	}
}

/** Resolves with the chunk that was built. */
async function buildChunk({ isCorrect = true } = {}) {
	const chunk = getCurrentChunk();
	await addTiles(isCorrect ? chunk.tiles : listCalqueTiles(chunk));
	await pressText('Controlla');
	return chunk;
}

async function speakAnswer({ microphone }, text) {
	microphone.speakLine(text);
	await pressText('Tocca e parla');
	await waitUntil(() => !microphone.isCapturing());
}

async function completeItem(services, { isBuiltCorrectly = true, buttonLabel = 'Avanti' } = {}) {
	const chunk = await buildChunk({ isCorrect: isBuiltCorrectly });
	await speakAnswer(services, joinTiles(chunk.tiles));
	await pressText(buttonLabel);
	return chunk;
}

describe('Chunk machine', () => {
	it('disables the check until a tile is selected', async () => {
		await openDrill(DRILL_LABEL);

		expect(screen.getByLabelText('Controlla')).toBeDisabled();
	});

	it('removes a selected tile when it is tapped', async () => {
		await openDrill(DRILL_LABEL);
		const { tiles, calques } = getCurrentChunk();
		const [calque] = Object.values(calques).flat();
		await addTiles([calque, ...tiles]);

		await pressText(`Togli: ${getTileLabel(calque)}`);
		await pressText('Controlla');

		expect(screen.getByText('Esatto')).toBeOnTheScreen();
	});

	it('shows the correct phrase and the note after wrong tiles', async () => {
		await openDrill(DRILL_LABEL);

		const chunk = await buildChunk({ isCorrect: false });

		expect(screen.getByText('Si dice così')).toBeOnTheScreen();
		expect(screen.getByText(joinTiles(chunk.tiles))).toBeOnTheScreen();
		expect(screen.getByText(chunk.noteIt)).toBeOnTheScreen();
	});

	it('rejects a spoken calque', async () => {
		const services = await openDrill(DRILL_LABEL);
		const chunk = await buildChunk();

		await speakAnswer(services, joinTiles(listCalqueTiles(chunk)));

		expect(screen.getByText('Non ancora')).toBeOnTheScreen();
	});

	it('accepts the tiles in another valid order', async () => {
		await openDrill(DRILL_LABEL, buildFirstItemOptions('chunk', 'refusing-afraid-cant'));

		await addTiles(['we can’t', 'do that.', 'I’m afraid']);
		await pressText('Controlla');

		expect(screen.getByText('Esatto')).toBeOnTheScreen();
	});

	describe.each([
		['It depend on the quantity.', 'gaining-time-depends-on', 'depend', 'depends'],
		['Talk to you last week.', 'closing-talk-next-week', 'last', 'next'],
	])('after "%s"', (transcript, itemId, spokenWord, expectedWord) => {
		beforeEach(async () => {
			const services = await openDrill(DRILL_LABEL, buildFirstItemOptions('chunk', itemId));
			await buildChunk();
			await speakAnswer(services, transcript);
		});

		it('marks the differing word in both phrases', () => {
			expect(screen.getByText(spokenWord)).toHaveStyle({ textDecorationLine: 'line-through' });
			expect(screen.getByText(expectedWord)).toHaveStyle({ textDecorationLine: 'underline' });
		});

		it('offers a retry instead of praise', () => {
			expect(screen.queryByText('Ben detto')).toBeNull();
			expect(screen.getByText('Dilla di nuovo')).toBeOnTheScreen();
		});
	});

	it('accepts an opening "okay" before the spoken phrase', async () => {
		const services = await openDrill(DRILL_LABEL, buildFirstItemOptions('chunk', 'closing-talk-next-week'));
		await buildChunk();

		await speakAnswer(services, 'Okay, talk to you next week.');

		expect(screen.getByText('Ben detto')).toBeOnTheScreen();
	});

	it('hides the phrase and its note during capture', async () => {
		await openDrill(DRILL_LABEL);
		const chunk = await buildChunk();

		await pressText('Tocca e parla');

		expect(screen.queryByText(joinTiles(chunk.tiles))).toBeNull();
		expect(screen.queryByText(chunk.noteIt)).toBeNull();
		expect(screen.getByText(`«${chunk.meaningIt}»`)).toBeOnTheScreen();
	});

	it('accepts another answer after backgrounding', async () => {
		const services = await openDrill(DRILL_LABEL);
		const chunk = await buildChunk();
		await pressText('Tocca e parla');
		await setAppState(services.appState, 'background');
		await setAppState(services.appState, 'active');

		await speakAnswer(services, joinTiles(chunk.tiles));

		expect(screen.getByText('Ben detto')).toBeOnTheScreen();
	});

	it('plays the answer that the user is asked to compare', async () => {
		const services = await openDrill(DRILL_LABEL, { isOnline: false });
		const chunk = await buildChunk();
		await speakAnswer(services, joinTiles(chunk.tiles));

		await pressText('Riascolta la tua risposta');

		expect(services.recordings.playedPaths).toHaveLength(1);
	});

	it('reports a failed microphone', async () => {
		const { microphone } = await openDrill(DRILL_LABEL);
		await buildChunk();
		microphone.failNextStart();

		await pressText('Tocca e parla');

		expect(screen.getByText(/Il microfono non risponde/)).toBeOnTheScreen();
	});

	it('offers a self-check after the microphone fails', async () => {
		const { microphone } = await openDrill(DRILL_LABEL);
		await buildChunk();
		microphone.failNextStart();
		await pressText('Tocca e parla');

		await pressText('Continua senza microfono');

		expect(screen.getByText('L’hai detta così?')).toBeOnTheScreen();
	});
});

describe('A chunk session', () => {
	it('counts wrong tiles as a miss, even when the phrase is then spoken correctly', async () => {
		const services = await openDrill(DRILL_LABEL);

		const missedChunk = await completeItem(services, { isBuiltCorrectly: false });
		await repeatStep(9, () => completeItem(services));

		expect(screen.getByText(missedChunk.meaningIt)).toBeOnTheScreen();
		expect(await readStoredRecords(services, 'drillSessions')).toMatchObject([
			{ mode: 'chunk', items: 10, correct: 9 },
		]);
	});

	it('stores the result of the last spoken attempt', async () => {
		const services = await openDrill(DRILL_LABEL);
		await repeatStep(9, () => completeItem(services));
		const chunk = await buildChunk();
		await speakAnswer(services, joinTiles(listCalqueTiles(chunk)));

		await pressText('Dilla di nuovo');
		await speakAnswer(services, joinTiles(chunk.tiles));

		expect(await readStoredRecords(services, 'drillSessions')).toMatchObject([{ items: 10, correct: 10 }]);
	});

	it.each(SELF_CHECK_CASES)('is self-checked %s', async (_, options) => {
		const services = await openDrill(DRILL_LABEL, options);

		await completeItem(services, { buttonLabel: 'No' });
		await repeatStep(9, () => completeItem(services, { buttonLabel: 'Sì' }));

		expect(screen.getByLabelText('9 su 10')).toBeOnTheScreen();
		expect(services.api.transcribe).not.toHaveBeenCalled();
	});
});
