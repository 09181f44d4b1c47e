/** Errors typical of Italian speakers. functions/src/prompts/mistakePatterns.js describes the same ids to the model. */
export const MISTAKE_PATTERNS = {
	verbPreposition: {
		label: 'Preposizioni',
		title: 'Preposizioni dopo il verbo',
		lesson:
			'Il verbo inglese spesso non vuole la stessa preposizione di quello italiano: «depend on», «listen to», «wait for». Imparali in coppia, come se fossero una parola sola.',
		category: 'grammar',
	},
	adjectivePreposition: {
		label: 'Aggettivi',
		title: 'Preposizioni dopo l’aggettivo',
		lesson:
			'Ogni aggettivo ha la sua preposizione, e tradurla dall’italiano porta fuori strada. In una call servono soprattutto «interested in», «responsible for» e «satisfied with».',
		category: 'grammar',
	},
	timePreposition: {
		label: 'Date e scadenze',
		title: 'Date e scadenze',
		lesson:
			'Una scadenza vuole «by» («by Friday»), mentre «until» indica qualcosa che dura fino a quel momento. I giorni vogliono «on», i mesi «in» e gli orari «at».',
		category: 'grammar',
	},
	forSince: {
		label: '«For» e «since»',
		title: 'Da quanto tempo: «for» e «since»',
		lesson:
			'Per ciò che dura ancora non basta il presente: si dice «we have been here». Poi usa «for» con una durata («for five years») e «since» con una data («since 2019»).',
		category: 'grammar',
	},
	pastSimple: {
		label: 'Passato',
		title: 'Il passato con una data',
		lesson:
			'Se dici quando è successo, in inglese il passato va senza «have». «L’ho mandato ieri» diventa «I sent it yesterday».',
		category: 'grammar',
	},
	futureWill: {
		label: 'Futuro',
		title: 'Le promesse vanno al futuro',
		lesson:
			'In italiano prometti al presente: «te lo mando domani». In inglese serve «will»: «I’ll send it tomorrow».',
		category: 'grammar',
	},
	conditional: {
		label: 'Frasi con «if»',
		title: 'Le condizioni con «if»',
		lesson:
			'Quando poni una condizione, dopo «if» non vanno né «will» né «would». Stanno nell’altra metà della frase: «If you sign today, we’ll deliver in May».',
		category: 'grammar',
	},
	uncountableNoun: {
		label: 'Senza plurale',
		title: 'Nomi senza plurale',
		lesson:
			'«Information», «advice», «feedback» ed «equipment» non hanno il plurale e non vogliono «a». Per indicare una quantità usa «some» oppure «a piece of».',
		category: 'grammar',
	},
	beOrHave: {
		label: 'Essere e avere',
		title: 'Frasi con essere e avere',
		lesson:
			'Le espressioni con essere e avere non si traducono parola per parola. «Sono d’accordo» è «I agree», «hai ragione» è «you’re right».',
		category: 'grammar',
	},
	indirectObject: {
		label: '«Explain»',
		title: 'Spiegare qualcosa a qualcuno',
		lesson:
			'Dopo «explain», «describe» e «propose» viene la cosa, non la persona. La persona si omette, oppure va in fondo con «to»: «explain it to me».',
		category: 'grammar',
	},
	verbPattern: {
		label: '«To» o «-ing»',
		title: 'Un verbo dopo l’altro',
		lesson:
			'L’infinito italiano non diventa sempre «to» più il verbo. Si dice «I suggest you wait», «before signing» e «I look forward to hearing from you».',
		category: 'grammar',
	},
	modalVerb: {
		label: '«Can» e «must»',
		title: 'Dopo «can», «must» e «should»',
		lesson:
			'Dopo «can», «must» e «should» il verbo va senza «to». Si dice «we can deliver», e la forma non cambia con la persona.',
		category: 'grammar',
	},
	article: {
		label: 'Articoli',
		title: 'Articoli in più e in meno',
		lesson:
			'«Next week» e «last year» non vogliono «the», e nemmeno le percentuali. Le professioni invece vogliono l’articolo: «I’m an engineer».',
		category: 'grammar',
	},
	thirdPerson: {
		label: 'Terza persona',
		title: 'La «s» della terza persona',
		lesson:
			'Al presente, con «he», «she» e «it» il verbo prende la «s»: «it depends». In domande e negazioni la «s» passa a «does»: «it doesn’t work».',
		category: 'grammar',
	},
	plural: {
		label: 'Plurali',
		title: 'Singolare o plurale',
		lesson:
			'Gli aggettivi non vanno mai al plurale: «other suppliers», «a two-year contract». «People» invece è già plurale: «people are».',
		category: 'grammar',
	},
	comparative: {
		label: 'Confronti',
		title: 'Fare un confronto',
		lesson:
			'Gli aggettivi brevi prendono «-er» al posto di «more»: «cheaper», «faster». Il secondo termine del confronto vuole «than».',
		category: 'grammar',
	},
	falseFriend: {
		label: 'Falsi amici',
		title: 'Falsi amici',
		lesson:
			'Sembrano parole italiane, ma dicono altro: «actually» è «in realtà», «eventually» è «alla fine», «convenient» è «comodo». Chi ti ascolta le prende alla lettera, senza accorgersi dell’errore.',
		category: 'vocabulary',
	},
	makeOrDo: {
		label: 'Fare',
		title: 'I tanti modi di dire «fare»',
		lesson:
			'«Fare» non è sempre «make»: il verbo dipende dal nome che segue. Si dice «ask a question», «give a discount», «have a meeting» e «do business».',
		category: 'vocabulary',
	},
	literalTranslation: {
		label: 'Alla lettera',
		title: 'Espressioni tradotte alla lettera',
		lesson:
			'Molte espressioni di lavoro, tradotte parola per parola, in inglese non esistono. «Rispettare una scadenza» è «meet a deadline», «secondo me» è «in my opinion».',
		category: 'vocabulary',
	},
	sayOrTell: {
		label: '«Say» e «tell»',
		title: 'Dire: «say» o «tell»',
		lesson:
			'«Tell» vuole subito la persona: «tell me the price». «Say» vuole subito la cosa detta: «he said that it’s fine».',
		category: 'vocabulary',
	},
	numberWord: {
		label: 'Cifre',
		title: 'Dire le cifre',
		lesson:
			'Dopo un numero, «hundred», «thousand» e «million» restano al singolare: «two million euros». La virgola dei decimali si legge «point» e un miliardo è «a billion».',
		category: 'vocabulary',
	},
	italianWord: {
		label: 'In italiano',
		title: 'Parole rimaste in italiano',
		lesson:
			'Quando ti manca una parola, dirla in italiano ferma la conversazione. Spiegala con parole semplici: «the money you pay first» basta per far capire «acconto».',
		category: 'vocabulary',
	},
	bluntRequest: {
		label: 'Richieste',
		title: 'Richieste che sembrano ordini',
		lesson:
			'«You must» e «I want» suonano molto più duri di «dovete» e «voglio». A un cliente si chiede con «could you» o «I’d like».',
		category: 'register',
	},
	bluntDisagreement: {
		label: 'Dire di no',
		title: 'Un no troppo secco',
		lesson:
			'«You are wrong» e «it’s impossible» bloccano la trattativa. Di’ la stessa cosa con un altro tono: «I see it differently», «I’m afraid we can’t do that».',
		category: 'register',
	},
	overFormal: {
		label: 'Troppo formale',
		title: 'Formule da lettera',
		lesson:
			'Le formule di cortesia italiane, dette al telefono in inglese, suonano antiquate. Al posto di «I remain at your disposal» basta «let me know if you need anything».',
		category: 'register',
	},
	thSound: {
		label: 'Suono «th»',
		title: 'Il suono «th»',
		lesson:
			'Senza il «th», «three» diventa «tree» e «think» diventa «sink». Metti la punta della lingua tra i denti e soffia.',
		category: 'pronunciation',
	},
	vowelLength: {
		label: 'Vocali',
		title: 'Vocali lunghe e brevi',
		lesson:
			'«Ship» e «sheep», «live» e «leave» si distinguono solo per la vocale. Quella breve è rilassata, a metà strada tra la nostra «i» e la nostra «e».',
		category: 'pronunciation',
	},
	initialH: {
		label: '«H» iniziale',
		title: 'La «h» iniziale',
		lesson:
			'In inglese la «h» si sente: senza, «high» diventa «eye» e «hold» diventa «old». Basta un soffio, come per appannare un vetro.',
		category: 'pronunciation',
	},
	missingSubject: {
		label: 'Soggetto',
		title: 'Il soggetto sottinteso',
		lesson:
			'In inglese il soggetto va sempre detto, anche quando non indica nessuno. «È importante» diventa «it’s important».',
		category: 'structure',
	},
	wordOrder: {
		label: 'Ordine',
		title: 'L’ordine delle parole',
		lesson:
			'Tra il verbo e il suo oggetto non si mette niente. «Mi piace molto l’idea» diventa «I really like the idea».',
		category: 'structure',
	},
	directQuestion: {
		label: 'Domande',
		title: 'Costruire una domanda',
		lesson:
			'In inglese l’intonazione non basta a fare una domanda. Prima del soggetto serve «do», «does» o un altro ausiliare: «What do you think?».',
		category: 'structure',
	},
	indirectQuestion: {
		label: 'Domande indirette',
		title: 'Le domande indirette',
		lesson:
			'Dopo «can you tell me» l’ordine torna quello normale, con il soggetto prima del verbo. Si dice «Can you tell me what the price is?».',
		category: 'structure',
	},
	doubleNegative: {
		label: 'Negazioni',
		title: 'La doppia negazione',
		lesson:
			'In inglese si nega una volta sola. Dopo «not» usa «anything» e «anyone»: «we can’t do anything».',
		category: 'structure',
	},
};
