/** By the `outcome` of assessRetry. An unchecked retry has no verdict. */
export const RETRY_VERDICTS = {
	repeatedMistake: {
		icon: 'refresh',
		tone: 'danger',
		title: 'Lo stesso errore',
		subtitle: 'Ascolta come si dice e riprova.',
	},
	irrelevant: {
		icon: 'help',
		tone: 'danger',
		title: 'Non è una risposta',
		subtitle: 'Riascolta e rispondi in inglese.',
	},
	incorrect: {
		icon: 'create',
		tone: 'warning',
		title: 'Ci sei quasi',
		subtitle: 'La risposta c’è, l’inglese va ritoccato.',
	},
	correct: {
		icon: 'checkmark',
		tone: 'success',
		title: 'Risposta corretta',
		subtitle: 'Ora prova a partire subito e a non fermarti.',
	},
};

const IMPROVED_VERDICT = {
	icon: 'trending-up',
	tone: 'success',
	title: 'Meglio di prima',
	subtitle: 'Corretta, e più sciolta che in call.',
};
const PENDING_VERDICT = { isPending: true, title: 'Controlliamo…', subtitle: 'Intanto, ecco i tuoi tempi.' };
const TIMING_TITLES = {
	better: 'Tempi migliori',
	mixed: 'Tempi migliori, in parte',
	equal: 'Stessi tempi',
	worse: 'Tempi più lunghi',
};

/** Returns the props of AnswerVerdict. Without a verdict on the words it describes only `overallTrend`. */
export function getRetryVerdict({ outcome, overallTrend, isEvaluating }) {
	if (outcome === 'unchecked') {
		return isEvaluating
			? PENDING_VERDICT
			: {
					icon: 'timer',
					tone: 'accent',
					title: TIMING_TITLES[overallTrend],
					subtitle: 'Non abbiamo controllato le parole.',
				};
	}
	return outcome === 'correct' && overallTrend === 'better' ? IMPROVED_VERDICT : RETRY_VERDICTS[outcome];
}
