import { z } from 'zod';
import { postToProvider } from './providerRequest.js';

const responseSchema = z.object({ text: z.string() });

function buildForm({ model, languageField }, { wavBytes, language = 'en', prompt }) {
	const form = new FormData();
	form.set('file', new Blob([wavBytes], { type: 'audio/wav' }), 'speech.wav');
	form.set('model', model);
	form.set('response_format', 'json');
	// Language detection can take an Italian accent for Italian.
	form.set(languageField, language);
	if (prompt) {
		form.set('prompt', prompt);
	}
	return form;
}

/** `readConfig` is called for each request, because secrets are not available when the module loads. */
export function createHttpTranscriber(readConfig) {
	return {
		async transcribeAudio(request) {
			const config = readConfig();
			const { text } = await postToProvider(config, {
				path: '/audio/transcriptions',
				body: buildForm(config, request),
				timeoutMs: request.timeoutMs,
				responseSchema,
			});
			return text;
		},
	};
}
