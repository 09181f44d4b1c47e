/** `line` is what the counterpart says. An answer that matches `answerPattern` handles the objection. */
export const OBJECTIONS = {
	cheaperQuote: {
		line: 'We’ve had a quote that’s twenty percent lower.',
		objectionIt: 'Un concorrente costa il 20% in meno',
		answerPattern: /includ|migrat|switch|support|compar|if you|in return/i,
		handledIt: 'Hai spostato il confronto dal prezzo alle condizioni.',
		unresolvedIt: 'Non hai chiesto che cosa comprende l’altra offerta.',
		betterLine: 'What exactly does their quote include?',
	},
	lowUsage: {
		line: 'Half my team barely uses what we’re paying for.',
		objectionIt: 'Il team usa poco il prodotto',
		answerPattern: /train|onboard|workshop|why|holding/i,
		handledIt: 'Hai affrontato la causa invece di abbassare il prezzo.',
		unresolvedIt: 'Hai proseguito senza chiedere perché lo usano poco.',
		betterLine: 'What’s holding your team back?',
	},
	noBudget: {
		line: 'Our budget is frozen until the third quarter.',
		objectionIt: 'Il budget è bloccato fino al terzo trimestre',
		answerPattern: /sav(e|ing)|pilot|instal?lment|invoice|pay|offer/i,
		handledIt: 'Hai reso la spesa più facile da approvare.',
		unresolvedIt: 'Non hai mostrato quanto costa aspettare.',
		betterLine: 'What if we start now and send the first invoice in July?',
	},
	needsApproval: {
		line: 'I can’t sign anything without our board.',
		objectionIt: 'Serve l’approvazione del consiglio',
		answerPattern: /meet|together|present|send|who|need/i,
		handledIt: 'Hai offerto un aiuto concreto per ottenere il sì.',
		unresolvedIt: 'Non hai chiesto chi decide e in base a che cosa.',
		betterLine: 'What will the board need to see to say yes?',
	},
	badExperience: {
		line: 'Our last supplier promised the same and let us down.',
		objectionIt: 'L’ultimo fornitore li ha delusi',
		answerPattern: /wrong|happen|referen|guarantee|pilot|customers|introduce/i,
		handledIt: 'Hai risposto alla diffidenza con i fatti.',
		unresolvedIt: 'Non hai chiesto che cosa era andato storto.',
		betterLine: 'What went wrong last time, so we can avoid it?',
	},
	noTime: {
		line: 'My team has no time for another project this year.',
		objectionIt: 'Il team non ha tempo per un altro progetto',
		answerPattern: /hours|weeks|days|set ?up|train|take care|handle/i,
		handledIt: 'Hai chiarito quanto lavoro resta davvero a loro.',
		unresolvedIt: 'Non hai quantificato l’impegno richiesto.',
		betterLine: 'We handle the setup, so we only need two hours from you.',
	},
	longCommitment: {
		line: 'I don’t want to be locked into a long contract.',
		objectionIt: 'Non vuole un vincolo lungo',
		answerPattern: /exit|cancel|clause|review|trial|pilot|months/i,
		handledIt: 'Hai ridotto il rischio con una via d’uscita.',
		unresolvedIt: 'Hai chiesto un impegno senza offrire garanzie.',
		betterLine: 'Would a review after twelve months make that easier?',
	},
};

/** Returns the catalogued objection with this `line`, or a general one for a rehearsal's feared objection. */
export function getObjection(line) {
	return (
		Object.values(OBJECTIONS).find((objection) => objection.line === line) ?? {
			line,
			objectionIt: 'L’obiezione che temevi',
			answerPattern: /\?|if you|offer|includ/i,
			handledIt: 'Hai risposto con una domanda o una proposta concreta.',
			unresolvedIt: 'Hai proseguito senza chiedere che cosa c’è dietro.',
			betterLine: 'I understand. What would make this work for you?',
		}
	);
}
