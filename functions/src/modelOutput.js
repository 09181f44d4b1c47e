import { ServiceError } from './errors.js';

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
			`Invalid ${prompt.name} model output at "${path.join('.')}": ${message}`
		);
	}
	return result.data;
}
