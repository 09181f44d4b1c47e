// Each sentence describes what the code does. Update it with any change to what is stored or sent, and see
// AI_CONSENT_VERSION in src/domain/profile/profile.js.
export function buildPrivacyNotice({ providerList, privacyUrl }) {
	return {
		title: 'Informativa sulla privacy',
		summary:
			'Non ti chiediamo nome, e-mail o numero di telefono. Nell’app non ci sono pubblicità né strumenti di tracciamento.',
		url: privacyUrl,
		sections: [
			{
				icon: 'person',
				title: 'Il tuo account',
				paragraphs: [
					'I tuoi dati sono legati a un identificativo ricavato dal codice di recupero casuale creato dal telefono. Restano dati personali: quello che dici o scrivi può far capire chi sei. Per allenarti non servono i nomi veri di persone o aziende.',
				],
			},
			{
				icon: 'phone-portrait',
				title: 'Che cosa resta sul telefono',
				paragraphs: [
					'Profilo, call, trascrizioni, debrief, errori, ripassi, allenamenti e le call vere che prepari sono salvati sul telefono.',
					'Le registrazioni della tua voce restano sul telefono per le ultime 10 call, così puoi riascoltarti. Il backup di un iPhone può includerle.',
				],
			},
			{
				icon: 'sparkles',
				title: 'Che cosa ricevono i servizi AI',
				paragraphs: [
					`Solo con il tuo consenso, il nostro server invia dati a questi fornitori: ${providerList}.`,
					'L’audio delle tue risposte, in call, ripassi e allenamenti, serve a trascriverle. Trascrizioni, tempi di risposta, scenari, settore, ruolo, che cosa vendi e a chi, livello, punti deboli, frasi da ripassare e descrizioni delle call che prepari servono a creare scenari, risposte e debrief.',
					'Il testo delle tue risposte in ripassi e allenamenti serve a valutarle. Le parole che cerchi e le frasi che fai tradurre sono inviate insieme al contesto della call, per tradurle.',
					'I fornitori non ricevono l’identificativo del tuo account. Per quanto tempo conservano i dati dipende dalle loro condizioni.',
				],
			},
			{
				icon: 'cloud',
				title: 'Che cosa conserviamo sul server',
				paragraphs: [
					'Usiamo Firebase, un servizio di Google. Sul server non conserviamo l’audio.',
					'Dal primo abbonamento, prova gratuita inclusa, conserviamo un backup dei dati del telefono, con le trascrizioni e senza le registrazioni, perché tu possa recuperarli. Conserviamo anche gli scenari e i debrief generati, le tue segnalazioni, lo stato dell’abbonamento e il riferimento dell’acquisto. Restano finché non li elimini.',
					'Verifichiamo l’acquisto con Apple o Google e non vediamo i tuoi dati di pagamento. I log tecnici possono contenere l’indirizzo IP, ma non audio, trascrizioni o il codice di recupero.',
				],
			},
			{
				icon: 'construct',
				title: 'Quando l’app ha un problema',
				paragraphs: [
					'Per poterlo risolvere, l’app invia al nostro server il tipo di errore tecnico, il punto del programma in cui è avvenuto, la versione dell’app e se usi iOS o Android. Non invia mai quello che hai detto o scritto. Questi dati restano nei log tecnici e non vanno ai fornitori AI.',
				],
			},
			{
				icon: 'volume-high',
				title: 'Voce e promemoria',
				paragraphs: [
					'L’interlocutore parla con la sintesi vocale del telefono. Su Android, se la voce scelta non è scaricata, il motore vocale può elaborare le frasi in rete. I promemoria sono programmati sul telefono.',
				],
			},
			{
				icon: 'options',
				title: 'Le tue scelte',
				paragraphs: [
					'Da Impostazioni › Privacy e dati puoi esportare i tuoi dati e revocare il consenso all’AI. Dopo la revoca ai fornitori non inviamo più nulla.',
					'«Elimina tutti i dati» cancella l’account e i suoi dati dal server e da questo telefono. Restano, senza il tuo identificativo, i conteggi d’uso dell’abbonamento, che scadono dopo 48 ore, e l’indicazione che un acquisto Google Play è stato sostituito da un altro. I log tecnici scadono da soli.',
				],
			},
			{
				icon: 'shield-checkmark',
				title: 'I tuoi diritti',
				paragraphs: [
					'Puoi chiedere accesso, rettifica, cancellazione, limitazione e portabilità dei tuoi dati, opporti al trattamento e presentare reclamo al Garante per la protezione dei dati personali. Titolare del trattamento e contatti sono nella versione completa.',
				],
			},
		],
	};
}
