import { CALL_CHECKS } from '../../../constants/callChecks.js';
import { hasLimit, isWithinLimit } from '../../../functions/src/postprocessing/terms.js';
import { CHECK_RULES } from './checkRules.js';
import { getObjectionOutcome, hasCounterpartAgreed } from './dialogueScript.js';
import { findGoalTerms, findOffers, formatFigures } from './figures.js';
import { findMistakes } from './findMistakes.js';
import { getObjection } from './objections.js';
import { ALTERNATIVES } from './phrasebook.js';
import { TALKING_POINTS } from './scenarios.js';
import { listLines, splitSentences } from './sentences.js';

const NOT_RAISED_EXPLANATION = 'Non è emersa: una domanda aperta in più l’avrebbe fatta venire fuori.';
const DEFAULT_ADVICE = 'riepiloga l’accordo prima di salutare.';
const NO_DISCOUNT_TERM = { labelIt: 'Sconto', kind: 'max', target: 0, limit: 0, unit: 'percent' };

const COUNTERPART_LIMITS = {
	discovery: 'Con la domanda giusta ti avrei detto anche il budget.',
	negotiation: 'In cambio di qualcosa avrei ceduto anch’io.',
	objection: 'Mi bastava un modo per rischiare poco.',
	pitch: 'Mi bastava il risultato di un cliente come noi.',
};

const FREEZE_LINES = {
	greeting: [
		'Thanks for your time. Let me tell you why I’m calling.',
		'Grazie del tuo tempo. Ti dico perché chiamo.',
	],
	question: ['Good question. Let me think for a second.', 'Bella domanda. Fammi pensare un attimo.'],
	statement: ['I see. What matters most to you here?', 'Capisco. Che cosa conta di più per voi?'],
};

const UPGRADES = [
	{
		pattern: /^I don['’]t know\.?$/i,
		native: 'Let me check and get back to you today.',
		intentIt: 'Verifico e ti faccio sapere in giornata.',
		explanationIt: 'Invece di fermarti, prendi un impegno.',
	},
	{
		pattern: /^(no, )?(it is|it['’]s|that['’]s) not possible\.?$/i,
		native: 'I’m afraid that won’t work for us.',
		intentIt: 'Temo che per noi non sia fattibile.',
		explanationIt: 'È sempre un no, ma lascia aperta la trattativa.',
	},
	{
		pattern: /\bour \w+ is (very )?good\.?$/i,
		native: 'Let me show you what it changes for you.',
		intentIt: 'Ti mostro che cosa cambia per voi.',
		explanationIt: '«Good» lo dicono tutti: parla del risultato.',
	},
	{
		pattern: /\bI understand\.?$/i,
		native: 'I can see why that matters to you.',
		intentIt: 'Capisco perché per voi è importante.',
		explanationIt: 'Fa sentire che hai ascoltato davvero.',
	},
];

function reviewObjection(line, transcript) {
	const {
		objectionIt,
		handledIt,
		unresolvedIt,
		answer: [betterLine, betterLineIt],
	} = getObjection(line);
	const outcome = getObjectionOutcome(line, transcript);
	const explanations = { handled: handledIt, unresolved: unresolvedIt, notRaised: NOT_RAISED_EXPLANATION };
	return { objectionIt, outcome, explanationIt: explanations[outcome], betterLine, betterLineIt };
}

function reviewCheck(id, sentences) {
	const {
		pattern,
		line: [betterLine, betterLineIt],
	} = CHECK_RULES[id];
	const quote = sentences.find((sentence) => pattern.test(sentence)) ?? '';
	return { id, quote, isPassed: quote !== '', betterLine, betterLineIt };
}

function selectFreezeLine(contextLine, { scenario, transcript }) {
	const objectionLine = scenario.hiddenObjections.find((line) => contextLine.includes(line));
	if (objectionLine) {
		return getObjection(objectionLine).answer;
	}
	if (contextLine === transcript[0].text) {
		return FREEZE_LINES.greeting;
	}
	return contextLine.endsWith('?') ? FREEZE_LINES.question : FREEZE_LINES.statement;
}

function writeFreezeLine({ freezeIndex, contextLine }, dialogue) {
	const [betterLine, betterLineIt] = selectFreezeLine(contextLine, dialogue);
	return { freezeIndex, betterLine, betterLineIt };
}

function findUpgrades(sentences) {
	return UPGRADES.flatMap(({ pattern, ...upgrade }) => {
		const said = sentences.find((sentence) => pattern.test(sentence))?.match(pattern)[0];
		return said ? [{ said, ...upgrade }] : [];
	});
}

/** A scenario without numeric terms can still have a limit in the text of its goal. */
function listLimitTerms({ callType, terms, userGoal }) {
	if (terms.some(hasLimit)) {
		return terms.filter(hasLimit);
	}
	if (/senza scont/i.test(userGoal)) {
		return [NO_DISCOUNT_TERM];
	}
	return callType === 'negotiation' ? findGoalTerms(userGoal) : [];
}

/** Returns the learner's last `{ term, value, unit }` for each term. An offer with no topic is for the first term of its unit. */
function listLastOffers(terms, learnerLines) {
	const offers = learnerLines.flatMap(findOffers).map(({ value, unit, topic }) => ({
		term: terms.find((term) => term.unit === unit && (!topic || topic.labelIt === term.labelIt)),
		value,
		unit,
	}));
	return terms.flatMap((term) => offers.findLast((offer) => offer.term === term) ?? []);
}

function isExcessive({ term, value }) {
	return !isWithinLimit(term, value);
}

function reviewTerm(term, { offers, hasAgreed, learnerLines }) {
	const report = { termIndex: term.termIndex, noteIt: '', state: 'notDiscussed', agreedValue: 0 };
	if (!hasLimit(term)) {
		const point = TALKING_POINTS.find(({ labelIt }) => labelIt === term.labelIt);
		return learnerLines.some((line) => point?.pattern.test(line)) ? { ...report, state: 'settled' } : report;
	}
	const offer = offers.find((candidate) => candidate.term === term);
	if (!offer) {
		return report;
	}
	// A counterpart takes any deal that is outside a limit of the learner.
	const isSettled = hasAgreed || offers.some(isExcessive);
	return { ...report, state: isSettled ? 'settled' : 'open', agreedValue: offer.value };
}

/** Returns "al 5%", "all’8%" or "a 60 giorni". */
function formatClosingFigure(figure) {
	const text = formatFigures([figure], 'italian');
	if (figure.unit !== 'percent') {
		return `a ${text}`;
	}
	return `al ${text}`.replace(/^al (?=8|11?\b)/, 'all’').replace(/^al 0/, 'allo 0');
}

function judgeCall({ offers, hasAgreed, learnerLines, objections }) {
	const judgement = { goalAchieved: false, isOutsideLimit: false };
	const excessiveOffer = offers.find(isExcessive);
	if (excessiveOffer) {
		const limitText = formatFigures([{ ...excessiveOffer, value: excessiveOffer.term.limit }], 'italian');
		const summaryIt = `Hai chiuso ${formatClosingFigure(excessiveOffer)}, oltre il tuo limite (${limitText}).`;
		return { ...judgement, isOutsideLimit: true, goalProgress: 0.25, summaryIt };
	}
	if (hasAgreed) {
		const summaryIt =
			offers.length > 0
				? `Hai chiuso ${formatClosingFigure(offers[0])}, entro il tuo limite.`
				: 'Hai risposto a ogni dubbio e hai ottenuto un sì.';
		return { ...judgement, goalAchieved: true, goalProgress: 0.85, summaryIt };
	}
	if (objections.some(({ outcome }) => outcome === 'handled')) {
		return {
			...judgement,
			goalProgress: 0.6,
			summaryIt: 'Hai dato risposte concrete, ma il sì non è arrivato.',
		};
	}
	return learnerLines.length > 0
		? {
				...judgement,
				goalProgress: 0.3,
				summaryIt: 'Hai avviato la conversazione, ma i dubbi sono rimasti aperti.',
			}
		: { ...judgement, goalProgress: 0, summaryIt: 'Questa volta non hai preso la parola.' };
}

function writeCounterpartLimit({ callType, terms }) {
	const term = terms.find(hasLimit);
	return term
		? `Avrei firmato anche ${formatClosingFigure({ value: term.target, unit: term.unit })}.`
		: COUNTERPART_LIMITS[callType];
}

function judgePreviousAdvice(previousAdviceIt, checks) {
	const check = checks.find(({ id }) => CHECK_RULES[id].adviceIt === previousAdviceIt);
	if (!check) {
		return 'notApplicable';
	}
	return check.isPassed ? 'followed' : 'notFollowed';
}

export function writeDebrief({ scenario, transcript, freezes, previousAdviceIt }) {
	const learnerLines = listLines(transcript, 'learner');
	const sentences = learnerLines.flatMap(splitSentences);
	const objections = scenario.hiddenObjections.map((line) => reviewObjection(line, transcript));
	const checks = CALL_CHECKS[scenario.callType].map(({ id }) => reviewCheck(id, sentences));
	const missedCheck = checks.find(({ isPassed }) => !isPassed);
	const evidence = {
		learnerLines,
		objections,
		offers: listLastOffers(listLimitTerms(scenario), learnerLines),
		hasAgreed: hasCounterpartAgreed(scenario, transcript),
	};

	return {
		mistakes: findMistakes(learnerLines).map((mistake) => ({
			...mistake,
			acceptedAlternatives: ALTERNATIVES[mistake.native] ?? [],
		})),
		upgrades: findUpgrades(sentences),
		objections,
		checks,
		freezeLines: freezes.map((freeze) => writeFreezeLine(freeze, { scenario, transcript })),
		termResults: scenario.terms.map((term) => reviewTerm(term, evidence)),
		counterpartLimitIt: writeCounterpartLimit(scenario),
		previousAdviceVerdict: judgePreviousAdvice(previousAdviceIt, checks),
		...judgeCall(evidence),
		adviceIt: missedCheck ? CHECK_RULES[missedCheck.id].adviceIt : DEFAULT_ADVICE,
	};
}
