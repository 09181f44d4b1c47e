import { diffPhrases, hasChangedParts } from '../text/wordDiff.js';
import { buildVoiceRotation } from './earVoices.js';
import { generatePair } from './generatedPairs.js';
import { pickRandomValue, shuffleValues } from './sampling.js';
import { isTypedAnswerCorrect } from './typedAnswer.js';
import { rewriteTypedNotation } from './typedNotation.js';

const PAIR_PLACEHOLDER = '___';
const TYPED_ITEM_INDEXES = [3, 6, 9];

function fillTemplate(template, text) {
	return template.replace(PAIR_PLACEHOLDER, () => text);
}

function resolvePair(item, random) {
	if (item.pairGenerator) {
		return generatePair(item.pairGenerator, random);
	}
	return { sides: item.pair.map((text) => ({ text, spokenText: text })), tipIt: item.tipIt };
}

/**
 * Draws the template and the side of the pair to speak. The returned `pair` has the spoken side first.
 * A side's `spokenText` is a whole sentence, because a word spoken in isolation loses its weak form.
 */
export function buildEarQuestion(item, random) {
	const { sides, tipIt } = resolvePair(item, random);
	const [spokenTemplate, distractorTemplate] = shuffleValues(item.templates, random);
	const pair = shuffleValues(sides, random).map(({ text, spokenText }) => ({
		text,
		spokenText: fillTemplate(spokenTemplate, spokenText),
	}));
	const [sentence, confusableSentence] = pair.map(({ text }) => fillTemplate(spokenTemplate, text));
	// The distractor's side is drawn independently, so the word that two options share reveals nothing.
	const distractorSentence = fillTemplate(distractorTemplate, pickRandomValue(sides, random).text);
	return {
		id: item.id,
		contrastId: item.contrastId,
		sentence,
		spokenText: pair[0].spokenText,
		options: shuffleValues([sentence, confusableSentence, distractorSentence], random),
		pair,
		tipIt,
	};
}

export function buildEarQuestions({ items, voices, random }) {
	const voiceRotation = buildVoiceRotation({ voices, itemCount: items.length, random });
	return items.map((item, index) => ({
		...buildEarQuestion(item, random),
		...voiceRotation[index],
		isTyped: TYPED_ITEM_INDEXES.includes(index),
	}));
}

export function isEarAnswerCorrect(question, answerText) {
	return question.isTyped ? isTypedAnswerCorrect(question, answerText) : answerText === question.sentence;
}

/**
 * Returns `{ isMatch, answerParts, sentenceParts }`, with the parts of `diffPhrases`. A correct answer is left
 * unmarked, because a notation such as "12/01" differs from the sentence only in writing.
 */
export function markEarAnswer({ sentence, pair }, { answerText, isCorrect }) {
	const diff = diffPhrases(rewriteTypedNotation(answerText, pair), sentence);
	return {
		isMatch: !hasChangedParts(diff),
		answerParts: isCorrect
			? [{ text: answerText, isChanged: false }]
			: diffPhrases(answerText, sentence).saidParts,
		sentenceParts: diff.nativeParts,
	};
}
