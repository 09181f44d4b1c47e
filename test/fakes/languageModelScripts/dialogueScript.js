import { includesPhrase } from '../../../functions/src/text/words.js';
import {
	CLOSING_LINES,
	COMMON_LINES,
	DIALOGUES,
	LITERAL_REPLIES,
	OBJECTION_OPENINGS,
	REFUSAL_LINES,
	TACTICS,
} from './dialogueLines.js';
import { findFigures, findOffers, formatFigures } from './figures.js';
import { findMistakes } from './findMistakes.js';
import { getObjection } from './objections.js';
import { SCENARIOS } from './scenarios.js';
import { formatLine, isItalian, listLines } from './sentences.js';

const OPENING_HINT = ['Thanks for your time. I’m calling about', 'our proposal.'];
// An objection can be answered in this many turns after each line that states it.
const ANSWERS_PER_OBJECTION = 2;
const MAX_FRIENDLY_DIFFICULTY = 4;

const REPEAT_REQUEST_PATTERN =
	/\b((you|please) repeat|say (that|it) again|didn['’]t (catch|hear|understand)|speak (more )?slow\w+|slow down)\b|^(repeat|pardon|(sorry,? )?((sorry|what|come again|excuse me)\?|I don['’]t understand\.?)$)/i;
const GOODBYE_PATTERN =
	/\b(good ?bye|bye|have a (good|nice|great) day|(talk|speak)( to you)? soon|arrivederci)\b/i;

/** Returns the reply to a `learnerLine` that does not advance the call, or null. */
function findReaction(learnerLine, previousLine = '') {
	if (GOODBYE_PATTERN.test(learnerLine)) {
		return { text: formatLine(COMMON_LINES.goodbye), mood: 'neutral' };
	}
	if (isItalian(learnerLine)) {
		return { text: formatLine(COMMON_LINES.noItalian), mood: 'sceptical' };
	}
	if (REPEAT_REQUEST_PATTERN.test(learnerLine)) {
		const opening = `${formatLine(COMMON_LINES.repetition)} `;
		return { text: opening + previousLine.replace(opening, ''), mood: 'neutral' };
	}
	const falseFriends = findMistakes([learnerLine]).filter(({ patternId }) => patternId === 'falseFriend');
	const word = Object.keys(LITERAL_REPLIES).find((key) =>
		falseFriends.some(({ said }) => includesPhrase(said, key))
	);
	return word ? { text: formatLine(LITERAL_REPLIES[word]), mood: 'sceptical' } : null;
}

function hasCounterpartSaid(transcript, line) {
	return listLines(transcript, 'counterpart').some((text) => includesPhrase(text, line));
}

export function getObjectionOutcome(line, transcript) {
	let remainingAnswerCount = 0;
	for (const { speaker, text } of transcript) {
		if (speaker === 'counterpart' && includesPhrase(text, line)) {
			remainingAnswerCount = ANSWERS_PER_OBJECTION;
		} else if (speaker === 'learner' && remainingAnswerCount > 0) {
			if (getObjection(line).answerPattern.test(text)) {
				return 'handled';
			}
			remainingAnswerCount -= findReaction(text) ? 0 : 1;
		}
	}
	return hasCounterpartSaid(transcript, line) ? 'unresolved' : 'notRaised';
}

export function hasCounterpartAgreed({ callType }, transcript) {
	return hasCounterpartSaid(transcript, formatLine(DIALOGUES[callType].agreement));
}

/** A refusal restates the first unanswered objection, which the learner can then still answer. */
function listEndingLines({ callType, hiddenObjections }, transcript) {
	const openObjection = hiddenObjections.find((line) => getObjectionOutcome(line, transcript) !== 'handled');
	if (!openObjection) {
		return [DIALOGUES[callType].agreement, ...CLOSING_LINES].map(([text]) => ({ text, mood: 'friendly' }));
	}
	return [
		{ text: `${formatLine(COMMON_LINES.refusal)} ${openObjection}`, mood: 'sceptical' },
		...REFUSAL_LINES.map(([text]) => ({ text, mood: 'sceptical' })),
	];
}

function formatPosition({ callType, company, counterpartBrief }) {
	const scenario = SCENARIOS[callType].find((candidate) => candidate.company === company);
	if (scenario) {
		return formatLine(scenario.positionLine);
	}
	const price = findFigures(counterpartBrief).find(({ topic }) => topic?.labelIt === 'Prezzo');
	return price
		? formatLine(COMMON_LINES.pricePosition, formatFigures([price], 'english'))
		: formatLine(COMMON_LINES.position);
}

/** Returns the first line of the script that is not yet in `transcript`. */
function selectScriptedLine(scenario, transcript) {
	const { callType, counterpartName, difficulty, hiddenObjections } = scenario;
	const { followUps } = DIALOGUES[callType];
	const isFriendly = difficulty <= MAX_FRIENDLY_DIFFICULTY;
	if (transcript.length === 0) {
		return {
			text: formatLine(COMMON_LINES.greeting, counterpartName),
			mood: isFriendly ? 'friendly' : 'neutral',
		};
	}

	const mood = isFriendly ? 'neutral' : 'sceptical';
	const script = [
		{ text: formatPosition(scenario), mood },
		...hiddenObjections.flatMap((line, index) => [
			{ text: `${formatLine(OBJECTION_OPENINGS[index])} ${line}`, mood: 'sceptical' },
			{ text: formatLine(followUps[index]), mood },
		]),
		...TACTICS.filter(({ minDifficulty }) => difficulty >= minDifficulty).map(({ line }) => ({
			text: formatLine(line),
			mood,
		})),
		...listEndingLines(scenario, transcript),
	];
	return script.find(({ text }) => !hasCounterpartSaid(transcript, text)) ?? script.at(-1);
}

export function writeCounterpartLine({ scenario, transcript, isInterrupting, isWrappingUp }) {
	if (isWrappingUp) {
		return { text: formatLine(COMMON_LINES.wrapUp), mood: 'neutral' };
	}
	if (isInterrupting) {
		return { text: formatLine(COMMON_LINES.interruption), mood: 'sceptical' };
	}
	const learnerLine = listLines(transcript, 'learner').at(-1) ?? '';
	const reaction = findReaction(learnerLine, listLines(transcript, 'counterpart').at(-1));
	if (reaction) {
		return reaction;
	}
	const { text, mood } = selectScriptedLine(scenario, transcript);
	const offers = findOffers(learnerLine);
	const readBack = formatLine(COMMON_LINES.readBack, formatFigures(offers, 'english'));
	return { text: offers.length > 0 ? `${readBack} ${text}` : text, mood };
}

export function writeHint({ scenario, transcript }) {
	const { hints } = DIALOGUES[scenario.callType];
	const learnerLineCount = listLines(transcript, 'learner').length;
	const [opening, rest] =
		learnerLineCount === 0 ? OPENING_HINT : hints[(learnerLineCount - 1) % hints.length];
	return { text: `${opening}…`, sentence: `${opening} ${rest}` };
}
