import { z } from 'zod';
import { requireEntitlement } from '../authorization.js';
import { TRANSCRIPTION_PROMPT } from '../prompts/transcriptionPrompt.js';
import { idSchema } from '../schemas.js';
import { cleanTranscript } from '../text/cleanTranscript.js';
import { getDurationSeconds, wavSchema } from '../wavAudio.js';

const PROVIDER_TIMEOUT_MS = 9000;
// Providers reject shorter audio.
const MIN_DURATION_SECONDS = 0.1;

const languageSchema = z
	.enum(['en', 'it'])
	.nullish()
	.transform((language) => language ?? 'en');

export const transcribe = {
	// Each request holds several copies of up to 1.5 MB of audio in memory.
	runtimeOptions: { timeoutSeconds: 11, concurrency: 20 },
	authorizeRequest: requireEntitlement,
	inputSchema: z.object({ audio: wavSchema, callId: idSchema.nullish(), language: languageSchema }),

	// Repairs and drills have their own quota, so they cannot exhaust that of a call.
	getUsage({ audio, callId }) {
		const seconds = Math.ceil(getDurationSeconds(audio));
		return callId ? { callAudioSeconds: seconds } : { practiceAudioSeconds: seconds };
	},

	async handleRequest({ audio, language }, { transcriber }) {
		const durationSeconds = getDurationSeconds(audio);
		if (durationSeconds < MIN_DURATION_SECONDS) {
			return { text: '' };
		}
		const rawText = await transcriber.transcribeAudio({
			wavBytes: audio,
			language,
			// An English prompt can make the transcriber translate Italian speech.
			prompt: language === 'en' ? TRANSCRIPTION_PROMPT : null,
			timeoutMs: PROVIDER_TIMEOUT_MS,
		});
		return { text: cleanTranscript(rawText, durationSeconds) };
	},
};
