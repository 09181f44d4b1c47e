import { isSamePhrase } from '../../../functions/src/text/words.js';
import { GLOSSARY, LEARNER_SENTENCES } from './phrasebook.js';

const LOOKUP_PREFIX_PATTERN = /^(come si dice\s+)?((il|lo|la|i|gli|le|un|uno|una)\s+|(l|un)['’])?/i;
const MISSING_ENGLISH = '(not in the demo phrasebook)';
const MISSING_ITALIAN = '(frase assente dal frasario della demo)';

function translateToEnglish(text) {
	const term = text.replace(LOOKUP_PREFIX_PATTERN, '');
	const [translation = MISSING_ENGLISH, , example = ''] =
		[...GLOSSARY, ...LEARNER_SENTENCES].find(
			([, italian]) => isSamePhrase(italian, text) || isSamePhrase(italian, term)
		) ?? [];
	return { translation, example };
}

export function writeTranslation({ text, targetLanguage }) {
	return targetLanguage === 'en' ? translateToEnglish(text) : { translation: MISSING_ITALIAN, example: '' };
}
