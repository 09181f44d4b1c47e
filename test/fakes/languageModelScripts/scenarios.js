import { OBJECTIONS } from './objections.js';

const {
	badExperience,
	cheaperQuote,
	highPrice,
	lateDelivery,
	longCommitment,
	longPayment,
	lowUsage,
	needsApproval,
	noBudget,
	noTime,
	remoteService,
} = OBJECTIONS;

/**
 * `{industry}` is replaced by the profile's industry, and a scenario with a `sector` suits only profiles in it.
 * The counterpart says `positionLine` ([english, italian]) early in the call.
 */
export const SCENARIOS = {
	negotiation: [
		{
			sector: 'goods',
			title: 'Un ordine dalla Germania',
			counterpartName: 'Kim Brandt',
			counterpartRole: 'Head of Purchasing',
			company: 'Rothwerk',
			situationIt:
				'Rothwerk, cliente tedesco nel settore {industry}, tratta una fornitura da 180.000 € con consegna in 10 settimane. Puoi offrire il trasporto e sei mesi di garanzia in più.',
			userGoal: 'Chiudi l’ordine con al massimo il 5% di sconto e almeno il 30% di acconto.',
			goalSummary: 'ordine con sconto entro il 5%',
			terms: [
				{ labelIt: 'Sconto', kind: 'max', target: 3, limit: 5, unit: 'percent' },
				{ labelIt: 'Acconto', kind: 'min', target: 40, limit: 30, unit: 'percent' },
				{ labelIt: 'Consegna', kind: 'min', target: 10, limit: 8, unit: 'weeks' },
			],
			positionLine: [
				'We like the product, but a hundred and eighty thousand is over our budget.',
				'Il prodotto ci piace, ma centottantamila euro superano il nostro budget.',
			],
			objections: [cheaperQuote, lateDelivery, longPayment, remoteService],
		},
		{
			sector: 'software',
			title: 'Rinnovo con Norvale',
			counterpartName: 'Sam Whitfield',
			counterpartRole: 'Head of Procurement',
			company: 'Norvale',
			situationIt:
				'Norvale, tuo cliente nel settore {industry}, paga 48.000 € all’anno per 200 licenze. Il contratto scade a fine mese. Puoi trattare su durata e formazione.',
			userGoal: 'Rinnova il contratto senza concedere più del 10% di sconto.',
			goalSummary: 'rinnovo con sconto entro il 10%',
			terms: [
				{ labelIt: 'Sconto', kind: 'max', target: 5, limit: 10, unit: 'percent' },
				{ labelIt: 'Durata', kind: 'min', target: 36, limit: 24, unit: 'months' },
				{ labelIt: 'Pagamento', kind: 'max', target: 30, limit: 60, unit: 'days' },
			],
			positionLine: [
				'We’re at two hundred seats, and forty-eight thousand a year has become a problem.',
				'Siamo a duecento licenze, e quarantottomila all’anno sono diventati un problema.',
			],
			objections: [cheaperQuote, lowUsage, longCommitment, needsApproval],
		},
		{
			title: 'Pagamento a 90 giorni',
			counterpartName: 'Robin Achterberg',
			counterpartRole: 'Finance Director',
			company: 'Keldmark',
			situationIt:
				'Keldmark sta per firmare un ordine da 120.000 €, il tuo più grande nel settore {industry}, ma vuole pagare a 90 giorni invece che a 30. Puoi offrire il 2% di sconto per un anticipo.',
			userGoal: 'Chiudi l’ordine con un pagamento entro 60 giorni.',
			goalSummary: 'pagamento entro 60 giorni',
			terms: [
				{ labelIt: 'Pagamento', kind: 'max', target: 45, limit: 60, unit: 'days' },
				{ labelIt: 'Sconto', kind: 'max', target: 0, limit: 2, unit: 'percent' },
			],
			positionLine: [
				'The price is fine, but thirty days is a problem. We pay our suppliers at ninety.',
				'Il prezzo va bene, ma trenta giorni sono un problema. Noi paghiamo i fornitori a novanta.',
			],
			objections: [noBudget, cheaperQuote, needsApproval, badExperience],
		},
		{
			title: 'Aumento del listino',
			counterpartName: 'Jamie Okafor',
			counterpartRole: 'Category Manager',
			company: 'Thornbeck',
			situationIt:
				'Nel settore {industry} i costi sono saliti e hai annunciato un aumento del 9%. Thornbeck spende con te 75.000 € all’anno. Puoi bloccare il nuovo prezzo per 24 mesi.',
			userGoal: 'Fai accettare un aumento di almeno il 6%.',
			goalSummary: 'aumento di almeno il 6%',
			terms: [
				{ labelIt: 'Aumento', kind: 'min', target: 8, limit: 6, unit: 'percent' },
				{ labelIt: 'Durata', kind: 'max', target: 12, limit: 24, unit: 'months' },
			],
			positionLine: [
				'I read your letter. Nine percent on seventy-five thousand is a real problem for us.',
				'Ho letto la vostra lettera. Il 9% su settantacinquemila per noi è un problema serio.',
			],
			objections: [cheaperQuote, longCommitment, noBudget, needsApproval],
		},
	],
	discovery: [
		{
			sector: 'goods',
			title: 'Un importatore olandese',
			counterpartName: 'Sasha Verhoeven',
			counterpartRole: 'Supply Chain Manager',
			company: 'Veldhaven Import',
			situationIt:
				'Veldhaven Import compra 20 container all’anno nel settore {industry} e ti ha chiesto il listino. Non sai perché stia cercando un altro fornitore.',
			userGoal: 'Scopri che cosa non va con il fornitore attuale e ottieni un secondo incontro.',
			goalSummary: 'capire il problema, risentirsi',
			positionLine: [
				'We already have a supplier. I only asked for your prices to compare.',
				'Un fornitore ce l’abbiamo già. Ho chiesto i vostri prezzi solo per fare un confronto.',
			],
			objections: [lateDelivery, badExperience, needsApproval, highPrice],
		},
		{
			title: 'Primo contatto',
			counterpartName: 'Alex Lindqvist',
			counterpartRole: 'Operations Manager',
			company: 'Brightmoor',
			situationIt:
				'Brightmoor ha 350 dipendenti in 4 sedi e cerca un fornitore nel settore {industry}. Alex ha chiesto informazioni dal tuo sito e ti concede 10 minuti.',
			userGoal: 'Scopri il problema principale e fissa una demo entro due settimane.',
			goalSummary: 'capire il problema, fissare la demo',
			positionLine: [
				'We’re only looking around. We have four sites, and each one does things its own way.',
				'Ci stiamo solo guardando intorno. Abbiamo quattro sedi, e ognuna fa a modo suo.',
			],
			objections: [noTime, badExperience, needsApproval, noBudget],
		},
		{
			title: 'Dopo la fiera',
			counterpartName: 'Casey Brennan',
			counterpartRole: 'Managing Director',
			company: 'Ashgrove Partners',
			situationIt:
				'Hai conosciuto Casey a una fiera del settore {industry}. Ashgrove Partners è cresciuta del 30% in un anno e il contratto con il fornitore attuale scade tra 6 mesi.',
			userGoal: 'Scopri chi decide e con che budget, poi ottieni un secondo incontro.',
			goalSummary: 'ottenere un secondo incontro',
			positionLine: [
				'Yes, I remember your stand. We grew thirty percent last year, and it’s starting to hurt.',
				'Sì, ricordo il vostro stand. L’anno scorso siamo cresciuti del 30%, e comincia a pesare.',
			],
			objections: [needsApproval, noTime, longCommitment, cheaperQuote],
		},
	],
	objection: [
		{
			sector: 'goods',
			title: 'Merce arrivata danneggiata',
			counterpartName: 'Dominique Laurent',
			counterpartRole: 'Plant Manager',
			company: 'Montclair Industries',
			situationIt:
				'Montclair Industries, cliente nel settore {industry}, ha ricevuto 2 bancali danneggiati su 12 e ha sospeso un ordine da 90.000 €. Hai cambiato imballo e puoi sostituire la merce in 5 giorni.',
			userGoal: 'Fai confermare l’ordine sospeso, senza sconti.',
			goalSummary: 'ordine confermato senza sconti',
			positionLine: [
				'Two pallets arrived damaged, and we lost a day of work. The next order is on hold.',
				'Due bancali sono arrivati danneggiati e abbiamo perso un giorno di lavoro. Il prossimo ordine è sospeso.',
			],
			objections: [remoteService, lateDelivery, cheaperQuote, needsApproval],
		},
		{
			title: '«Non c’è budget»',
			counterpartName: 'Morgan Ellery',
			counterpartRole: 'Head of Operations',
			company: 'Calderwick',
			situationIt:
				'Calderwick ha fermato la tua proposta da 36.000 €. Un cliente simile nel settore {industry} ha recuperato la spesa in 8 mesi. Puoi offrire un progetto pilota da 6.000 €.',
			userGoal: 'Scopri il vero motivo del no e ottieni un test di tre mesi.',
			goalSummary: 'un test di tre mesi',
			positionLine: [
				'I liked the proposal, but thirty-six thousand is a problem right now.',
				'La proposta mi è piaciuta, ma in questo momento trentaseimila sono un problema.',
			],
			objections: [noBudget, badExperience, noTime, needsApproval],
		},
		{
			title: 'Un cliente vuole disdire',
			counterpartName: 'Taylor Novak',
			counterpartRole: 'General Manager',
			company: 'Westerlane',
			situationIt:
				'Westerlane vale 60.000 € all’anno e, dopo 2 ritardi in un mese, valuta altri fornitori nel settore {industry}. Puoi offrire un referente dedicato e risposte entro 4 ore.',
			userGoal: 'Convinci Taylor a restare per altri sei mesi, senza sconti.',
			goalSummary: 'altri sei mesi senza sconti',
			positionLine: [
				'You were late twice in one month. I have the cancellation letter on my desk.',
				'Siete stati in ritardo due volte in un mese. Ho la lettera di disdetta sulla scrivania.',
			],
			objections: [cheaperQuote, lowUsage, badExperience, longCommitment],
		},
	],
	pitch: [
		{
			title: 'Pitch al CFO',
			counterpartName: 'Jordan Mercer',
			counterpartRole: 'Chief Financial Officer',
			company: 'Halden Group',
			situationIt:
				'Halden Group deve tagliare i costi del 12%. La tua offerta costa 40.000 € all’anno e ne ha fatti risparmiare 110.000 a un cliente nel settore {industry}. Jordan ti concede 5 minuti.',
			userGoal: 'Ottieni un incontro con il comitato investimenti entro fine mese.',
			goalSummary: 'un incontro con il comitato',
			positionLine: [
				'I have to cut costs by twelve percent, and you want me to spend forty thousand. Why?',
				'Devo tagliare i costi del 12%, e tu vuoi farmi spendere quarantamila euro. Perché?',
			],
			objections: [badExperience, noBudget, needsApproval, noTime],
		},
		{
			sector: 'goods',
			title: 'Un distributore a Londra',
			counterpartName: 'Riley Sandhu',
			counterpartRole: 'Commercial Director',
			company: 'Oakhurst Trading',
			situationIt:
				'Oakhurst Trading serve 300 clienti britannici nel settore {industry}. In Italia cresci del 25% all’anno e puoi offrire un margine del 30%.',
			userGoal: 'Convinci Riley a proporre la tua offerta a dieci clienti.',
			goalSummary: 'un test con dieci clienti',
			positionLine: [
				'We already carry thirteen brands. Why would our customers want another one?',
				'Trattiamo già tredici marchi. Perché i nostri clienti dovrebbero volerne un altro?',
			],
			objections: [noTime, cheaperQuote, longCommitment, badExperience],
		},
	],
};

/** What to find out or get across outside a negotiation. A learner line that matches `pattern` meets the term. */
export const TALKING_POINTS = [
	{
		callType: 'discovery',
		labelIt: 'Problema',
		kind: 'findOut',
		detailIt: 'Che cosa non funziona oggi.',
		pattern: /(problem|challenge|wrong|today|walk me)[^.]*\?/i,
	},
	{
		callType: 'discovery',
		labelIt: 'Costo',
		kind: 'findOut',
		detailIt: 'Quanto costa, in tempo o in denaro.',
		pattern: /how (much|many|often)|cost[^.]*\?/i,
	},
	{
		callType: 'discovery',
		labelIt: 'Chi decide',
		kind: 'findOut',
		detailIt: 'Chi deve dire di sì.',
		pattern: /\bwho\b[^.]*\?/i,
	},
	{
		callType: 'objection',
		labelIt: 'Vero motivo',
		kind: 'findOut',
		detailIt: 'Che cosa c’è dietro il no.',
		pattern: /\b(why|what|explain)\b[^.]*\?/i,
	},
	{
		callType: 'objection',
		labelIt: 'Rischio',
		kind: 'getAcross',
		detailIt: 'C’è un modo per rischiare poco.',
		pattern: /pilot|trial|guarantee|replace|risk|dedicated/i,
	},
	{
		callType: 'pitch',
		labelIt: 'Vantaggio',
		kind: 'getAcross',
		detailIt: 'Che cosa ci guadagnano, in cifre.',
		pattern: /sav(e|ing)|margin|reduc|lower|grow/i,
	},
	{
		callType: 'pitch',
		labelIt: 'Referenza',
		kind: 'getAcross',
		detailIt: 'Chi l’ha già fatto, e con che risultato.',
		pattern: /customer|client|compan(y|ies) like|work with/i,
	},
	{
		callType: 'pitch',
		labelIt: 'Priorità',
		kind: 'findOut',
		detailIt: 'Che cosa conta di più per loro.',
		pattern: /priorit|matters|(important|need)[^.]*\?/i,
	},
];
