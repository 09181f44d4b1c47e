import { CALL_CHECKS } from '../../../constants/callChecks.js';
import { CHECK_RULES } from './checkRules.js';
import { findFigures, findGoalTerms, formatFigures } from './figures.js';
import { OBJECTIONS } from './objections.js';
import { SCENARIOS, TALKING_POINTS } from './scenarios.js';
import { formatLine } from './sentences.js';

const SOFTWARE_PATTERN = /saas|software|cloud|digital|informatic|licenz|\b(it|app)\b/i;
const SERVICES_PATTERN = /consulen|serviz|finanz|banc[ah]|assicura|marketing|turismo|legal/i;

const REHEARSAL_OPENING = ['Thanks for making the time today.', 'Grazie di aver trovato il tempo oggi.'];
const REHEARSAL_ROLES = [
	[/acquisti/i, 'Head of Purchasing'],
	[/finanz|cfo/i, 'Finance Director'],
	[/titolare|delegat|ceo/i, 'Managing Director'],
];
const { highPrice, lateDelivery, longPayment, needsApproval, badExperience, remoteService } = OBJECTIONS;
const REHEARSAL_OBJECTIONS = [
	highPrice,
	longPayment,
	lateDelivery,
	needsApproval,
	remoteService,
	badExperience,
];

function getSector({ industry, offering }) {
	const description = `${industry} ${offering}`;
	if (SOFTWARE_PATTERN.test(description)) {
		return 'software';
	}
	return SERVICES_PATTERN.test(description) ? 'services' : 'goods';
}

/** Returns the first scenario that was not played recently, or else one with a numbered title. */
function selectScenario({ profile, callType, recentTitles }) {
	const scenarios = [
		...SCENARIOS[callType].filter(({ sector }) => sector === getSector(profile)),
		...SCENARIOS[callType].filter(({ sector }) => !sector),
	];
	for (let round = 1; ; round += 1) {
		const suffix = round === 1 ? '' : ` (${round})`;
		const scenario = scenarios.find(({ title }) => !recentTitles.includes(title + suffix));
		if (scenario) {
			return { ...scenario, title: scenario.title + suffix };
		}
	}
}

function listTalkingPoints(callType) {
	return TALKING_POINTS.filter((point) => point.callType === callType).map(({ labelIt, kind, detailIt }) => ({
		labelIt,
		kind,
		detailIt,
	}));
}

function listKeyPhrases({ callType, rehearsal }) {
	const checkLines = CALL_CHECKS[callType].map(({ id }) => CHECK_RULES[id].line);
	return (rehearsal ? [REHEARSAL_OPENING, ...checkLines] : checkLines).map(([english, italian]) => ({
		english,
		italian,
	}));
}

/** The fake cannot translate `fearedObjection`, so it recognizes its topic and its percentage. */
function listLikelyObjections(fearedObjection) {
	const feared = Object.values(OBJECTIONS).find(({ fearPattern }) => fearPattern?.test(fearedObjection));
	const percentages = findFigures(fearedObjection).filter(({ unit }) => unit === 'percent');
	const objections = feared ? new Set([feared, ...REHEARSAL_OBJECTIONS]) : REHEARSAL_OBJECTIONS;
	return [...objections].map(({ line, answer: [answer, answerIt] }) => ({
		objection: formatLine(line, formatFigures(percentages.slice(-1), 'english')),
		answer,
		answerIt,
	}));
}

function convertTermToFigure({ labelIt, kind, limit, unit }) {
	const adjective = (kind === 'max' ? 'massim' : 'minim') + (labelIt.endsWith('o') ? 'o' : 'a');
	return { labelIt: `${labelIt.toLowerCase()} ${adjective}`, value: limit, unit };
}

function lowercaseFirstLetter(text) {
	return text.replace(/^./u, (letter) => letter.toLowerCase());
}

function writeRehearsal({ callType, rehearsal }) {
	const { situation, goal, fearedObjection, counterpart, concessions } = rehearsal;
	const goalTerms = callType === 'negotiation' ? findGoalTerms(goal) : [];
	const situationFigures = findFigures(situation)
		.filter(({ topic }) => topic)
		.map(({ topic, value, unit }) => ({ labelIt: topic.labelIt.toLowerCase(), value, unit }));
	return {
		title: 'La tua call vera',
		counterpartName: 'Charlie Hartley',
		counterpartRole: REHEARSAL_ROLES.find(([pattern]) => pattern.test(counterpart))?.[1] ?? 'Senior Buyer',
		company: 'Linford',
		situationIt: concessions
			? `${situation}\nPuoi offrire in cambio: ${lowercaseFirstLetter(concessions)}`
			: situation,
		userGoal: goal,
		goalSummary: lowercaseFirstLetter(goal),
		terms: [...goalTerms, ...listTalkingPoints(callType)],
		counterpartBrief: `The facts of this call, in Italian: ${situation}`,
		likelyObjections: listLikelyObjections(fearedObjection),
		figures: [...situationFigures, ...goalTerms.map(convertTermToFigure)],
	};
}

function writePracticeScenario(request) {
	const { industry, offering } = request.profile;
	const {
		sector,
		objections,
		positionLine,
		terms = listTalkingPoints(request.callType),
		...scenario
	} = selectScenario(request);
	const situationIt = scenario.situationIt.replace('{industry}', () => industry);
	return {
		...scenario,
		situationIt: offering ? `${situationIt}\nChe cosa vendi: ${lowercaseFirstLetter(offering)}` : situationIt,
		terms,
		counterpartBrief: `A supplier in ${industry} is calling you. Your position: ${formatLine(positionLine)}`,
		hiddenObjections: objections.map(({ line }) => formatLine(line)),
	};
}

export function writeScenario(request) {
	const scenario = request.rehearsal ? writeRehearsal(request) : writePracticeScenario(request);
	return { ...scenario, keyPhrases: listKeyPhrases(request) };
}
