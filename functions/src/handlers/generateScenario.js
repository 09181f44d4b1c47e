import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { requireEntitlement } from '../authorization.js';
import { getUserDocumentPath } from '../documentPaths.js';
import { generateOutput } from '../modelOutput.js';
import { buildScenarioPrompt } from '../prompts/scenarioPrompt.js';
import {
	buildTextSchema,
	callTypeSchema,
	difficultySchema,
	cefrLevelSchema,
	scenarioSchema,
	titleSchema,
} from '../schemas.js';
import { saveResultOnce } from '../userDocuments.js';

const DIFFICULTY_LEVELS_PER_OBJECTION = 3;
const REHEARSAL_KEY_PHRASE_COUNT = 5;
const MAX_GOAL_SUMMARY_LENGTH = 40;

const profileTextSchema = buildTextSchema(60).min(2);

function getObjectionCount(difficulty) {
	return 1 + Math.floor((difficulty - 1) / DIFFICULTY_LEVELS_PER_OBJECTION);
}

// Models count characters badly, and a long summary is no reason to reject a scenario.
function truncateText(text, maxLength) {
	return text.length <= maxLength ? text : `${text.slice(0, maxLength - 1).trimEnd()}…`;
}

export const generateScenario = {
	runtimeOptions: { timeoutSeconds: 42 },
	authorize: requireEntitlement,
	inputSchema: z.object({
		profile: z.object({ industry: profileTextSchema, role: profileTextSchema, level: cefrLevelSchema }),
		callType: callTypeSchema,
		difficulty: difficultySchema,
		topCategories: scenarioSchema.shape.targetWeakPoints,
		recentTitles: z.array(titleSchema).max(20),
		practicePhrases: scenarioSchema.shape.practicePhrases,
		rehearsal: z
			.object({
				situation: buildTextSchema(500),
				goal: buildTextSchema(200),
				fearedObjection: z.string().trim().max(200).nullish(),
			})
			.nullish(),
	}),
	getUsage: () => ({ scenarios: 1 }),

	async handleRequest(input, context) {
		const objectionCount = getObjectionCount(input.difficulty);
		const keyPhraseCount = input.rehearsal ? REHEARSAL_KEY_PHRASE_COUNT : 0;
		const prompt = buildScenarioPrompt({ ...input, objectionCount, keyPhraseCount });
		const output = await generateOutput(context.languageModel, prompt);

		const scenario = {
			...output,
			id: randomUUID(),
			callType: input.callType,
			difficulty: input.difficulty,
			level: input.profile.level,
			goalSummary: truncateText(output.goalSummary, MAX_GOAL_SUMMARY_LENGTH),
			hiddenObjections: output.hiddenObjections.slice(0, objectionCount),
			keyPhrases: output.keyPhrases.slice(0, keyPhraseCount),
			targetWeakPoints: input.topCategories,
			practicePhrases: input.practicePhrases,
			createdAt: new Date(context.clock.now()).toISOString(),
		};
		return saveResultOnce(getUserDocumentPath(context.uid, 'scenarios', scenario.id), scenario, context);
	},
};
