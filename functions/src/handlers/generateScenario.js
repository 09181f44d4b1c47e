import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { requireEntitlement } from '../authorization.js';
import { getUserDocumentPath } from '../documentPaths.js';
import { generateOutput } from '../modelOutput.js';
import { assembleScenario } from '../postprocessing/assembleScenario.js';
import { patternIdSchema } from '../prompts/mistakePatterns.js';
import { buildScenarioPrompt } from '../prompts/scenarioPrompt.js';
import {
	buildOptionalSchema,
	buildOptionalTextSchema,
	buildTextSchema,
	callTypeSchema,
	cefrLevelSchema,
	difficultySchema,
	scenarioSchema,
	titleSchema,
} from '../schemas.js';
import { saveResultOnce } from '../userDocuments.js';

const profileTextSchema = buildTextSchema(60).min(2);

const profileSchema = z.object({
	industry: profileTextSchema,
	role: profileTextSchema,
	offering: buildOptionalTextSchema(200),
	level: cefrLevelSchema,
});

const rehearsalSchema = z.object({
	situation: buildTextSchema(500),
	goal: buildTextSchema(200),
	fearedObjection: buildOptionalTextSchema(200),
	counterpart: buildOptionalTextSchema(100),
	toughness: buildOptionalSchema(z.enum(['friendly', 'demanding', 'inflexible']), 'friendly'),
	concessions: buildOptionalTextSchema(200),
});

export const generateScenario = {
	runtimeOptions: { timeoutSeconds: 42 },
	authorizeRequest: requireEntitlement,
	inputSchema: z.object({
		profile: profileSchema,
		callType: callTypeSchema,
		difficulty: difficultySchema,
		topCategories: scenarioSchema.shape.targetWeakPoints,
		topPatternIds: buildOptionalSchema(z.array(patternIdSchema).max(3), []),
		recentTitles: z.array(titleSchema).max(20),
		practicePhrases: scenarioSchema.shape.practicePhrases,
		rehearsal: rehearsalSchema.nullish(),
	}),
	getUsage: () => ({ scenarios: 1 }),

	async handleRequest(request, context) {
		const output = await generateOutput(context.languageModel, buildScenarioPrompt(request));
		const createdAt = new Date(context.clock.now()).toISOString();
		const scenario = assembleScenario({ request, output, id: randomUUID(), createdAt });
		return saveResultOnce(getUserDocumentPath(context.uid, 'scenarios', scenario.id), scenario, context);
	},
};
