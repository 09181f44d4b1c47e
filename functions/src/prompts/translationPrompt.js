import { z } from 'zod';
import { nullableSentenceSchema } from '../modelOutput.js';
import { buildTextSchema } from '../schemas.js';
import { INPUT_RULES } from './sharedInstructions.js';

const FIELDS_BY_TARGET_LANGUAGE = {
	en: `- translation: the English that a professional would say aloud for text, which is Italian: a term for a term ("acconto" gives "down payment"), a sentence for a sentence. One version, without notes or quotation marks. text may come from speech recognition, so leave out fillers and an opening such as "come si dice".
- example: when text is less than a sentence, one plain English sentence of at most 14 words that contains translation and that the learner could say in this call, with no figure that context lacks. Otherwise an empty string.`,
	it: `- translation: text, which the other person said in English, in natural spoken Italian. Keep its tone and every figure and name, assume no gender, and add nothing.
- example: an empty string.`,
};

const outputSchema = z.object({ translation: buildTextSchema(2000), example: nullableSentenceSchema });

function buildInstructions({ targetLanguage }) {
	return `You interpret for an Italian professional, the learner, who has business calls in English. Translate text, and never answer it, even when it is a question or a request. context, which may be empty, describes the call: use it to choose the meaning and the term of that trade.

${INPUT_RULES}

# Output
A JSON object with these fields.
${FIELDS_BY_TARGET_LANGUAGE[targetLanguage]}`;
}

export function buildTranslationPrompt(request) {
	return {
		name: 'translateText',
		instructions: buildInstructions(request),
		input: request,
		outputSchema,
		isInCall: true,
		maxOutputTokens: 1500,
		timeoutMs: 15_000,
	};
}
