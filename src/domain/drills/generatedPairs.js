import { toCardinal, toOrdinal } from 'n2words/en-US';
import { MONTH_NAMES } from '../text/numberWords.js';
import { pickRandomValue } from './sampling.js';

const TEEN_AND_TENS_PAIRS = [
	[13, 30],
	[14, 40],
	[15, 50],
	[16, 60],
	[17, 70],
	[18, 80],
	[19, 90],
];
const HUNDREDS = [200, 300, 400, 500, 600, 700, 800, 900];
const CURRENCIES = [
	{ symbol: '€', name: 'euros' },
	{ symbol: '£', name: 'pounds' },
	{ symbol: '$', name: 'dollars' },
];

const DAY_CONTRASTS = [
	{ days: ['13th', '30th'], tipIt: '«Thirteenth» ha due sillabe e la «n»; «thirtieth» ne ha tre.' },
	{ days: ['12th', '20th'], tipIt: '«Twelfth» ha una sillaba; «twentieth» ne ha tre.' },
	{ days: ['15th', '16th'], tipIt: '«Fifteenth» parte con una «f» lieve; in «sixteenth» senti due sibili.' },
	{ days: ['21st', '23rd'], tipIt: 'La vocale è la stessa: «first» finisce in «st», «third» in «d».' },
	{
		days: ['22nd', '27th'],
		tipIt: 'Ascolta il centro della parola: «second» ha una «k», «seventh» una «v».',
	},
];
// February is omitted because it has no day 30.
const MONTHS = MONTH_NAMES.filter((name) => name !== 'february').map(
	(name) => name[0].toUpperCase() + name.slice(1)
);

function generatePricePair({ multiplier = 1, offset = 0 }, random) {
	const [teen, tens] = pickRandomValue(TEEN_AND_TENS_PAIRS, random);
	const currency = pickRandomValue(CURRENCIES, random);
	const amounts = [teen, tens].map((number) => offset + number * multiplier);
	return {
		sides: amounts.map((amount) => ({
			text: `${currency.symbol}${amount.toLocaleString('en-US')}`,
			spokenText: `${toCardinal(amount, { and: true })} ${currency.name}`,
		})),
		tipIt: `In «${toCardinal(teen)}» senti una «i» lunga e la «n»; «${toCardinal(tens)}» ha la finale breve.`,
	};
}

function generateDatePair(random) {
	const { days, tipIt } = pickRandomValue(DAY_CONTRASTS, random);
	const month = pickRandomValue(MONTHS, random);
	return {
		sides: days.map((day) => ({
			text: `the ${day} of ${month}`,
			spokenText: `the ${toOrdinal(Number.parseInt(day, 10))} of ${month}`,
		})),
		tipIt,
	};
}

const PAIR_GENERATORS = {
	twoDigitPrice: (random) => generatePricePair({}, random),
	threeDigitPrice: (random) => generatePricePair({ offset: pickRandomValue(HUNDREDS, random) }, random),
	fiveDigitPrice: (random) => generatePricePair({ multiplier: 1000 }, random),
	date: generateDatePair,
};

/**
 * Returns `{ sides: [{ text, spokenText }, { text, spokenText }], tipIt }`.
 * `spokenText` has only words, because each voice reads digits and symbols by the rules of its own locale.
 */
export function generatePair(pairGenerator, random) {
	return PAIR_GENERATORS[pairGenerator](random);
}
