import { includesPhrase, isSamePhrase, splitWords } from '../../../functions/src/text/words.js';
import { correctMistakes, findMistakes } from './findMistakes.js';
import { isItalian, isNegated } from './sentences.js';

// These patterns match the output of splitWords, which has no apostrophes.
const FUNCTION_WORD_PATTERN =
	/^(an?|the|(i|we|you|it|that|they)(m|s|re|ve|ll|d)?|me|us|my|y?our|this|am|is|are|be|been|(do|does|did|have|has|is|are|could|would)(nt)?|can(t|not)?|will|wont|shall|may|not|to|of|on|in|at|for|with|and|but|so|what|how|yes|please|just|very|really|completely|totally|absolutely|fully|ehm|um|uh)$/;
const REPLY_PATTERN =
	/\b(yes|yeah|no|not|sure|absolutely|certainly|definitely|exactly|of course|okay|ok|right|fine|good|great|perfect|fair|maybe|probably|sorry|afraid|thanks?|hello|agreed?|depends?|understand|i see|let me|lets|(can|could|would|shall) (i|you)|i (can|could|will|need|must)|ill|id|wh(at|y|en|o)|how|we|y?our)\b/;
// An open question, or a statement about either company.
const FOLLOW_UP_PATTERN = /\b(what|how|when|why|which|we|weve|y?our)\b/;
const BUSINESS_WORD_PATTERN =
	/\b(\d+|two|three|four|five|six|ten|(twen|thir|for|fif|six|nine)(ty|teen)|percent|\w*days?|tomorrow|(week|month|year|hour|price|cost|discount|offer|quot|order|contract|deliver|ship|pay|invoic|budget|customer|client|team|compan|product|servic|support|qualit|warrant|train|sav|includ|send|check|meet|call|start|sign|pilot|problem|risk|result|deci|propos|manag|suppl|work)\w*)\b/;
const MAX_LENGTH_RATIO = 1.5;
const SYNONYM_GROUPS = [
	['volume', 'quantity'],
	['currently', 'now', 'moment'],
	['problem', 'issue'],
	['start', 'begin'],
	['information', 'detail'],
	['company', 'companie', 'firm', 'businesse'],
	['customer', 'client'],
	['check', 'verify'],
	['competitive', 'affordable', 'reasonable'],
	['important', 'essential'],
];

/** Returns the words of `text` that carry its meaning, without a final s and with synonyms unified. */
function listContentWords(text) {
	return splitWords(text)
		.filter((word) => !FUNCTION_WORD_PATTERN.test(word))
		.map((word) => word.replace(/s$/, ''))
		.map((word) => SYNONYM_GROUPS.find((synonyms) => synonyms.includes(word))?.[0] ?? word);
}

function isReplyRelevant({ prompt, answer }) {
	const normalizedAnswer = splitWords(answer).join(' ');
	const promptWords = listContentWords(prompt);
	const isOnTopic =
		BUSINESS_WORD_PATTERN.test(normalizedAnswer) ||
		FOLLOW_UP_PATTERN.test(normalizedAnswer) ||
		listContentWords(answer).some((word) => promptWords.includes(word));
	return !isSamePhrase(answer, prompt) && (isOnTopic || REPLY_PATTERN.test(normalizedAnswer));
}

/** The answer must have the content words of `native` in their order, the same negation, and few other words. */
function isPhraseRelevant({ native, answer }) {
	const correctedAnswer = correctMistakes(answer);
	const nativeWords = listContentWords(native);
	if (nativeWords.length === 0) {
		return includesPhrase(correctedAnswer, native);
	}
	const answerWords = listContentWords(correctedAnswer);
	const sharedWords = answerWords.filter((word) => nativeWords.includes(word));
	return (
		sharedWords.join() === nativeWords.join() &&
		answerWords.length <= nativeWords.length * MAX_LENGTH_RATIO &&
		isNegated(answer) === isNegated(native)
	);
}

const TASKS = {
	reply: {
		isAnswerRelevant: isReplyRelevant,
		relevantIt: 'La conversazione può proseguire',
		irrelevantIt: 'Non c’entra con quello che hai sentito',
	},
	phrase: {
		isAnswerRelevant: isPhraseRelevant,
		relevantIt: 'Il senso è lo stesso',
		irrelevantIt: 'Il senso è diverso',
	},
};

export function writeEvaluation(request) {
	const mistakes = findMistakes([request.answer]);
	const review = { mistakes, isFreeOfErrors: mistakes.length === 0 };
	if (isItalian(request.answer)) {
		return { ...review, isRelevant: false, feedbackIt: 'Hai risposto in italiano' };
	}
	const { isAnswerRelevant, relevantIt, irrelevantIt } = TASKS[request.task];
	const isRelevant = isAnswerRelevant(request);
	return { ...review, isRelevant, feedbackIt: isRelevant ? relevantIt : irrelevantIt };
}
