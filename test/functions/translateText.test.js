import { buildTranslationRequest } from './support/requestBuilders.js';
import { createSubscribedBackend, createTestBackend } from './support/testBackend.js';

describe('translateText', () => {
	let backend;
	const translateText = (overrides) =>
		backend.callFunction('translateText', buildTranslationRequest(overrides));

	beforeEach(async () => {
		backend = await createSubscribedBackend();
	});

	it('needs the entitlement', async () => {
		backend = createTestBackend();

		await expect(translateText()).rejects.toMatchObject({ code: 'permission-denied' });
	});

	describe.each([
		['en', 'text', 200],
		['it', 'text', 1000],
		['en', 'context', 1500],
	])('to %s, %s', (targetLanguage, field, maxLength) => {
		it(`accepts ${maxLength} characters`, async () => {
			expect(await translateText({ targetLanguage, [field]: 'x'.repeat(maxLength) })).toHaveProperty(
				'translation'
			);
		});

		it(`refuses ${maxLength + 1} characters`, async () => {
			const response = translateText({ targetLanguage, [field]: 'x'.repeat(maxLength + 1) });

			await expect(response).rejects.toMatchObject({ code: 'invalid-argument', details: { field } });
		});
	});

	it('keeps the translation when the example is empty', async () => {
		backend.languageModel.setOutput('translateText', { example: ' ' });

		expect(await translateText()).toEqual({ translation: 'down payment', example: null });
	});

	it('gives no example with a translation to Italian', async () => {
		backend.languageModel.setOutput('translateText', { translation: 'Pronto.', example: 'Hello there.' });

		expect(await translateText({ text: 'Hello.', targetLanguage: 'it' })).toEqual({
			translation: 'Pronto.',
			example: null,
		});
	});

	describe('with the fake model', () => {
		it.each([
			['Come si dice l’acconto?', 'down payment'],
			['Penale per il ritardo', 'late delivery penalty'],
			[' collaudo  in fabbrica.', 'factory acceptance test'],
		])('translates "%s" with an example', async (text, translation) => {
			expect(await translateText({ text })).toEqual({
				translation,
				example: expect.stringContaining(translation),
			});
		});

		it('says that it lacks a translation, and invents none', async () => {
			expect(await translateText({ text: 'sconto sul cuscinetto' })).toEqual({
				translation: '(not in the demo phrasebook)',
				example: null,
			});
		});
	});
});
