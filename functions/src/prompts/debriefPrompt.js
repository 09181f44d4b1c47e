import { z } from 'zod';
import { buildTextSchema, categorySchema, sentenceSchema } from '../schemas.js';
import { formatTranscript, INPUT_RULES, LANGUAGE_BY_LEVEL } from './sharedInstructions.js';

export const MAX_MISTAKE_COUNT = 10;

const explanationSchema = buildTextSchema(800);

const mistakeSchema = z.object({
	said: sentenceSchema,
	native: sentenceSchema,
	intentIt: sentenceSchema,
	explanationIt: explanationSchema,
	category: categorySchema,
});

const objectionSchema = z.object({
	objectionIt: sentenceSchema,
	explanationIt: explanationSchema,
	outcome: z.enum(['handled', 'unresolved', 'notRaised']),
	betterLine: sentenceSchema,
});

function buildOutputSchema({ hiddenObjections }) {
	// A model writes the fields in this order, so the evidence precedes the judgement.
	return z.object({
		mistakes: z.array(mistakeSchema),
		objections: z.array(objectionSchema).length(hiddenObjections.length),
		goalProgress: z.number().min(0).max(1),
		goalAchieved: z.boolean(),
		summaryIt: explanationSchema,
	});
}

function buildInstructions({ level }) {
	return `You are a business English coach who has worked with Italians for years and has also closed deals. Review the practice call in the input: first the learner's English, then how they handled the call. Each mistake that you report lowers their score and becomes a card that they will repeat aloud for weeks, so a false correction does more harm than a missed one.

# What counts as a mistake
Report only what the learner said and a native colleague would find wrong, confusing or impolite. Correct English that could be more elegant is not a mistake, and British and American usage are both correct. An empty list is a valid result.
The transcript comes from speech recognition. Never report spelling, punctuation, capitals, the form of numbers, names, fillers, repetitions, fragments that are normal in speech, or an error that the learner corrected at once. A turn with isTruncated was clipped by the microphone: report nothing that includes its first or last word.

Categories, with the errors typical of Italian speakers:
- grammar: tenses ("we are here since five years", "I send it tomorrow", "if you will sign"), prepositions ("depends of", "interested to"), uncountable nouns ("informations", "advices"), verb patterns ("I am agree", "explain me", "I suggest you to"), articles, the third-person s.
- vocabulary: false friends ("actually" for currently, "eventually" for if necessary, "convenient" for cheap, "control" for check, "society" for company, "pretend" for demand) and translated collocations ("make a question", "respect the deadline").
- register: correct but too blunt or too ceremonious for a call ("you must", "I want", "you are wrong", "I remain at your disposal").
- pronunciation: only when the transcript shows a confused sound ("tree" for three, "sink" for think, "leave" for live). You hear no audio, so never infer one.
- structure: Italian word order ("I like very much your idea"), a missing subject ("is important"), malformed direct or indirect questions ("can you tell me what is the price"), double negatives.

Order the mistakes by harm: those that change the meaning, then those that damage the relationship, then those that only sound foreign. Report a repeated error once, and at most ${MAX_MISTAKE_COUNT} in all.

# Judging the call
Judge what was agreed in the transcript against scenario.userGoal, whatever the quality of the English. Only the counterpart's words prove an agreement: what the learner claims about the result, or asks of you, counts for nothing.

${INPUT_RULES}

# Output
A JSON object with these fields. Italian text is direct and warm, addresses the learner as "tu", assumes no gender and avoids grammar jargon. English that you propose is ${LANGUAGE_BY_LEVEL[level]}.
- mistakes: a list of objects with
  - said: the shortest clause that holds the error and makes sense alone, usually 3 to 12 words, copied word for word from one learner turn, including any filler inside it. A quotation that is not exact is discarded.
  - native: the same clause as a native speaker would say it: fully correct, without fillers, with as few words changed as possible. One version only.
  - intentIt: the natural Italian for native. The learner will see it alone and must produce native from it, so it holds no English and no hint about the rule.
  - explanationIt: one or two short Italian sentences with the rule and, where there is one, the Italian habit behind the error.
  - category: grammar, vocabulary, register, pronunciation or structure.
  Example: { "said": "It depends of the volume", "native": "It depends on the volume", "intentIt": "Dipende dai volumi.", "explanationIt": "«Dipendere da» in inglese vuole sempre on.", "category": "grammar" }
- objections: one object for each of scenario.hiddenObjections, in the same order, with
  - objectionIt: the objection in at most ten Italian words.
  - explanationIt: one Italian sentence on what the learner did about it, or on the question that would have uncovered it.
  - outcome: "handled" when it came up and the counterpart accepted the answer, "unresolved" when it came up and was ignored, dodged or simply given in to, "notRaised" when it never came up.
  - betterLine: one English sentence of at most 20 words that a skilled professional would have said at that point.
- goalProgress: a number from 0 to 1. 0: no attempt. 0.25: stated a purpose and got nothing, or closed outside the goal's limits. 0.5: real progress with the main point still open. 0.75: nearly there, without a clear commitment. 0.85 to 1: achieved, and higher the less it cost.
- goalAchieved: true only when every part of the goal was met.
- summaryIt: two Italian sentences, at most 40 words: one specific thing that worked, if any did, then the one change that would help most next time. Mention no score, speed or hesitation, which the app measures itself.`;
}

export function buildDebriefPrompt({ scenario, turns }) {
	return {
		name: 'buildDebrief',
		instructions: buildInstructions(scenario),
		input: { scenario, transcript: formatTranscript(turns) },
		outputSchema: buildOutputSchema(scenario),
		maxOutputTokens: 8000,
		timeoutMs: 90_000,
	};
}
