import { diffArrays } from 'diff';
import { Fragment } from 'react';
import { normalizeText } from '../../domain/text/normalizer.js';
import AppText from '../ui/AppText.js';
import MarkedText from '../ui/MarkedText.js';

function splitIntoWords(phrase) {
	return phrase
		.trim()
		.split(/\s+/)
		.map((text) => ({ text, normalizedText: normalizeText(text) }));
}

// Unlike `diffPhrases`, it compares whole written words, because half of "I'm" cannot be struck out in place.
function diffWrittenWords(said, native) {
	return diffArrays(splitIntoWords(said), splitIntoWords(native), {
		comparator: (saidWord, nativeWord) => saidWord.normalizedText === nativeWord.normalizedText,
	});
}

/** `said` corrected to `native` in one line: the removed words are struck out before those that replace them. */
export default function InlineCorrection({ said, native, ...textProps }) {
	return (
		<AppText isEnglish aria-label={`${native} Not: ${said}`} {...textProps}>
			{diffWrittenWords(said, native).map(({ value: words, added, removed }, index) => {
				const text = words.map((word) => word.text).join(' ');
				return (
					<Fragment key={index}>
						{index > 0 && ' '}
						{added || removed ? <MarkedText mark={added ? 'added' : 'removed'}>{text}</MarkedText> : text}
					</Fragment>
				);
			})}
		</AppText>
	);
}
