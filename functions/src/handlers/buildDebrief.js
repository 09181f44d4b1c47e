import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { requireEntitlement } from '../authorization.js';
import { getUserDocumentPath } from '../documentPaths.js';
import { generateOutput } from '../modelOutput.js';
import { assembleDebrief } from '../postprocessing/assembleDebrief.js';
import { buildDebriefPrompt } from '../prompts/debriefPrompt.js';
import {
	buildOptionalSchema,
	buildOptionalTextSchema,
	buildTranscriptSchema,
	flagSchema,
	idSchema,
	lineSchema,
	scenarioSchema,
} from '../schemas.js';
import { saveResultOnce } from '../userDocuments.js';

// A pause lasts at least 1.2 s, so 12 minutes cannot hold more.
const MAX_PAUSE_COUNT = 600;

const pauseSchema = z.object({ textOffset: z.int(), durationMs: z.number() });
const turnSchema = lineSchema.extend({
	id: idSchema,
	isTruncated: flagSchema,
	latencyMs: buildOptionalSchema(z.number(), null),
	pauses: buildOptionalSchema(z.array(pauseSchema), []),
	hintCount: buildOptionalSchema(z.int(), 0),
});

export const buildDebrief = {
	runtimeOptions: { timeoutSeconds: 95 },
	authorizeRequest: requireEntitlement,
	inputSchema: z.object({
		callId: idSchema,
		scenario: scenarioSchema,
		turns: buildTranscriptSchema(turnSchema)
			.min(1)
			.refine(
				(turns) => turns.flatMap(({ pauses }) => pauses).length <= MAX_PAUSE_COUNT,
				`expected at most ${MAX_PAUSE_COUNT} pauses in total`
			),
		previousAdviceIt: buildOptionalTextSchema(400),
	}),
	getUsage: () => ({ debriefs: 1 }),

	async handleRequest(request, context) {
		const path = getUserDocumentPath(context.uid, 'debriefs', request.callId);
		const storedDebrief = await context.database.getDocument(path);
		if (storedDebrief) {
			return storedDebrief;
		}

		const output = await generateOutput(context.languageModel, buildDebriefPrompt(request));
		return saveResultOnce(path, assembleDebrief({ request, output, createId: randomUUID }), context);
	},
};
