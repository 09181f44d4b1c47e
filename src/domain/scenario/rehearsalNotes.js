import { compareStrings } from '../text/stringOrder.js';
import { listKnownObjections } from './objections.js';
import { spellAmount } from './spokenAmount.js';
import { getTopPatternIds, isSpokenMistake } from './weakPoints.js';

const USUAL_MISTAKE_COUNT = 3;
const WARM_UP_PHRASE_COUNT = 5;

/** Returns the first `count` of `phrases` that differ in `native`. */
function takeDistinctPhrases(phrases, count) {
	const distinctPhrases = [];
	for (const phrase of phrases) {
		if (distinctPhrases.length < count && !distinctPhrases.some(({ native }) => native === phrase.native)) {
			distinctPhrases.push(phrase);
		}
	}
	return distinctPhrases;
}

/** Returns the latest mistake of each of the most frequent patterns, then the latest other mistakes. */
function selectUsualMistakes(mistakes, now) {
	const latestMistakes = mistakes
		.filter(isSpokenMistake)
		.sort((first, second) => compareStrings(second.createdAt, first.createdAt));
	const patternExamples = getTopPatternIds(mistakes, now).map((patternId) =>
		latestMistakes.find((mistake) => mistake.patternId === patternId)
	);
	return takeDistinctPhrases([...patternExamples, ...latestMistakes], USUAL_MISTAKE_COUNT);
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
	return takeDistinctPhrases(
		[...phrases.slice(0, WARM_UP_PHRASE_COUNT - 1), ...answers, ...phrases],
		WARM_UP_PHRASE_COUNT
	);
}
