import * as fc from 'fast-check';
import { toCardinal } from 'n2words/en-US';
import { getCanonicalTokens, normalizeText } from '../../../src/domain/text/normalizer.js';
import { businessTextArbitrary, PROPERTY_OPTIONS } from './arbitraries.js';

const EQUIVALENT_PAIRS = {
	typography: [
		['  We’re   READY!\n', "we're ready"],
		['the café', 'the cafe'],
		['a “long-term” deal…', 'a long term deal'],
		["the client's budget", 'the clients budget'],
		['R&D in the U.S.', 'R and D in the US'],
		['Um, it is, you know, fine', 'it is fine'],
	],
	contractions: [
		["I'm sure we'll sign", 'I am sure we will sign'],
		["we can't", 'we cannot'],
		["we won't", 'we will not'],
		["don't you agree", 'do you not agree'],
		["that's not it", "that isn't it"],
		['we dont', 'we do not'],
		["it's late", 'it is late'],
		["it's already been sent", 'it has already been sent'],
		["we'd need more", 'we would need more'],
		["we'd already signed", 'we had already signed'],
		["you'd better ask", 'you had better ask'],
		["we shouldn't've waited", 'we should not have waited'],
		["let's start", 'let us start'],
		["we're gonna wait", 'we are going to wait'],
		["late 'cause we waited", 'late because we waited'],
	],
	prices: [
		['€15k', 'fifteen thousand euros'],
		['15K', 'fifteen grand'],
		['15,000', 'fifteen K'],
		['EUR 500', '500 euros'],
		['500€', 'five hundred euros'],
		['£1', 'one pound'],
		['$2.5M', 'two and a half million dollars'],
		['$1.2bn', 'one point two billion dollars'],
		['1.5 million', '1,500,000'],
		['1.5 million', 'a million and a half'],
		['€500,000', 'half a million euros'],
		['€2.5k', 'two thousand five hundred euros'],
		['1,500', 'fifteen hundred'],
		['1,250', 'twelve hundred and fifty'],
		['21,500', 'twenty-one thousand five hundred'],
		['105', 'a hundred and five'],
		['€49.90', 'forty-nine euros ninety'],
		['$3.05', 'three dollars and five cents'],
		['€0.50', 'fifty cents'],
		['$3.05 cents', '$3.05'],
		['€20.00', 'twenty euros'],
		['€40/month', 'forty euros per month'],
		['a $600 fee', 'a six hundred dollar fee'],
	],
	'Italian number formats': [
		['1.500 €', '€1,500'],
		['1.250.000', '1,250,000'],
		['1.500,50 €', '€1,500.50'],
		['2,5%', '2.5%'],
		['49,90 €', '€49.90'],
		['15 000 euro', '€15,000'],
		['12 500 euros', 'twelve thousand five hundred euros'],
		['€1\u202F250\u202F300', '€1,250,300'],
		['1,5 mln', '1.5 million'],
	],
	units: [
		['500 m of cable', 'five hundred metres of cable'],
		['1.5 m', 'one point five meters'],
		['€500 m', 'five hundred million euros'],
		['500 m euros', 'five hundred million euros'],
		['5m users', 'five million users'],
		['25kg', 'twenty-five kilos'],
		['1 kg', 'one kilogram'],
		['5 mm', 'five millimetres'],
		['200 km', 'two hundred kilometres'],
		['80 m²', 'eighty square metres'],
	],
	percentages: [
		['15%', 'fifteen per cent'],
		['0.5%', 'point five percent'],
		['0.5%', 'nought point five percent'],
		['0.5%', 'half a percent'],
		['3.25%', 'three point twenty-five percent'],
		['2.125%', 'two point one two five percent'],
		['-3%', 'minus three percent'],
		['100%', 'a hundred percent'],
		['100%', 'hundred percent'],
	],
	ranges: [
		['10-15%', 'ten to fifteen percent'],
		['10% – 15%', 'ten to fifteen percent'],
		['€10-15k', 'ten to fifteen thousand euros'],
		['€10k-€15k', 'ten to fifteen thousand euros'],
		['between €10,000 and €15,000', 'between ten and fifteen thousand euros'],
		['between 100 and 200', 'between a hundred and two hundred'],
		['from €1.5k to €2k', 'from €1,500 to €2,000'],
		['from 1,000 to 1,500', 'from a thousand to fifteen hundred'],
		['1.5 to 2 million', '1.5 million to 2 million'],
		['a 50-50 split', 'a fifty-fifty split'],
		['a 30-day trial', 'a thirty day trial'],
	],
	'dates and years': [
		['May 5th', 'the fifth of May'],
		['May 5', 'May the fifth'],
		['21 March', 'March twenty-first'],
		['March 21', 'March twenty-one'],
		['June 30, 2027', 'the thirtieth of June twenty twenty-seven'],
		['June 2027', 'June two thousand and twenty-seven'],
		['Q3 2027', 'Q three two thousand twenty-seven'],
		['Sept. 5', '5th Sep'],
		['May 5-7', 'May fifth to seventh'],
		['2005', 'twenty oh five'],
		['1999', 'nineteen ninety-nine'],
		['the 1990s', 'the nineteen nineties'],
		['15/03/2027', 'March 15th, 2027'],
	],
	times: [
		['3:30', 'three thirty'],
		['3:30', 'half past three'],
		['3.30pm', '3:30 p.m.'],
		['at 3.15', 'at 3:15'],
		['at 10.20', 'at ten twenty'],
		['until 9.05', 'until five past nine'],
		['Does 3.30 work?', 'Does 3:30 work?'],
		['at 9:00', "at nine o'clock"],
		['4:05 PM', 'four oh five p.m.'],
		['at 10:15', 'at a quarter past ten'],
		['at 12:45', 'at quarter to one'],
		['at 15:30', 'at fifteen thirty'],
		['at 3:10', 'at ten past three'],
	],
	abbreviations: [
		['B2B', 'B to B'],
		['24/7', 'twenty-four seven'],
		['3x', 'three x'],
		['3x faster', 'three times faster'],
		['We are #1', 'We are number one'],
		['We are No. 1', 'We are number one'],
		['No. 15% is too much', 'No, 15% is too much'],
		['OK', 'okay'],
	],
	spelling: [
		['prioritise the organisation', 'prioritize the organization'],
		['analysed', 'analyzed'],
		['a favourable colour', 'a favorable color'],
		['data centres', 'data centers'],
		['cancelled', 'canceled'],
		['fulfilment', 'fulfillment'],
		['licences', 'licenses'],
		['the programme catalogue', 'the program catalog'],
		['enquiries', 'inquiries'],
	],
};

describe('normalizeText', () => {
	describe.each(Object.entries(EQUIVALENT_PAIRS))('%s', (_, pairs) => {
		it.each(pairs)('equates %j and %j', (text, equivalentText) => {
			expect(normalizeText(text)).toBe(normalizeText(equivalentText));
		});
	});

	it.each([
		['15%', '50%'],
		['1.5', '15'],
		['1.500 €', '1,50 €'],
		['€3.25', '€325'],
		['€3.05', '€3.50'],
		['1,050', '1,500'],
		['1,015', '115'],
		['105', '150'],
		['On May 12 500 units left', 'On May 12,500 units left'],
		['1.05 million', '1.5 million'],
		['€15', '$15'],
		['-3%', '3%'],
		['3:15', '3:50'],
		['May 13th', 'May 30th'],
		["we're", 'were'],
		["we'll", 'well'],
		['four', 'for'],
		['prize', 'price'],
		['filled', 'filed'],
	])('distinguishes %j from %j', (text, otherText) => {
		expect(normalizeText(text)).not.toBe(normalizeText(otherText));
	});

	it('returns lower-case words separated by single spaces', () => {
		expect(normalizeText("Um, we can't offer 15%.")).toBe('we can not offer fifteen percent');
	});

	it('returns an empty string for text without words', () => {
		expect(normalizeText(' … uh?! 🙂')).toBe('');
	});

	it('keeps words that are property names of Object', () => {
		expect(normalizeText('constructor toString')).toBe('constructor tostring');
	});

	it('reads a number of 1,000 digits one digit at a time', () => {
		expect(normalizeText('7'.repeat(1000))).toBe('seven '.repeat(1000).trim());
	});

	it('equates every notation of an integer with its words', () => {
		const property = fc.property(
			fc.oneof(fc.nat(9999), fc.nat(999_999), fc.nat(999_999_999)),
			fc.constantFrom('en-US', 'it-IT'),
			fc.record({ and: fc.boolean(), hundredPairing: fc.boolean() }),
			(value, locale, readingOptions) => {
				expect(normalizeText(`€${value.toLocaleString(locale)}`)).toBe(
					normalizeText(`${toCardinal(value, readingOptions)} euros`)
				);
			}
		);

		fc.assert(property, PROPERTY_OPTIONS);
	});

	it('gives each integer up to 12,000 a different form', () => {
		const forms = Array.from({ length: 12_001 }, (_, value) => normalizeText(String(value)));

		expect(new Set(forms).size).toBe(12_001);
	});

	it('ignores case, extra whitespace and the apostrophe style of any text', () => {
		const property = fc.property(businessTextArbitrary, (text) => {
			const retypedText = ` ${text.toUpperCase().replaceAll(' ', ' \t').replaceAll("'", '’')}\n`;

			expect(normalizeText(retypedText)).toBe(normalizeText(text));
		});

		fc.assert(property, PROPERTY_OPTIONS);
	});

	it('leaves no digit, punctuation or extra space in any text', () => {
		const property = fc.property(
			fc.oneof(businessTextArbitrary, fc.string(), fc.string({ unit: 'binary' })),
			(text) => {
				expect(normalizeText(text)).not.toMatch(/\d|\p{P}|^ | $| {2}/u);
			}
		);

		fc.assert(property, PROPERTY_OPTIONS);
	});
});

describe('getCanonicalTokens', () => {
	it('maps each word to the range of the text that produced it', () => {
		const text = 'Uh, I’m at 15%';

		const sources = getCanonicalTokens(text).map((token) => [
			token.word,
			text.slice(token.startIndex, token.endIndex),
		]);

		expect(sources).toEqual([
			['i', 'I’m'],
			['am', 'I’m'],
			['at', 'at'],
			['fifteen', '15'],
			['percent', '%'],
		]);
	});
});
