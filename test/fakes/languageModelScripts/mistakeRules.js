/**
 * Rules by pattern id, most harmful first, as [pattern, replacement, intentIt, explanationIt]. `intentIt` is the
 * meaning of the matched words, and `explanationIt` defaults to the lesson of the pattern. A rule matches only
 * in a context in which the words are unlikely to be correct English.
 */
export const MISTAKE_RULES = {
	falseFriend: [
		[
			/\b(we|I) (can|could) eventually (give|offer|add|include|send)\b/i,
			'$1 $2 possibly $3',
			'Possiamo eventualmente…',
			'«Eventually» vuol dire «alla fine», non «eventualmente».',
		],
		[
			/^actually (we|I|our \w+) (works?|ha(?:s|ve)(?! already| \w+ed\b)|use|(?:is|are|am)(?= \w+ing\b)|produce|sell)\b/i,
			'currently $1 $2',
			'Attualmente…',
			'«Actually» vuol dire «in realtà». «Attualmente» si dice «currently».',
		],
		[
			/\beventually(,? (?:we|I|you) (?:can|could))\b/i,
			'if necessary$1',
			'Eventualmente possiamo…',
			'«Eventually» vuol dire «alla fine», non «eventualmente».',
		],
		[
			/\b((?:price|offer|quote|rate|proposal)s? (?:is|are) (?:\w+ )?)convenient\b/i,
			'$1competitive',
			'Il prezzo è conveniente.',
			'«Convenient» vuol dire «comodo».',
		],
		[
			/\bconvenient (price|offer|quote|rate)(s?)\b/i,
			'competitive $1$2',
			'Un prezzo conveniente',
			'«Convenient» vuol dire «comodo».',
		],
		[
			/\b(must|(?:have|need) to|will|ll|let me) control(?=[.?!]?$| (?:with|if|and (?:call|tell|let|send)|(?:the|y?our|my) (?:\w+ )?(?:calendar|date|stock|figures|numbers|order|invoice|contract|availability|list|\w+ with my))\b)/i,
			'$1 check',
			'Controllare, verificare',
			'«Control» vuol dire «comandare». «Controllare» si dice «check».',
		],
		[
			/\b(my|y?our|we are an?(?: \w+)?) society\b/i,
			'$1 company',
			'La nostra società',
			'«Society» è la società in cui viviamo. Un’azienda è una «company».',
		],
		[
			/\bpretend(s?) (an? (?:\w+ )?(?:discount|refund|price)|too much|payment|\w+ percent|\d+)\b/i,
			'demand$1 $2',
			'Pretendere',
			'«Pretend» vuol dire «fingere».',
		],
	],
	numberWord: [
		[
			/\b(two|three|four|five|six|seven|eight|nine|ten|\w+ty|\d+) (hundred|thousand|million)s(?: of)?\b/i,
			'$1 $2',
			'Una cifra in migliaia o in milioni',
		],
		[
			/\b(zero|one|two|three|four|five|six|seven|eight|nine|\d+) comma (\w+)/i,
			'$1 point $2',
			'Una cifra con la virgola',
		],
	],
	bluntRequest: [
		[
			/(?:\byou must|^you have to)(?= (?:decide|pay|sign|send|give|accept|confirm|order)\b)/i,
			'it would help if you could',
			'Sarebbe utile se poteste…',
			'«You must» suona come un ordine. A un cliente si chiede con il condizionale.',
		],
		[/^I want (an?|the|your) (\w+)(?=(?: \w+){0,2}[.!]?$)/i, 'I would like $1 $2', 'Vorrei…'],
	],
	bluntDisagreement: [[/^you(?: are|['’]re) wrong\b/i, 'I see it differently', 'La vedo diversamente.']],
	verbPreposition: [
		[
			/\b(it )?(depends?) (?:of|from|by)\b(?! course)/i,
			'$1$2 on',
			'Dipende da…',
			'«Dipendere da» vuole sempre «on».',
		],
		[
			/\b(discuss(?:ed|ing)?) about (?=the|it|this|that|y?our|price|deliver|pay|money)(\w+)/i,
			'$1 $2',
			'Discutere di…',
			'«Discuss» non vuole la preposizione.',
		],
		[
			/\b(wait(?:ing)?) (y?our|the|an?(?= answer| reply| offer)) (?!whole|entire|full|turn)(\w+)/i,
			'$1 for $2 $3',
			'Aspettare qualcosa',
			'Ciò che aspetti vuole «for»: «wait for».',
		],
		[/\blisten (me|us|them)\b/i, 'listen to $1', 'Ascoltare qualcuno'],
	],
	forSince: [
		[
			/\b(we|I|they)(?: are| am|['’]re|['’]m) ((?:\w+ ){1,4})since (\w+ (?:years|months|weeks))\b(?! ago)/i,
			'$1 have been $2for $3',
			'Ci siamo da… (di’ da quanto tempo)',
			'Per ciò che dura ancora serve «have been», e una durata vuole «for».',
		],
		[
			/\b(we|I|they) (work|export|sell|produc|mak|us)e? ((?:\w+ ){0,4})since (\w+ (?:years|months|weeks))\b(?! ago)/i,
			'$1 have been $2ing $3for $4',
			'Lo facciamo da… (di’ da quanto tempo)',
		],
		[
			/(?<=\w )since (\w+ (?:years|months|weeks|days)|a long time)(?=[.,!?]|$| and\b)/i,
			'for $1',
			'Da… (di’ da quanto tempo)',
		],
	],
	beOrHave: [
		[
			/\b(I|we)(?: am| are|['’]m|['’]re) agree\b/i,
			'$1 agree',
			'Sono d’accordo.',
			'«Agree» è già un verbo: non serve «am», anche se in italiano dici «sono d’accordo».',
		],
		[/\b(I|we)(?: am| are|['’]m|['’]re) not agree\b/i, '$1 don’t agree', 'Non sono d’accordo.'],
		[/\b(I|we|they)(?: am| are|['’]m|['’]re) (\w+ly) agree\b/i, '$1 $2 agree', 'Sono del tutto d’accordo.'],
		[/\b(?!do )(\w+) is (\w+ly )?agree\b/i, '$1 $2agrees', 'È d’accordo.'],
		[/\bare you agree\b/i, 'do you agree', 'Sei d’accordo?'],
		[/\byou have reason\b(?! to| for)/i, 'you are right', 'Hai ragione.'],
	],
	indirectObject: [
		[
			/\b((?:can|could) you )?(explain) (?:me|us|you)\b(?! (?:are|have|can|need))/i,
			'$1$2',
			'Spiegare a qualcuno',
			'Dopo «explain» viene la cosa spiegata. La persona si omette, oppure va in fondo con «to».',
		],
	],
	adjectivePreposition: [
		[/\binterested (?:to|at) (y?our|the|this|an?)\b/i, 'interested in $1', 'Avere interesse per…'],
		[/(?<=(?:am|is|are|['’](?:m|s|re)) )responsible of\b/i, 'responsible for', 'Responsabile di…'],
	],
	timePreposition: [
		[/\bwithin ((?:next )?\w+day|tomorrow|the end of)\b(?!['’])/i, 'by $1', 'Entro… (di’ la scadenza)'],
		[
			/\b(meet|speak|talk|you|it|start|deliver|ship|pay|sign) (?:in|at) ((?:mon|tues|wednes|thurs|fri)day)\b(?!['’])/i,
			'$1 on $2',
			'Un appuntamento in un certo giorno',
		],
	],
	pastSimple: [
		[
			/\b(I|we)(?: have|['’]ve) ((?:sent|made|paid|met|sold|bought|told|\w{3,}ed) (?:(?:it|you|them|(?:the|y?our) \w+) ){0,2}(?:yesterday|last (?:week|month|year|\w+day)|\w+ \w+s ago))\b(?!['’])/i,
			'$1 $2',
			'L’ho fatto… (di’ quando)',
		],
	],
	futureWill: [
		[
			/^(I|we) ((?:send|call|write|confirm|tell|let you) (?:\w+ ){1,3}(?:tomorrow|later|next \w+|this afternoon))\b/i,
			'$1 will $2',
			'Lo faccio più tardi, promesso.',
		],
		[
			/^(tomorrow|later),? (I|we) (send|call|write|confirm|tell)\b/i,
			'$1 $2 will $3',
			'Lo faccio più tardi, promesso.',
		],
	],
	conditional: [
		[
			/(?<!(?:know|wonder|sure|ask|see|me|us) )\bif (you|we|they) will (sign|order|buy|pay|accept|confirm|increase)\b(?! my)/i,
			'if $1 $2',
			'Se… (poni la condizione)',
		],
	],
	uncountableNoun: [
		[
			/\b(information)s\b/i,
			'$1',
			'Informazioni',
			'«Information» non ha il plurale, a differenza di «informazioni».',
		],
		[/\b(advice)s\b/i, '$1', 'Consigli'],
		[/\b(equipment)s\b/i, '$1', 'Attrezzature'],
		[/\b(software)s\b/i, '$1', 'Programmi'],
		[/\b(documentation)s\b/i, '$1', 'Documenti'],
		[/\b(feedback)s\b/i, '$1', 'Riscontri'],
	],
	verbPattern: [
		[/\b(want|would like) that you (\w+)/i, '$1 you to $2', 'Vorrei che tu…'],
		[
			/\b(I|we) (suggest|recommend) you to (?!my|our|the|every|any|other|all)(\w+)/i,
			'$1 $2 you $3',
			'Vi suggerisco di…',
		],
		[
			/\b(look(?:ing)? forward to) (hear|meet|work(?= with)|see|speak|talk|receiv)e?\b/i,
			'$1 $2ing',
			'Non vedo l’ora di…',
		],
	],
	modalVerb: [
		[
			/(?<!(?:all|everything|what|whatever|best|as) )\b(I|we|you) (can|must|should|could|will) to (\w+)/i,
			'$1 $2 $3',
			'Potere o dovere fare qualcosa',
		],
	],
	article: [
		[
			/\b(you|start|deliver|meet|speak) the next (week|month|year|\w{3,}day)\b/i,
			'$1 next $2',
			'La prossima settimana, il prossimo mese',
		],
		[
			/\b(I am|I['’]m) ((?:sales |project )?(?:manager|consultant|buyer))(?=[.,]|$)/i,
			'$1 a $2',
			'Sono… (di’ la tua professione)',
		],
		[/\b(I am|I['’]m) (engineer|accountant|architect)\b/i, '$1 an $2', 'Sono… (di’ la tua professione)'],
	],
	thirdPerson: [
		[
			/(?<=^|\b(?:and|but|because) )(it|he|she|(?:the|this|my|y?our) (?:price|machine|company|offer|product|boss|manager|customer)) (depend|include|need|work|want|produce|prefer|think)\b(?! is\b)/i,
			'$1 $2s',
			'Un verbo al presente, in terza persona',
		],
		[/\b(he|she|^it) don['’]t\b/i, '$1 doesn’t', 'Una negazione in terza persona'],
	],
	plural: [
		[
			/\bothers (customers|clients|suppliers|companies|products|solutions|options|questions|offers)\b/i,
			'other $1',
			'Altri… (clienti, fornitori)',
		],
		[/^(the |y?our )?people is\b/i, '$1people are', 'La gente è…'],
		[
			/\b(two|three|four|five|many) (solution|option|customer|machine|question|year|month|week|day)(?=[.!?]|$)/i,
			'$1 $2s',
			'Un nome al plurale',
		],
	],
	comparative: [
		[
			/\bmore (cheap|fast|high|low|long|small|bett|strong|quick|slow)(?:er)?(?=[.,!?]|$| (?:than|for)\b)/i,
			'$1er',
			'Più… (fai un confronto)',
		],
		[/\bmore eas(?:y|ier)(?=[.,!?]|$| (?:than|for|to)\b)/i, 'easier', 'Più facile'],
	],
	makeOrDo: [
		[
			/\b(?:make|do) (you )?(a question|(?:some|a few|two) questions)\b/i,
			'ask $1$2',
			'Fare una domanda',
			'In inglese una domanda non si «fa»: il verbo è «ask».',
		],
		[/\bmake (you )?a discount\b/i, 'give $1a discount', 'Fare uno sconto'],
		[/\bdid a mistake\b/i, 'made a mistake', 'Ho fatto un errore.'],
	],
	literalTranslation: [
		[
			/\brespect (the|y?our|this) (deadlines?|delivery (?:date|time)s?)\b/i,
			'meet $1 $2',
			'Rispettare la scadenza',
		],
		[/\baccording to me\b/i, 'in my opinion', 'Secondo me'],
	],
	sayOrTell: [
		[/\bsay (me|us)\b/, 'tell $1', 'Dimmi…'],
		[
			/\b(I|we|he|she|they|can) (tell|told) to (me|us|you|him|her|them)\b(?! (?:is|was))/i,
			'$1 $2 $3',
			'Dire a qualcuno',
		],
		[/\bsaid (me|us)\b/, 'told $1', 'Mi ha detto…'],
	],
	overFormal: [
		[
			/\bI remain at your (?:\w+ )?(?:disposal|disposition)\b/i,
			'let me know if you need anything',
			'Resto a disposizione.',
		],
	],
	thSound: [
		[
			/\btree (days|weeks|months|years|percent|hundred|thousand)\b/i,
			'three $1',
			'Tre… (giorni, settimane, mesi)',
			'«Tree» è «albero». Per «three» metti la lingua tra i denti e soffia.',
		],
		[/\b(I|we) [st]ink (so|that|it|we|you)\b/i, '$1 think $2', 'Penso che…'],
	],
	vowelLength: [
		[/\b(I|we) leave in (Italy|Milan|Rome|Turin|Bologna)\b/i, '$1 live in $2', 'Vivo a…'],
		[/\b(can|will|we) sheep\b/i, '$1 ship', 'Spedire'],
	],
	initialH: [[/\b(too|very) eye\b(?![ -](?:catching|opening))/i, '$1 high', 'Troppo alto']],
	missingSubject: [
		[
			/^(for (?:us|me),? |I think )?is ((?:not |very |too )?(?:important|possible|impossible|difficult|necessary|expensive|better|okay|fine|much|high|a problem|a good \w+))\b(?!.*\?)/i,
			'$1it is $2',
			'È… (importante, possibile)',
			'In inglese il soggetto non si sottintende: serve «it».',
		],
	],
	wordOrder: [
		[
			/\b(I|we) (like|appreciate) (?:very much|a lot) (y?our|the|this) (\w+)/i,
			'$1 really $2 $3 $4',
			'Mi piace molto…',
		],
		[
			/\b(I|we|they) (deliver|pay|respect|use|work|send|give) (always|usually)\b/i,
			'$1 $3 $2',
			'Lo facciamo sempre, o di solito',
		],
	],
	directQuestion: [
		[
			/^(what|when|where|why|how(?: much| many(?: \w{3,}s)?)?) you (think|need|want|mean|prefer|use|pay|buy)\b(?=[^,]*\?|$)/i,
			'$1 do you $2',
			'Che cosa…? (fai una domanda diretta)',
		],
		[
			/^(what|when|where|why|how) (you|we) (can|could|will)\b(?=[^,]*\?)/i,
			'$1 $3 $2',
			'Quando potete…? (fai una domanda diretta)',
		],
		[/^how much (?:it costs|costs it)(?=\?|$)/i, 'how much does it cost', 'Quanto costa?'],
	],
	indirectQuestion: [
		[
			/\b((?:tell me|know) (?:what|when|where|how much)) (is|are) ((?:the|your) \w+)(?=[.?]|$)/i,
			'$1 $3 $2',
			'Dimmi qual è…',
			'In una domanda indiretta il verbo va dopo il soggetto.',
		],
	],
	doubleNegative: [
		[/\b((?:don|didn|doesn)['’]t have) no (\w+)/i, '$1 any $2', 'Non abbiamo nessun…'],
		[
			/\b((?:don|can|didn|won)['’]t (?:do|have|know|need|pay|change|promise|see|tell|receive|want)) no(thing|body)\b/i,
			'$1 any$2',
			'Non… niente, non… nessuno',
		],
	],
};
