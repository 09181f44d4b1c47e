import { getObjectionOutcome, listLines } from './dialogueScript.js';
import { findMistakes } from './findMistakes.js';
import { getObjection } from './objections.js';

const NOT_RAISED_EXPLANATION = 'Non è emersa: una domanda aperta in più l’avrebbe fatta venire fuori.';

const JUDGEMENTS = {
	silent: {
		goalProgress: 0,
		goalAchieved: false,
		summaryIt: 'Questa volta non hai preso la parola. Parti da una frase sola: saluta e di’ perché chiami.',
	},
	noneHandled: {
		goalProgress: 0.3,
		goalAchieved: false,
		summaryIt:
			'Hai avviato la conversazione, ma i dubbi sono rimasti aperti. La prossima volta chiedi che cosa frena la decisione.',
	},
	someHandled: {
		goalProgress: 0.6,
		goalAchieved: false,
		summaryIt:
			'Hai superato una parte dei dubbi con proposte concrete. Prima di chiudere, chiedi se resta altro da chiarire.',
	},
	allHandled: {
		goalProgress: 0.85,
		goalAchieved: true,
		summaryIt:
			'Hai risposto a ogni dubbio con una proposta concreta. La prossima volta fai una domanda prima di concedere.',
	},
};

function reviewObjection(line, transcript) {
	const { objectionIt, handledIt, unresolvedIt, betterLine } = getObjection(line);
	const outcome = getObjectionOutcome(line, transcript);
	const explanations = { handled: handledIt, unresolved: unresolvedIt, notRaised: NOT_RAISED_EXPLANATION };
	return { objectionIt, outcome, explanationIt: explanations[outcome], betterLine };
}

function judgeCall(learnerLines, objections) {
	if (learnerLines.length === 0) {
		return JUDGEMENTS.silent;
	}
	const handledCount = objections.filter(({ outcome }) => outcome === 'handled').length;
	if (handledCount === 0) {
		return JUDGEMENTS.noneHandled;
	}
	return handledCount === objections.length ? JUDGEMENTS.allHandled : JUDGEMENTS.someHandled;
}

export function writeDebrief({ scenario, transcript }) {
	const learnerLines = listLines(transcript, 'learner');
	const mistakes = findMistakes(learnerLines);
	const objections = scenario.hiddenObjections.map((line) => reviewObjection(line, transcript));
	return { mistakes, objections, ...judgeCall(learnerLines, objections) };
}
