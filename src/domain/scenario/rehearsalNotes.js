import { listKnownObjections } from './objections.js';
import { spellAmount } from './spokenAmount.js';
import { getTopPatternIds, isSpokenMistake } from './weakPoints.js';

const USUAL_MISTAKE_COUNT = 3;
const WARM_UP_PHRASE_COUNT = 5;

function findLatestMistake(mistakes) {
	return mistakes.reduce(
		(latest, mistake) => (latest?.createdAt >= mistake.createdAt ? latest : mistake),
		null
	);
}

/** Returns the latest mistake of each of the most frequent patterns, then the latest others, each `native` once. */
function selectUsualMistakes(mistakes, now) {
	const patternIds = getTopPatternIds(mistakes, now);
	const usualMistakes = [];
	let candidates = mistakes.filter(isSpokenMistake);
	while (usualMistakes.length < USUAL_MISTAKE_COUNT && candidates.length > 0) {
		const patternMistakes = candidates.filter(
			({ patternId }) => patternId === patternIds[usualMistakes.length]
		);
		const mistake = findLatestMistake(patternMistakes) ?? findLatestMistake(candidates);
		usualMistakes.push(mistake);
		candidates = candidates.filter(({ native }) => native !== mistake.native);
	}
	return usualMistakes;
}

/** Returns the contents of "La tua scheda", from stored records alone. */
export function buildRehearsalNotes({ scenario, mistakes, now }) {
	return {
		title: scenario.title,
		goal: scenario.userGoal,
		figures: scenario.figures.map((figure) => ({
			...figure,
			english: spellAmount(figure.value, figure.unit),
		})),
		objections: listKnownObjections(scenario),
		keyPhrases: scenario.keyPhrases,
		usualMistakes: selectUsualMistakes(mistakes, now),
	};
}

/** Returns the phrases of a repair session: the key phrases, then the answer to the most likely objection. */
export function listWarmUpPhrases({ keyPhrases, likelyObjections }) {
	const answers = likelyObjections.map(({ objection, answer, answerIt }) => ({
		native: answer,
		intentIt: answerIt,
		contextLine: objection,
	}));
	const phrases = keyPhrases.map(({ english, italian }) => ({ native: english, intentIt: italian }));
	return [...phrases.slice(0, WARM_UP_PHRASE_COUNT - 1), ...answers, ...phrases]
		.filter(
			(phrase, index, candidates) => candidates.findIndex(({ native }) => native === phrase.native) === index
		)
		.slice(0, WARM_UP_PHRASE_COUNT);
}
