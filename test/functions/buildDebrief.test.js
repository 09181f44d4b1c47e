import { buildMistake } from '../support/recordBuilders.js';
import { buildDebriefRequest, buildTurns } from './support/requestBuilders.js';
import { createSubscribedBackend } from './support/testBackend.js';

describe('buildDebrief', () => {
	let backend;
	const buildDebrief = (overrides) => backend.callFunction('buildDebrief', buildDebriefRequest(overrides));

	async function verifyMistakes(modelMistakes, requestOverrides) {
		backend.languageModel.setOutput('buildDebrief', { mistakes: modelMistakes.map(buildMistake) });
		const { mistakes } = await buildDebrief(requestOverrides);
		return mistakes;
	}

	beforeEach(async () => {
		backend = await createSubscribedBackend();
	});

	it('links a mistake to its turn and to the line that it answered', async () => {
		const turns = buildTurns('Hello.', 'Hi.', 'How much?', 'It depends of the volume.', 'I see.');

		const mistakes = await verifyMistakes([{ said: 'It depends of the volume.' }], { turns });

		expect(mistakes).toMatchObject([{ turnId: 'turn-3', contextLine: 'How much?' }]);
	});

	it('ignores case, punctuation and apostrophe style when it looks for the quotation', async () => {
		const turns = buildTurns('Hello.', 'Well,  I’m AGREE, with you!');

		expect(await verifyMistakes([{ said: "I'm agree with you." }], { turns })).toHaveLength(1);
	});

	it.each([
		['was never said', { said: 'I am agree' }],
		['the counterpart said', { said: 'Can you do better?' }],
		['matches only part of a word', { said: 'ends of the volume' }],
		['has no words', { said: '…' }],
		['changes only case and punctuation', { said: 'the volume', native: 'The volume!' }],
	])('drops a mistake that %s', async (description, mistake) => {
		expect(await verifyMistakes([mistake])).toEqual([]);
	});

	it.each([
		['is important', 0],
		['it depends of volume', 1],
		['we can', 0],
	])('keeps "%s" of a truncated turn %i times', async (said, expectedCount) => {
		const turns = [
			{
				id: 'turn-1',
				speaker: 'user',
				text: 'is important, but it depends of volume and we can',
				isTruncated: true,
			},
		];

		expect(await verifyMistakes([{ said }], { turns })).toHaveLength(expectedCount);
	});

	it('keeps one mistake for each correction', async () => {
		const mistakes = await verifyMistakes([
			{ native: 'It depends on volume.' },
			{ native: 'it depends on volume' },
		]);

		expect(mistakes).toHaveLength(1);
	});

	it('keeps the first 10 of 11 mistakes', async () => {
		const modelMistakes = Array.from({ length: 11 }, (_, index) => ({ native: `Correction ${index}` }));

		expect(await verifyMistakes(modelMistakes)).toMatchObject(modelMistakes.slice(0, 10));
	});

	it('returns the stored debrief on a retry, without asking the model', async () => {
		const firstDebrief = await buildDebrief();

		expect(await buildDebrief()).toEqual(firstDebrief);
		expect(backend.languageModel.requests).toHaveLength(1);
	});

	it('gives concurrent requests the same mistake ids', async () => {
		const [firstDebrief, secondDebrief] = await Promise.all([buildDebrief(), buildDebrief()]);

		expect(secondDebrief.mistakes[0].id).toBe(firstDebrief.mistakes[0].id);
	});

	it('asks the model again after a failure', async () => {
		backend.languageModel.failNextRequests('buildDebrief');
		await expect(buildDebrief()).rejects.toMatchObject({ code: 'unavailable' });

		await expect(buildDebrief()).resolves.toHaveProperty('summaryIt');
	});

	it.each([{ goalProgress: 1.01 }, { goalProgress: -0.01 }, { summaryIt: ' ' }, { objections: [] }])(
		'fails on the model output %j',
		async (output) => {
			backend.languageModel.setOutput('buildDebrief', output);

			await expect(buildDebrief()).rejects.toMatchObject({ code: 'internal' });
		}
	);
});
