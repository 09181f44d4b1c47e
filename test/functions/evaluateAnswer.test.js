import { buildMistake } from '../support/recordBuilders.js';
import { buildEvaluationRequest } from './support/requestBuilders.js';
import { createSubscribedBackend, createTestBackend } from './support/testBackend.js';

describe('evaluateAnswer', () => {
	let backend;
	const evaluateAnswer = (overrides) =>
		backend.callFunction('evaluateAnswer', buildEvaluationRequest(overrides));

	beforeEach(async () => {
		backend = await createSubscribedBackend();
	});

	it('needs the entitlement', async () => {
		backend = createTestBackend();

		await expect(evaluateAnswer()).rejects.toMatchObject({ code: 'permission-denied' });
	});

	it('refuses an answer of 2,001 characters', async () => {
		await expect(evaluateAnswer({ answer: 'x'.repeat(2001) })).rejects.toMatchObject({
			code: 'invalid-argument',
			details: { field: 'answer' },
		});
	});

	it('returns a correction that can be saved', async () => {
		expect(await evaluateAnswer({ answer: 'Well, it depends of the volume.' })).toMatchObject({
			isRelevant: true,
			isCorrect: false,
			correction: {
				said: 'it depends of the volume.',
				native: 'It depends on the volume.',
				intentIt: 'Dipende dai volumi.',
				category: 'grammar',
				patternId: 'verbPreposition',
			},
		});
	});

	it.each([
		['is not in the answer', { said: 'I am agree' }],
		['changes no word', { native: 'it depends of the volume' }],
		['has an unknown category', { category: 'style' }],
	])('drops a correction that %s', async (description, fields) => {
		backend.languageModel.setOutput('evaluateAnswer', { mistakes: [buildMistake(fields)] });

		expect(await evaluateAnswer()).toMatchObject({ isRelevant: true, correction: null });
	});

	it('never calls an answer correct that it corrects', async () => {
		backend.languageModel.setOutput('evaluateAnswer', { isFreeOfErrors: true });

		expect(await evaluateAnswer()).toMatchObject({ isCorrect: false });
	});

	describe('with the fake model', () => {
		it.each(['What do you think would put them off?', 'We prepare the export documents.'])(
			'takes the follow-up "%s" as a reply',
			async (answer) => {
				expect(await evaluateAnswer({ answer })).toMatchObject({ isRelevant: true });
			}
		);

		it.each([
			'Banana banana banana',
			'Non lo so, mi dispiace',
			'Ehm.',
			'My cat is black.',
			'Do we have a deal?',
		])('takes "%s" as no reply', async (answer) => {
			expect(await evaluateAnswer({ answer })).toMatchObject({ isRelevant: false, isCorrect: false });
		});

		it.each(['Yes, absolutely', 'Not yet.', 'I need to ask my manager.'])(
			'takes "%s" as a correct reply',
			async (answer) => {
				expect(await evaluateAnswer({ answer })).toMatchObject({ isCorrect: true, correction: null });
			}
		);

		it.each([
			['I completely agree', 'I agree with you', { isCorrect: true }],
			['Yes, I agree with you', 'I agree with you', { isCorrect: true }],
			['That depends on the quantity', 'It depends on the volume', { isCorrect: true }],
			['I don’t agree with you', 'I agree with you', { isRelevant: false }],
			['Ehm.', 'How can we do that?', { isRelevant: false }],
			['The volume depends on it', 'It depends on the volume', { isRelevant: false }],
			['We can start last week', 'We can start next week', { isRelevant: false }],
			['It depend on the quantity', 'It depends on the quantity', { isRelevant: true, isCorrect: false }],
		])('judges "%s" for "%s" as %j', async (answer, native, expectedVerdict) => {
			const evaluation = await evaluateAnswer({ task: 'phrase', intentIt: 'La frase', native, answer });

			expect(evaluation).toMatchObject(expectedVerdict);
		});
	});
});
