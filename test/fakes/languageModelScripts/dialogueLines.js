// A line is [english, italian], with the same number of sentences in each language.

export const COMMON_LINES = {
	greeting: ['Hello, {value} speaking.', 'Pronto, sono {value}.'],
	position: [
		'I’ve looked at your proposal, and I’m not convinced yet.',
		'Ho visto la vostra proposta e non mi convince ancora.',
	],
	pricePosition: [
		'I’ve looked at your proposal, and {value} is a lot of money.',
		'Ho visto la vostra proposta e {value} sono tanti soldi.',
	],
	readBack: ['So that’s {value}.', 'Quindi {value}.'],
	interruption: [
		'Sorry, let me stop you there. What’s the main point?',
		'Scusa, ti fermo un attimo. Qual è il punto?',
	],
	wrapUp: [
		'I have another meeting in a minute. Send me a summary and I’ll get back to you.',
		'Tra un minuto ho un’altra riunione. Mandami un riepilogo e ti faccio sapere.',
	],
	refusal: [
		'I’m sorry, but as things stand the answer is no.',
		'Mi dispiace, ma così come stanno le cose la risposta è no.',
	],
	repetition: ['Of course.', 'Certo.'],
	noItalian: [
		'Sorry, I don’t speak Italian. Could you say that in English?',
		'Scusa, non parlo italiano. Puoi dirlo in inglese?',
	],
	goodbye: ['Thanks for the call. Goodbye.', 'Grazie della chiamata. Arrivederci.'],
};

/** By false friend. */
export const LITERAL_REPLIES = {
	eventually: ['Eventually? So not now?', 'Prima o poi? Quindi non adesso?'],
	convenient: [
		'Convenient? I need it to be cheaper, not handier.',
		'Comodo? Mi serve che costi meno, non che sia più pratico.',
	],
	control: [
		'Control? So it’s out of control at the moment?',
		'Tenere sotto controllo? Quindi adesso è fuori controllo?',
	],
	society: ['Society? Is that some kind of club?', 'Associazione? È una specie di circolo?'],
	pretend: ['Pretend? Nobody is pretending here.', 'Fingere? Qui nessuno sta fingendo.'],
};

export const OBJECTION_OPENINGS = [
	['I’ll be honest with you.', 'Te lo dico con franchezza.'],
	['There’s something else.', 'C’è un’altra cosa.'],
	['Here’s my other worry.', 'Ho un altro dubbio.'],
	['One last thing.', 'Un’ultima cosa.'],
];

export const TACTICS = [
	{
		minDifficulty: 5,
		line: [
			'I need your final answer by Friday, or we go elsewhere. Can you do that?',
			'Mi serve la risposta definitiva entro venerdì, altrimenti andiamo altrove. Ce la fai?',
		],
	},
	{
		minDifficulty: 7,
		line: [
			'My director will never approve this as it stands. What else can you do?',
			'Così com’è, la direzione non lo approverà mai. Che altro puoi fare?',
		],
	},
	{
		minDifficulty: 8,
		line: [
			'We’re nearly there. You’ll add a year of free support, won’t you?',
			'Ci siamo quasi. Ci aggiungi un anno di assistenza gratuita, vero?',
		],
	},
];

export const REFUSAL_LINES = [
	[
		'I told you what worries me, and I didn’t get an answer.',
		'Ti ho detto che cosa mi preoccupa, e non ho avuto risposta.',
	],
	['Perhaps we can look at it again next quarter.', 'Magari possiamo riparlarne il prossimo trimestre.'],
	['For now, we’ll keep talking to other suppliers.', 'Per ora continueremo a sentire altri fornitori.'],
	[
		'My answer hasn’t changed. Send me a better proposal.',
		'La mia risposta non cambia. Mandami una proposta migliore.',
	],
];

export const CLOSING_LINES = [
	['And how soon could you start?', 'E quando potreste iniziare?'],
	['Who would be our contact on your side?', 'Chi sarebbe il nostro referente da voi?'],
	['When do you need my final answer?', 'Entro quando ti serve la mia risposta definitiva?'],
	[
		'Put that in writing for me, please. Is there anything else?',
		'Mettimelo per iscritto, per favore. C’è altro?',
	],
];

/** `followUps` are parallel to the objections. A hint is [opening, rest]. */
export const DIALOGUES = {
	discovery: {
		followUps: [
			[
				'We lose about two days a week fixing things by hand. How much work would this be for us?',
				'Perdiamo circa due giorni a settimana a sistemare le cose a mano. Quanto lavoro sarebbe per noi?',
			],
			[
				'Our last project took nine months and we never finished. How are you different?',
				'L’ultimo progetto è durato nove mesi e non l’abbiamo mai finito. In che cosa siete diversi?',
			],
			[
				'We’d want something in place by September. Is that realistic?',
				'Vorremmo essere pronti entro settembre. È realistico?',
			],
			[
				'I can’t give you a figure yet. What do companies like ours usually spend?',
				'Non posso ancora darti una cifra. Quanto spendono di solito le aziende come la nostra?',
			],
		],
		agreement: [
			'All right, this is worth a second conversation. What do you suggest?',
			'Va bene, vale la pena di risentirci. Che cosa proponi?',
		],
		hints: [
			['Could you walk me through how', 'you handle this today?'],
			['What happens today when', 'something goes wrong?'],
			['Who else would be involved in', 'the decision?'],
		],
	},
	negotiation: {
		followUps: [
			[
				'I need a number I can take upstairs. What can you do for us?',
				'Mi serve una cifra da portare in direzione. Che cosa puoi fare per noi?',
			],
			[
				'That’s a lot to commit to. Why should we sign with you?',
				'È un impegno notevole. Perché dovremmo firmare con voi?',
			],
			['If I move on that, what do I get in return?', 'Se cedo su questo, che cosa ottengo in cambio?'],
			[
				'We’re still some way apart. Is that your best offer?',
				'Siamo ancora distanti. È la tua offerta migliore?',
			],
		],
		agreement: [
			'All right, I can work with that. What’s the next step?',
			'Va bene, così ci posso stare. Qual è il prossimo passo?',
		],
		hints: [
			['Before we talk about price, could you', 'tell me what matters most to you?'],
			['If we could extend the contract, would you', 'be ready to sign this month?'],
			['What I can offer in return is', 'training for your team, included in the price.'],
		],
	},
	objection: {
		followUps: [
			[
				'Doing nothing costs me nothing. Why should I change my mind?',
				'Non fare niente non mi costa niente. Perché dovrei cambiare idea?',
			],
			['I’ve heard that before. Can you prove it?', 'L’ho già sentito dire. Puoi dimostrarlo?'],
			['And if it doesn’t work, who takes the risk?', 'E se non funziona, chi si prende il rischio?'],
			[
				'I’m the one who has to defend this. What do I tell them?',
				'Tocca a me difendere questa scelta. Che cosa racconto agli altri?',
			],
		],
		agreement: [
			'Fine, I’m willing to give it a try. How would we start?',
			'D’accordo, facciamo un tentativo. Da dove si parte?',
		],
		hints: [
			['I understand. Can I ask what', 'worries you most?'],
			['What would you need to see to', 'feel comfortable with this?'],
			['One way to reduce the risk is', 'to start with a small pilot.'],
		],
	},
	pitch: {
		followUps: [
			[
				'Skip the features. What changes for us in the first year?',
				'Lascia stare le caratteristiche. Che cosa cambia per noi nel primo anno?',
			],
			[
				'Who else has done this, and what did they get out of it?',
				'Chi altro l’ha fatto, e che cosa ci ha guadagnato?',
			],
			['Why now, and not next year?', 'Perché adesso e non l’anno prossimo?'],
			[
				'Give me one reason to choose you over the others.',
				'Dammi un motivo per scegliere voi e non gli altri.',
			],
		],
		agreement: [
			'Okay, you have my attention. What do you need from me?',
			'Bene, mi interessa. Che cosa ti serve da me?',
		],
		hints: [
			['What this means for you is', 'lower costs from the first year.'],
			['A company like yours managed to', 'save money within a few months.'],
			['As a next step, I suggest', 'a meeting with your team next week.'],
		],
	},
};
