import { getObjection } from './objections.js';
import { SCENARIOS } from './scenarios.js';

const DIALOGUES = {
	discovery: {
		followUps: [
			'We lose about two days a week fixing things by hand. How much work would this be for us?',
			'It took nine months and we never finished. How are you different?',
			'We’d want something in place by September. Is that realistic?',
			'I can’t give you a figure yet. What do companies like ours usually spend?',
		],
		agreement: 'All right, this is worth a second conversation. What do you suggest?',
		hints: ['Could you walk me through how…', 'What happens today when…', 'Who else would be involved in…'],
	},
	negotiation: {
		followUps: [
			'I need a number I can take upstairs. What can you do for us?',
			'That’s a lot to commit to. Why should we stay with you?',
			'If I move on that, what do I get in return?',
			'We’re still some way apart. Is that your best offer?',
		],
		agreement: 'All right, I can work with that. What’s the next step?',
		hints: [
			'Before we talk about price, could you…',
			'If we could extend the contract, would you…',
			'What I can offer in return is…',
		],
	},
	objection: {
		followUps: [
			'Doing nothing costs me nothing. Why should I change my mind?',
			'I’ve heard that before. Can you prove it?',
			'And if it doesn’t work, who takes the risk?',
			'I’m the one who has to defend this. What do I tell them?',
		],
		agreement: 'Fine, I’m willing to give it a try. How would we start?',
		hints: [
			'I understand. Can I ask what…',
			'What would you need to see to…',
			'One way to reduce the risk is…',
		],
	},
	pitch: {
		followUps: [
			'Skip the features. What changes for us in the first year?',
			'Who else has done this, and what did they get out of it?',
			'Why now, and not next year?',
			'Give me one reason to choose you over the others.',
		],
		agreement: 'Okay, you have my attention. What do you need from me?',
		hints: ['What this means for you is…', 'A company like yours managed to…', 'As a next step, I suggest…'],
	},
};

const OBJECTION_OPENINGS = [
	'I’ll be honest with you.',
	'There’s something else.',
	'Here’s my other worry.',
	'One last thing.',
];
const CLOSING_LINES = [
	'And how soon could you start?',
	'Who would be our contact on your side?',
	'When do you need my final answer?',
	'Put that in writing for me, please. Is there anything else?',
];
const REHEARSAL_POSITION_LINE = 'I’ve looked at your figures, and I’m not convinced yet.';
const REFUSAL_LINE = 'I’m still not convinced, but I’ll think about it. What’s the next step?';
const INTERRUPTION_LINE = 'Sorry, let me stop you there. What’s the main point?';
const WRAP_UP_LINE = 'I have another meeting in a minute. Send me a summary and I’ll get back to you.';
const OPENING_HINT = 'Thanks for your time. I’m calling about…';

// The learner answers an objection twice: after it is raised, and after the follow-up.
const ANSWERS_PER_OBJECTION = 2;

export function listLines(transcript, speaker) {
	return transcript.filter((turn) => turn.speaker === speaker).map(({ text }) => text);
}

export function getObjectionOutcome(line, transcript) {
	const raisedIndex = transcript.findIndex(
		({ speaker, text }) => speaker === 'counterpart' && text.includes(line)
	);
	if (raisedIndex === -1) {
		return 'notRaised';
	}
	const answers = listLines(transcript.slice(raisedIndex), 'learner').slice(0, ANSWERS_PER_OBJECTION);
	return getObjection(line).answerPattern.test(answers.join(' ')) ? 'handled' : 'unresolved';
}

function listScriptedLines({ callType, company, counterpartName, hiddenObjections }, transcript) {
	const { followUps, agreement } = DIALOGUES[callType];
	const isConvinced = hiddenObjections.every((line) => getObjectionOutcome(line, transcript) === 'handled');
	return [
		`Hello, ${counterpartName} speaking.`,
		SCENARIOS[callType].find((scenario) => scenario.company === company)?.positionLine ??
			REHEARSAL_POSITION_LINE,
		...hiddenObjections.flatMap((line, index) => [`${OBJECTION_OPENINGS[index]} ${line}`, followUps[index]]),
		isConvinced ? agreement : REFUSAL_LINE,
	];
}

export function writeCounterpartLine({ scenario, transcript, isInterrupting, isWrappingUp }) {
	if (isWrappingUp) {
		return { text: WRAP_UP_LINE };
	}
	if (isInterrupting) {
		return { text: INTERRUPTION_LINE };
	}
	const lines = listScriptedLines(scenario, transcript);
	const lineIndex = listLines(transcript, 'counterpart').filter((line) => line !== INTERRUPTION_LINE).length;
	return { text: lines[lineIndex] ?? CLOSING_LINES[(lineIndex - lines.length) % CLOSING_LINES.length] };
}

export function writeHint({ scenario, transcript }) {
	const { hints } = DIALOGUES[scenario.callType];
	const learnerLineCount = listLines(transcript, 'learner').length;
	return { text: learnerLineCount === 0 ? OPENING_HINT : hints[(learnerLineCount - 1) % hints.length] };
}
