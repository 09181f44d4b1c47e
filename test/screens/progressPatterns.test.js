import { screen } from '@testing-library/react-native';
import { buildCallHistory } from '../support/callHistories.js';
import { pressText } from '../support/interactions.js';
import { buildMistake } from '../support/recordBuilders.js';
import { renderSignedInApp } from '../support/renderApp.js';

const PATTERN_IDS_BY_CALL = [
	['verbPreposition'],
	['verbPreposition', 'falseFriend'],
	[],
	['falseFriend'],
	['falseFriend'],
];

/** `patternIdsByCall` has the `patternIds` of one call a day, oldest first. */
async function openProgress(patternIdsByCall, mistakes = []) {
	const calls = buildCallHistory(
		patternIdsByCall.map((patternIds, index) => ({ daysAgo: patternIdsByCall.length - index, patternIds }))
	);
	await renderSignedInApp({ records: { calls, mistakes } });
	await pressText('Progressi');
}

async function openPattern(mistakeFields) {
	await openProgress(PATTERN_IDS_BY_CALL, [
		buildMistake({ patternId: 'verbPreposition', createdAt: '2027-01-03T08:04:00.000Z', ...mistakeFields }),
	]);
	await pressText('Preposizioni');
}

describe('The mistake patterns in Progress', () => {
	it('says how often a pattern recurs', async () => {
		await openProgress(PATTERN_IDS_BY_CALL);

		expect(screen.getByRole('button', { name: /Falsi amici/ })).toHaveTextContent(/In 3 delle ultime 5 call/);
	});

	it('says for how many calls a pattern has stopped', async () => {
		await openProgress(PATTERN_IDS_BY_CALL);

		expect(screen.getByRole('button', { name: /Preposizioni/ })).toHaveTextContent(/Non lo fai da 3 call/);
	});

	it('explains the list while no pattern has recurred', async () => {
		await openProgress([['falseFriend']]);

		expect(screen.getByText('Per ora non ne vediamo')).toBeOnTheScreen();
	});

	it('shows a fourth pattern on request', async () => {
		await openProgress(Array(2).fill(['falseFriend', 'forSince', 'article', 'plural']));

		await pressText('Mostra tutti e 4');

		expect(screen.getAllByText('Nelle ultime 2 call')).toHaveLength(4);
	});
});

describe('The screen of a mistake pattern', () => {
	it('shows the lesson', async () => {
		await openPattern();

		expect(screen.getByText(/^Il verbo inglese spesso non vuole la stessa preposizione/)).toBeOnTheScreen();
	});

	it('shows a sentence of the user with its correction and its call', async () => {
		await openPattern();

		expect(screen.getByText('It depends of the volume.')).toBeOnTheScreen();
		expect(screen.getByText('It depends on the volume.')).toBeOnTheScreen();
		expect(screen.getByText('Rinnovo con Norvale · 3 gen')).toBeOnTheScreen();
	});

	it('names no call for a correction saved from a drill', async () => {
		await openPattern({ callId: null, turnId: null });

		expect(screen.getByText('Allenamento · 3 gen')).toBeOnTheScreen();
	});

	it('starts the practice of its sentences', async () => {
		await openPattern();

		await pressText('Allena questa frase');

		expect(screen.getByText(/Dipende dai volumi/)).toBeOnTheScreen();
	});
});
