import { isSamePhrase } from '../../../functions/src/text/words.js';
import {
	CLOSING_LINES,
	COMMON_LINES,
	DIALOGUES,
	LITERAL_REPLIES,
	OBJECTION_OPENINGS,
	REFUSAL_LINES,
	TACTICS,
} from './dialogueLines.js';
import { findFigures, formatFigures } from './figures.js';
import { OBJECTIONS } from './objections.js';
import { GLOSSARY, LEARNER_SENTENCES } from './phrasebook.js';
import { SCENARIOS } from './scenarios.js';
import { matchTemplate, splitSentences } from './sentences.js';

const LOOKUP_PREFIX_PATTERN = /^(come si dice\s+)?((il|lo|la|i|gli|le|un|uno|una)\s+|(l|un)['’])?/i;
const MISSING_ENGLISH = '(not in the demo phrasebook)';
const MISSING_ITALIAN = '(frase assente dal frasario della demo)';

// The lines of constants/counterpartLines.js, which the app speaks without asking the model.
const APP_LINES = [
	['Are you still there?', 'Ci sei ancora?'],
	['Hello? Can you hear me?', 'Pronto? Mi senti?'],
	[
		"I can't hear you. I'll stay on the line until you're ready.",
		'Non ti sento. Resto in linea, riprendi quando vuoi.',
	],
	['Let me think about that for a moment.', 'Fammici pensare un momento.'],
	['One moment, please.', 'Un attimo, per favore.'],
	['Bear with me a second.', 'Dammi un secondo.'],
	["One moment, I'm just checking my notes.", 'Un attimo, controllo i miei appunti.'],
];

const COUNTERPART_LINES = [
	...APP_LINES,
	...Object.values(COMMON_LINES),
	...Object.values(LITERAL_REPLIES),
	...OBJECTION_OPENINGS,
	...REFUSAL_LINES,
	...CLOSING_LINES,
	...[...TACTICS, ...Object.values(OBJECTIONS)].map(({ line }) => line),
	...Object.values(DIALOGUES).flatMap(({ followUps, agreement }) => [...followUps, agreement]),
	...Object.values(SCENARIOS).flatMap((scenarios) => scenarios.map(({ positionLine }) => positionLine)),
];

const COUNTERPART_SENTENCES = COUNTERPART_LINES.flatMap(([english, italian]) =>
	splitSentences(english).map((sentence, index) => [sentence, splitSentences(italian)[index]])
);

function translateSentenceToItalian(sentence) {
	for (const [english, italian] of [...COUNTERPART_SENTENCES, ...LEARNER_SENTENCES]) {
		const match = matchTemplate(english, sentence);
		if (match) {
			// The value is a list of figures or a name.
			return italian.replace('{value}', () => formatFigures(findFigures(match[1]), 'italian') || match[1]);
		}
	}
	return MISSING_ITALIAN;
}

function translateToEnglish(text) {
	const term = text.replace(LOOKUP_PREFIX_PATTERN, '');
	const [translation = MISSING_ENGLISH, , example = ''] =
		[...GLOSSARY, ...LEARNER_SENTENCES].find(
			([, italian]) => isSamePhrase(italian, text) || isSamePhrase(italian, term)
		) ?? [];
	return { translation, example };
}

export function writeTranslation({ text, targetLanguage }) {
	if (targetLanguage === 'en') {
		return translateToEnglish(text);
	}
	return { translation: splitSentences(text).map(translateSentenceToItalian).join(' '), example: '' };
}
