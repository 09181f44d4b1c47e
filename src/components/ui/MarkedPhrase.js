import AppText from './AppText.js';
import MarkedText from './MarkedText.js';

/** An English phrase from `diffPhrases` parts. `mark` is 'removed' or 'added', and applies to the changed parts. */
export default function MarkedPhrase({ parts, mark, ...textProps }) {
	return (
		<AppText isEnglish {...textProps}>
			{parts.map((part, index) =>
				part.isChanged ? (
					<MarkedText key={index} mark={mark}>
						{part.text}
					</MarkedText>
				) : (
					part.text
				)
			)}
		</AppText>
	);
}
