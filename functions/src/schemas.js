import { z } from 'zod';

const MAX_TURN_COUNT = 400;
const MAX_TURN_LENGTH = 6000;
const MAX_TRANSCRIPT_LENGTH = 40_000;

export function buildTextSchema(maxLength) {
	return z.string().trim().min(1).max(maxLength);
}

// An id becomes a segment of a document path.
export const idSchema = z.string().regex(/^[a-z0-9][\w-]{0,127}$/i);
export const callTypeSchema = z.enum(['discovery', 'negotiation', 'objection', 'pitch']);
export const categorySchema = z.enum(['grammar', 'vocabulary', 'register', 'pronunciation', 'structure']);
export const levelSchema = z.enum(['A2', 'B1', 'B2', 'C1']);
export const difficultySchema = z.int().min(1).max(10);
export const titleSchema = buildTextSchema(100);
export const sentenceSchema = buildTextSchema(400);

/** The fields of a Scenario that the prompts use. Parsing removes the others. */
export const scenarioSchema = z.object({
	callType: callTypeSchema,
	difficulty: difficultySchema,
	level: levelSchema,
	counterpartName: buildTextSchema(60),
	counterpartRole: buildTextSchema(100),
	company: buildTextSchema(100),
	userGoal: sentenceSchema,
	situationIt: buildTextSchema(1000),
	counterpartBrief: buildTextSchema(2500),
	hiddenObjections: z.array(sentenceSchema).min(1).max(4),
	targetWeakPoints: z.array(categorySchema).max(3),
	practicePhrases: z.array(sentenceSchema).max(3),
});

export const lineSchema = z.object({
	speaker: z.enum(['ai', 'user']),
	text: buildTextSchema(MAX_TURN_LENGTH),
});

export function buildTranscriptSchema(turnSchema) {
	return z
		.array(turnSchema)
		.max(MAX_TURN_COUNT)
		.refine(
			(turns) => turns.reduce((length, turn) => length + turn.text.length, 0) <= MAX_TRANSCRIPT_LENGTH,
			`expected at most ${MAX_TRANSCRIPT_LENGTH} characters in total`
		);
}

export const conversationSchema = z.object({
	callId: idSchema,
	scenario: scenarioSchema,
	history: buildTranscriptSchema(lineSchema),
});
