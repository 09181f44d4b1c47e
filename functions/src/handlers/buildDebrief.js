import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { requireEntitlement } from '../authorization.js';
import { getUserDocumentPath } from '../documentPaths.js';
import { generateOutput } from '../modelOutput.js';
import { buildDebriefPrompt, MAX_MISTAKE_COUNT } from '../prompts/debriefPrompt.js';
import { buildTranscriptSchema, idSchema, lineSchema, scenarioSchema } from '../schemas.js';
import { verifyMistakes } from '../text/verifyMistakes.js';
import { saveResultOnce } from '../userDocuments.js';

const turnSchema = lineSchema.extend({ id: idSchema, isTruncated: z.boolean().nullish() });

export const buildDebrief = {
	runtimeOptions: { timeoutSeconds: 95 },
	authorize: requireEntitlement,
	inputSchema: z.object({
		callId: idSchema,
		scenario: scenarioSchema,
		turns: buildTranscriptSchema(turnSchema).min(1),
	}),
	getUsage: () => ({ debriefs: 1 }),

	async handleRequest({ callId, scenario, turns }, context) {
		const path = getUserDocumentPath(context.uid, 'debriefs', callId);
		const storedDebrief = await context.database.getDocument(path);
		if (storedDebrief) {
			return storedDebrief;
		}

		const output = await generateOutput(context.languageModel, buildDebriefPrompt({ scenario, turns }));
		const mistakes = verifyMistakes(output.mistakes, turns)
			.slice(0, MAX_MISTAKE_COUNT)
			.map((mistake) => ({ id: randomUUID(), ...mistake }));
		return saveResultOnce(path, { ...output, mistakes }, context);
	},
};
