import { z } from 'zod';
import { buildTextSchema, sentenceSchema } from '../schemas.js';
import { formatTurn, INPUT_RULES, LANGUAGE_BY_CEFR_LEVEL } from './sharedInstructions.js';

const outputSchema = z.object({ sentence: sentenceSchema, text: buildTextSchema(160).catch(null) });

function buildInstructions({ level: cefrLevel }) {
	return `You coach an Italian professional, "learner" in the transcript, who is stuck in the middle of a business call in English. They have two seconds to read your hint and start talking. Write their next sentence. They see its opening first, and the rest only if they ask.

# The hint
- One sentence of at most 20 words, in the learner's own voice.
- It answers the counterpart's last line and moves towards scenario.userGoal (in Italian). If the learner has not spoken yet, it opens the call.
- Choose the move that a skilled professional would make: ask what is behind an objection before answering it, trade instead of conceding, give evidence for a claim, or propose a next step once there is agreement.
- Its English is ${LANGUAGE_BY_CEFR_LEVEL[cefrLevel]}.
- Use the start of one of scenario.practicePhrases when it fits naturally.
- Concede nothing without asking for something in return, use no figure but those of scenario.situationIt and the targets of scenario.terms, never disclose a limit, and repeat no opening that they have just used.
- No advice, translation, alternatives or quotation marks.

${INPUT_RULES}

# Output
A JSON object with these fields.
- sentence: the whole sentence. Example: "Before we talk about price, could you tell me what their quote includes?"
- text: its first four to ten words, which stop just before the content and end with "…". Example: "Before we talk about price, could you…"`;
}

export function buildHintPrompt({ scenario, history }) {
	// The counterpart's brief and objections are withheld, so that a hint cannot reveal them.
	const { callType, counterpartRole, situationIt, userGoal, terms, practicePhrases } = scenario;

	return {
		name: 'suggestReply',
		instructions: buildInstructions(scenario),
		input: {
			scenario: { callType, counterpartRole, situationIt, userGoal, terms, practicePhrases },
			transcript: history.map(formatTurn),
		},
		outputSchema,
		isInCall: true,
		maxOutputTokens: 1000,
		timeoutMs: 9000,
	};
}
