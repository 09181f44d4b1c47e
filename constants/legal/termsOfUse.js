// The call limit is PAID_LIMITS in functions/src/quotas.js.
export function buildTermsOfUse({ providerList, termsUrl }) {
	return {
		title: 'Termini d’uso',
		summary: 'Che cosa offre Sciolto, come funziona l’abbonamento e che cosa chiediamo a te.',
		url: termsUrl,
		sections: [
			{
				icon: 'call',
				title: 'Il servizio',
				paragraphs: [
					'Sciolto ti allena a parlare inglese al lavoro con call, simulazioni, debrief, ripassi e allenamenti rapidi. Non rilascia certificazioni e non offre consulenza legale, commerciale o finanziaria.',
				],
			},
			{
				icon: 'sparkles',
				title: 'Parli con un’intelligenza artificiale',
				paragraphs: [
					`Scenari, risposte, spunti, trascrizioni e debrief sono generati da servizi AI: ${providerList}. Dall’altra parte non c’è una persona.`,
					'L’AI può fraintenderti o sbagliare una correzione: verifica ciò che conta prima di usarlo in una trattativa. Puoi segnalare dall’app un contenuto offensivo o sbagliato.',
				],
			},
			{
				icon: 'star',
				title: 'Abbonamento e prova gratuita',
				paragraphs: [
					'Call, scenari, debrief e ripassi richiedono un abbonamento mensile o annuale, che acquisti su App Store o Google Play al prezzo mostrato prima della conferma.',
					'La prova gratuita di 7 giorni, se lo store te la offre, diventa poi un abbonamento a pagamento. L’abbonamento si rinnova da solo finché non lo disdici nello store: fallo almeno 24 ore prima della scadenza.',
					'Disinstallare l’app, uscire o eliminare i dati non disdice l’abbonamento. Pagamenti e rimborsi sono gestiti dallo store.',
				],
			},
			{
				icon: 'hourglass',
				title: 'Limiti d’uso',
				paragraphs: [
					'Un abbonamento vale per un account alla volta e comprende fino a 30 call al giorno, di 12 minuti al massimo. Anche le altre richieste all’AI hanno un limite giornaliero. I limiti si azzerano a mezzanotte, ora italiana.',
					'Le call richiedono la rete e dipendono da servizi esterni, che a volte possono non essere disponibili.',
				],
			},
			{
				icon: 'key',
				title: 'Il tuo codice di recupero',
				paragraphs: [
					'Il codice di recupero è la sola chiave del tuo account: chi lo conosce può accedere ai tuoi dati. Non ne teniamo una copia, quindi se perdi sia il codice sia il telefono non possiamo ridarti l’accesso.',
				],
			},
			{
				icon: 'hand-left',
				title: 'Uso corretto',
				paragraphs: [
					'Non usare Sciolto per scopi illeciti, per registrare altre persone o per inviare informazioni riservate che non puoi condividere.',
					'Questi termini non limitano i diritti che la legge riconosce ai consumatori.',
				],
			},
		],
	};
}
