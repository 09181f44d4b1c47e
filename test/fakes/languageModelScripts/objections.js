import { matchTemplate } from './sentences.js';

const COMPETITOR_FIELDS = {
	answerPattern: /includ|migrat|switch|support|compar|if you|in return/i,
	handledIt: 'Hai spostato il confronto dal prezzo alle condizioni.',
	unresolvedIt: 'Non hai chiesto che cosa comprende l’altra offerta.',
	answer: ['What exactly does their quote include?', 'Che cosa comprende di preciso la loro offerta?'],
};

/**
 * The counterpart says `line`, and `answer` is the model reply; both are [english, italian]. A reply that matches
 * `answerPattern` handles the objection. `fearPattern` recognizes it in the Italian text of a rehearsal.
 */
export const OBJECTIONS = {
	cheaperCompetitor: {
		...COMPETITOR_FIELDS,
		line: ['Your competitor is {value} cheaper.', 'Il vostro concorrente costa meno: {value} di differenza.'],
		objectionIt: 'Un concorrente costa meno',
		fearPattern: /\d ?% (in|di) meno/i,
	},
	betterOffer: {
		...COMPETITOR_FIELDS,
		line: ['A competitor has made us a better offer.', 'Un concorrente ci ha fatto un’offerta migliore.'],
		objectionIt: 'Ha un’offerta migliore',
		fearPattern: /concorren|altro fornitore|altra offerta/i,
	},
	cheaperQuote: {
		...COMPETITOR_FIELDS,
		line: [
			'We’ve had a quote that’s twenty percent lower.',
			'Abbiamo ricevuto un’offerta più bassa del 20%.',
		],
		objectionIt: 'Un concorrente costa il 20% in meno',
	},
	highPrice: {
		line: ['Your price is simply too high for us.', 'Il vostro prezzo è proprio troppo alto per noi.'],
		objectionIt: 'Il prezzo è troppo alto',
		fearPattern: /\bcar[oaie]\b|prezz|costa|sconto/i,
		answerPattern: /compar|includ|sav(e|ing)|if you|in return/i,
		handledIt: 'Hai legato il prezzo a ciò che ottengono.',
		unresolvedIt: 'Non hai chiesto rispetto a che cosa è alto.',
		answer: ['What are you comparing it with?', 'Con che cosa lo state confrontando?'],
	},
	lateDelivery: {
		line: ['I’m not sure you can deliver on time.', 'Non so se riuscirete a consegnare in tempo.'],
		objectionIt: 'Teme un ritardo nella consegna',
		fearPattern: /ritard|consegn/i,
		answerPattern: /penalty|guarantee|stock|on time|schedule|date|weeks/i,
		handledIt: 'Hai dato una garanzia sui tempi.',
		unresolvedIt: 'Non hai dato né una data né una garanzia.',
		answer: [
			'We can put the delivery date in the contract.',
			'Possiamo mettere la data di consegna nel contratto.',
		],
	},
	longPayment: {
		line: ['We need ninety days to pay.', 'Ci servono novanta giorni per pagare.'],
		objectionIt: 'Vuole pagare a 90 giorni',
		fearPattern: /paga|acconto|anticip/i,
		answerPattern: /down payment|deposit|advance|instal?lment|credit|if you|in return/i,
		handledIt: 'Hai chiesto qualcosa in cambio della dilazione.',
		unresolvedIt: 'Non hai legato la dilazione a una contropartita.',
		answer: ['With a down payment, I can give you more time.', 'Con un acconto posso darvi più tempo.'],
	},
	remoteService: {
		line: [
			'If something goes wrong, you’re a long way from us.',
			'Se qualcosa va storto, siete molto lontani da noi.',
		],
		objectionIt: 'L’assistenza è lontana',
		fearPattern: /assistenza|ricambi|guast|garanzia|qualità/i,
		answerPattern: /warranty|technician|spare|support|hours|train|replace|response/i,
		handledIt: 'Hai spiegato come li assisterete.',
		unresolvedIt: 'Non hai detto chi interviene e in quanto tempo.',
		answer: ['What response time would you need from us?', 'Che tempi di intervento vi servono?'],
	},
	lowUsage: {
		line: [
			'Half my team barely uses what we’re paying for.',
			'Metà del mio team usa a malapena quello che paghiamo.',
		],
		objectionIt: 'Il team usa poco il prodotto',
		answerPattern: /train|onboard|workshop|why|holding/i,
		handledIt: 'Hai affrontato la causa invece di abbassare il prezzo.',
		unresolvedIt: 'Hai proseguito senza chiedere perché lo usano poco.',
		answer: ['What’s holding your team back?', 'Che cosa frena il vostro team?'],
	},
	noBudget: {
		line: [
			'Our budget is frozen until the third quarter.',
			'Il nostro budget è bloccato fino al terzo trimestre.',
		],
		objectionIt: 'Il budget è bloccato fino al terzo trimestre',
		fearPattern: /budget|soldi/i,
		answerPattern: /sav(e|ing)|pilot|instal?lment|invoice|pay|offer/i,
		handledIt: 'Hai reso la spesa più facile da approvare.',
		unresolvedIt: 'Non hai mostrato quanto costa aspettare.',
		answer: [
			'What if we start now and send the first invoice in July?',
			'E se partissimo ora, con la prima fattura a luglio?',
		],
	},
	needsApproval: {
		line: ['I can’t sign anything without our board.', 'Non posso firmare niente senza il consiglio.'],
		objectionIt: 'Serve l’approvazione del consiglio',
		fearPattern: /\bcapo|direzione|consiglio|approva/i,
		answerPattern: /meet|together|present|send|who|need/i,
		handledIt: 'Hai offerto un aiuto concreto per ottenere il sì.',
		unresolvedIt: 'Non hai chiesto chi decide e in base a che cosa.',
		answer: [
			'What will the board need to see to say yes?',
			'Che cosa deve vedere il consiglio per dire di sì?',
		],
	},
	badExperience: {
		line: [
			'Our last supplier promised the same and let us down.',
			'L’ultimo fornitore ci ha promesso le stesse cose e ci ha delusi.',
		],
		objectionIt: 'L’ultimo fornitore li ha delusi',
		answerPattern: /wrong|happen|referen|guarantee|pilot|customers|introduce/i,
		handledIt: 'Hai risposto alla diffidenza con i fatti.',
		unresolvedIt: 'Non hai chiesto che cosa era andato storto.',
		answer: [
			'What went wrong last time, so we can avoid it?',
			'Che cosa è andato storto l’ultima volta, così lo evitiamo?',
		],
	},
	noTime: {
		line: [
			'My team has no time for another project this year.',
			'Quest’anno il mio team non ha tempo per un altro progetto.',
		],
		objectionIt: 'Il team non ha tempo per un altro progetto',
		fearPattern: /tempo|momento/i,
		answerPattern: /hours|weeks|days|set ?up|train|take care|handle/i,
		handledIt: 'Hai chiarito quanto lavoro resta davvero a loro.',
		unresolvedIt: 'Non hai quantificato l’impegno richiesto.',
		answer: [
			'We handle the setup, so we only need two hours from you.',
			'All’avvio pensiamo noi: ci bastano due ore del vostro tempo.',
		],
	},
	longCommitment: {
		line: ['I don’t want to be locked into a long contract.', 'Non voglio legarmi a un contratto lungo.'],
		objectionIt: 'Non vuole un vincolo lungo',
		fearPattern: /vincol|durata/i,
		answerPattern: /exit|cancel|clause|review|trial|pilot|months/i,
		handledIt: 'Hai ridotto il rischio con una via d’uscita.',
		unresolvedIt: 'Hai chiesto un impegno senza offrire garanzie.',
		answer: [
			'Would a review after twelve months make that easier?',
			'Una verifica dopo dodici mesi vi aiuterebbe?',
		],
	},
	generalDoubt: {
		line: ['I have serious doubts about this proposal.', 'Ho seri dubbi su questa proposta.'],
		objectionIt: 'Ha dei dubbi sulla proposta',
		fearPattern: /./,
		answerPattern: /\?|if you|offer|includ/i,
		handledIt: 'Hai risposto con una domanda o una proposta concreta.',
		unresolvedIt: 'Hai proseguito senza chiedere che cosa c’è dietro.',
		answer: ['What would make this work for you?', 'Che cosa servirebbe perché vada bene per voi?'],
	},
};

export function getObjection(englishLine) {
	return (
		Object.values(OBJECTIONS).find(({ line: [template] }) => matchTemplate(template, englishLine)) ??
		OBJECTIONS.generalDoubt
	);
}
