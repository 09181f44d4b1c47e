import { OBJECTIONS } from './objections.js';

const { badExperience, cheaperQuote, longCommitment, lowUsage, needsApproval, noBudget, noTime } = OBJECTIONS;

/** `{industry}` is replaced by the profile's industry. The counterpart says `positionLine` early in the call. */
export const SCENARIOS = {
	negotiation: [
		{
			title: 'Rinnovo con Norvale',
			counterpartName: 'Sam Whitfield',
			counterpartRole: 'Head of Procurement',
			company: 'Norvale',
			situationIt:
				'Norvale, tuo cliente nel settore {industry}, paga 48.000 € all’anno per 200 licenze. Il contratto scade a fine mese. Puoi trattare su durata e formazione.',
			userGoal: 'Rinnova il contratto senza concedere più del 10% di sconto.',
			goalSummary: 'rinnovo con sconto entro il 10%',
			positionLine: 'We’re at two hundred seats, and forty-eight thousand a year has become a problem.',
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
			positionLine: 'The price is fine, but thirty days is a problem. We pay our suppliers at ninety.',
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
			positionLine: 'I read your letter. Nine percent on seventy-five thousand is a real problem for us.',
			objections: [cheaperQuote, longCommitment, noBudget, needsApproval],
		},
	],
	discovery: [
		{
			title: 'Primo contatto',
			counterpartName: 'Alex Lindqvist',
			counterpartRole: 'Operations Manager',
			company: 'Brightmoor',
			situationIt:
				'Brightmoor ha 350 dipendenti in 4 sedi e cerca un fornitore nel settore {industry}. Alex ha chiesto informazioni dal tuo sito e ti concede 10 minuti.',
			userGoal: 'Scopri il problema principale e fissa una demo entro due settimane.',
			goalSummary: 'capire il problema, fissare la demo',
			positionLine: 'We’re only looking around. We have four sites, and each one does things its own way.',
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
			positionLine:
				'Yes, I remember your stand. We grew thirty percent last year, and it’s starting to hurt.',
			objections: [needsApproval, noTime, longCommitment, cheaperQuote],
		},
	],
	objection: [
		{
			title: '«Non c’è budget»',
			counterpartName: 'Morgan Ellery',
			counterpartRole: 'Head of Operations',
			company: 'Calderwick',
			situationIt:
				'Calderwick ha fermato la tua proposta da 36.000 €. Un cliente simile nel settore {industry} ha recuperato la spesa in 8 mesi. Puoi offrire un progetto pilota da 6.000 €.',
			userGoal: 'Scopri il vero motivo del no e ottieni un pilota di tre mesi.',
			goalSummary: 'un pilota di tre mesi',
			positionLine: 'I liked the proposal, but thirty-six thousand is a problem right now.',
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
			positionLine: 'You were late twice in one month. I have the cancellation letter on my desk.',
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
			positionLine: 'I have to cut costs by twelve percent, and you want me to spend forty thousand. Why?',
			objections: [badExperience, noBudget, needsApproval, noTime],
		},
		{
			title: 'Un distributore a Londra',
			counterpartName: 'Riley Sandhu',
			counterpartRole: 'Commercial Director',
			company: 'Oakhurst Trading',
			situationIt:
				'Oakhurst Trading serve 300 clienti britannici nel settore {industry}. In Italia cresci del 25% all’anno e puoi offrire un margine del 30%.',
			userGoal: 'Convinci Riley a proporre la tua offerta a dieci clienti.',
			goalSummary: 'una prova con dieci clienti',
			positionLine: 'We already carry thirteen brands. Why would our customers want another one?',
			objections: [noTime, cheaperQuote, longCommitment, badExperience],
		},
	],
};
