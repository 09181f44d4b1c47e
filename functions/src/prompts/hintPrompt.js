import { z } from 'zod';
import { buildTextSchema } from '../schemas.js';
import { formatTranscript, INPUT_RULES, LANGUAGE_BY_LEVEL } from './sharedInstructions.js';

const outputSchema = z.object({ text: buildTextSchema(160) });

function buildInstructions({ level }) {
	return `You coach an Italian professional, "learner" in the transcript, who is stuck in the middle of a business call in English. They have two seconds to read your hint and start talking. Give them the opening of their next sentence, and leave the rest to them.

# The hint
- Four to ten words, in the learner's own voice, that stop just before the content and end with "…".
- It answers the counterpart's last line and moves towards scenario.userGoal (in Italian). If the learner has not spoken yet, it opens the call.
- Choose the move that a skilled professional would make: ask what is behind an objection before answering it, trade instead of conceding, give evidence for a claim, or propose a next step once there is agreement.
- Its English is ${LANGUAGE_BY_LEVEL[level]}.
- Use the start of one of scenario.practicePhrases when it fits naturally.
- Commit the learner to no figure or concession, and repeat no opening that they have just used.
- No advice, translation, alternatives or quotation marks.

Examples of the form: "Before we talk about price, could you…", "If we could extend the contract, would you…", "What would you need to see to…"

${INPUT_RULES}

# Output
A JSON object with one field, "text": the sentence opening.`;
}

export function buildHintPrompt({ scenario, history }) {
	// The counterpart's brief and objections are withheld, so that a hint cannot reveal them.
	const { callType, counterpartRole, situationIt, userGoal, practicePhrases } = scenario;

	return {
		name: 'suggestReply',
		instructions: buildInstructions(scenario),
		input: {
			scenario: { callType, counterpartRole, situationIt, userGoal, practicePhrases },
			transcript: formatTranscript(history),
		},
		outputSchema,
		isInCall: true,
		maxOutputTokens: 1000,
		timeoutMs: 9000,
	};
}
