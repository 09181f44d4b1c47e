/** By check id. A learner sentence that matches `pattern` passes, as does `line` ([english, italian]). */
export const CHECK_RULES = {
	openQuestion: {
		pattern: /^((and|so),? )?(what|how|why)\b(?! are you( today)?\?).*\?|(tell|walk) me|explain/i,
		line: ['How do you handle this today?', 'Come lo gestite oggi?'],
		adviceIt: 'apri con una domanda a cui non basta un sì o un no.',
	},
	quantifyProblem: {
		pattern: /how (much|many|often)|cost.*\?/i,
		line: ['How much does that cost you each month?', 'Quanto vi costa ogni mese?'],
		adviceIt: 'chiedi quanto costa il problema.',
	},
	decisionMaker: {
		pattern: /\bwho\b.*(deci|involve|sign|approv)/i,
		line: ['Who else is involved in the decision?', 'Chi altro partecipa alla decisione?'],
		adviceIt: 'chiedi chi decide prima di chiudere.',
	},
	exploreObjection: {
		pattern:
			/\b(why|what|explain|tell me)\b.*(includ|behind|compar|concern|worr|problem|matter|holding|wrong|need)/i,
		line: ['What’s behind that concern?', 'Da dove nasce questo dubbio?'],
		adviceIt: 'fai una domanda prima di rispondere a un’obiezione.',
	},
	tradeConcession: {
		pattern:
			/\bif you\b.*\b(I|we)( can| could| will|['’]ll)|\b(I|we) (can|could)\b.*\bif you\b|in (return|exchange)/i,
		line: [
			'If you confirm this week, I can improve the offer.',
			'Se confermate questa settimana, posso migliorare l’offerta.',
		],
		adviceIt: 'chiedi qualcosa in cambio prima di concedere.',
	},
	defendValue: {
		pattern:
			/\b(we|our|price)\b.*\b(includ|sav(e|ing)|quality|warranty|support)[^?]*$|\b(is|are) included[^?]*$/i,
		line: ['Our price includes training and support.', 'Il nostro prezzo comprende formazione e assistenza.'],
		adviceIt: 'ricorda che cosa comprende il prezzo.',
	},
	acknowledgeConcern: {
		pattern: /\bI (understand|see|appreciate)|fair point|sorry (about|for|to hear)|makes sense/i,
		line: ['I understand why that worries you.', 'Capisco perché vi preoccupa.'],
		adviceIt: 'riconosci il dubbio prima di rispondere.',
	},
	giveEvidence: {
		pattern:
			/\b(customers?|clients?|company like)\b.*\b(sav|cut|reduc|result|grew)|for (example|instance)|introduce you/i,
		line: ['I can introduce you to a customer like you.', 'Posso presentarvi un cliente simile a voi.'],
		adviceIt: 'cita un cliente e il risultato che ha ottenuto.',
	},
	stateBenefit: {
		pattern: /\b(sav(e|es|ing)|reduc\w+|lower costs|margin|means for you)\b/i,
		line: ['You will save time from the first month.', 'Risparmierete tempo fin dal primo mese.'],
		adviceIt: 'parti da che cosa ci guadagna chi ti ascolta.',
	},
	checkInterest: {
		pattern: /\b(what|how|would|does)\b.*\b(you|your|sound)\b.*\?/i,
		line: ['How does that fit your priorities?', 'Come si concilia con le vostre priorità?'],
		adviceIt: 'fermati e chiedi che cosa ne pensano.',
	},
	nextStep: {
		pattern:
			/\b(shall (I|we)|let['’]s|(can|could) we|I( will|['’]ll)) (send|speak|meet|talk|book|schedule|arrange|fix|set up|call|sign)|next step/i,
		line: ['Shall we speak again on Thursday to confirm?', 'Ci risentiamo giovedì per confermare?'],
		adviceIt: 'chiudi con una data per il prossimo passo.',
	},
};
