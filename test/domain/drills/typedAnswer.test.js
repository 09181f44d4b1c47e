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
const AMOUNT_QUESTION = buildQuestion('The total is €213.', '€213', '€230');
const TENS_QUESTION = buildQuestion('It costs €30 per user.', '€30', '€13');
const FUTURE_QUESTION = buildQuestion('We’ll send the invoice on Friday.', 'We’ll', 'We');
const PRESENT_QUESTION = buildQuestion('We send the invoice on Friday.', 'We', 'We’ll');
const HANNAH_QUESTION = buildQuestion('Hannah will call you tomorrow.', 'Hannah', 'Anna');
const ANNA_QUESTION = buildQuestion('Anna will call you tomorrow.', 'Anna', 'Hannah');
const AIR_QUESTION = buildQuestion('They make air dryers.', 'air', 'hair');
const DATE_QUESTION = buildQuestion('I’m back on the 13th of May.', 'the 13th of May', 'the 30th of May');

describe('isTypedAnswerCorrect', () => {
	it.each([
		['other case and extra spaces', NUMBER_QUESTION, '  we NEED  thirteen new licences '],
		['a missing space', H_QUESTION, 'They make hairdryers'],
		['a straight apostrophe', CANT_QUESTION, "We can't sign this week"],
		['a missing apostrophe', CANT_QUESTION, 'We cant sign this week'],
		['a space after the apostrophe', CANT_QUESTION, 'We can’ t sign this week'],
		['a space before the apostrophe', FUTURE_QUESTION, "We 'll send the invoice on Friday"],
		['an expanded contraction', CANT_QUESTION, 'We cannot sign this week'],
		['digits for a number word', NUMBER_QUESTION, 'We need 13 new licences'],
		['a price in words', PRICE_QUESTION, 'Our budget is fifteen thousand euros'],
		['a price in Italian notation', PRICE_QUESTION, 'Our budget is 15.000 €'],
		['a date in words', DATE_QUESTION, 'I’m back on the thirteenth of May'],
		['a date in short notation', DATE_QUESTION, 'I’m back on 13 May'],
		['a missing letter in another word', NUMBER_QUESTION, 'We need thirteen new licnces'],
		['transposed letters in another word', PAST_QUESTION, 'We agreed on teh price'],
		['typos in two other words', NUMBER_QUESTION, 'We ned thirteen new licnces'],
		['another word misheard', PAST_QUESTION, 'We agreed on the place'],
		['another word missing', NUMBER_QUESTION, 'We need thirteen licences'],
		['only the word under test', NUMBER_QUESTION, '13'],
		['"well" for "we’ll"', FUTURE_QUESTION, 'well send the invoice on friday'],
		['another spelling of a name', HANNAH_QUESTION, 'Hanna will call you tomorrow'],
		['a homophone', AIR_QUESTION, 'They make heir dryers'],
		['the currency name before the amount', AMOUNT_QUESTION, 'The total is euro 213'],
		['an amount with zero cents', AMOUNT_QUESTION, 'The total is 213,00 euro'],
		['an amount without its currency', AMOUNT_QUESTION, 'The total is 213'],
		['an abbreviated amount', PRICE_QUESTION, 'Our budget is euro 15k'],
		['an apostrophe as the thousands separator', PRICE_QUESTION, 'Our budget is 15’000 euro'],
		['thousands in Italian', PRICE_QUESTION, 'Our budget is 15mila euro'],
	])('accepts %s', (_, question, typedText) => {
		expect(isTypedAnswerCorrect(question, typedText)).toBe(true);
	});

	it.each([
		['the 27 of August', '27th of August', '22nd of August'],
		['the twenty-seven of August', '27th of August', '22nd of August'],
		['27 agust', '27th of August', '22nd of August'],
		['08/27', '27th of August', '22nd of August'],
		['22.08.2027', '22nd of August', '27th of August'],
		['12/01', '12th of January', '20th of January'],
		['12 gennaio', '12th of January', '20th of January'],
		['the 12° of January', '12th of January', '20th of January'],
		['January 12º', '12th of January', '20th of January'],
		['the 12°', '12th of January', '20th of January'],
		['15th of Dec', '15th of December', '16th of December'],
		['15dec', '15th of December', '16th of December'],
		['15 December 2027', '15th of December', '16th of December'],
		['Dec. 15', '15th of December', '16th of December'],
	])('accepts "%s" for the %s', (typedDate, spokenDate, confusableDate) => {
		const question = buildQuestion(
			`The demo is on the ${spokenDate}.`,
			`the ${spokenDate}`,
			`the ${confusableDate}`
		);

		expect(isTypedAnswerCorrect(question, `The demo is on ${typedDate}`)).toBe(true);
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
		['another month', DATE_QUESTION, 'I’m back on 13/03'],
		['a day outside the pair', DATE_QUESTION, 'I’m back on the 14° of May'],
		['a date without its day', DATE_QUESTION, 'I’m back in May'],
		['the confusable amount', AMOUNT_QUESTION, 'The total is euro 230'],
		['an amount without its thousands', PRICE_QUESTION, 'Our budget is €15'],
		['an amount that starts with the spoken one', TENS_QUESTION, 'It costs 35 per user'],
		['an amount that ends with the spoken one', TENS_QUESTION, 'It costs €130 per user'],
		['"well" for "we"', PRESENT_QUESTION, 'well send the invoice on friday'],
		['a contraction outside the pair', PRESENT_QUESTION, 'We’d send the invoice on Friday'],
		['another spelling of the confusable name', ANNA_QUESTION, 'Hanna will call you tomorrow'],
		['the sentence without the word under test', H_QUESTION, 'They make dryers'],
		['both sides of the pair', H_QUESTION, 'They make hair dryers air'],
		['the word under test in unrelated text', H_QUESTION, 'banana banana hair banana'],
		['empty text', NUMBER_QUESTION, ' '],
	])('rejects %s', (_, question, typedText) => {
		expect(isTypedAnswerCorrect(question, typedText)).toBe(false);
	});
});
