import { isTypedAnswerCorrect } from '../../../src/domain/drills/typedAnswer.js';

function buildQuestion(sentence, spokenWord, confusableWord) {
	return { sentence, pair: [{ text: spokenWord }, { text: confusableWord }] };
}

const NUMBER_QUESTION = buildQuestion('We need thirteen new licences.', 'thirteen', 'thirty');
const CAN_QUESTION = buildQuestion('We can sign this week.', 'can', 'can’t');
const CANT_QUESTION = buildQuestion('We can’t sign this week.', 'can’t', 'can');
const H_QUESTION = buildQuestion('They make hair dryers.', 'hair', 'air');
const PAST_QUESTION = buildQuestion('We agreed on the price.', 'agreed', 'agree');
const PRICE_QUESTION = buildQuestion('Our budget is €15,000.', '€15,000', '€50,000');
const DATE_QUESTION = buildQuestion('I’m back on the 13th of May.', 'the 13th of May', 'the 30th of May');

describe('isTypedAnswerCorrect', () => {
	it.each([
		['other case and extra spaces', NUMBER_QUESTION, '  we NEED  thirteen new licences '],
		['a missing space', H_QUESTION, 'They make hairdryers'],
		['a straight apostrophe', CANT_QUESTION, "We can't sign this week"],
		['a missing apostrophe', CANT_QUESTION, 'We cant sign this week'],
		['an expanded contraction', CANT_QUESTION, 'We cannot sign this week'],
		['digits for a number word', NUMBER_QUESTION, 'We need 13 new licences'],
		['a price in words', PRICE_QUESTION, 'Our budget is fifteen thousand euros'],
		['a price in Italian notation', PRICE_QUESTION, 'Our budget is 15.000 €'],
		['a date in words', DATE_QUESTION, 'I’m back on the thirteenth of May'],
		['a date in short notation', DATE_QUESTION, 'I’m back on 13 May'],
		['a missing letter in another word', NUMBER_QUESTION, 'We need thirteen new licnces'],
		['transposed letters in another word', PAST_QUESTION, 'We agreed on teh price'],
	])('accepts %s', (_, question, typedText) => {
		expect(isTypedAnswerCorrect(question, typedText)).toBe(true);
	});

	it.each([
		['the confusable number', NUMBER_QUESTION, 'We need 30 new licences'],
		['the confusable word at edit distance 1', H_QUESTION, 'They make air dryers'],
		['a missing past ending', PAST_QUESTION, 'We agree on the price'],
		['a typo in the confused word', H_QUESTION, 'They make hait dryers'],
		['a missing negation', CANT_QUESTION, 'We can sign this week'],
		['an added negation without its apostrophe', CAN_QUESTION, 'We cant sign this week'],
		['another currency', PRICE_QUESTION, 'Our budget is $15,000'],
		['the confusable date', DATE_QUESTION, 'I’m back on 30 May'],
		['two wrong letters in one word', PAST_QUESTION, 'We agreed on the place'],
		['typos in two words', NUMBER_QUESTION, 'We ned thirteen new licnces'],
		['another two-letter word', PAST_QUESTION, 'He agreed on the price'],
		['a missing word', NUMBER_QUESTION, 'We need thirteen licences'],
		['an extra word', H_QUESTION, 'They make hair dryers air'],
		['empty text', NUMBER_QUESTION, ' '],
	])('rejects %s', (_, question, typedText) => {
		expect(isTypedAnswerCorrect(question, typedText)).toBe(false);
	});
});
