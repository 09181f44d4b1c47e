import { z } from 'zod';
import { ServiceError } from './errors.js';
import { sentenceSchema } from './schemas.js';

// A provider enforces only types and enums, so any length or range can be violated. An output schema therefore
// rejects an output only for a field without which the result is useless.

/** An empty or invalid sentence gives null. */
export const nullableSentenceSchema = sentenceSchema.catch(null);

/** Drops the invalid items and keeps the rest. */
export function buildListSchema(itemSchema) {
	return z.array(itemSchema.catch(null)).overwrite((items) => items.filter((item) => item !== null));
}

/**
 * Sends `prompt` ({ name, instructions, input, outputSchema, maxOutputTokens, timeoutMs }) and resolves with
 * the validated output.
 */
export async function generateOutput(languageModel, prompt) {
	const result = prompt.outputSchema.safeParse(await languageModel.generateJson(prompt));
	if (!result.success) {
		const [{ path, message }] = result.error.issues;
		throw new ServiceError(
			'internal',
			`Invalid ${prompt.name} model output at "${path.join('.')}": ${message}`,
			{ reason: 'invalidModelOutput' }
		);
	}
	return result.data;
}
