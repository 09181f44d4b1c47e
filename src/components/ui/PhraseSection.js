import ListGroup from './ListGroup.js';
import ListRow from './ListRow.js';
import PlayButton from './PlayButton.js';
import SectionTitle from './SectionTitle.js';

/** `phrases` is `[{ english, italian?, utterance? }]`. Renders nothing when it is empty. */
export default function PhraseSection({ title, phrases }) {
	if (phrases.length === 0) {
		return null;
	}
	return (
		<>
			<SectionTitle title={title} />
			<ListGroup>
				{phrases.map(({ english, italian, utterance = { text: english } }, index) => (
					<ListRow
						key={index}
						title={english}
						description={italian}
						isEnglish
						trailing={<PlayButton {...utterance} />}
					/>
				))}
			</ListGroup>
		</>
	);
}
