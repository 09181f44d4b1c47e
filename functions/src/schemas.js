import { z } from 'zod';

// Over two turns a second for 12 minutes, which no call can reach.
const MAX_TURN_COUNT = 1500;
const MAX_TURN_LENGTH = 6000;
// An interrupted line of the counterpart is stored whole, so a transcript can exceed 12 minutes of speech.
const MAX_TRANSCRIPT_LENGTH = 200_000;

export const MAX_TERM_COUNT = 3;

// An unpaired surrogate has no UTF-8 encoding, so a provider can reject a request that holds one.
export const stringSchema = z
	.string()
	.overwrite((text) => text.toWellFormed())
	.trim();

export function buildTextSchema(maxLength) {
	return stringSchema.min(1).max(maxLength);
}

/** The callable protocol encodes undefined as null, so both give `defaultValue`. */
export function buildOptionalSchema(schema, defaultValue) {
	return schema.nullish().transform((value) => value ?? defaultValue);
}

export function buildOptionalTextSchema(maxLength) {
	return buildOptionalSchema(stringSchema.max(maxLength), '');
}

// An id becomes a segment of a document path.
export const idSchema = z.string().regex(/^[a-z0-9][\w-]{0,127}$/i);
export const flagSchema = buildOptionalSchema(z.boolean(), false);
export const callTypeSchema = z.enum(['discovery', 'negotiation', 'objection', 'pitch']);
export const categorySchema = z.enum(['grammar', 'vocabulary', 'register', 'pronunciation', 'structure']);
export const cefrLevelSchema = z.enum(['A2', 'B1', 'B2', 'C1']);
export const difficultySchema = z.int().min(1).max(10);
export const titleSchema = buildTextSchema(100);
export const labelSchema = buildTextSchema(40);
export const sentenceSchema = buildTextSchema(400);
export const unitSchema = z.enum([
	'percent',
	'EUR',
	'USD',
	'GBP',
	'days',
	'weeks',
	'months',
	'years',
	'units',
]);
export const termKindSchema = z.enum(['max', 'min', 'findOut', 'getAcross']);

const termSchema = z.object({
	labelIt: labelSchema,
	kind: termKindSchema,
	target: z.number().nullable(),
	limit: z.number().nullable(),
	unit: unitSchema.nullable(),
	detailIt: sentenceSchema.nullable(),
});

/** The fields of a Scenario that the prompts use. Parsing removes the others. */
export const scenarioSchema = z.object({
	callType: callTypeSchema,
	difficulty: difficultySchema,
	level: cefrLevelSchema,
	counterpartName: buildTextSchema(60),
	counterpartRole: buildTextSchema(100),
	company: buildTextSchema(100),
	userGoal: sentenceSchema,
	situationIt: buildTextSchema(1000),
	counterpartBrief: buildTextSchema(2500),
	hiddenObjections: z.array(sentenceSchema).min(1).max(4),
	terms: buildOptionalSchema(z.array(termSchema).max(MAX_TERM_COUNT), []),
	targetWeakPoints: z.array(categorySchema).max(3),
	practicePhrases: z.array(sentenceSchema).max(3),
});

export const lineSchema = z.object({
	speaker: z.enum(['ai', 'user']),
	text: stringSchema.max(MAX_TURN_LENGTH),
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
