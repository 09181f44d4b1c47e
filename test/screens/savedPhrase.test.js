import { screen } from '@testing-library/react-native';
import { COUNTERPART_LINE, openDebrief } from '../support/debriefSteps.js';
import { pressText, selectSegment } from '../support/interactions.js';
import { buildTurn } from '../support/recordBuilders.js';
import { readStoredRecords } from '../support/renderApp.js';

const BOOKMARK_LABEL = 'Salva nei ripassi: I agree.';
const CORRECTION = { said: 'I am agree.', native: 'I agree.', intentIt: 'Sono d’accordo.' };
const RETRY = {
	id: 'retry-1',
	text: CORRECTION.said,
	latencyMs: 900,
	pauseCount: 0,
	evaluation: { isRelevant: true, isCorrect: false, feedbackIt: null, correction: CORRECTION },
};

async function bookmarkPhrase() {
	const turns = [
		buildTurn({ speaker: 'ai', text: COUNTERPART_LINE }),
		buildTurn({ id: 'turn-2', text: 'Let me check.', retry: RETRY }),
	];
	const services = await openDebrief({ detail: { turns } });
	await selectSegment('Trascrizione');
	await pressText(BOOKMARK_LABEL);
	return services;
}

describe('Phrase bookmark', () => {
	it('is checked once the phrase has a card', async () => {
		const services = await bookmarkPhrase();

		expect(screen.getByRole('checkbox', { name: BOOKMARK_LABEL })).toBeChecked();
		expect(await readStoredRecords(services, 'repairCards')).toMatchObject([{ normalizedNative: 'i agree' }]);
	});

	it('leaves no record when it is pressed again', async () => {
		const services = await bookmarkPhrase();

		await pressText(BOOKMARK_LABEL);

		expect(await readStoredRecords(services, 'repairCards')).toEqual([]);
		expect(await readStoredRecords(services, 'mistakes')).toEqual([]);
	});
});
