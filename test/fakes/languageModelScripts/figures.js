import { toCardinal as toEnglishCardinal } from 'n2words/en-GB';
import { toCardinal as toItalianCardinal } from 'n2words/it-IT';
import { isNegated, splitSentences } from './sentences.js';

const UNITS = {
	percent: { english: '%', italian: '%', pattern: /^(%|per ?cento?)$/i },
	EUR: { english: ' euros', italian: ' €', pattern: /^(€|euros?)$/i },
	USD: { english: ' dollars', italian: ' $', pattern: /^(\$|dollar[si])$/i },
	GBP: { english: ' pounds', italian: ' £', pattern: /^(£|pounds|sterline)$/i },
	days: { english: ' days', italian: ' giorni', pattern: /^(days?|giorni|gg)$/i },
	weeks: { english: ' weeks', italian: ' settimane', pattern: /^(weeks?|settimane)$/i },
	months: { english: ' months', italian: ' mesi', pattern: /^(months?|mesi|years?|ann[oi])$/i },
	units: { english: ' units', italian: ' pezzi', pattern: /^(units|pieces|pezzi)$/i },
};
const MULTIPLIERS = [
	[/\b(years?|ann[oi])$/i, 12],
	[/\d ?(k|mila|thousand)\b/i, 1000],
	[/\d ?(milion[ei]|million)\b/i, 1_000_000],
];

/** What a figure is about. `kind` is the limit that a seller has on it. The first topic of a unit is its default. */
const TOPICS = [
	{ labelIt: 'Sconto', kind: 'max', units: ['percent'], pattern: /scont|discount|\boff\b/i },
	{
		labelIt: 'Acconto',
		kind: 'min',
		units: ['percent'],
		pattern: /acconto|anticip|down payment|deposit|advance|up ?front|\bpay\b/i,
	},
	{ labelIt: 'Aumento', kind: 'min', units: ['percent'], pattern: /aument|increase/i },
	{ labelIt: 'Prezzo', kind: 'min', units: ['EUR', 'USD', 'GBP'], pattern: /./ },
	{ labelIt: 'Pagamento', kind: 'max', units: ['days'], pattern: /paga|pay/i },
	{ labelIt: 'Durata', kind: 'min', units: ['months'], pattern: /durata|contra[tc]t|rinnov|sign/i },
	{ labelIt: 'Garanzia', kind: 'max', units: ['months'], pattern: /garanzia|warranty/i },
	{ labelIt: 'Consegna', kind: 'min', units: ['days', 'weeks', 'months'], pattern: /consegn|deliver/i },
	{ labelIt: 'Quantità', kind: 'min', units: ['units'], pattern: /./ },
];

// The index of each word is its value.
const ENGLISH_NUMBERS = Array.from({ length: 100 }, (_, value) => toEnglishCardinal(value));
const ITALIAN_NUMBERS = Array.from({ length: 100 }, (_, value) => toItalianCardinal(value));
const NUMBER_WORD = `(?:${ENGLISH_NUMBERS.join('|')})\\b`;
const ENGLISH_NUMBER_PATTERN = new RegExp(
	`\\b${NUMBER_WORD}(?:[ -]${NUMBER_WORD}| (?:hundred|thousand)(?: and ${NUMBER_WORD})?)*`,
	'gi'
);
const ITALIAN_NUMBER_PATTERN = new RegExp(`\\b(?:${ITALIAN_NUMBERS.join('|')})(?= |mila)`, 'gi');
const FIGURE_PATTERN =
	/([€$£])? ?(\d+(?:[.,]\d+)*) ?(?:(?:k|mila|thousand|milion[ei](?: di)?|million)\b)?[ -]?(%|[€$£]|per cento?|\p{L}+)?/giu;
const CLAUSE_BOUNDARY_PATTERN =
	/[.,;:!?]\s|\s(?:e|ma|con|and|but|if|with|because|for(?= an? \d+ ?(?:%|per)))\s/i;

// A figure is an offer in a sentence that has a word of the deal or starts with a percentage, unless its clause
// rejects it or makes it a result or someone else's.
const OFFER_PATTERN =
	/^(\w+,? ){0,2}[\d.,]+ ?(%|per ?cent)[^?]*$|offer|give|accept|agree|sign|pay|deposit|advance|up ?front|discount|\boff\b|deliver|contract|warranty|price|deal|fine|\bok|s say|(reduce|lower|cut) it|(can|could) (do|go|make)|(how|what) about/i;
const NON_OFFER_PATTERN =
	/\b(their|they|competitors?|customers?|clients?|you (want|ask)\w*|sav\w+|gr[eo]w\w*|costs|sure|faster|cheaper|too|a lot|impossible|agree 100)\b|(%|cent) of (?!discount)/i;
const ACCEPTANCE_PATTERN = /(not|n['’]t) a problem|why not/i;

function addNumberWord(total, word) {
	if (word === 'thousand') {
		return total * 1000;
	}
	if (word === 'hundred') {
		const hundredCount = total % 1000;
		return total - hundredCount + hundredCount * 100;
	}
	return total + ENGLISH_NUMBERS.indexOf(word);
}

function convertSpelledNumbers(text) {
	return text
		.replace(ENGLISH_NUMBER_PATTERN, (words) =>
			words.toLowerCase().replaceAll(' and', '').split(/[ -]/).reduce(addNumberWord, 0)
		)
		.replace(ITALIAN_NUMBER_PATTERN, (word) => ITALIAN_NUMBERS.indexOf(word.toLowerCase()))
		.replace(/(?<=\d) (point|virgola) (?=\d)/gi, '.')
		.replace(/(?<=\d) (and a half|e mezzo)/gi, '.5');
}

/** In both languages, a separator before exactly three digits groups thousands. */
function parseNumber(digits) {
	return Number.parseFloat(digits.replace(/[.,](?=\d{3}\b)/g, '').replace(',', '.'));
}

function parseClause(clause) {
	return [...clause.matchAll(FIGURE_PATTERN)].flatMap(([text, currencySymbol, digits, unitName = '']) => {
		const unit = Object.keys(UNITS).find((id) => UNITS[id].pattern.test(currencySymbol ?? unitName));
		const [, multiplier = 1] = MULTIPLIERS.find(([pattern]) => pattern.test(text)) ?? [];
		const topic = TOPICS.find(({ units, pattern }) => units.includes(unit) && pattern.test(clause));
		return unit ? [{ value: parseNumber(digits) * multiplier, unit, topic, clause }] : [];
	});
}

/** Returns the `{ value, unit, topic, clause }` of Italian or English `text`. `topic` is set when the clause names it. */
export function findFigures(text) {
	return convertSpelledNumbers(text).split(CLAUSE_BOUNDARY_PATTERN).flatMap(parseClause);
}

/** Returns the figures that the learner proposes or accepts in `line`. */
export function findOffers(line) {
	return splitSentences(convertSpelledNumbers(line))
		.filter((sentence) => OFFER_PATTERN.test(sentence))
		.flatMap(findFigures)
		.filter(
			({ clause }) => !isNegated(clause.replace(ACCEPTANCE_PATTERN, '')) && !NON_OFFER_PATTERN.test(clause)
		);
}

function getLimitKind(clause, defaultKind) {
	if (/almeno|minim/i.test(clause)) {
		return 'min';
	}
	return /massim|\bmax|entro (il |i |l['’])?\d|oltre|più d/i.test(clause) ? 'max' : defaultKind;
}

/** Returns a term for each figure of `goalIt`, with a target that is somewhat better. */
export function findGoalTerms(goalIt) {
	return findFigures(goalIt).map(({ value: limit, unit, topic, clause }) => {
		const { labelIt, kind: defaultKind } = topic ?? TOPICS.find(({ units }) => units.includes(unit));
		const kind = getLimitKind(clause, defaultKind);
		const margin = Math.round(limit * (labelIt === 'Prezzo' ? 0.05 : 1 / 3));
		return {
			labelIt,
			kind,
			target: kind === 'max' ? limit - margin : limit + margin,
			limit,
			unit,
			detailIt: '',
		};
	});
}

/** `language` is 'english' or 'italian'. */
export function formatFigures(figures, language) {
	const [locale, conjunction] = language === 'english' ? ['en-GB', ' and '] : ['it-IT', ' e '];
	return figures
		.map(({ value, unit }) => value.toLocaleString(locale) + UNITS[unit][language])
		.join(conjunction);
}
