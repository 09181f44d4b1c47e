import ListRow from './ListRow.js';
import ListSection from './ListSection.js';
import PlayButton from './PlayButton.js';

/** `phrases` is `[{ english, italian?, utterance? }]`. Renders nothing when it is empty. */
export default function PhraseSection({ title, phrases }) {
	return (
		<ListSection title={title}>
			{phrases.map(({ english, italian, utterance = { text: english } }, index) => (
				<ListRow
					key={index}
					title={english}
					description={italian}
					isEnglish
					trailing={<PlayButton {...utterance} />}
				/>
			))}
		</ListSection>
	);
}
