import { OBJECTIONS } from './objections.js';
import { SCENARIOS } from './scenarios.js';

const KEY_PHRASES = [
	{ english: 'Thanks for making the time today.', italian: 'Grazie di aver trovato il tempo oggi.' },
	{ english: 'What matters most to you here?', italian: 'Che cosa conta di più per voi?' },
	{ english: 'I understand. What’s behind that concern?', italian: 'Capisco. Da dove nasce questo dubbio?' },
	{
		english: 'If you can commit today, I can be flexible.',
		italian: 'Se potete impegnarvi oggi, posso venirvi incontro.',
	},
	{ english: 'Shall we agree on the next step?', italian: 'Concordiamo il prossimo passo?' },
];

// The fake cannot translate, so it recognizes the topic of a feared objection that is written in Italian.
const FEARED_TOPICS = [
	{ pattern: /concorren|altro fornitore|altra offerta/i, line: 'A competitor has made us a better offer.' },
	{ pattern: /\bcar[oaie]\b|prezz|costa|sconto/i, line: 'Your price is simply too high for us.' },
	{ pattern: /(c['’]è|il|abbiamo) budget|soldi/i, line: OBJECTIONS.noBudget.line },
	{ pattern: /tempo|momento/i, line: OBJECTIONS.noTime.line },
	{ pattern: /ritard|consegn/i, line: 'I’m not sure you can deliver on time.' },
];

/** Returns the first scenario that was not played recently, or else one with a numbered title. */
function selectScenario({ callType, recentTitles }) {
	for (let round = 1; ; round += 1) {
		const suffix = round === 1 ? '' : ` (${round})`;
		const scenario = SCENARIOS[callType].find(({ title }) => !recentTitles.includes(title + suffix));
		if (scenario) {
			return { ...scenario, title: scenario.title + suffix };
		}
	}
}

function translateFearedObjection(text) {
	return FEARED_TOPICS.find(({ pattern }) => pattern.test(text))?.line ?? text;
}

function writeRehearsal({ situation, goal, fearedObjection }, objectionLines) {
	const fearedLines = fearedObjection ? [translateFearedObjection(fearedObjection)] : [];
	return {
		title: 'La tua call vera',
		counterpartName: 'Charlie Hartley',
		counterpartRole: 'Senior Buyer',
		company: 'Linford',
		situationIt: situation,
		userGoal: goal,
		goalSummary: goal[0].toLowerCase() + goal.slice(1),
		counterpartBrief: `The facts of this call, in Italian: ${situation}`,
		hiddenObjections: [...new Set([...fearedLines, ...objectionLines])],
		keyPhrases: KEY_PHRASES,
	};
}

export function writeScenario(input) {
	const { objections, positionLine, ...scenario } = selectScenario(input);
	const objectionLines = objections.map(({ line }) => line);
	if (input.rehearsal) {
		return writeRehearsal(input.rehearsal, objectionLines);
	}
	return {
		...scenario,
		situationIt: scenario.situationIt.replace('{industry}', () => input.profile.industry),
		counterpartBrief: `A supplier in ${input.profile.industry} is calling you. Your position: ${positionLine}`,
		hiddenObjections: objectionLines,
		keyPhrases: [],
	};
}
